import { array, number, object, string, type InferType } from 'yup';
import { count, onString, rawString, record, requiredUuid } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';
import { botSchema } from './bot.ts';

/** Without 0, O, 1, I and L, which are easily misread from a board. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 6;

/** With fewer students, figures per question would tell the teacher how one of them answered. */
export const MIN_STUDENTS_FOR_FIGURES = 3;

/** A typed or pasted code without its case, spaces, dashes and invisible marks. */
const normaliseJoinCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}−]/gu, '')
    .toUpperCase();

/** A malformed code passes, and is then not found like any other wrong one. */
export const joinInputSchema = record({
  code: rawString().transform(onString(normaliseJoinCode)).defined(problem('required')),
});

export const lessonPreviewSchema = botSchema.pick([
  'name',
  'subject',
  'level',
  'style',
  'colour',
  'icon',
]);

const questionStatsSchema = object({
  /** Its place in the quiz, from 0. */
  index: count(),
  prompt: string().defined(),
  /** From 0 to 1. Running out of time is a miss. */
  missedShare: number().defined(),
  /** The text of the wrong option that was picked most often, or null if none was picked. */
  commonWrongOption: string().nullable().defined(),
  reports: count(),
});

const quizStatsSchema = object({
  artefactId: requiredUuid(),
  title: string().defined(),
  /** How many members have taken it. */
  students: count(),
  /** The most missed first. Null under `MIN_STUDENTS_FOR_FIGURES`. */
  questions: array(questionStatsSchema).nullable().defined(),
});

export const lessonStatsSchema = object({
  students: count(),
  averageScore: number().nullable().defined(),
  /** The shared quizzes, newest first. */
  quizzes: array(quizStatsSchema).defined(),
});

export type JoinInput = InferType<typeof joinInputSchema>;
export type LessonPreview = InferType<typeof lessonPreviewSchema>;
export type QuestionStats = InferType<typeof questionStatsSchema>;
export type QuizStats = InferType<typeof quizStatsSchema>;
export type LessonStats = InferType<typeof lessonStatsSchema>;
