import { marksOf } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { phraseWords } from '@/components/RichText/plainText';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { FailedState } from '@/components/ui/status/FailedState';
import { placeOf } from '@/store/quiz/runMachine';
import { Countdown } from './Countdown';
import { MarkStrip } from './MarkStrip';
import { QuestionPage } from './QuestionPage';
import { QuestionSkeleton } from './QuestionSkeleton';
import { useAwaitsMaths } from './useAwaitsMaths';
import { useRun, type RunOptions } from './useRun';
import { WaitingPage } from './WaitingPage';

export function Sitting({ onLeave, ...options }: RunOptions & { onLeave: () => void }) {
  const { t } = useTranslation();
  const { run, total, reported, failed } = useRun(options);
  const { quiz } = options;
  const place = run ? placeOf(run) : 0;
  const questionIndex = run?.questionIndexes?.[place] ?? place;
  const question = quiz.payload.questions[questionIndex];
  const awaitsMaths = useAwaitsMaths(quiz.payload.questions, question);

  if (!run || failed) {
    return (
      <Screen header={<Header title={phraseWords(quiz.title)} backKind="close" onBack={onLeave} />}>
        {failed?.error && (
          <FailedState title={t('quiz.saveFailed')} message={failed.error} onRetry={failed.run} />
        )}
      </Screen>
    );
  }

  const marks = marksOf(quiz.payload.questions, run).map((mark) => {
    if (reported.includes(mark.questionIndex)) return 'reported';
    return mark.isRight ? 'right' : 'wrong';
  });
  const header = (
    <>
      <Header
        title={t('quiz.position', { number: place + 1, total })}
        subtitle={run.questionIndexes ? t('quiz.practice') : undefined}
        backKind="close"
        onBack={onLeave}
        trailing={run.timerSec !== null && <Countdown timerSec={run.timerSec} phase={run.phase} />}
      />
      <MarkStrip marks={marks} total={total} />
    </>
  );

  // A question's clock starts when it is shown. Once it runs, nothing holds the question back.
  if (awaitsMaths && run.phase.name === 'waiting') {
    return (
      <Screen header={header}>
        <QuestionSkeleton />
      </Screen>
    );
  }

  return question ? (
    <QuestionPage
      key={place}
      header={header}
      quiz={quiz}
      run={run}
      question={question}
      questionIndex={questionIndex}
      isLast={place === total - 1}
    />
  ) : (
    <WaitingPage header={header} botId={quiz.botId} />
  );
}
