import { boolean, mixed, number, object, string, type InferType } from 'yup';
import { MAX_LENGTH } from '../limits.ts';
import { choice, instant, record, requiredText, requiredUuid, uuid } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';
import { pagingFields } from './list.ts';
import {
  ARTEFACT_TYPES,
  PAYLOAD_SCHEMAS,
  type ArtefactType,
  type TypedPayload,
} from './payloads.ts';

const title = requiredText(MAX_LENGTH.title);

export const artefactInputSchema = record({
  id: uuid(),
  botId: requiredUuid(),
  type: choice(ARTEFACT_TYPES).defined(problem('required')),
  title,
  payload: mixed().when('type', ([given], schema) => {
    const type = ARTEFACT_TYPES.find((known) => known === given);
    return type ? PAYLOAD_SCHEMAS[type] : schema.nullable();
  }),
});

type EditedPayload = InferType<(typeof PAYLOAD_SCHEMAS)['quiz' | 'flashcards']>;

/** Only a quiz's or a deck's payload can change. */
export const artefactPatchSchema = record({
  title: title.optional(),
  payload: mixed<EditedPayload>().when('.', ([given]: unknown[], schema) => {
    if (given === undefined) return schema;
    return PAYLOAD_SCHEMAS[given instanceof Object && 'questions' in given ? 'quiz' : 'flashcards'];
  }),
});

export const artefactQuerySchema = record({ botId: uuid(), ...pagingFields });

export const artefactSchema = object({
  id: requiredUuid(),
  botId: requiredUuid(),
  userId: requiredUuid(),
  type: choice(ARTEFACT_TYPES).defined(),
  title: string().defined(),
  /** What it was asked to be about. Renaming it changes only its title. */
  topic: string().defined(),
  payload: object().defined(),
  /** On a quiz: more questions are on their way. */
  building: boolean().defined(),
  /** On a generated quiz: how many were asked for. It ended short if it has fewer. */
  questionCount: number().nullable().defined(),
  /** The bot's owner has shared it with the class. Only they, its `userId`, can change it. */
  shared: boolean().defined(),
  /**
   * On a quiz that was corrected: its latest version. This one is kept for the attempts made on
   * it, and libraries leave it out.
   */
  replacedById: uuid().nullable().defined(),
  createdAt: instant().defined(),
});

export type Artefact<Type extends ArtefactType = ArtefactType> = Omit<
  InferType<typeof artefactSchema>,
  'type' | 'payload'
> &
  TypedPayload<Type>;

/** A payload as it may be sent: its cards need no ids. */
export type PayloadInput = {
  [Type in ArtefactType]: { type: Type; payload: InferType<(typeof PAYLOAD_SCHEMAS)[Type]> };
}[ArtefactType];

export type ArtefactInput = Omit<InferType<typeof artefactInputSchema>, 'type' | 'payload'> &
  PayloadInput;
export type ArtefactPatch = Partial<InferType<typeof artefactPatchSchema>>;
export type ArtefactQuery = InferType<typeof artefactQuerySchema>;
