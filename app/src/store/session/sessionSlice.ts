import type { User } from '@lorefinch/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountClosed, accountOpened, changesApplied } from '../events';

type SessionPhase =
  'starting' | 'waitingForOtherTab' | 'storageFailed' | 'outdated' | 'signedOut' | 'signedIn';

const initialState: { phase: SessionPhase; user: User | null } = { phase: 'starting', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<Exclude<SessionPhase, 'signedIn'>>) {
      state.phase = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_, { payload }) => ({ phase: 'signedIn', user: payload.user }))
      .addCase(accountClosed, () => ({ phase: 'signedOut', user: null }))
      .addCase(changesApplied, (state, { payload }) => {
        // Merged, so that a sync which changed nothing re-renders nothing.
        if (state.user) Object.assign(state.user, payload.user);
      }),
  selectors: {
    selectSessionPhase: (state) => state.phase,
    selectUser: (state) => state.user,
    selectIsTeacher: (state) => state.user?.role === 'teacher',
  },
});

export const { phaseChanged } = sessionSlice.actions;
export const { selectIsTeacher, selectSessionPhase, selectUser } = sessionSlice.selectors;
