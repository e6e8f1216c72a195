import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { failureText } from '@/i18n';
import type { Reading } from './useFigures';

export const CardSkeleton = () => <Skeleton height={168} />;

/** Stands in for figures that are being read, or that couldn't be. */
export function Unread({ reading }: { reading: Reading<unknown> }) {
  const { t } = useTranslation();
  return reading.hasFailed ? (
    <EmptyState
      icon="stats-chart"
      title={t('progress.loadFailed')}
      message={failureText('storage')}
    >
      <Button small label={t('common.tryAgain')} onPress={reading.retry} />
    </EmptyState>
  ) : (
    <View role="progressbar" aria-label={t('common.loading')}>
      <CardSkeleton />
    </View>
  );
}
