import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(selectHasSynced);
  const failure = useAppSelector(selectSyncFailure);
  const retry = useAction(() => dispatch(sync()));

  if (hasSynced) return children;
  if (failure === null) {
    return (
      <View role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  return (
    <EmptyState icon="cloud-offline-outline" title={failureTitle} message={failureText(failure)}>
      <Button small label={t('common.tryAgain')} loading={retry.isRunning} onPress={retry.run} />
    </EmptyState>
  );
}
