import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueCount } from '@/hooks/useReviewQuery';
import { formatTime } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectAllowance } from '@/store/usage/usageSlice';
import { makeStyles } from '@/theme';

const FEW_CALLS = 5;

function ReviewInstead() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useDueCount() === 0) return null;
  return (
    <Button
      small
      variant="tint"
      label={t('review.instead')}
      onPress={() => navigation.navigate('Review')}
    />
  );
}

export function LimitNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const allowance = useAppSelector(selectAllowance);
  if (!allowance || allowance.left > FEW_CALLS) return null;

  const { left, limit, resetsAt } = allowance;
  if (left > 0) {
    return (
      <Text aria-live="polite" variant="caption" tone="muted" centered>
        {t('chat.limit.left', { count: left })}
      </Text>
    );
  }

  return (
    <Card role="alert" style={styles.card}>
      <Text variant="bodyStrong">{t('chat.limit.title', { limit })}</Text>
      <Text variant="small" tone="muted">
        {isEqual(resetsAt, startOfDay(resetsAt))
          ? t('chat.limit.atMidnight')
          : t('chat.limit.atTime', { time: formatTime(resetsAt) })}
      </Text>
      <View style={styles.actions}>
        <Button small label={t('chat.limit.plans')} onPress={() => navigation.navigate('Plans')} />
        <ReviewInstead />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
}));
