import { array, boolean, object, string, type InferType } from 'yup';
import { choice, record } from '../validation/fields.ts';
import { userSchema } from './account.ts';
import { artefactSchema, type Artefact } from './artefact.ts';
import { attemptSchema, reportSchema } from './attempt.ts';
import { botSchema } from './bot.ts';
import { cursor } from './list.ts';
import { messageSchema } from './message.ts';
import { noteSchema } from './note.ts';
import { studyDaySchema, usageSchema } from './progress.ts';
import { reviewItemSchema } from './review.ts';

const recordSetSchema = object({
  bots: array(botSchema),
  studyDays: array(studyDaySchema),
  notes: array(noteSchema),
  artefacts: array(artefactSchema),
  attempts: array(attemptSchema),
  reports: array(reportSchema),
  reviewItems: array(reviewItemSchema),
  messages: array(messageSchema),
});

export type RecordSet = Omit<InferType<typeof recordSetSchema>, 'artefacts'> & {
  artefacts?: Artefact[];
};
export type RecordKind = keyof RecordSet;
export type RecordOf<Kind extends RecordKind> = NonNullable<RecordSet[Kind]>[number];

/** Every kind of record that devices keep, in the order in which a first sync delivers them. */
export const RECORD_KINDS = [
  'bots',
  'studyDays',
  'notes',
  'artefacts',
  'attempts',
  'reports',
  'reviewItems',
  'messages',
] as const satisfies RecordKind[];

/** A deleted bot stands for all that goes with it, which is not listed one by one. */
const deletionSchema = object({ kind: choice(RECORD_KINDS).defined(), id: string().defined() });

export const syncQuerySchema = record({ cursor });

export const syncPageSchema = object({
  user: userSchema.defined(),
  usage: usageSchema.defined(),
  /** The present state of each record that changed. */
  changed: recordSetSchema.defined(),
  deleted: array(deletionSchema).defined(),
  cursor: string().defined(),
  hasMore: boolean().defined(),
});

export type Deletion = InferType<typeof deletionSchema>;
export type SyncQuery = InferType<typeof syncQuerySchema>;
export type SyncPage = Omit<InferType<typeof syncPageSchema>, 'changed'> & { changed: RecordSet };
