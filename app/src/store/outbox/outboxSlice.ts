import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mirrorRecords } from '../mirrorRecords';
import type { RootState } from '../rootReducer';

export const outbox = mirrorRecords('outbox', { sortComparer: (a, b) => a.position - b.position });

/** In the order in which they were made. */
export const selectWaiting = createSelector(outbox.selectAll, (entries) =>
  entries.filter(({ refusal }) => !refusal),
);

/** The ids of the entries that Undo may still take back. A restart lets them all go. */
export const heldEntriesSlice = createSlice({
  name: 'heldEntries',
  initialState: [] as string[],
  reducers: {
    entryHeld: (ids, { payload }: PayloadAction<string>) => [...ids, payload],
    entriesReleased: () => [],
  },
  selectors: { selectIsHeld: (ids, id: string) => ids.includes(id) },
});

export const { entryHeld, entriesReleased } = heldEntriesSlice.actions;
export const { selectIsHeld } = heldEntriesSlice.selectors;

export const selectSendable = createSelector(
  [selectWaiting, (state: RootState) => state.heldEntries],
  (waiting, held) => waiting.filter(({ id }) => !held.includes(id)),
);

export const selectSetAside = createSelector(outbox.selectAll, (entries) =>
  entries.filter(({ refusal }) => refusal),
);
