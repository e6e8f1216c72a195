import { useState, type ReactNode } from 'react';
import { Platform, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { useReducedMotion } from '../motion/motion';
import { keysForRole } from './keysForRole';
import { ScalingPressable } from './ScalingPressable';
import { useLongPress } from './useLongPress';

const PRESSED_SCALE = 0.98;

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
  const [isHovered, setHovered] = useState(false);
  const [isPressed, setPressed] = useState(false);
  const longPress = useLongPress(onLongPress);

  return (
    <ScalingPressable
      {...keysForRole(role)}
      {...props}
      role={role}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...longPress}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      scale={isPressed && !isStill ? PRESSED_SCALE : 1}
      style={[
        feedback === 'dim' ? styles.ringOutside : styles.ringInside,
        style,
        (isHovered || isPressed) && !props.disabled && styles[feedback],
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A pointer can rest on a control, and fading it would cost its text too much contrast.
  dim: Platform.OS === 'web' ? { filter: 'brightness(0.96)' } : { opacity: 0.92 },
  wash: { backgroundColor: colors.hover },
  ringOutside: { outlineOffset: 2 },
  ringInside: { outlineOffset: -2 },
}));
