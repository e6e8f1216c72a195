import type { Note } from '@lorefinch/core';
import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Changes, OutboxEntry } from '@/services/records';

const create = (api: Api, { id, botId, messageId, text, createdAt }: Note) =>
  api.notes.create({ id, botId, messageId, text, createdAt });

export async function sendNewNote(api: Api, note: Note): Promise<Changes> {
  return { changed: { notes: [await create(api, note)] } };
}

/**
 * An edit of a note that was changed or deleted elsewhere becomes a note of its own. The changes
 * queued behind it were made to its text, so they move with it.
 */
export async function sendNoteEdit(
  api: Api,
  { note, baseRevision }: { note: Note; baseRevision: string },
  entriesBehind: () => OutboxEntry[],
): Promise<Changes> {
  const { id, text, revision, updatedAt } = note;
  const saved =
    (await api.notes
      .update(id, { text, revision, baseRevision, updatedAt })
      .catch(ignoreNotFound)) ?? (await create(api, { ...note, id: revision }));
  const outbox = entriesBehind().flatMap(({ change, ...entry }) =>
    saved.id !== id && 'note' in change && change.note.id === id
      ? { ...entry, change: { ...change, note: { ...change.note, id: saved.id } } }
      : [],
  );
  return { changed: { notes: [saved], outbox } };
}

export async function sendNoteDeletion(api: Api, { id }: Note): Promise<Changes> {
  await api.notes.remove(id).catch(ignoreNotFound);
  return { deleted: [{ kind: 'notes', id }] };
}
