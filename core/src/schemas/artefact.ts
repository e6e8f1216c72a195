import { boolean, number, object, string, type InferType } from 'yup';
import { choice, instant, requiredUuid } from '../validation/fields.ts';
import { ARTEFACT_TYPES, type ArtefactType, type TypedPayload } from './payloads.ts';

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
  createdAt: instant().defined(),
});

export type Artefact<Type extends ArtefactType = ArtefactType> = Omit<
  InferType<typeof artefactSchema>,
  'type' | 'payload'
> &
  TypedPayload<Type>;
