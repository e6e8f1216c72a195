import {
  grade,
  localDay,
  marksOf,
  reportId,
  type Attempt,
  type AttemptInput,
} from '@lorefinch/core';
import { Failure } from '@/services/failure';
import type { NewAttempt } from '@/services/records/outbox';
import { selectArtefactOfType } from '../artefacts/artefactsSlice';
import type { AsyncThunk } from '../context';
import { enqueue } from '../outbox/outboxThunks';
import { foreseeItems } from '../reviews/foresee';
import type { RootState } from '../rootReducer';
import { signedInUser } from '../session/signedInUser';
import { zoneOf } from '../usage/usageSlice';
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
    const quiz = heldQuiz(getState(), input.artefactId);
    const { id, botId, title, topic, payload } = quiz;
    const sitting = { answers: input.answers, questionIndexes: input.questionIndexes ?? null };
    const marks = marksOf(payload.questions, sitting);
    const attempt: NewAttempt = {
      ...input,
      ...sitting,
      ...grade(marks, selectReported(getState(), id)),
      id: input.id ?? services.newId(),
      userId: user.id,
      botId,
      title,
      topic,
      timerSec: input.timerSec ?? null,
      day: localDay(new Date(input.finishedAt), zoneOf(user)),
    };
    const missed = marks.filter(({ isRight }) => !isRight).map((mark) => mark.questionIndex);
    const miss = { id: attempt.id, day: attempt.day, at: attempt.finishedAt };
    const foreseen = await dispatch(foreseeItems(quiz, missed, { ...miss, rating: 'again' }));
    await dispatch(
      enqueue(
        { type: 'recordAttempt', attempt, foreseen },
        { deleted: [{ kind: 'quizRuns', id }] },
      ),
    );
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
