import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '@/services/failure';
import { accountClosed, accountOpened, changesApplied } from '../events';

interface SyncState {
  connected: boolean;
  /** False until the first sync's last page has come, before which an empty cache says nothing. */
  hasSynced: boolean;
  /** Why the latest sync failed. */
  failure: FailureCode | null;
}

const initialState: SyncState = { connected: true, hasSynced: false, failure: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.connected = payload;
    },
    syncFailed(state, { payload }: PayloadAction<FailureCode>) {
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        state.hasSynced = payload.hasSynced;
      })
      .addCase(accountClosed, ({ connected }) => ({ ...initialState, connected }))
      .addCase(changesApplied, (state, { payload }) => {
        if (payload.cursor === undefined) return;
        if (payload.hasMore === false) state.hasSynced = true;
        state.failure = null;
      }),
  selectors: {
    selectHasSynced: (state) => state.hasSynced,
    selectSyncFailure: (state) => state.failure,
    /** The device has no connection, or the server doesn't answer on it. */
    selectIsOffline: (state) => !state.connected || state.failure === 'network',
  },
});

export const { connectionChanged, syncFailed } = syncSlice.actions;
export const { selectHasSynced, selectSyncFailure, selectIsOffline } = syncSlice.selectors;
