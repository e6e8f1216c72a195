import { TIMED_OUT } from '@lorefinch/core';
import { useEffect } from 'react';
import { useIsVisible } from '@/hooks/useIsVisible';
import type { QuizRun } from '@/services/records/quizRun';
import { placeOf, type RunEvent } from '@/store/quiz/runMachine';

const TIME_UP_SHOWN_MS = 2_500;

/** Tells the run when its question can be seen and when it expires, and then moves on. */
export function useRunClock(run: QuizRun, send: (event: RunEvent) => void): void {
  const isVisible = useIsVisible();
  const place = placeOf(run);
  const deadline = run.phase.name === 'asking' ? run.phase.deadline : null;
  const isTimedOut = run.answers[place] === TIMED_OUT;

  useEffect(() => {
    if (!isVisible) return;
    send({ type: 'shown', place });
    return () => send({ type: 'hidden', place });
  }, [isVisible, place, send]);

  useEffect(() => {
    if (!isVisible || deadline === null) return;
    const timer = setTimeout(() => send({ type: 'expired', place }), deadline - Date.now());
    return () => clearTimeout(timer);
  }, [isVisible, deadline, place, send]);

  useEffect(() => {
    if (!isVisible || !isTimedOut) return;
    const timer = setTimeout(() => send({ type: 'continued', place }), TIME_UP_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isTimedOut, place, send]);
}
