import { useTranslation } from 'react-i18next';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { SittingEnd } from '@/components/Flashcard/SittingEnd';
import { Button } from '@/components/ui/controls/Button';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueCount } from '@/hooks/useReviewQuery';
import type { ReviewSitting } from '@/store/reviews/reviewSitting';
import { ComingBack } from './ComingBack';

interface ReviewEndProps extends Pick<ReviewSitting, 'firstRatings'> {
  onMore: () => void;
}

/** After a sitting's last item, or in place of a sitting when nothing is due. */
export function ReviewEnd({ firstRatings, onMore }: ReviewEndProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useDueCount();
  const hasReviewed = firstRatings.size > 0;
  const words = `review.${hasReviewed ? 'end' : 'idle'}.${count > 0 ? 'more' : 'clear'}` as const;
  const leave = () => navigation.goBack();

  return (
    <Screen
      header={<StatusHeader title={t('review.title')} backKind="close" onBack={leave} />}
      footer={
        <TapGuard>
          {count > 0 && (
            <Button variant="tint" label={t('review.more', { count })} onPress={onMore} />
          )}
          <Button label={t('review.done')} onPress={leave} />
        </TapGuard>
      }
    >
      <SittingEnd
        firstRatings={firstRatings}
        title={t(`${words}.title`)}
        message={t(`${words}.message`)}
      />
      <ComingBack />
    </Screen>
  );
}
