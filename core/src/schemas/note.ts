import { object, string, type InferType } from 'yup';
import { MAX_LENGTH } from '../limits.ts';
import { instant, record, requiredText, requiredUuid, text, uuid } from '../validation/fields.ts';
import { pagingFields } from './list.ts';

const noteText = requiredText(MAX_LENGTH.note);

export const noteInputSchema = record({
  id: uuid(),
  botId: requiredUuid().nullable(),
  messageId: uuid().nullable(),
  text: noteText,
  /** When it was written, if that was before it could be sent. */
  createdAt: instant(),
});

export const notePatchSchema = record({
  text: noteText,
  /** Names this edit, so that sending it again changes nothing. */
  revision: uuid(),
  /** The revision that was edited. If the note has moved on since, both texts are kept. */
  baseRevision: uuid(),
  updatedAt: instant(),
});

export const noteDeletionSchema = record({
  /** The revision that was deleted. If the note has moved on since, it is kept. */
  baseRevision: uuid(),
});

export const noteQuerySchema = record({
  botId: uuid(),
  q: text(MAX_LENGTH.search),
  ...pagingFields,
});

export const noteSchema = object({
  id: requiredUuid(),
  userId: requiredUuid(),
  /** Null once the bot is deleted. */
  botId: uuid().nullable().defined(),
  /** The message that it was saved from, while that exists. */
  messageId: uuid().nullable().defined(),
  text: string().defined(),
  /** Changes with each edit. At first it is the note's id. */
  revision: requiredUuid(),
  createdAt: instant().defined(),
  updatedAt: instant().defined(),
});

export type NoteInput = InferType<typeof noteInputSchema>;
export type NotePatch = InferType<typeof notePatchSchema>;
export type NoteDeletion = InferType<typeof noteDeletionSchema>;
export type NoteQuery = InferType<typeof noteQuerySchema>;
export type Note = InferType<typeof noteSchema>;
