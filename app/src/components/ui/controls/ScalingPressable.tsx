import { useEffect, useRef } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { easeTo, PRESS_MS, useAnimatedValue } from '../motion/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface ScalingPressableProps extends PressableProps {
  scale: number;
  style: StyleProp<ViewStyle>;
}

/** Eases to each new `scale`. */
export function ScalingPressable({ scale, style, ...props }: ScalingPressableProps) {
  const eased = useAnimatedValue(scale);
  const target = useRef(scale);

  useEffect(() => {
    if (scale !== target.current) easeTo(eased, scale, PRESS_MS).start();
    target.current = scale;
  }, [eased, scale]);

  return <AnimatedPressable {...props} style={[style, { transform: [{ scale: eased }] }]} />;
}
