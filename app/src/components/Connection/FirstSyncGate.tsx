import type { ReactNode } from 'react';
import { FailedState } from '@/components/ui/status/FailedState';
import { Loading } from '@/components/ui/status/Loading';
import { useAction } from '@/hooks/useAction';
import { failureText } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasSynced, selectSyncFailure } from '@/store/sync/syncSlice';
import { sync } from '@/store/sync/syncThunks';

interface FirstSyncGateProps {
  skeleton: ReactNode;
  failureTitle: string;
  children: ReactNode;
}

/** Holds back content until the first sync ends, before which an empty cache doesn't mean "none". */
export function FirstSyncGate({ skeleton, failureTitle, children }: FirstSyncGateProps) {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(selectHasSynced);
  const failure = useAppSelector(selectSyncFailure);
  const retry = useAction(() => dispatch(sync()));

  if (hasSynced) return children;
  if (failure === null) return <Loading>{skeleton}</Loading>;
  return (
    <FailedState
      icon="cloud-offline-outline"
      title={failureTitle}
      message={failureText(failure)}
      isRetrying={retry.isRunning}
      onRetry={retry.run}
    />
  );
}
