import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Kind, Stored } from '@/services/records';
import { commitAnswer } from './commit';
import { signedInAccount, type AsyncThunk } from './context';
import { selectWaiting } from './outbox/outboxSlice';
import { sync } from './sync/syncThunks';

// Unlike a change in the outbox, these need the server, and reach the device only with its answer.

export const saveOnServer =
  <K extends Kind>(kind: K, send: (api: Api) => Promise<Stored<K>>): AsyncThunk<Stored<K>> =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    const record = await send(account.api);
    await dispatch(commitAnswer(account, { changed: { [kind]: [record] } }));
    return record;
  };

export const deleteOnServer =
  (kind: Kind, id: string, send: (api: Api) => Promise<unknown>): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    // Work that still waits, such as an attempt, needs its quiz and its bot to be accepted.
    if (selectWaiting(getState()).length > 0) await dispatch(sync());
    await send(account.api).catch(ignoreNotFound);
    await dispatch(commitAnswer(account, { deleted: [{ kind, id }] }));
    // Brings what the deletion changed in the records that outlive it.
    void dispatch(sync());
  };
