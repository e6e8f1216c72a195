import type { ChatAnswer } from '@lorefinch/core';
import { toFailure, type FailureCode } from '@/services/failure';
import type { Changes, Turn } from '@/services/records';
import { commit, commitAnswer } from '../commit';
import { signedInAccount, type Account, type AsyncThunk, type Thunk } from '../context';
import { changesApplied } from '../events';
import { sync } from '../sync/syncThunks';
import { selectIsReplying, selectLatestMessage } from './chatSelectors';
import { replyAwaited, replyEnded, replyGrew, selectLiveTurn, type LiveTurn } from './repliesSlice';
import { turns } from './turnsSlice';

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

const ask =
  (account: Account, turn: LiveTurn, stop: AbortSignal): AsyncThunk<ChatAnswer> =>
  (dispatch, getState) => {
    const { id, botId, text, replaces } = turn;
    const request = {
      messages: [{ id, role: 'user' as const, text }],
      regenerate: replaces !== undefined,
    };
    return account.api.chat.ask(botId, request, stop, ({ data }) => {
      const isFirst = !selectLiveTurn(getState(), botId)?.replyText;
      dispatch(replyGrew({ botId, text: data.text }, isFirst));
    });
  };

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
      return answered(await dispatch(ask(account, turn, stop)));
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

/** Shows a turn as under way until `play` gives its outcome, and then records that. */
const runTurn =
  (
    account: Account,
    message: Pick<LiveTurn, 'id' | 'botId' | 'text' | 'replaces'>,
    play: (turn: LiveTurn, stop: AbortSignal) => Promise<Changes>,
  ): AsyncThunk =>
  async (dispatch, getState, context) => {
    const { botId } = message;
    if (selectIsReplying(getState(), botId)) return;
    const turn: LiveTurn = {
      ...message,
      createdAt: new Date().toISOString(),
      state: 'sending',
      afterSeq: selectLatestMessage(getState(), botId)?.seq ?? 0,
      replyText: '',
    };
    const stopper = new AbortController();
    account.replies.set(botId, stopper);
    dispatch(replyAwaited(turn));

    const outcome = await play(turn, stopper.signal);
    // A full disk doesn't end the conversation: the outcome is then shown from memory, and the
    // sync that follows reports the fault.
    await dispatch(commitAnswer(account, outcome)).catch(() => {
      if (context.account === account) dispatch(changesApplied(outcome));
    });

    account.replies.delete(botId);
    if (context.account !== account) return;
    dispatch(replyEnded(botId));
    await dispatch(sync());
  };

/** Sends a message or, given the id of an earlier one, sends that again. */
export const sendMessage =
  (botId: string, text: string, id?: string): AsyncThunk =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    await dispatch(
      runTurn(account, { id: id ?? context.services.newId(), botId, text }, (turn, stop) => {
        // The request doesn't wait for the disk.
        const outcome = dispatch(outcomeOf(account, turn, stop));
        dispatch(commit(account, { changed: { turns: [turn] } })).catch(() => undefined);
        return outcome;
      }),
    );
  };

/** Makes a chat's last reply afresh. If the model fails or declines, the old one stays. */
export const regenerateReply =
  (botId: string, onKept: (cause?: FailureCode) => void): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    const old = selectLatestMessage(getState(), botId);
    const question = old?.replyToId && (await account.cache.find('messages', old.replyToId));
    if (!question) return;

    const play = async (turn: LiveTurn, stop: AbortSignal): Promise<Changes> => {
      try {
        const answer = await dispatch(ask(account, turn, stop));
        if ('reply' in answer && answer.reply.id !== old.id) {
          return { ...answered(answer), deleted: [{ kind: 'messages', id: old.id }] };
        }
        onKept();
        return { usage: answer.usage };
      } catch (error) {
        if (!stop.aborted) onKept(toFailure(error).code);
        // What came before Stop stands in for the new reply, unless a sync has brought that already.
        const isOldShown = selectLatestMessage(getState(), botId)?.id === old.id;
        const replyText =
          stop.aborted && isOldShown && selectLiveTurn(getState(), botId)?.replyText;
        return replyText ? { changed: { turns: [{ ...turn, state: 'stopped', replyText }] } } : {};
      }
    };
    await dispatch(
      runTurn(account, { id: question.id, botId, text: question.text, replaces: old.id }, play),
    );
  };

/** Removes a failed message that the server never got, and gives the function that undoes it. */
export const withdrawMessage =
  (id: string): AsyncThunk<() => Promise<void>> =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    const withdrawn = turns.selectAll(getState()).filter((turn) => turn.id === id);
    await dispatch(commit(account, { deleted: [{ kind: 'turns', id }] }));
    return () => dispatch(commit(account, { changed: { turns: withdrawn } }));
  };

export const stopReply =
  (botId: string): Thunk =>
  (_dispatch, _getState, { account }) =>
    account?.replies.get(botId)?.abort();
