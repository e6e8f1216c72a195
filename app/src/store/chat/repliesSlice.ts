import {
  createSlice,
  prepareAutoBatched,
  SHOULD_AUTOBATCH,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Turn } from '@/services/records';

export interface LiveTurn extends Turn {
  /** The id of the reply that this turn makes afresh. */
  replaces?: string;
}

interface Words {
  botId: string;
  text: string;
}

const initialState: Partial<Record<string, LiveTurn>> = {};

/** The turn under way in each chat, by bot. Its growing reply is kept off the disk. */
export const repliesSlice = createSlice({
  name: 'replies',
  initialState,
  reducers: {
    replyAwaited: {
      // The screen is told at the next frame, so that the request leaves before the rows are drawn.
      prepare: prepareAutoBatched<LiveTurn>(),
      reducer(state, { payload }: PayloadAction<LiveTurn>) {
        state[payload.botId] = payload;
      },
    },
    replyGrew: {
      // The first words show at once. However fast the rest come, the screen is told once a frame.
      prepare: (payload: Words, isFirst: boolean) => ({
        payload,
        meta: { [SHOULD_AUTOBATCH]: !isFirst },
      }),
      reducer(state, { payload }: PayloadAction<Words>) {
        const turn = state[payload.botId];
        if (turn) turn.replyText += payload.text;
      },
    },
    quizBegan(state, { payload }: PayloadAction<{ botId: string; artefactId: string }>) {
      const turn = state[payload.botId];
      if (turn) turn.artefactId = payload.artefactId;
    },
    replyEnded(state, { payload: botId }: PayloadAction<string>) {
      state[botId] = undefined;
    },
  },
  selectors: {
    selectLiveTurn: (state, botId: string) => state[botId],
  },
});

export const { replyAwaited, replyGrew, quizBegan, replyEnded } = repliesSlice.actions;
export const { selectLiveTurn } = repliesSlice.selectors;
