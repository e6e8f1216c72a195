import type { Note } from '@lorefinch/core';
import type { Api } from '@/services/api';
import type { UserCache } from '@/services/cache/userCache';
import { ignoreNotFound, ignoring } from '@/services/failure';
import type { Changes } from '@/services/records';
import type { OutboxEntry } from '@/services/records/outbox';
import type { Account } from '../context';
import { baseRevisionOf } from './notesSlice';

/** The text is kept even if the server has never heard of its bot, as after a restored backup. */
const create = async (api: Api, { id, botId, messageId, text, createdAt }: Note) =>
  (await api.notes.create({ id, botId, messageId, text, createdAt }).catch(ignoreNotFound)) ??
  api.notes.create({ id, botId: null, text, createdAt });

/** The answer to a resend of something that arrived the first time, and was then deleted. */
const ignoreDeletedSince = ignoring('conflict');

/** The text that the user replaced or deleted must not show again while the next page is awaited. */
async function dropIfStill(cache: UserCache, id: string, revision: string) {
  const cached = await cache.find('notes', id);
  return cached?.revision === revision ? [{ kind: 'notes' as const, id }] : [];
}

/** Moves the changes that were made to an edit's text to the note that it has become. */
function following(revision: string, entries: OutboxEntry[]): OutboxEntry[] {
  const line = new Set([revision]);
  return entries.flatMap(({ change, ...entry }) => {
    if (!('note' in change) || !line.has(baseRevisionOf(change))) return [];
    line.add(change.note.revision);
    return { ...entry, change: { ...change, note: { ...change.note, id: revision } } };
  });
}

export async function sendNewNote(api: Api, note: Note): Promise<Changes> {
  const saved = await create(api, note).catch(ignoreDeletedSince);
  return saved ? { changed: { notes: [saved] } } : {};
}

/** An edit of a note that was changed or deleted elsewhere becomes a note of its own. */
export async function sendNoteEdit(
  { api, cache }: Account,
  { note, baseRevision }: { note: Note; baseRevision: string },
  entriesBehind: () => OutboxEntry[],
): Promise<Changes> {
  const { id, text, revision, updatedAt } = note;
  const saved = await api.notes
    .update(id, { text, revision, baseRevision, updatedAt })
    .catch(ignoreNotFound)
    .then((edited) => edited ?? create(api, { ...note, id: revision }))
    .catch(ignoreDeletedSince);
  if (saved?.id === id) return { changed: { notes: [saved] } };

  const deleted = await dropIfStill(cache, id, baseRevision);
  if (!saved) return { deleted };
  return { changed: { notes: [saved], outbox: following(revision, entriesBehind()) }, deleted };
}

/** A note that was edited elsewhere meanwhile stays, with that text. */
export async function sendNoteDeletion(
  { api, cache }: Account,
  { id, revision }: Note,
): Promise<Changes> {
  await api.notes.remove(id, revision).catch(ignoring('not_found', 'conflict'));
  return { deleted: await dropIfStill(cache, id, revision) };
}
