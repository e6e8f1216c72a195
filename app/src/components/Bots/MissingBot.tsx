import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { CardSkeleton } from '@/components/ui/status/Skeleton';
import { useGoHome } from '@/hooks/useAppNavigation';

/** A link can name a bot that this device has yet to sync, or one that is gone. */
export function MissingBot({ skeleton = <CardSkeleton /> }: { skeleton?: ReactNode }) {
  const { t } = useTranslation();
  const goHome = useGoHome();

  return (
    <Screen header={<Header title={t('common.appName')} onBack={goHome} />}>
      <FirstSyncGate skeleton={skeleton} failureTitle={t('bots.loadFailed')}>
        <EmptyState
          icon="help-circle-outline"
          title={t('bots.missing.title')}
          message={t('bots.missing.message')}
        >
          <Button small label={t('bots.missing.leave')} onPress={goHome} />
        </EmptyState>
      </FirstSyncGate>
    </Screen>
  );
}
