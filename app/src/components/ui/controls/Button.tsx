import { makeStyles, radius, type Tone } from '@/theme';
import { BrandGradient } from '../content/BrandGradient';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../status/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  gradient: 'onBrand',
  tint: 'brand',
  danger: 'onBrand',
  link: 'brand',
} as const satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof TONES;
  /** A pill, for an action inside a card or a row. */
  small?: boolean;
  /** A link's words line up with the text around it, while its larger target reaches past that. */
  flush?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'gradient',
  small = variant === 'link',
  flush,
  icon,
  loading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const tone = TONES[variant];
  const borderRadius = small ? radius.pill : radius.button;

  return (
    <Touchable
      {...props}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        { borderRadius },
        styles[variant],
        flush && styles.flush,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'gradient' && <BrandGradient borderRadius={borderRadius} />}
      {loading && <Spinner tone={tone} />}
      {icon && !loading && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={small ? 'label' : 'bodyStrong'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, size, disabled }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  small: { minHeight: size.target, minWidth: size.target },
  gradient: { backgroundColor: colors.brand },
  tint: { backgroundColor: colors.brandTint },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: space.sm },
  flush: { marginHorizontal: -space.sm, marginVertical: -space.md },
  disabled,
  label: { flexShrink: 1 },
}));
