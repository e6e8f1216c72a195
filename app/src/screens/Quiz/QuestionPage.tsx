import { TIMED_OUT, type Artefact, type Question } from '@lorefinch/core';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Feedback } from '@/components/Quiz/Feedback';
import { QuestionActions } from '@/components/Quiz/QuestionActions';
import { QuestionScreen } from '@/components/Quiz/QuestionScreen';
import { QuestionView } from '@/components/Quiz/QuestionView';
import { ShortQuizNotice } from '@/components/Quiz/ShortQuizNotice';
import { useSaveToast } from '@/hooks/useSaveToast';
import type { QuizRun } from '@/services/records/quizRun';
import { useAppDispatch } from '@/store/hooks';
import { placeOf, type RunEvent } from '@/store/quiz/runMachine';
import { advanceRun } from '@/store/quiz/runThunks';
import { useRunClock } from './useRunClock';

interface QuestionPageProps {
  header: ReactNode;
  quiz: Artefact<'quiz'>;
  run: QuizRun;
  question: Question;
  questionIndex: number;
  isLast: boolean;
}

export function QuestionPage({
  header,
  quiz,
  run,
  question,
  questionIndex,
  isLast,
}: QuestionPageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { onSaved, onFailed } = useSaveToast();
  const place = placeOf(run);
  const answer = run.answers[place];

  const send = useCallback(
    (event: RunEvent) => void dispatch(advanceRun(quiz.id, event)).then(onSaved, onFailed),
    [dispatch, quiz.id, onSaved, onFailed],
  );
  useRunClock(run, send);

  const isTimedOut = answer === TIMED_OUT;
  const feedback = answer !== undefined && (
    <Feedback
      question={question}
      answer={answer}
      message={isTimedOut ? t('quiz.timedOut') : undefined}
    >
      {!isTimedOut && (
        <QuestionActions quiz={quiz} question={question} questionIndex={questionIndex} />
      )}
    </Feedback>
  );

  return (
    <QuestionScreen
      header={header}
      feedback={feedback}
      nextLabel={t(isLast ? 'quiz.seeResult' : 'quiz.next')}
      onNext={() => send({ type: 'continued', place })}
    >
      {isLast && !run.questionIndexes && <ShortQuizNotice quiz={quiz} />}
      <QuestionView
        question={question}
        answer={answer}
        onAnswer={(option) => send({ type: 'answered', place, answer: option })}
      />
    </QuestionScreen>
  );
}
