import { useTranslation } from 'react-i18next';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { useCached } from '@/hooks/useCached';

interface NoArtefactsProps {
  botId: string;
  reading: ReturnType<typeof useCached>;
}

/** Stands in for the list while it is read, if that fails, and when it is empty. */
export function NoArtefacts({ botId, reading }: NoArtefactsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const skeleton = <Skeleton height={200} />;
  const failureTitle = t('library.loadFailed');

  if (reading.phase === 'reading') return skeleton;
  if (reading.phase === 'failed')
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={failureTitle}
        message={t('artefacts.unread.message')}
      >
        <Button small label={t('common.tryAgain')} onPress={reading.retry} />
      </EmptyState>
    );
  return (
    <FirstSyncGate skeleton={skeleton} failureTitle={failureTitle}>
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
    </FirstSyncGate>
  );
}
