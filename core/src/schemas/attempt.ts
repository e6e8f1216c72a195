import { array, number, object, string, type InferType } from 'yup';
import { count, day, instant, requiredUuid, uuid } from '../validation/fields.ts';

export const attemptSchema = object({
  id: requiredUuid(),
  /** Null once the quiz is deleted. The attempt keeps its title, topic and score. */
  artefactId: uuid().nullable().defined(),
  botId: requiredUuid(),
  userId: requiredUuid(),
  title: string().defined(),
  topic: string().defined(),
  answers: array(number().defined()).defined(),
  /** The questions of a "Retry missed", in the order of `answers`. Null for a full attempt. */
  questionIndexes: array(count()).nullable().defined(),
  correct: count(),
  total: count(),
  /** Null when every question was reported. */
  score: number().nullable().defined(),
  timerSec: number().nullable().defined(),
  durationSec: count(),
  finishedAt: instant().defined(),
  /** The user's day that it is credited to. */
  day: day().defined(),
});

/** A question that this user says is faulty. Its id is `reportId(artefactId, questionIndex)`. */
export const reportSchema = object({
  id: string().defined(),
  botId: requiredUuid(),
  artefactId: requiredUuid(),
  questionIndex: count(),
});

export const reportId = (artefactId: string, questionIndex: number) =>
  `${artefactId}:${questionIndex}`;

export type Attempt = InferType<typeof attemptSchema>;
export type Report = InferType<typeof reportSchema>;
