import { marksOf, type Artefact } from '@lorefinch/core';
import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/hooks/useAction';
import { useSaveToast } from '@/hooks/useSaveToast';
import { selectQuizRun } from '@/store/artefacts/artefactsSlice';
import { selectAttempt, selectReported } from '@/store/attempts/attemptsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { missedMarks } from '@/store/quiz/outcome';
import { placeOf } from '@/store/quiz/runMachine';
import { finishRun, openRun } from '@/store/quiz/runThunks';

export interface RunOptions {
  quiz: Artefact<'quiz'>;
  timerSec: number | null;
  /** The attempt whose missed questions are asked again. */
  retryOf: string | undefined;
  onFinished: (attemptId: string) => void;
}

/** Starts or resumes a quiz's run, and turns it into an attempt after its last question. */
export function useRun({ quiz, timerSec, retryOf, onFinished }: RunOptions) {
  const dispatch = useAppDispatch();
  const { onSaved } = useSaveToast();
  const { id, botId, building, questionCount, payload } = quiz;
  const run = useAppSelector((state) => selectQuizRun(state, id));
  const retried = useAppSelector((state) => (retryOf ? selectAttempt(state, retryOf) : undefined));
  const reported = useAppSelector((state) => selectReported(state, id));

  const built = payload.questions.length;
  const total = run?.questionIndexes?.length ?? (building ? (questionCount ?? built) : built);
  const isOver = run !== undefined && placeOf(run) >= total;

  const open = useAction(() => {
    const missed =
      retried?.artefactId === id ? missedMarks(marksOf(payload.questions, retried), reported) : [];
    const questionIndexes = missed.length > 0 ? missed.map((mark) => mark.questionIndex) : null;
    return dispatch(openRun({ id, botId, questionIndexes, timerSec }));
  });
  const finish = useAction(async () => {
    if (!run) return;
    await dispatch(finishRun(run));
    onSaved();
    onFinished(run.attemptId);
  });

  const onOpened = useEffectEvent(open.run);
  const onOver = useEffectEvent(finish.run);
  useEffect(() => onOpened(), []);
  useEffect(() => {
    if (isOver) onOver();
  }, [isOver]);

  return {
    run: isOver ? undefined : run,
    total,
    reported,
    failed: [open, finish].find(({ error }) => error !== undefined),
  };
}
