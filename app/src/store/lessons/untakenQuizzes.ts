import { selectArtefactsOfBot } from '../artefacts/artefactsSlice';
import { selectLastAttempt } from '../attempts/attemptsSlice';
import { selectReadingPhase } from '../readings/readingsSlice';
import type { RootState } from '../rootReducer';

/** The shared quizzes that a student has yet to finish, newest first, once `classwork` is read. */
export function selectUntakenQuizzes(state: RootState, botId: string) {
  if (selectReadingPhase(state, 'classwork', botId) !== 'read') return [];
  return selectArtefactsOfBot(state, botId).filter(
    ({ id, type, shared }) => shared && type === 'quiz' && !selectLastAttempt(state, id),
  );
}
