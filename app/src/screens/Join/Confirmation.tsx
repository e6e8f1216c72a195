import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { LessonHero } from '@/components/Lessons/LessonHero';
import { WhatTeacherSees } from '@/components/Lessons/WhatTeacherSees';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { ignoreNotFound } from '@/services/failure';
import { useAppDispatch } from '@/store/hooks';
import { joinLesson } from '@/store/lessons/lessonsThunks';
import type { FoundLesson } from './useCodeForm';

interface ConfirmationProps extends FoundLesson {
  onBack: () => void;
  onJoined: (botId: string) => void;
  /** The lesson was unpublished while the student was reading. */
  onCodeGone: () => void;
}

export function Confirmation({ code, lesson, onBack, onJoined, onCodeGone }: ConfirmationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const joining = useAction(async () => {
    const bot = await dispatch(joinLesson(code)).catch(ignoreNotFound);
    if (!bot) {
      onCodeGone();
      return;
    }
    showToast({ message: t(bot.readOnly ? 'join.done' : 'join.ownLesson', { name: bot.name }) });
    onJoined(bot.id);
  });

  const footer = (
    <>
      <NeedsServer to="join" />
      <Notice message={joining.error} />
      <Button label={t('join.confirm')} loading={joining.isRunning} onPress={joining.run} />
    </>
  );

  return (
    <Screen narrow header={<Header title={t('join.title')} onBack={onBack} />} footer={footer}>
      <LessonHero lesson={lesson} />
      <WhatTeacherSees />
    </Screen>
  );
}
