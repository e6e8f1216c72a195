import { useTranslation } from 'react-i18next';
import type { IconName } from '../content/Icon';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface FailedStateProps {
  icon?: IconName;
  title: string;
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Stands where content would be if it hadn't failed, and offers another try. */
export function FailedState({
  icon = 'alert-circle-outline',
  isRetrying,
  onRetry,
  ...words
}: FailedStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} {...words}>
      <Button small label={t('common.tryAgain')} loading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
