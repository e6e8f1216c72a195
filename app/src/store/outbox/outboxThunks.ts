import type { Changes } from '@/services/records';
import type { OutboxEntry, QueuedChange } from '@/services/records/outbox';
import { commit } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { inOrder } from '../inOrder';
import { sync } from '../sync/syncThunks';
import { entriesReleased, entryHeld, selectIsHeld } from './outboxSlice';

const putLast =
  (id: string, change: QueuedChange, { changed, deleted }: Changes = {}): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    account.lastQueued += 1;
    const entry = { id, change, position: account.lastQueued };
    await dispatch(commit(account, { changed: { ...changed, outbox: [entry] }, deleted }));
    if (!selectIsHeld(getState(), id)) void dispatch(sync());
  };

/** Resolves once the change is on disk and on screen. It reaches the server when it can. */
export const enqueue =
  (change: QueuedChange, savedWithIt?: Changes): AsyncThunk =>
  (dispatch, _, { services }) =>
    dispatch(putLast(services.newId(), change, savedWithIt));

/** Like `enqueue`, but the change isn't sent until `releaseHeld` or the next launch. */
export const enqueueHeld =
  (id: string, change: QueuedChange, savedWithIt: Changes): AsyncThunk =>
  (dispatch) => {
    dispatch(entryHeld(id));
    return dispatch(putLast(id, change, savedWithIt));
  };

export const releaseHeld = (): AsyncThunk => (dispatch) =>
  inOrder(() => {
    dispatch(entriesReleased());
    void dispatch(sync());
  });

export const retryEntry = ({ id, change }: OutboxEntry) => putLast(id, change);

export const discardEntry =
  ({ id }: OutboxEntry): AsyncThunk =>
  async (dispatch, _, context) =>
    dispatch(commit(signedInAccount(context), { deleted: [{ kind: 'outbox', id }] }));
