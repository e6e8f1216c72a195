import type { Note } from '@lorefinch/core';
import { createAction, createReducer, createSelector } from '@reduxjs/toolkit';
import type { NoteChange } from '@/services/records/outbox';
import { mirrorRecords } from '../mirrorRecords';
import { selectWaiting } from '../outbox/outboxSlice';
import { onceRead } from '../readings/onceRead';
import type { ReadingPhase } from '../readings/readingsSlice';
import type { RootState } from '../rootReducer';

/** While `readingOlder`, the newest notes are in the store and can be shown. */
export type NotesPhase = 'unread' | 'readingOlder' | ReadingPhase;

export const notesPhaseChanged = createAction<NotesPhase>('notes/phaseChanged');

const byBot = onceRead<Note>(({ botId }) => ({ notes: botId }));

/** The notes as the server last told them. */
export const notes = mirrorRecords('notes', {
  onDemand: {
    partAskedBy: (action) => (notesPhaseChanged.match(action) ? 'all' : byBot.partAskedBy(action)),
    partsWith: (note) => ['all', ...byBot.partsWith(note)],
  },
});

/** How far the notes have been read from the cache. */
export const notesPhaseReducer = createReducer<NotesPhase>('unread', (builder) =>
  builder.addCase(notesPhaseChanged, (_, { payload }) => payload),
);

export const selectNotesPhase = (state: RootState) => state.notesPhase;

const newestFirst = (a: Note, b: Note) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? 1 : -1;

/** The revision that was on screen when the change was made. */
export const baseRevisionOf = (change: NoteChange) =>
  change.type === 'editNote' ? change.baseRevision : change.note.revision;

/** The server's notes with this device's waiting changes laid over them, newest first. */
export function withWaitingChanges(synced: Note[], waiting: ReturnType<typeof selectWaiting>) {
  const byId = new Map(synced.map((note) => [note.id, note]));
  const idByRevision = new Map<string, string>();
  for (const { change } of waiting) {
    if (!('note' in change)) continue;
    const { note } = change;
    // An edit whose answer was lost may have come by sync already, as a note of its own.
    const id = byId.has(note.revision)
      ? note.revision
      : (idByRevision.get(baseRevisionOf(change)) ?? note.id);
    idByRevision.set(note.revision, id);
    if (change.type === 'deleteNote') byId.delete(id);
    else byId.set(id, id === note.id ? note : { ...note, id });
  }
  return [...byId.values()].sort(newestFirst);
}

export const selectNotes = createSelector(notes.selectAll, selectWaiting, withWaitingChanges);

const selectSavedMessageIds = createSelector(
  selectNotes,
  (all) => new Set(all.map(({ messageId }) => messageId)),
);

export const selectIsMessageSaved = (state: RootState, messageId: string): boolean =>
  selectSavedMessageIds(state).has(messageId);
