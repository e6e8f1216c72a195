import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { FactsCard } from '@/components/ui/content/FactsCard';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { useAppSelector } from '@/store/hooks';
import { readComingDays } from '@/store/reviews/readQueue';
import { selectToday } from '@/store/usage/usageSlice';

export function ComingBack() {
  const { t } = useTranslation();
  const today = parseISO(useAppSelector(selectToday));
  const days = useReviewQuery(readComingDays);
  if (!days?.length) return null;

  return (
    <FactsCard
      title={t('review.coming.title')}
      facts={days.map(({ day, count }) => ({
        icon: 'refresh-outline',
        text: t('review.coming.inDays', { count: differenceInCalendarDays(parseISO(day), today) }),
        detail: t('review.coming.items', { count }),
      }))}
    />
  );
}
