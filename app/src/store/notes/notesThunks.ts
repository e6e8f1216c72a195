import type { Note } from '@lorefinch/core';
import { pageOfNotes } from '@/services/cache/noteQueries';
import type { AsyncThunk } from '../context';
import { changesApplied } from '../events';
import { enqueue } from '../outbox/outboxThunks';
import { signedInUser } from '../session/signedInUser';
import { notesPhaseChanged, selectNotesPhase } from './notesSlice';

const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 500;
// Older pages wait this long, or taking them in would hold up the drawing of the first.
const FIRST_DRAW_MS = 200;

/** Reads every note, in pages, so that the newest show at once and other reads get their turn. */
export const loadNotes = (): AsyncThunk => async (dispatch, getState, context) => {
  const { account } = context;
  const phase = selectNotesPhase(getState());
  if (!account || (phase !== 'unread' && phase !== 'failed')) return;
  dispatch(notesPhaseChanged('reading'));
  try {
    let last: Note | undefined;
    do {
      const size: number = last ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const page = await pageOfNotes(account.cache, size, last);
      if (context.account !== account) return;
      dispatch(changesApplied({ changed: { notes: page } }));
      last = page[size - 1];
      dispatch(notesPhaseChanged(last ? 'readingOlder' : 'read'));
      if (last && size === FIRST_PAGE_SIZE)
        await new Promise((resume) => setTimeout(resume, FIRST_DRAW_MS));
    } while (last);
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
