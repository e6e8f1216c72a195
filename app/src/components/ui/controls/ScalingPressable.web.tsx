import { Pressable, StyleSheet } from 'react-native';
import { PRESS_MS } from '../motion/motion';
import type { ScalingPressableProps } from './ScalingPressable';

/** A browser eases the scale by itself, where Animated would render every frame. */
export function ScalingPressable({ scale, style, ...props }: ScalingPressableProps) {
  return (
    <Pressable
      {...props}
      style={[styles.eased, style, scale !== 1 && { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  eased: {
    transitionProperty: 'transform',
    transitionDuration: `${PRESS_MS}ms`,
    transitionTimingFunction: 'ease-out',
  },
});
