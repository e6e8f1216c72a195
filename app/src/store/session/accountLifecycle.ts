import type { DeviceCache } from '@/services/cache/deviceCache';
import { Drafts } from '@/services/cache/drafts';
import type { Turn } from '@/services/records';
import type { Account, AsyncThunk, Thunk } from '../context';
import { accountClosed, accountOpened } from '../events';
import { sync } from '../sync/syncThunks';
import { phaseChanged } from './sessionSlice';

const afterRestart = (turn: Turn): Turn =>
  turn.state === 'sending' ? { ...turn, state: 'failed' } : turn;

export const closeAccount =
  (account: Account, expiredEmail: string | null): Thunk =>
  (dispatch, _, context) => {
    if (context.account !== account) return;
    context.account = undefined;
    account.sync.cancelNext?.();
    account.replyStoppers.forEach((stopper) => stopper.abort());
    dispatch(accountClosed({ expiredEmail }));
    account.drafts.flush();
  };

/** Closes the account and leaves nothing of it on the device. */
export const forgetAccount =
  (account: Account): AsyncThunk =>
  async (dispatch, _, { services }) => {
    await account.cache.wipe();
    account.drafts.discard();
    services.deleteFileCopies();
    dispatch(closeAccount(account, null));
  };

/** Shows what the device holds for its signed-in user, if it has one, and then syncs. */
export const openSavedAccount =
  (device: DeviceCache): AsyncThunk =>
  async (dispatch, _, context) => {
    const saved = await device.savedSession();
    if (!saved) {
      dispatch(phaseChanged('signedOut'));
      return;
    }

    const { token, user, usage, cursor, hasSynced } = saved;
    const cache = device.forUser(user.id);
    const onRejected = () => {
      if (context.account !== account) return;
      dispatch(closeAccount(account, user.email));
      // A token left on the disk is only rejected again at the next launch.
      cache.forgetToken().catch(() => undefined);
    };
    const { drafts = [], unconfirmed = [], turns = [], ...others } = saved.records;
    const records = { ...others, turns: turns.map(afterRestart) };
    const account: Account = {
      api: context.services.api({ token, onRejected }),
      cache,
      drafts: new Drafts(cache, drafts, context.startTimer),
      cursor,
      writesAnswered: 0,
      lastQueued: records.outbox?.reduce((last, { position }) => Math.max(last, position), 0) ?? 0,
      replyStoppers: new Map(),
      sync: { isWanted: false, failuresInARow: 0, isAfresh: unconfirmed.length > 0 },
    };
    context.account = account;
    dispatch(accountOpened({ user, usage, hasSynced, records }));
    context.services.afterDrawing(() => void dispatch(sync()));
  };
