import { useEffect } from 'react';
import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { easeTo, useAnimatedValue, useReducedMotion } from './motion';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing shape that holds the place of content on its way. */
export function Skeleton({ width = '100%', height, style }: SkeletonProps) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const opacity = useAnimatedValue(1);

  useEffect(() => {
    if (isStill) return;
    const pulse = Animated.loop(
      Animated.sequence([easeTo(opacity, 0.45, PULSE_MS), easeTo(opacity, 1, PULSE_MS)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isStill]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.shape, width === height && styles.disc, { width, height, opacity }, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  shape: { borderRadius: radius.card, backgroundColor: colors.line },
  disc: { borderRadius: radius.pill },
}));
