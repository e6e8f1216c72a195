import {
  grade,
  localDay,
  marksOf,
  reportId,
  type Attempt,
  type AttemptInput,
} from '@lorefinch/core';
import { Failure } from '@/services/failure';
import type { NewAttempt } from '@/services/records';
import { selectArtefactOfType } from '../artefacts/artefactsSlice';
import type { AsyncThunk } from '../context';
import { enqueue } from '../outbox/outboxThunks';
import type { RootState } from '../rootReducer';
import { signedInUser } from '../session/signedInUser';
import { selectReported } from './attemptsSlice';

function heldQuiz(state: RootState, id: string) {
  const quiz = selectArtefactOfType(state, id, 'quiz');
  if (!quiz) throw new Failure('not_found');
  return quiz;
}

/** Grades a finished run, and puts the attempt in its place in one transaction. */
export const recordAttempt =
  (input: AttemptInput): AsyncThunk<Attempt> =>
  async (dispatch, getState, { services }) => {
    const user = signedInUser(getState());
    const { id, botId, title, topic, payload } = heldQuiz(getState(), input.artefactId);
    const sitting = { answers: input.answers, questionIndexes: input.questionIndexes ?? null };
    const attempt: NewAttempt = {
      ...input,
      ...sitting,
      ...grade(marksOf(payload.questions, sitting), selectReported(getState(), id)),
      id: input.id ?? services.newId(),
      userId: user.id,
      botId,
      title,
      topic,
      timerSec: input.timerSec ?? null,
      day: localDay(new Date(input.finishedAt), user.timeZone),
    };
    await dispatch(enqueue({ type: 'recordAttempt', attempt }, [{ kind: 'quizRuns', id }]));
    return attempt;
  };

export const setReported =
  (artefactId: string, questionIndex: number, isReported: boolean): AsyncThunk =>
  async (dispatch, getState) => {
    const { botId, payload } = heldQuiz(getState(), artefactId);
    await dispatch(
      enqueue({
        type: isReported ? 'addReport' : 'removeReport',
        report: { id: reportId(artefactId, questionIndex), botId, artefactId, questionIndex },
        prompt: payload.questions[questionIndex]?.prompt ?? '',
      }),
    );
  };
