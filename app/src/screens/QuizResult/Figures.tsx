import type { Attempt } from '@lorefinch/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signed } from '@/components/Progress/scoreText';
import { useFigures } from '@/components/Progress/useFigures';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { useAppSelector } from '@/store/hooks';
import { readAverageBefore } from '@/store/progress/progressThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import type { Tone } from '@/theme';
import { useStyles } from './QuizResult.styles';

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Figure({ value, label, tone }: { value: string; label: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Card accessible style={styles.figure}>
      <Text variant="title" tone={tone} centered>
        {value}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {label}
      </Text>
    </Card>
  );
}

export function Figures({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { botId, finishedAt, questionIndexes, score } = attempt;
  const { figures: average = null } = useFigures(
    useCallback(() => readAverageBefore(botId, finishedAt), [botId, finishedAt]),
  );
  const points = questionIndexes || score === null || average === null ? null : score - average;
  const streak = useAppSelector(selectStreak).current;

  return (
    <View style={styles.figures}>
      <Figure value={minutesAndSeconds(attempt.durationSec)} label={t('quiz.result.timeTaken')} />
      {points !== null && (
        <Figure
          value={signed(points)}
          label={t('quiz.result.onAverage')}
          tone={points > 0 ? 'right' : 'default'}
        />
      )}
      {streak > 0 && <Figure value={String(streak)} label={t('quiz.result.streak')} />}
    </View>
  );
}
