import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';
import type { Turn } from '@/services/records';

const initialState: Partial<Record<string, Turn>> = {};

/** The turn under way in each chat, by bot. Its growing reply is kept off the disk. */
export const repliesSlice = createSlice({
  name: 'replies',
  initialState,
  reducers: {
    replyAwaited(state, { payload }: PayloadAction<Turn>) {
      state[payload.botId] = payload;
    },
    replyGrew: {
      // However fast the words come, the screen is told once a frame.
      prepare: prepareAutoBatched<{ botId: string; text: string }>(),
      reducer(state, { payload }: PayloadAction<{ botId: string; text: string }>) {
        const turn = state[payload.botId];
        if (turn) turn.replyText += payload.text;
      },
    },
    replyEnded(state, { payload: botId }: PayloadAction<string>) {
      state[botId] = undefined;
    },
  },
  selectors: {
    selectLiveTurn: (state, botId: string) => state[botId],
  },
});

export const { replyAwaited, replyGrew, replyEnded } = repliesSlice.actions;
export const { selectLiveTurn } = repliesSlice.selectors;
