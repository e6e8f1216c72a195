import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { easeTo, useAnimatedValue, useReducedMotion } from '@/components/ui/motion/motion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { watchStreakGrowth } from '@/store/progress/streakGrowth';
import { selectReviewSitting } from '@/store/reviews/reviewSitting';
import { makeStyles } from '@/theme';

const SHOWN_MS = 2_800;
const BURST_MS = 900;
const SPARK_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

function BurstingFlame() {
  const styles = useStyles();
  const burst = useAnimatedValue(0);
  const through = (...outputRange: number[]) =>
    burst.interpolate({ inputRange: [0, 0.7, 1], outputRange });

  useEffect(() => easeTo(burst, 1, BURST_MS).start(), [burst]);

  return (
    <View style={styles.flame}>
      {SPARK_ANGLES.map((angle) => (
        <Animated.View
          key={angle}
          style={[
            styles.spark,
            {
              opacity: through(0, 1, 0),
              transform: [{ rotate: `${angle}deg` }, { translateY: through(6, 16, 22) }],
            },
          ]}
        />
      ))}
      <Animated.View style={{ transform: [{ scale: through(0.4, 1.3, 1) }] }}>
        <Icon name="flame" tone="flame" />
      </Animated.View>
    </View>
  );
}

/** Waits while the open `screen` asks questions, where it would seem to cheer the last answer. */
export function StreakCelebration({ screen }: { screen: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const { top } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [count, setCount] = useState<number>();
  const isAsking = useAppSelector((state) =>
    screen === 'Review'
      ? Boolean(selectReviewSitting(state)?.task)
      : screen === 'Quiz' || screen === 'Flashcards',
  );
  const message = count === undefined || isAsking ? undefined : t('progress.grown', { count });
  useAnnouncement(message);

  useEffect(() => watchStreakGrowth(store, setCount), [store]);

  useEffect(() => {
    if (message === undefined) return;
    const timer = setTimeout(() => setCount(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View aria-live="polite" style={[styles.layer, { top }]}>
      {message !== undefined && (
        <FadeIn style={styles.column}>
          <View style={styles.banner}>
            {isStill ? <Icon name="flame" tone="flame" /> : <BurstingFlame />}
            <Text
              variant="bodyStrong"
              tone="streak"
              maxFontSizeMultiplier={1.2}
              style={styles.words}
            >
              {message}
            </Text>
          </View>
        </FadeIn>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, column }) => ({
  layer: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  // It takes the header's place, so that it hides nothing of the page.
  column: { ...column, paddingHorizontal: space.sm, paddingTop: space.sm },
  banner: {
    minHeight: size.header - space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.flame,
    backgroundColor: colors.streakTint,
  },
  words: { flexShrink: 1 },
  flame: { alignItems: 'center', justifyContent: 'center' },
  spark: {
    position: 'absolute',
    width: 3,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.flame,
  },
}));
