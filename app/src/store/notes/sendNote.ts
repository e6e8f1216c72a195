import type { Note } from '@lorefinch/core';
import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Changes } from '@/services/records';

const create = (api: Api, { id, botId, messageId, text, createdAt }: Note) =>
  api.notes.create({ id, botId, messageId, text, createdAt });

export async function sendNewNote(api: Api, note: Note): Promise<Changes> {
  return { changed: { notes: [await create(api, note)] } };
}

/** A note that was deleted elsewhere comes back, so that the edit's text isn't lost. */
export async function sendNoteEdit(api: Api, note: Note, baseRevision: string): Promise<Changes> {
  const { id, text, revision, updatedAt } = note;
  const editFrom = (base: string) =>
    api.notes.update(id, { text, revision, updatedAt, baseRevision: base });
  const saved =
    (await editFrom(baseRevision).catch(ignoreNotFound)) ??
    (await editFrom((await create(api, note)).revision));
  return { changed: { notes: [saved] } };
}

export async function sendNoteDeletion(api: Api, { id }: Note): Promise<Changes> {
  await api.notes.remove(id).catch(ignoreNotFound);
  return { deleted: [{ kind: 'notes', id }] };
}
