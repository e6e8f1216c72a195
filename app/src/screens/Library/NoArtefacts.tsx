import { useTranslation } from 'react-i18next';
import { AbsenceGate } from '@/components/Connection/AbsenceGate';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { CardSkeleton } from '@/components/ui/status/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CacheReading } from '@/hooks/useCached';

interface NoArtefactsProps {
  botId: string;
  reading: CacheReading;
}

/** Stands in for the list while it is read, if that fails, and when it is empty. */
export function NoArtefacts({ botId, reading }: NoArtefactsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <AbsenceGate
      reading={reading}
      skeleton={<CardSkeleton />}
      failureTitle={t('library.loadFailed')}
    >
      <EmptyState
        icon="albums-outline"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button
          small
          label={t('library.empty.action')}
          onPress={() => navigation.navigate('Chat', { botId }, { pop: true })}
        />
      </EmptyState>
    </AbsenceGate>
  );
}
