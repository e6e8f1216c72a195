import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineLine } from '@/components/Connection/OfflineLine';
import { Button } from '@/components/ui/controls/Button';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { selectIsReplying } from '@/store/chat/chatSelectors';
import { stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { QuestionSkeleton } from './QuestionSkeleton';

/** The learner has caught up with the model. The run ends if the server says that the quiz has. */
export function WaitingPage({ header, botId }: { header: ReactNode; botId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStreaming = useAppSelector((state) => selectIsReplying(state, botId));
  const [isStopped, setStopped] = useState(false);
  const stop = () => {
    setStopped(true);
    dispatch(stopReply(botId));
  };

  const footer = (isStreaming || isStopped) && (
    <TapGuard>
      <Button variant="tint" label={t('quiz.waiting.stop')} loading={isStopped} onPress={stop} />
    </TapGuard>
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineLine />
      <Notice kind="info" message={t('quiz.waiting.message')} />
      <QuestionSkeleton />
    </Screen>
  );
}
