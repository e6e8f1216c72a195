import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '@/theme';
import { keysForRole } from './keysForRole';
import { easeTo, useAnimatedValue, useReducedMotion } from './motion';
import { useLongPress } from './useLongPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.98;
const PRESS_MS = 120;

export interface TouchableProps extends Omit<
  PressableProps,
  | 'style'
  | 'children'
  | 'onPressIn'
  | 'onPressOut'
  | 'onHoverIn'
  | 'onHoverOut'
  | 'onTouchStart'
  | 'onTouchEnd'
> {
  /** How hover and press show: `dim` suits a filled control, and `wash` one with no fill. */
  feedback?: 'dim' | 'wash';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It is a button unless it is given another role. */
export function Touchable({
  feedback = 'dim',
  role = 'button',
  onLongPress,
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const scale = useAnimatedValue(1);
  const [isHovered, setHovered] = useState(false);
  const [isPressed, setPressed] = useState(false);
  const longPress = useLongPress(onLongPress);

  const showPress = (pressed: boolean) => {
    setPressed(pressed);
    if (!isStill) easeTo(scale, pressed ? PRESSED_SCALE : 1, PRESS_MS).start();
  };

  return (
    <AnimatedPressable
      {...keysForRole(role)}
      {...props}
      role={role}
      onPressIn={() => showPress(true)}
      onPressOut={() => showPress(false)}
      {...longPress}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[
        feedback === 'dim' ? styles.ringOutside : styles.ringInside,
        style,
        (isHovered || isPressed) && !props.disabled && styles[feedback],
        { transform: [{ scale }] },
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dim: { opacity: 0.92 },
  wash: { backgroundColor: colors.hover },
  ringOutside: { outlineOffset: 2 },
  ringInside: { outlineOffset: -2 },
}));
