import { createSelector } from '@reduxjs/toolkit';
import { mirrorRecords } from '../mirrorRecords';

export const outbox = mirrorRecords('outbox', (a, b) => a.position - b.position);

/** In the order in which they were made. */
export const selectWaiting = createSelector(outbox.selectAll, (entries) =>
  entries.filter(({ refusal }) => !refusal),
);

export const selectSetAside = createSelector(outbox.selectAll, (entries) =>
  entries.filter(({ refusal }) => refusal),
);
