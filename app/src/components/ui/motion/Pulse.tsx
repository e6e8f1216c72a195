import { useEffect } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { easeTo, FADED_OPACITY, useAnimatedValue, useReducedMotion } from './motion';

export interface PulseProps {
  /** How long it takes to fade, and again to come back. */
  beatMs: number;
  delayMs?: number;
  style: StyleProp<ViewStyle>;
}

/** A shape that keeps fading and coming back, while something is awaited. */
export function Pulse({ beatMs, delayMs = 0, style }: PulseProps) {
  const isStill = useReducedMotion();
  const opacity = useAnimatedValue(1);

  useEffect(() => {
    if (isStill) return;
    const beat = Animated.sequence([
      easeTo(opacity, FADED_OPACITY, beatMs),
      easeTo(opacity, 1, beatMs),
    ]);
    const pulse = Animated.sequence([Animated.delay(delayMs), Animated.loop(beat)]);
    pulse.start();
    return () => pulse.stop();
  }, [opacity, beatMs, delayMs, isStill]);

  return <Animated.View aria-hidden style={[style, { opacity }]} />;
}
