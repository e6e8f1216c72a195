import type { Bot } from '@lorefinch/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { scoreText } from '@/components/Progress/scoreText';
import { FigureTile, FigureTiles } from '@/components/ui/content/FigureTiles';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Loading } from '@/components/ui/status/Loading';
import { Notice } from '@/components/ui/status/Notice';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useRemote } from '@/hooks/useRemote';
import { useAppSelector } from '@/store/hooks';
import { readLessonStats } from '@/store/lessons/lessonsThunks';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { ClassQuizzes } from './ClassQuizzes';

// A teacher keeps this screen open to watch the class arrive.
const REFRESH_MS = 10_000;

export function ClassFigures({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const read = useCallback(() => readLessonStats(bot.id), [bot.id]);
  const { data: stats, error, isLoading, retry } = useRemote(read, REFRESH_MS);
  // The screen's own notice says so, and the figures come back with the connection.
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <>
      {isLoading && (
        <Loading>
          <Skeleton height={70} />
        </Loading>
      )}
      {error !== undefined && !isOffline && (
        <Card>
          <Text variant="label">{t(stats ? 'lesson.figuresStale' : 'lesson.figuresFailed')}</Text>
          <Notice message={error} />
          <Button small variant="tint" label={t('common.tryAgain')} onPress={retry} />
        </Card>
      )}
      {stats && (
        <>
          <FigureTiles>
            <FigureTile
              name={t('lesson.students', { count: stats.students })}
              value={stats.students}
            />
            <FigureTile name={t('lesson.average')} value={scoreText(t, stats.averageScore)} />
          </FigureTiles>
          <ClassQuizzes bot={bot} quizzes={stats.quizzes} />
        </>
      )}
    </>
  );
}
