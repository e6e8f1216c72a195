import { makeStyles, type Tone } from '@/theme';
import { Icon, type IconName } from '../content/Icon';
import { Spinner } from '../status/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader calls the button. */
  label: string;
  /** The icon's size. The target is always large enough for a thumb. */
  size?: number;
  tone?: Tone;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 24,
  tone,
  loading,
  onPress,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      feedback="wash"
      {...props}
      aria-label={label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, props.disabled && styles.disabled, style]}
    >
      {loading ? <Spinner /> : <Icon name={icon} size={size} tone={tone} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, radius, disabled }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled,
}));
