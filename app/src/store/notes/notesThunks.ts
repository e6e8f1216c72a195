import type { Note } from '@lorefinch/core';
import type { AsyncThunk } from '../context';
import { changesApplied } from '../events';
import { enqueue } from '../outbox/outboxThunks';
import { signedInUser } from '../session/signedInUser';
import { notesPhaseChanged, selectNotesPhase } from './notesSlice';

const PAGE_SIZE = 500;

/** Reads the notes when they are first needed, in pages, so that other reads get their turn. */
export const loadNotes = (): AsyncThunk => async (dispatch, getState, context) => {
  const { account } = context;
  const phase = selectNotesPhase(getState());
  if (!account || phase === 'reading' || phase === 'read') return;
  dispatch(notesPhaseChanged('reading'));
  try {
    let page: Note[] = [];
    do {
      page = await account.cache.pageAfter('notes', page.at(-1)?.id ?? '', PAGE_SIZE);
      if (context.account !== account) return;
      dispatch(changesApplied({ changed: { notes: page } }));
    } while (page.length === PAGE_SIZE);
    dispatch(notesPhaseChanged('read'));
  } catch {
    if (context.account === account) dispatch(notesPhaseChanged('failed'));
  }
};

type NewNote = Pick<Note, 'botId' | 'text'> & Partial<Pick<Note, 'messageId' | 'createdAt'>>;

/** Given a deleted note, it puts that back in its place. */
export const saveNote =
  ({ botId, messageId = null, text, createdAt }: NewNote): AsyncThunk<Note> =>
  async (dispatch, getState, { services }) => {
    const user = signedInUser(getState());
    const id = services.newId();
    const now = new Date().toISOString();
    const note = {
      id,
      revision: id,
      userId: user.id,
      botId,
      messageId,
      text: text.trim(),
      createdAt: createdAt ?? now,
      updatedAt: now,
    };
    await dispatch(enqueue({ type: 'createNote', note }));
    return note;
  };

/** `base` carries the revision that the user saw when they began to edit. */
export const editNote =
  (base: Note, text: string): AsyncThunk =>
  (dispatch, _, { services }) => {
    const note = {
      ...base,
      text: text.trim(),
      revision: services.newId(),
      updatedAt: new Date().toISOString(),
    };
    return dispatch(enqueue({ type: 'editNote', note, baseRevision: base.revision }));
  };

export const deleteNote = (note: Note) => enqueue({ type: 'deleteNote', note });
