import { marksOf, type Attempt } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { ShortQuizNotice } from '@/components/Quiz/ShortQuizNotice';
import { phraseWords } from '@/components/RichText/plainText';
import { Heading } from '@/components/ui/content/Heading';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { formatDay } from '@/i18n';
import { selectArtefactOfType, selectQuizRun } from '@/store/artefacts/artefactsSlice';
import { selectReported } from '@/store/attempts/attemptsSlice';
import { useAppSelector } from '@/store/hooks';
import { missedMarks } from '@/store/quiz/outcome';
import { MarkedList } from './MarkedList';
import { ResultFigures } from './ResultFigures';
import { ScoreRing } from './ScoreRing';

interface ResultProps {
  attempt: Attempt;
  onClose: () => void;
  onRetry: (artefactId: string) => void;
  onBackToChat: () => void;
}

export function Result({ attempt, onClose, onRetry, onBackToChat }: ResultProps) {
  const { t } = useTranslation();
  const artefactId = attempt.artefactId ?? '';
  const quiz = useAppSelector((state) => selectArtefactOfType(state, artefactId, 'quiz'));
  const hasRun = useAppSelector((state) => Boolean(selectQuizRun(state, artefactId)));
  const reported = useAppSelector((state) => selectReported(state, artefactId));

  const marks = quiz ? marksOf(quiz.payload.questions, attempt) : [];
  const missed = missedMarks(marks, reported);
  const subtitle = attempt.questionIndexes ? t('quiz.practice') : formatDay(attempt.finishedAt);

  return (
    <Screen
      header={
        <StatusHeader
          title={phraseWords(attempt.title)}
          subtitle={subtitle}
          backKind="close"
          onBack={onClose}
        />
      }
      footer={
        <TapGuard>
          {missed.length > 0 && (
            <Button
              label={t(hasRun ? 'quiz.result.resume' : 'quiz.result.retry')}
              onPress={() => onRetry(artefactId)}
            />
          )}
          <Button
            variant={missed.length > 0 ? 'tint' : 'gradient'}
            label={t('quiz.result.backToChat')}
            onPress={onBackToChat}
          />
        </TapGuard>
      }
    >
      <ScoreRing attempt={attempt} />
      <Heading variant="title" centered>
        {attempt.score === null
          ? t('quiz.result.allReported')
          : t('quiz.result.missedCount', { count: attempt.total - attempt.correct })}
      </Heading>
      <ResultFigures attempt={attempt} />
      {quiz ? (
        <>
          {!attempt.questionIndexes && <ShortQuizNotice quiz={quiz} />}
          <MarkedList title={t('quiz.result.missed')} quiz={quiz} marks={missed} />
          {missed.length > 0 && (
            <Text variant="caption" tone="muted" centered>
              {t('quiz.result.mayBeWrong')}
            </Text>
          )}
          <MarkedList
            title={t('quiz.result.reported')}
            quiz={quiz}
            marks={marks.filter(({ questionIndex }) => reported.includes(questionIndex))}
          />
        </>
      ) : (
        <Notice kind="info" message={t('quiz.result.quizDeleted')} />
      )}
    </Screen>
  );
}
