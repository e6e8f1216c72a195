import type { UserPatch } from '@lorefinch/core';
import { isUnknownTimeZone, toFailure } from '@/services/failure';
import { selectAwaitsServer, selectIsStreaming } from '../chat/chatSelectors';
import { turns, turnsSettledBy } from '../chat/turnsSlice';
import { commit, commitAnswer } from '../commit';
import type { Account, AsyncThunk } from '../context';
import { flushOutbox } from '../outbox/flushOutbox';
import { finishFreshSync, marksSettledBy, nextPage } from './freshSync';
import { syncFailed } from './syncSlice';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;
const UNSETTLED_POLL_MS = 1_500;

const pullChanges =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    let hasMore = true;
    while (hasMore && context.account === account) {
      const { writes } = account;
      const page = await nextPage(account);
      // The page may have been read before a write whose answer is already on the screen.
      if (writes !== account.writes) continue;
      const settled = turnsSettledBy(page.changed.messages ?? [], turns.selectAll(getState()));
      const artefacts = page.changed.artefacts?.filter(
        (artefact) => !selectIsStreaming(getState(), artefact),
      );
      const changed = { ...page.changed, artefacts };
      const marks = account.sync.isAfresh ? marksSettledBy(page) : [];
      const deleted = [...page.deleted, ...settled, ...marks];
      await dispatch(commit(account, { ...page, changed, deleted }));
      account.cursor = page.cursor;
      hasMore = page.hasMore;
    }
    if (account.sync.isAfresh) await dispatch(finishFreshSync(account));
  };

const exchangeChanges =
  (account: Account): AsyncThunk =>
  async (dispatch) => {
    const failure = await dispatch(flushOutbox(account)).then(() => undefined, toFailure);
    // A change that the server can't take just now doesn't keep the server's own from coming.
    if (failure?.code !== 'network') await dispatch(pullChanges(account));
    if (failure) throw failure;
  };

const reportDeviceSettings =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    const { preferences, session } = getState();
    if (context.account !== account) return;
    const timeZone = context.services.timeZone();
    const report = async (patch: UserPatch) =>
      dispatch(commitAnswer(account, { user: await account.api.account.update(patch) }));

    if (preferences.themeIsUnsent) await report({ theme: preferences.theme });
    if (timeZone === session.user?.timeZone) return;
    await report({ timeZone }).catch((error: unknown) => {
      if (!isUnknownTimeZone(error)) throw error;
    });
  };

const runSync =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    const state = account.sync;
    let nextInMs: number | undefined;
    // A sync asked for during a try gets a try of its own, even when that one fails.
    while (state.again) {
      state.again = false;
      try {
        await dispatch(reportDeviceSettings(account));
        await dispatch(exchangeChanges(account));
        state.failures = 0;
        nextInMs = selectAwaitsServer(getState()) ? UNSETTLED_POLL_MS : undefined;
      } catch (error) {
        nextInMs = Math.min(FIRST_RETRY_MS * 2 ** state.failures, LONGEST_RETRY_MS);
        state.failures += 1;
        if (context.account === account) dispatch(syncFailed(toFailure(error).code));
      }
    }
    state.running = undefined;
    if (nextInMs !== undefined && context.account === account) {
      state.cancelNext = context.startTimer(() => void dispatch(sync()), nextInMs);
    }
  };

/** Brings the cache up to date. It never rejects: a failure is put in the store and retried. */
export function sync(): AsyncThunk {
  return async (dispatch, _, { account }) => {
    if (!account) return;
    account.sync.cancelNext?.();
    account.sync.again = true;
    await (account.sync.running ??= dispatch(runSync(account)));
  };
}
