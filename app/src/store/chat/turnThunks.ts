import type { ArtefactRequest, ChatAnswer } from '@lorefinch/core';
import { toFailure, type FailureCode } from '@/services/failure';
import type { Changes, Turn } from '@/services/records';
import { bots } from '../bots/botsSlice';
import { commit, commitOrShow } from '../commit';
import { signedInAccount, type Account, type AsyncThunk, type Thunk } from '../context';
import { sync } from '../sync/syncThunks';
import { askModel } from './askModel';
import { selectIsReplying, selectLatestMessage } from './chatSelectors';
import { replyAwaited, replyEnded, selectLiveTurn, type LiveTurn } from './repliesSlice';
import { turns } from './turnsSlice';

function answered(answer: ChatAnswer): Changes {
  const { userMessage, usage, streak } = answer;
  return {
    changed: {
      messages: 'reply' in answer ? [userMessage, answer.reply] : [userMessage],
      artefacts: 'reply' in answer && answer.artefact ? [answer.artefact] : [],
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
      const artefactId = selectLiveTurn(getState(), botId)?.artefactId;
      return { changed: { turns: [{ ...turn, afterSeq, artefactId, ...outcome }] } };
    };
    const failed = (error: unknown) =>
      unsettled({ state: 'failed', failure: toFailure(error).code });

    try {
      return answered(await dispatch(askModel(account, turn, stop)));
    } catch (error) {
      if (!stop.aborted) return failed(error);
    }

    const { replyText, artefactId } = selectLiveTurn(getState(), botId) ?? turn;
    if (replyText || artefactId) return unsettled({ state: 'stopped', replyText });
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
    message: Pick<LiveTurn, 'id' | 'botId' | 'text' | 'request' | 'replaces'>,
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
    account.replyStoppers.set(botId, stopper);
    dispatch(replyAwaited(turn));

    const outcome = await play(turn, stopper.signal);
    // If the bot has been deleted meanwhile, no sync would clear away what is filed under it now.
    if (bots.selectById(getState(), botId)) await dispatch(commitOrShow(account, outcome));

    account.replyStoppers.delete(botId);
    if (context.account !== account) return;
    dispatch(replyEnded(botId));
    await dispatch(sync());
  };

/** Sends a message, or sends an earlier one again. */
export const sendTurn =
  ({ id, botId, text, request }: Pick<Turn, 'id' | 'botId' | 'text' | 'request'>): AsyncThunk =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    await dispatch(
      runTurn(account, { id, botId, text, request }, (turn, stop) => {
        // The request doesn't wait for the disk.
        const outcome = dispatch(outcomeOf(account, turn, stop));
        dispatch(commit(account, { changed: { turns: [turn] } })).catch(() => undefined);
        return outcome;
      }),
    );
  };

/** With a `request`, the answer is that artefact. */
export const sendMessage =
  (botId: string, text: string, request?: ArtefactRequest): AsyncThunk =>
  (dispatch, _, { services }) =>
    dispatch(sendTurn({ id: services.newId(), botId, text, request }));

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
        const answer = await dispatch(askModel(account, turn, stop));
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
    account?.replyStoppers.get(botId)?.abort();
