import type { Day, Usage } from '@lorefinch/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';
import { accountOpened, changesApplied } from '../events';

export const deviceDay = (instant: Date | string = new Date()): Day =>
  formatISO(instant, { representation: 'date' });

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
    /** The day being counted, which after a flight west is still ahead of the device's. */
    selectToday: ({ deviceDay, latest }): Day =>
      latest && latest.date > deviceDay ? latest.date : deviceDay,
  },
});

export const { dayChanged } = usageSlice.actions;
export const { selectToday } = usageSlice.selectors;
