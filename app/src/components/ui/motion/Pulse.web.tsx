import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FADED_OPACITY, useReducedMotion } from './motion';
import type { PulseProps } from './Pulse';

/** In a browser, `Animated` would render each frame on the main thread, ahead of what is awaited. */
export function Pulse({ beatMs, delayMs = 0, style }: PulseProps) {
  const isStill = useReducedMotion();
  const timing = { animationDuration: `${beatMs}ms`, animationDelay: `${delayMs}ms` } as ViewStyle;
  return <View aria-hidden style={[style, !isStill && [styles.pulse, timing]]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: FADED_OPACITY } }],
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
