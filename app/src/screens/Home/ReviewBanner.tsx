import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandGradient } from '@/components/ui/content/BrandGradient';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { readNextSitting } from '@/store/reviews/readQueue';
import { radius } from '@/theme';
import { useStyles } from './Home.styles';

export function ReviewBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { left = [], resumed } = useReviewQuery(readNextSitting) ?? {};
  if (left.length === 0) return null;

  const kinds = (['card', 'question'] as const).flatMap((kind) => {
    const count = left.filter((item) => item.kind === kind).length;
    return count > 0 ? t(`review.banner.${kind}`, { count }) : [];
  });

  return (
    <Touchable
      onPress={() => navigation.navigate('Review', undefined, { pop: true })}
      style={styles.banner}
    >
      <BrandGradient borderRadius={radius.card} />
      <View style={styles.fill}>
        <Text variant="bodyStrong" tone="onBrand">
          {t('review.banner.title', { count: left.length })}
        </Text>
        <Text variant="small" tone="onBrand">
          {kinds.join(t('review.banner.separator'))}
        </Text>
      </View>
      <View style={styles.bannerAction}>
        <Text variant="label" style={styles.bannerActionText}>
          {t(resumed?.ratings.length ? 'review.banner.resume' : 'review.banner.start')}
        </Text>
      </View>
    </Touchable>
  );
}
