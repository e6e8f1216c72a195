import { selectLastAttempt } from '../attempts/attemptsSlice';
import { selectQuizSetup } from '../preferences/preferencesSlice';
import type { RootState } from '../rootReducer';
import { selectQuizRun } from './artefactsSlice';

/** A quiz keeps the timer that it was last sat with. A new one takes the last that was chosen. */
export function selectQuizTimer(state: RootState, artefactId: string): number | undefined {
  const sitting = selectQuizRun(state, artefactId) ?? selectLastAttempt(state, artefactId);
  if (sitting) return sitting.timerSec ?? undefined;
  const { isTimed, timerSec } = selectQuizSetup(state);
  return isTimed ? timerSec : undefined;
}
