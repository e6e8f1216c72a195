import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, toneColor, useTheme, type Tone } from '@/theme';
import { BrandGradient } from '../content/BrandGradient';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  gradient: 'onBrand',
  tint: 'brand',
  danger: 'onBrand',
  link: 'brand',
} as const satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof TONES;
  /** A pill, for an action inside a card or a row. */
  small?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'gradient',
  small = variant === 'link',
  icon,
  loading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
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
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'gradient' && <BrandGradient borderRadius={borderRadius} />}
      {loading && <ActivityIndicator aria-hidden color={toneColor(colors, tone)} />}
      {icon && !loading && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={small ? 'label' : 'bodyStrong'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  button: {
    minHeight: 52,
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
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
