import { MIN_STUDENTS_FOR_FIGURES, type QuestionStats, type QuizStats } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { phraseWords } from '@/components/RichText/plainText';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { CardHeading } from '@/components/ui/layout/CardHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCached } from '@/hooks/useCached';
import { selectArtefactOfType } from '@/store/artefacts/artefactsSlice';
import { useAppSelector } from '@/store/hooks';
import { MissedQuestion } from './MissedQuestion';

const SHOWN_AT_FIRST = 3;

function averageOf(questions: QuestionStats[]) {
  const missed = questions.reduce((sum, { missedShare }) => sum + missedShare, 0);
  return Math.round(100 - (100 * missed) / questions.length);
}

export function ClassQuiz({ artefactId, title, students, questions }: QuizStats) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  useCached('artefact', artefactId);
  const quiz = useAppSelector((state) => selectArtefactOfType(state, artefactId, 'quiz'));
  const rightOptions = quiz?.payload.questions.map(
    ({ options, correctIndex }) => options[correctIndex],
  );
  const edit = (questionIndex?: number) =>
    navigation.navigate('QuizEditor', { artefactId, questionIndex });

  const notable =
    questions?.filter(({ missedShare, reports }) => missedShare > 0 || reports > 0) ?? [];
  // A reported question may be faulty, so it is never folded away.
  const leading = notable.filter(({ reports }, rank) => rank < SHOWN_AT_FIRST || reports > 0);
  const foldedCount = notable.length - leading.length;

  return (
    <Card role="group" aria-label={title}>
      <CardHeading
        title={phraseWords(title)}
        subtitle={
          questions
            ? t('classwork.quizzes.firstTries', { count: students, average: averageOf(questions) })
            : t('classwork.quizzes.takenBy', { count: students })
        }
        link={{
          label: t('classwork.editor.edit'),
          'aria-label': t('classwork.quizzes.edit', { title }),
          onPress: () => edit(),
        }}
      />
      {notable.length === 0 && (
        <Text variant="small" tone="muted">
          {questions
            ? t('classwork.quizzes.noneMissed')
            : t('classwork.quizzes.waiting', { min: MIN_STUDENTS_FOR_FIGURES })}
        </Text>
      )}
      {(showsAll ? notable : leading).map((question) => (
        <MissedQuestion
          key={question.index}
          question={question}
          rightOption={rightOptions?.[question.index]}
          onCheck={() => edit(question.index)}
        />
      ))}
      {foldedCount > 0 && (
        <Button
          flush
          variant="link"
          aria-expanded={showsAll}
          label={
            showsAll
              ? t('classwork.quizzes.showFewer')
              : t('classwork.quizzes.showMore', { count: foldedCount })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
