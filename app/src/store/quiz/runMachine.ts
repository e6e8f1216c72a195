import { TIMED_OUT } from '@lorefinch/core';
import type { QuizRun } from '@/services/records/quizRun';

/** `place` is the question's position in the run, so a late second tap can't reach the next one. */
export type RunEvent =
  | { type: 'shown'; place: number }
  | { type: 'answered'; place: number; answer: number }
  | { type: 'continued'; place: number }
  | { type: 'expired'; place: number }
  | { type: 'hidden'; place: number };

type Asking = Extract<QuizRun['phase'], { name: 'asking' }>;

export const newRun = (setup: Omit<QuizRun, 'answers' | 'spentMs' | 'phase'>): QuizRun => ({
  ...setup,
  answers: [],
  spentMs: 0,
  phase: { name: 'waiting' },
});

/** The position of the question that is on screen, or awaited. */
export const placeOf = ({ answers, phase }: QuizRun): number =>
  answers.length - (phase.name === 'feedback' ? 1 : 0);

function whileAsking(run: QuizRun, phase: Asking, event: RunEvent, now: number): QuizRun {
  const { deadline, seenSince } = phase;
  const seenUntil = Math.min(now, deadline ?? now);
  const spentMs = run.spentMs + Math.max(0, seenUntil - (seenSince ?? seenUntil));
  const settle = (answer: number, leftMs: number | null): QuizRun => ({
    ...run,
    answers: [...run.answers, answer],
    spentMs,
    phase: { name: 'feedback', leftMs },
  });

  if (deadline !== null && (now >= deadline || event.type === 'expired')) {
    return settle(TIMED_OUT, 0);
  }
  switch (event.type) {
    case 'answered':
      return settle(event.answer, deadline === null ? null : deadline - now);
    case 'hidden':
      return { ...run, spentMs, phase: { ...phase, seenSince: null } };
    case 'shown': {
      // An app can close without a word. Only a deadline bounds how long it may have been away.
      const since = deadline === null ? now : (seenSince ?? now);
      return { ...run, phase: { ...phase, seenSince: since } };
    }
    default:
      return run;
  }
}

/** Gives the same run back for an event that changes nothing. */
export function stepRun(run: QuizRun, event: RunEvent, now: number): QuizRun {
  const { phase, timerSec } = run;
  if (event.place !== placeOf(run)) return run;
  if (event.type === 'continued') {
    return phase.name === 'feedback' ? { ...run, phase: { name: 'waiting' } } : run;
  }
  if (phase.name === 'asking') return whileAsking(run, phase, event, now);
  if (phase.name === 'waiting' && event.type === 'shown') {
    const deadline = timerSec === null ? null : now + timerSec * 1000;
    return { ...run, phase: { name: 'asking', deadline, seenSince: now } };
  }
  return run;
}
