/** Instants are in milliseconds since the epoch. Whatever concerns the timer is null without one. */
type QuizPhase =
  /** The next question has not been seen yet, so no clock runs. */
  | { name: 'waiting' }
  /** `seenSince` is null while the learner is away. */
  | { name: 'asking'; deadline: number | null; seenSince: number | null }
  | { name: 'feedback'; leftMs: number | null };

/** A quiz under way on this device. */
export interface QuizRun {
  /** The quiz's id. */
  id: string;
  botId: string;
  /** Chosen at the start, so that finishing twice stores one attempt. */
  attemptId: string;
  timerSec: number | null;
  /** The questions of a "Retry missed". Null for the whole quiz. */
  questionIndexes: number[] | null;
  answers: number[];
  spentMs: number;
  phase: QuizPhase;
}
