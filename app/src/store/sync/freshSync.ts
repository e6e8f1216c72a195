import { RECORD_KINDS, type Deletion, type SyncPage } from '@lorefinch/core';
import { syncedKeys } from '@/services/cache/syncQueries';
import { toFailure } from '@/services/failure';
import type { OutboxEntry } from '@/services/records/outbox';
import { commit } from '../commit';
import type { Account, AsyncThunk } from '../context';

// The queue may hold later edits of a note that is sent again.
const AHEAD_OF_QUEUE = 0;

const markId = ({ kind, id }: Deletion) => `${kind}/${id}`;
const markOf = (record: Deletion) => ({ kind: 'unconfirmed' as const, id: markId(record) });

/**
 * A refused cursor, as after the server was restored from a backup, starts a fresh sync. The cache
 * stays in use meanwhile, with each of the server's records marked as unconfirmed.
 */
export async function nextPage(account: Account): Promise<SyncPage> {
  const { api, cache } = account;
  try {
    return await api.sync.page(account.cursor);
  } catch (error) {
    if (!('cursor' in toFailure(error).problems)) throw error;
  }
  const unconfirmed = (await syncedKeys(cache)).map((record) => ({ id: markId(record), record }));
  // The server would take the old cursor again once its own count of changes has passed it.
  await cache.apply({ changed: { unconfirmed }, cursor: null });
  account.cursor = null;
  account.sync.isAfresh = true;
  return api.sync.page(null);
}

/** The marks to delete, now that the server has spoken of their records. */
export const marksSettledBy = ({ changed, deleted }: SyncPage) =>
  RECORD_KINDS.flatMap((kind) => changed[kind]?.map(({ id }) => ({ kind, id })) ?? [])
    .concat(deleted)
    .map(markOf);

/** Edits that a restored server has lost, to be sent again before its older texts replace them. */
export async function lostEdits({ cache }: Account, { changed }: SyncPage) {
  const entries: OutboxEntry[] = [];
  for (const { id, revision, updatedAt } of changed.notes ?? []) {
    const note = await cache.find('notes', id);
    if (!note || note.revision === revision || note.updatedAt <= updatedAt) continue;
    const change = { type: 'editNote', note, baseRevision: revision } as const;
    entries.push({ id: note.revision, position: AHEAD_OF_QUEUE, change });
  }
  return entries;
}

/** Drops what the server has lost. A note may exist nowhere else, so it is sent again. */
export const finishFreshSync =
  (account: Account): AsyncThunk =>
  async (dispatch, _, { services }) => {
    const lost = (await account.cache.all('unconfirmed')).map(({ record }) => record);
    const lostIds = new Set(lost.map(({ id }) => id));
    const notes = (await account.cache.all('notes')).filter(({ id }) => lostIds.has(id));
    const outbox = notes.map((note, place): OutboxEntry => ({
      id: services.newId(),
      position: AHEAD_OF_QUEUE - place,
      change: { type: 'createNote', note },
    }));
    await dispatch(
      commit(account, { changed: { outbox }, deleted: [...lost, ...lost.map(markOf)] }),
    );
    account.sync.isAfresh = false;
    account.sync.isWanted = true;
  };
