import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/hooks/useRemote';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { countStudents } from '@/store/lessons/lessonsThunks';

/** Names the classes that would go with the account, with their sizes once the server has told. */
export function useClassesLost(): string | undefined {
  const { t } = useTranslation();
  const bots = useAppSelector(selectBots);
  const lessons = useMemo(() => bots.filter((bot) => bot.isLesson && !bot.readOnly), [bots]);
  const { data: sizes } = useRemote(useCallback(() => countStudents(lessons), [lessons]));
  if (lessons.length === 0) return undefined;

  const lines = lessons.map(({ name }, index) => {
    const count = sizes?.[index];
    return count === undefined ? name : t('settings.deletion.students', { name, count });
  });
  return [t('settings.deletion.classes', { count: lessons.length }), ...lines].join('\n• ');
}
