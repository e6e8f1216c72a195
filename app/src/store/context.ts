import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from '@/services/api';
import type { DeviceCache } from '@/services/cache/deviceCache';
import type { Drafts } from '@/services/cache/drafts';
import type { UserCache } from '@/services/cache/userCache';
import { Failure } from '@/services/failure';
import type { Services } from '@/services/services';
import type { CancelTimer, StartTimer } from '@/services/timer';
import type { RootState } from './rootReducer';

/**
 * The live parts of a signed-in session. A thunk keeps the one it began with, so an answer that
 * comes late can't reach whoever has signed in since.
 */
export interface Account {
  api: Api;
  cache: UserCache;
  drafts: Drafts;
  cursor: string | null;
  /** Counts the server's answers to this device's own writes. */
  writesAnswered: number;
  /** The position of the newest entry in the outbox. */
  lastQueued: number;
  /** Stops the reply under way, by bot. */
  replyStoppers: Map<string, AbortController>;
  sync: {
    running?: Promise<void>;
    /** A sync has been asked for, and its try has yet to begin. */
    isWanted: boolean;
    failuresInARow: number;
    /** The server refused the cursor, and everything is being fetched again. */
    isAfresh: boolean;
    /** Cancels the retry or poll that waits for its time. */
    cancelNext?: CancelTimer;
  };
}

export interface StoreContext {
  services: Services;
  /** Times the work that nobody waits for: the next sync, and the writing of drafts. */
  startTimer: StartTimer;
  device?: DeviceCache;
  account?: Account;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;

export function signedInAccount({ account }: StoreContext): Account {
  if (!account) throw new Failure('unauthorized');
  return account;
}

/** A thunk that uses the signed-in account's API or cache, and changes nothing in the store. */
export const withAccount =
  <Result>(work: (account: Account) => Promise<Result>): AsyncThunk<Result> =>
  async (_dispatch, _getState, context) =>
    work(signedInAccount(context));
