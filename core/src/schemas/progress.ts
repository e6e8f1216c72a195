import { array, boolean, number, object, type InferType } from 'yup';
import { count, day, instant, record, requiredUuid } from '../validation/fields.ts';
import { problem } from '../validation/problems.ts';

export const PROGRESS_DAYS = 30;

export const usageSchema = object({
  date: day().defined(),
  aiCalls: count(),
  limit: count(),
  resetsAt: instant().defined(),
});

export const streakSchema = object({
  current: count(),
  longest: count(),
  lastStudyDate: day().nullable().defined(),
});

const averageScore = number().nullable().defined();
const quizFigures = {
  quizzesTaken: count(),
  averageScore,
  improvement: number().nullable().defined(),
};

export const progressSchema = object({
  streak: streakSchema.defined(),
  ...quizFigures,
  bots: array(object({ botId: requiredUuid(), ...quizFigures })).defined(),
  days: array(
    object({ date: day().defined(), averageScore, studied: boolean().defined() }),
  ).defined(),
});

/** A day on which the user studied. Its id is the day. */
export const studyDaySchema = object({ id: day().defined() });

export const studyInputSchema = record({ studiedAt: instant().defined(problem('required')) });

export type Usage = InferType<typeof usageSchema>;
export type Streak = InferType<typeof streakSchema>;
export type Progress = InferType<typeof progressSchema>;
export type StudyDay = InferType<typeof studyDaySchema>;
export type StudyInput = InferType<typeof studyInputSchema>;
