import { streakOf } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { mirrorRecords } from '../mirrorRecords';
import { selectWaiting } from '../outbox/outboxSlice';
import { selectToday } from '../usage/usageSlice';

export const studyDays = mirrorRecords('studyDays');

/** A quiz or review done offline counts at once. */
export const selectStudiedDays = createSelector(
  studyDays.selectIds,
  selectWaiting,
  (days, waiting) => [
    ...new Set([
      ...days,
      ...waiting.flatMap(({ change }) => ('attempt' in change ? change.attempt.day : [])),
      ...waiting.flatMap(({ change }) => ('review' in change ? change.day : [])),
    ]),
  ],
);
export const selectStreak = createSelector([selectStudiedDays, selectToday], streakOf);
