import type { Changes, OutboxEntry, QueuedChange } from '@/services/records';
import { commit } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { sync } from '../sync/syncThunks';

const putLast =
  (id: string, change: QueuedChange, deleted?: Changes['deleted']): AsyncThunk =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    account.lastQueued += 1;
    const entry = { id, change, position: account.lastQueued };
    await dispatch(commit(account, { changed: { outbox: [entry] }, deleted }));
    void dispatch(sync());
  };

/** Resolves once the change is on disk and on screen. It reaches the server when it can. */
export const enqueue =
  (change: QueuedChange, deletedWithIt?: Changes['deleted']): AsyncThunk =>
  (dispatch, _, { services }) =>
    dispatch(putLast(services.newId(), change, deletedWithIt));

export const retryEntry = ({ id, change }: OutboxEntry) => putLast(id, change);

export const discardEntry =
  ({ id }: OutboxEntry): AsyncThunk =>
  async (dispatch, _, context) =>
    dispatch(commit(signedInAccount(context), { deleted: [{ kind: 'outbox', id }] }));
