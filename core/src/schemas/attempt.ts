import { array, number, object, string, type InferType } from 'yup';
import { MAX_ITEMS, QUIZ_OPTIONS, TIMER_SECONDS } from '../limits.ts';
import { TIMED_OUT } from '../rules/grade.ts';
import {
  count,
  day,
  instant,
  listOf,
  patterned,
  record,
  requiredUuid,
  uuid,
  wholeNumber,
} from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';
import { pagingFields } from './list.ts';

// A run may be taken up again after any time, so only the size of its column bounds it.
const LONGEST_RUN_SEC = 2 ** 31 - 1;

export const attemptInputSchema = record({
  id: uuid(),
  artefactId: requiredUuid(),
  answers: listOf(wholeNumber(TIMED_OUT, QUIZ_OPTIONS - 1).defined(), 1, MAX_ITEMS.questions),
  questionIndexes: listOf(
    wholeNumber(0, MAX_ITEMS.questions - 1).defined(),
    1,
    MAX_ITEMS.questions,
  ).notRequired(),
  timerSec: wholeNumber(TIMER_SECONDS.min, TIMER_SECONDS.max).nullable(),
  durationSec: wholeNumber(0, LONGEST_RUN_SEC).defined(problem('required')),
  finishedAt: instant().defined(problem('required')),
});

export const attemptQuerySchema = record({ botId: uuid(), artefactId: uuid(), ...pagingFields });

export const reportParamsSchema = record({
  id: requiredUuid(),
  index: patterned(/^\d+$/, 'a whole number from 0').defined(),
});

export const reportQuerySchema = record({
  /** Names this change, so that sending it again changes nothing. */
  changeId: uuid(),
});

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

/** The user's attempts at a quiz, after a report has changed their scores. */
export const regradedSchema = object({ attempts: array(attemptSchema).defined() });

export const reportId = (artefactId: string, questionIndex: number) =>
  `${artefactId}:${questionIndex}`;

export type Attempt = InferType<typeof attemptSchema>;
export type Report = InferType<typeof reportSchema>;
export type AttemptInput = InferType<typeof attemptInputSchema>;
export type AttemptQuery = InferType<typeof attemptQuerySchema>;
export type ReportParams = InferType<typeof reportParamsSchema>;
export type ReportQuery = InferType<typeof reportQuerySchema>;
export type Regraded = InferType<typeof regradedSchema>;
