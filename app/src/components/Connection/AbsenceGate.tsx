import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedState } from '@/components/ui/status/FailedState';
import { Loading } from '@/components/ui/status/Loading';
import type { CacheReading } from '@/hooks/useCached';
import { FirstSyncGate } from './FirstSyncGate';

interface AbsenceGateProps extends ComponentProps<typeof FirstSyncGate> {
  reading: CacheReading;
}

/** Holds back "there is nothing here" until the cache has been read and the first sync has ended. */
export function AbsenceGate({ reading: { phase, retry }, ...gate }: AbsenceGateProps) {
  const { t } = useTranslation();
  if (phase === 'reading') return <Loading>{gate.skeleton}</Loading>;
  if (phase === 'read') return <FirstSyncGate {...gate} />;
  return <FailedState title={gate.failureTitle} message={t('common.unreadable')} onRetry={retry} />;
}
