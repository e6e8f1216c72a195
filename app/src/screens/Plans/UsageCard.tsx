import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { formatTime } from '@/i18n/dates';
import { useAppSelector } from '@/store/hooks';
import { selectAllowance } from '@/store/usage/usageSlice';
import { useStyles } from './Plans.styles';

export function UsageCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const allowance = useAppSelector(selectAllowance);
  if (!allowance) return null;

  const { used, limit, resetsAt } = allowance;
  return (
    <Card style={styles.usage}>
      <View style={[styles.line, styles.spread]}>
        <Text variant="bodyStrong">{t('common.today')}</Text>
        <Text variant="small" tone="muted">
          {t('plans.used', { used, limit })}
        </Text>
      </View>
      <ProgressBar label={t('plans.usedToday')} value={used} max={limit} />
      <Text variant="caption" tone="muted">
        {t('plans.resets', { time: formatTime(resetsAt) })}
      </Text>
    </Card>
  );
}
