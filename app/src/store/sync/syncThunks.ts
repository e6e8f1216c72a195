import { toFailure } from '@/services/failure';
import { selectAwaitsServer } from '../chat/chatSelectors';
import type { Account, AsyncThunk } from '../context';
import { flushOutbox } from '../outbox/flushOutbox';
import { pullChanges } from './pullChanges';
import { reportDeviceSettings } from './reportDeviceSettings';
import { syncFailed } from './syncSlice';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;
const UNSETTLED_POLL_MS = 1_500;

const exchangeChanges =
  (account: Account): AsyncThunk =>
  async (dispatch) => {
    const failure = await dispatch(flushOutbox(account)).then(() => undefined, toFailure);
    // A change that the server can't take just now doesn't keep the server's own from coming.
    if (failure?.code !== 'network') await dispatch(pullChanges(account));
    if (failure) throw failure;
  };

const runSync =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    const state = account.sync;
    let nextInMs: number | undefined;
    // A sync asked for during a try gets a try of its own, even when that one fails.
    while (state.isWanted) {
      state.isWanted = false;
      try {
        await dispatch(reportDeviceSettings(account));
        await dispatch(exchangeChanges(account));
        state.failuresInARow = 0;
        nextInMs = selectAwaitsServer(getState()) ? UNSETTLED_POLL_MS : undefined;
      } catch (error) {
        nextInMs = Math.min(FIRST_RETRY_MS * 2 ** state.failuresInARow, LONGEST_RETRY_MS);
        state.failuresInARow += 1;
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
    account.sync.isWanted = true;
    await (account.sync.running ??= dispatch(runSync(account)));
  };
}
