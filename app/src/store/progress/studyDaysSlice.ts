import { streakOf } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { mirrorRecords } from '../mirrorRecords';
import { selectToday } from '../usage/usageSlice';

export const studyDays = mirrorRecords('studyDays');

export const selectStudiedDays = studyDays.selectIds;
export const selectStreak = createSelector([selectStudiedDays, selectToday], streakOf);
