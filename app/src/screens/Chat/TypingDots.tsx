import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { easeTo, useAnimatedValue, useReducedMotion } from '@/components/motion';
import { makeStyles } from '@/theme';

const BEAT_MS = 360;
const RESTING_OPACITY = 0.35;
const DELAYS_MS = [0, 160, 320];

export function TypingDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('chat.typing')} style={styles.dots}>
      {DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const opacity = useAnimatedValue(RESTING_OPACITY);

  useEffect(() => {
    if (isStill) return;
    const beat = Animated.sequence([
      easeTo(opacity, 1, BEAT_MS),
      easeTo(opacity, RESTING_OPACITY, BEAT_MS),
    ]);
    const pulse = Animated.sequence([Animated.delay(delayMs), Animated.loop(beat)]);
    pulse.start();
    return () => pulse.stop();
  }, [opacity, delayMs, isStill]);

  return <Animated.View style={[styles.dot, { opacity }]} />;
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dots: { height: space.xl, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandText,
  },
}));
