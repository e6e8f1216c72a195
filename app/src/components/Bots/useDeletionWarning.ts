import type { Bot } from '@lorefinch/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/store/hooks';
import { readLessonStats } from '@/store/lessons/lessonsThunks';

/** What deleting a bot would lose. A lesson's students are counted each time the question is put. */
export function useDeletionWarning({ id, isLesson }: Bot, isAsking: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [count, setCount] = useState<number>();

  useEffect(() => {
    if (!isAsking || !isLesson) return;
    let isCurrent = true;
    dispatch(readLessonStats(id)).then(
      ({ students }) => isCurrent && setCount(students),
      // Without a number, the warning still speaks of every student.
      () => undefined,
    );
    return () => {
      isCurrent = false;
      setCount(undefined);
    };
  }, [dispatch, id, isLesson, isAsking]);

  const ownLoss = t('bots.deletion.message');
  if (!isLesson) return ownLoss;
  return count === undefined
    ? t('lesson.deletion.uncounted', { ownLoss })
    : t('lesson.deletion.students', { ownLoss, count });
}
