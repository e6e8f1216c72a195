import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * A part of the cache that the store gets only when a screen needs it: an `artefact` with its
 * attempts, reports and run, one `attempt`, a lesson's `classwork`, a bot's whole `library`, or a
 * bot's `notes`.
 */
export type Scope = 'artefact' | 'attempt' | 'classwork' | 'library' | 'notes';
export type ReadingPhase = 'reading' | 'read' | 'failed';

export const partKey = (scope: string, id: string) => `${scope}:${id}`;

const initialState: Partial<Record<string, ReadingPhase>> = {};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    readingChanged(
      state,
      { payload }: PayloadAction<{ scope: Scope; id: string; phase: ReadingPhase }>,
    ) {
      state[partKey(payload.scope, payload.id)] = payload.phase;
    },
  },
  selectors: {
    selectReadingPhase: (state, scope: Scope, id: string) => state[partKey(scope, id)],
  },
});

export const { readingChanged } = readingsSlice.actions;
export const { selectReadingPhase } = readingsSlice.selectors;
