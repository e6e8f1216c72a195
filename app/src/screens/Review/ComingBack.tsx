import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { useAppSelector } from '@/store/hooks';
import { readComingDays } from '@/store/reviews/readQueue';
import { selectToday } from '@/store/usage/usageSlice';
import { useStyles } from './Review.styles';

export function ComingBack() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = parseISO(useAppSelector(selectToday));
  const days = useReviewQuery(readComingDays);
  if (!days?.length) return null;

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label">
        {t('review.coming.title')}
      </Text>
      {days.map(({ day, count }) => (
        <View key={day} accessible style={styles.day}>
          <Icon name="refresh-outline" size={18} tone="brand" />
          <Text variant="small" style={styles.dayName}>
            {t('review.coming.inDays', { count: differenceInCalendarDays(parseISO(day), today) })}
          </Text>
          <Text variant="small" tone="muted">
            {t('review.coming.items', { count })}
          </Text>
        </View>
      ))}
    </Card>
  );
}
