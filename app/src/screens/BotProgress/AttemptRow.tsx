import type { Attempt } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { scoreText } from '@/components/Progress/scoreText';
import { phraseWords } from '@/components/RichText/plainText';
import { Chevron } from '@/components/ui/content/Chevron';
import { Text } from '@/components/ui/content/Text';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDay, formatTime } from '@/i18n';

export function AttemptRow({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, score, finishedAt, questionIndexes } = attempt;
  const when = { day: formatDay(finishedAt), time: formatTime(finishedAt) };

  return (
    <ListRow
      title={phraseWords(title)}
      subtitle={t(questionIndexes ? 'progress.attempts.retry' : 'progress.attempts.full', when)}
      onPress={() => navigation.navigate('QuizResult', { attemptId: id })}
      trailing={
        <>
          <Text variant="label" tone={questionIndexes ? 'muted' : 'default'}>
            {scoreText(t, score)}
          </Text>
          <Chevron />
        </>
      }
    />
  );
}
