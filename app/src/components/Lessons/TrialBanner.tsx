import type { Bot } from '@lorefinch/core';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LessonBanner } from './LessonBanner';

/** The way back to Publish, in a chat that "Try it first" opened. */
export function TrialBanner({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cameFromLesson = useNavigationState(({ routes }) =>
    routes.some(
      ({ name, params = {} }) => name === 'Lesson' && 'botId' in params && params.botId === bot.id,
    ),
  );
  if (!cameFromLesson) return null;

  return (
    <LessonBanner
      icon="people"
      title={t('lesson.trial.title')}
      detail={t('lesson.trial.detail')}
      action={t('lesson.trial.done')}
      onPress={() => navigation.navigate('Lesson', { botId: bot.id }, { pop: true })}
    />
  );
}
