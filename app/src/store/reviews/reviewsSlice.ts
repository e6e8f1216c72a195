import { createReducer } from '@reduxjs/toolkit';
import type { Kind } from '@/services/records';
import { REVIEW_RUN_ID } from '@/services/records/reviewRun';
import { changesApplied } from '../events';
import { mirrorRecords } from '../mirrorRecords';
import type { RootState } from '../rootReducer';

const SHAPE_THE_QUEUE: Kind[] = ['reviewItems', 'reviewRuns', 'reports', 'outbox'];

/** The queue stays in SQLite. This rises whenever it has to be read again. */
export const queueRevision = createReducer(0, (builder) =>
  builder.addCase(changesApplied, (revision, { payload: { changed, deleted = [] } }) =>
    deleted.length > 0 || SHAPE_THE_QUEUE.some((kind) => changed?.[kind]?.length)
      ? revision + 1
      : revision,
  ),
);

export const reviewRuns = mirrorRecords('reviewRuns');

export const selectReviewRun = (state: RootState) => reviewRuns.selectById(state, REVIEW_RUN_ID);
