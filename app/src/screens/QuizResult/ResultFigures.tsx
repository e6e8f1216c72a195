import type { Attempt } from '@lorefinch/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { signed } from '@/components/Progress/scoreText';
import { useFigures } from '@/components/Progress/useFigures';
import { FigureTile, FigureTiles } from '@/components/ui/content/FigureTiles';
import { useAppSelector } from '@/store/hooks';
import { readAverageBefore } from '@/store/progress/progressThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function ResultFigures({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const { botId, finishedAt, questionIndexes, score } = attempt;
  const { figures: average = null } = useFigures(
    useCallback(() => readAverageBefore(botId, finishedAt), [botId, finishedAt]),
  );
  const points = questionIndexes || score === null || average === null ? null : score - average;
  const streak = useAppSelector(selectStreak).current;

  return (
    <FigureTiles>
      <FigureTile
        name={t('quiz.result.timeTaken')}
        value={minutesAndSeconds(attempt.durationSec)}
      />
      {points !== null && (
        <FigureTile name={t('quiz.result.onAverage')} value={signed(points)} isGood={points > 0} />
      )}
      {streak > 0 && <FigureTile name={t('quiz.result.streak')} value={streak} />}
    </FigureTiles>
  );
}
