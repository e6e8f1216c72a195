import type { Note, NoteInput, NotePatch } from '@lorefinch/core';
import type { Http } from './http';

export const notesApi = ({ request }: Http) => ({
  create: (data: NoteInput) => request<Note>({ method: 'post', url: '/notes', data }),
  update: (id: string, data: NotePatch) =>
    request<Note>({ method: 'patch', url: `/notes/${id}`, data }),
  remove: (id: string, baseRevision: string) =>
    request({ method: 'delete', url: `/notes/${id}`, params: { baseRevision } }),
});
