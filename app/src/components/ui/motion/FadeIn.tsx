import { useEffect, useMemo } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { easeTo, useAnimatedValue, useReducedMotion } from './motion';

const RISE = 12;
const DURATION_MS = 220;

/** A view that fades in and rises when it first appears. */
export function FadeIn({ style, ...props }: ViewProps) {
  const isStill = useReducedMotion();
  const progress = useAnimatedValue(isStill ? 1 : 0);
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] }),
    [progress],
  );

  useEffect(() => easeTo(progress, 1, isStill ? 0 : DURATION_MS).start(), [progress, isStill]);

  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
