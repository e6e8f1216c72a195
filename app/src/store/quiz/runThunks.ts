import type { QuizRun } from '@/services/records/quizRun';
import { selectQuizRun } from '../artefacts/artefactsSlice';
import { recordAttempt } from '../attempts/attemptsThunks';
import { commit } from '../commit';
import type { AsyncThunk } from '../context';
import { inOrder } from '../inOrder';
import { newRun, stepRun, type RunEvent } from './runMachine';

const changeRun =
  (id: string, change: (run: QuizRun | undefined) => QuizRun | undefined): AsyncThunk =>
  (dispatch, getState, { account }) =>
    inOrder(async () => {
      const before = selectQuizRun(getState(), id);
      const after = change(before);
      if (!account || !after || after === before) return;
      await dispatch(commit(account, { changed: { quizRuns: [after] } }));
    });

/** A run that is already under way goes on as it was set up. */
export const openRun =
  (setup: Pick<QuizRun, 'id' | 'botId' | 'timerSec' | 'questionIndexes'>): AsyncThunk =>
  (dispatch, _, { services }) =>
    dispatch(
      changeRun(setup.id, (run) => run ?? newRun({ ...setup, attemptId: services.newId() })),
    );

export function advanceRun(id: string, event: RunEvent): AsyncThunk {
  const now = Date.now();
  return changeRun(id, (run) => run && stepRun(run, event, now));
}

export const finishRun = ({
  id,
  attemptId,
  answers,
  questionIndexes,
  timerSec,
  spentMs,
}: QuizRun) =>
  recordAttempt({
    id: attemptId,
    artefactId: id,
    answers,
    questionIndexes,
    timerSec,
    durationSec: Math.round(spentMs / 1000),
    finishedAt: new Date().toISOString(),
  });
