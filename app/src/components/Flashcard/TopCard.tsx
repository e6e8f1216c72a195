import type { ReviewRating } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useMathJax } from '@/components/RichText/maths/useMathJax';
import { shield, SHIELDED_FORMULA } from '@/components/RichText/parse/shield';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useShortcuts } from '@/hooks/useShortcuts';
import { CardFace, type Sides } from './CardFace';
import { useStyles } from './Flashcard.styles';
import { useFlip } from './useFlip';
import { SWIPE_DISTANCE, useSwipe } from './useSwipe';
import { keepsItsTouch, useTap } from './useTap';

const inputRange = [-SWIPE_DISTANCE, 0, SWIPE_DISTANCE];
const STAMPS = [
  { rating: 'again', tone: 'brand', opacities: [1, 0, 0] },
  { rating: 'knew', tone: 'right', opacities: [0, 0, 1] },
] as const;

export interface TopCardProps extends Sides {
  /** Keep it the same between renders, or a swipe under way starts again. */
  onRate: (rating: ReviewRating) => void;
}

export function TopCard({ onRate, ...sides }: TopCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isFlipped, rotateY, flip } = useFlip();
  const { offset, panHandlers } = useSwipe(onRate);
  const tapHandlers = useTap(flip);
  const rotate = offset.interpolate({ inputRange, outputRange: ['-3deg', '0deg', '3deg'] });
  const transform = [{ perspective: 1200 }, { translateX: offset }, { rotate }, { rotateY }];

  // Loads while the front is read, so that the flip doesn't show a formula's source.
  useMathJax(SHIELDED_FORMULA.test(shield(sides.back)));
  useShortcuts({ ' ': flip, Enter: flip });

  return (
    <FadeIn {...tapHandlers} style={styles.fill}>
      <Animated.View {...panHandlers} style={[styles.card, { transform }]}>
        <CardFace key={String(isFlipped)} {...sides} isFlipped={isFlipped} />
        <Touchable {...keepsItsTouch} feedback="wash" onPress={flip} style={styles.flip}>
          <Icon name="sync-outline" size={14} tone="muted" />
          <Text variant="caption" tone="muted">
            {t('flashcards.flip')}
          </Text>
        </Touchable>
        {STAMPS.map(({ rating, tone, opacities }) => (
          <Animated.View
            key={rating}
            aria-hidden
            style={[
              styles.stamp,
              styles[rating],
              {
                opacity: offset.interpolate({
                  inputRange,
                  outputRange: [...opacities],
                  extrapolate: 'clamp',
                }),
              },
            ]}
          >
            <Text variant="heading" tone={tone}>
              {t(`flashcards.${rating}`)}
            </Text>
          </Animated.View>
        ))}
      </Animated.View>
    </FadeIn>
  );
}
