import { useTranslation } from 'react-i18next';
import { AbsenceGate } from '@/components/Connection/AbsenceGate';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { CardSkeleton } from '@/components/ui/status/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CacheReading } from '@/hooks/useCached';

interface NoQuizzesProps {
  /** The bot to take a first quiz with. Without one, the way on is to make one. */
  botId: string | undefined;
  reading: CacheReading;
}

/** Stands in for scores while they are read, if that fails, and when there are none. */
export function NoQuizzes({ botId, reading }: NoQuizzesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <AbsenceGate
      reading={reading}
      skeleton={<CardSkeleton />}
      failureTitle={t('progress.loadFailed')}
    >
      <EmptyState
        icon="stats-chart"
        title={t('progress.empty.title')}
        message={t('progress.empty.message')}
      >
        <Button
          small
          label={t(botId ? 'progress.empty.start' : 'progress.empty.create')}
          onPress={() =>
            botId
              ? navigation.navigate('Chat', { botId, quizOn: '' })
              : navigation.navigate('BotEditor')
          }
        />
      </EmptyState>
    </AbsenceGate>
  );
}
