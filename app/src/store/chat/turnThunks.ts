import type { ChatAnswer } from '@lorefinch/core';
import { toFailure } from '@/services/failure';
import type { Changes, Turn } from '@/services/records';
import { commit, commitAnswer } from '../commit';
import { signedInAccount, type Account, type AsyncThunk, type Thunk } from '../context';
import { changesApplied } from '../events';
import { sync } from '../sync/syncThunks';
import { selectIsReplying, selectLatestMessage } from './chatSelectors';
import { replyAwaited, replyEnded, replyGrew, selectLiveTurn } from './repliesSlice';

function answered(answer: ChatAnswer): Changes {
  const { userMessage, usage, streak } = answer;
  return {
    changed: {
      messages: 'reply' in answer ? [userMessage, answer.reply] : [userMessage],
      studyDays: streak.lastStudyDate ? [{ id: streak.lastStudyDate }] : [],
    },
    deleted: [{ kind: 'turns', id: userMessage.id }],
    usage,
  };
}

/** Asks the model, and gives what the outcome changes, be it a reply, Stop or a failure. */
const outcomeOf =
  (account: Account, turn: Turn, stop: AbortSignal): AsyncThunk<Changes> =>
  async (dispatch, getState) => {
    const { id, botId, text } = turn;
    const unsettled = (outcome: Partial<Turn>): Changes => {
      const afterSeq = selectLatestMessage(getState(), botId)?.seq ?? 0;
      return { changed: { turns: [{ ...turn, afterSeq, ...outcome }] } };
    };
    const failed = (error: unknown) =>
      unsettled({ state: 'failed', failure: toFailure(error).code });

    try {
      const request = { messages: [{ id, role: 'user' as const, text }] };
      return answered(
        await account.api.chat.ask(botId, request, stop, ({ data }) =>
          dispatch(replyGrew({ botId, text: data.text })),
        ),
      );
    } catch (error) {
      if (!stop.aborted) return failed(error);
    }

    const replyText = selectLiveTurn(getState(), botId)?.replyText;
    if (replyText) return unsettled({ state: 'stopped', replyText });
    // Stopped so early that the request may never have arrived.
    return account.api.messages
      .store({ id, botId, text })
      .then(
        (message): Changes =>
          message.status === 'sending'
            ? unsettled({ state: 'stopped' })
            : { changed: { messages: [message] }, deleted: [{ kind: 'turns', id }] },
        failed,
      );
  };

/** Sends a message or, given the id of an earlier one, sends that again. */
export const sendMessage =
  (botId: string, text: string, id?: string): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    if (selectIsReplying(getState(), botId)) return;
    const turn: Turn = {
      id: id ?? context.services.newId(),
      botId,
      text,
      createdAt: new Date().toISOString(),
      state: 'sending',
      afterSeq: selectLatestMessage(getState(), botId)?.seq ?? 0,
      replyText: '',
    };
    const stopper = new AbortController();
    account.replies.set(botId, stopper);
    dispatch(replyAwaited(turn));

    // The request doesn't wait for the disk, and a full disk doesn't end the conversation: the
    // outcome is then shown from memory, and the sync that follows reports the fault.
    dispatch(commit(account, { changed: { turns: [turn] } })).catch(() => undefined);
    const outcome = await dispatch(outcomeOf(account, turn, stopper.signal));
    await dispatch(commitAnswer(account, outcome)).catch(() => {
      if (context.account === account) dispatch(changesApplied(outcome));
    });

    account.replies.delete(botId);
    if (context.account !== account) return;
    dispatch(replyEnded(botId));
    await dispatch(sync());
  };

export const stopReply =
  (botId: string): Thunk =>
  (_dispatch, _getState, { account }) =>
    account?.replies.get(botId)?.abort();
