import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPublished } from '@/store/lessons/lessonsThunks';
import { selectIsTeacher } from '@/store/session/sessionSlice';

export function PublishActions({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isTeacher = useAppSelector(selectIsTeacher);
  const publishing = useAction(() => dispatch(setPublished(bot.id, true)));

  if (!isTeacher) return <Notice kind="info" message={t('lesson.teachersOnly')} />;
  return (
    <>
      <Notice message={publishing.error} />
      <Button
        label={t(bot.isLesson ? 'lesson.publishAgain' : 'lesson.publish')}
        loading={publishing.isRunning}
        onPress={publishing.run}
      />
      {!bot.isLesson && (
        <Button
          variant="tint"
          label={t('lesson.tryFirst')}
          onPress={() => navigation.navigate('Chat', { botId: bot.id })}
        />
      )}
    </>
  );
}
