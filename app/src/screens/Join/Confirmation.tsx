import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { LessonHero } from '@/components/Lessons/LessonHero';
import { WhatTeacherSees } from '@/components/Lessons/WhatTeacherSees';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useGoHome } from '@/navigation/useAppNavigation';
import { ignoreNotFound } from '@/services/failure';
import { useAppDispatch } from '@/store/hooks';
import { joinLesson } from '@/store/lessons/lessonsThunks';
import type { FoundLesson } from './useCodeForm';

interface ConfirmationProps extends FoundLesson {
  onBack: () => void;
  /** The lesson was unpublished while the student was reading. */
  onCodeGone: () => void;
}

export function Confirmation({ code, lesson, onBack, onCodeGone }: ConfirmationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const goHome = useGoHome();

  const joining = useAction(async () => {
    const bot = await dispatch(joinLesson(code)).catch(ignoreNotFound);
    if (!bot) {
      onCodeGone();
      return;
    }
    showToast({ message: t(bot.readOnly ? 'join.done' : 'join.ownLesson', { name: bot.name }) });
    goHome();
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
