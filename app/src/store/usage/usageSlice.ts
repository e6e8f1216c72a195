import {
  DAILY_AI_CALLS,
  endOfLocalDay,
  isTimeZone,
  type Day,
  type Usage,
  type User,
} from '@lorefinch/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';
import { accountOpened, changesApplied } from '../events';
import { selectUser } from '../session/sessionSlice';

export const deviceDay = (instant: Date | string = new Date()): Day =>
  formatISO(instant, { representation: 'date' });

/** A phone may not know the zone that another device gave the account. Its next sync replaces it. */
export const zoneOf = ({ timeZone }: User) => (isTimeZone(timeZone) ? timeZone : 'UTC');

interface UsageState {
  deviceDay: Day;
  /** As the server last gave it. */
  latest: Usage | null;
}

export const usageSlice = createSlice({
  name: 'usage',
  initialState: (): UsageState => ({ deviceDay: deviceDay(), latest: null }),
  reducers: {
    dayChanged(state, { payload }: PayloadAction<Day>) {
      state.deviceDay = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        state.latest = payload.usage;
      })
      .addCase(changesApplied, (state, { payload }) => {
        if (payload.usage) state.latest = Object.assign(state.latest ?? {}, payload.usage);
      }),
  selectors: {
    selectLatest: ({ latest }) => latest,
    /** The day being counted, which after a flight west is still ahead of the device's. */
    selectToday: ({ deviceDay, latest }): Day =>
      latest && latest.date > deviceDay ? latest.date : deviceDay,
  },
});

export const { dayChanged } = usageSlice.actions;
export const { selectToday } = usageSlice.selectors;

/** The AI calls of the day being counted. A new day starts from none without asking the server. */
export const selectAllowance = createSelector(
  [selectUser, usageSlice.selectors.selectLatest, selectToday],
  (user, latest, today) => {
    if (!user) return null;
    const used = latest?.date === today ? latest.aiCalls : 0;
    const limit: number = DAILY_AI_CALLS[user.plan];
    const resetsAt = endOfLocalDay(today, zoneOf(user)).toISOString();
    return { used, limit, left: Math.max(limit - used, 0), resetsAt };
  },
);
