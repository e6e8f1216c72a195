import type { Artefact, Message } from '@lorefinch/core';
import { artefacts } from '../artefacts/artefactsSlice';
import type { RootState } from '../rootReducer';
import { selectAllowance } from '../usage/usageSlice';
import { selectLiveTurn } from './repliesSlice';
import { selectThread } from './threadsSlice';
import { turns } from './turnsSlice';

export const selectLatestMessage = (state: RootState, botId: string): Message | undefined =>
  selectThread(state, botId).messages[0];

export const selectIsReplying = (state: RootState, botId: string) =>
  selectLiveTurn(state, botId) !== undefined;

export const selectIsAtLimit = (state: RootState) => selectAllowance(state)?.left === 0;

/** Whether something that costs an AI call can start in this chat. */
export const selectCanAsk = (state: RootState, botId: string) =>
  !selectIsReplying(state, botId) && !selectIsAtLimit(state);

export const selectFailedCount = (state: RootState, botId: string) =>
  turns.selectAll(state).filter((turn) => turn.botId === botId && turn.state === 'failed').length;

/** While a quiz streams to this device, the stream knows more of it than a sync page does. */
export const selectIsStreaming = (state: RootState, { id, botId, building }: Artefact) =>
  building && selectLiveTurn(state, botId)?.artefactId === id;

/** How many messages signing out would lose. */
export const selectUnsentCount = (state: RootState) =>
  turns.selectAll(state).filter((turn) => turn.state !== 'stopped').length;

/** The server is still at work on a turn whose end this device will only learn of by syncing. */
export const selectAwaitsServer = (state: RootState) =>
  turns.selectAll(state).some((turn) => turn.state === 'stopped') ||
  artefacts
    .selectAll(state)
    .some(({ building, botId }) => building && !selectIsReplying(state, botId)) ||
  Object.keys(state.threads).some(
    (botId) =>
      selectLatestMessage(state, botId)?.status === 'sending' && !selectIsReplying(state, botId),
  );
