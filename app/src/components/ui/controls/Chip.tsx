import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given for one of a set of choices, and left out for an action. */
  selected?: boolean;
  /** A suggestion, which stands back from the chips near it. */
  quiet?: boolean;
}

export function Chip({ label, icon, selected, quiet, style, ...props }: ChipProps) {
  const styles = useStyles();
  const restingTone = quiet ? 'muted' : 'default';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[
        styles.chip,
        quiet && styles.quiet,
        selected && styles.selected,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'onBrand' : 'brand'} />}
      <Text
        variant={quiet ? 'small' : 'smallMedium'}
        tone={selected ? 'onBrand' : restingTone}
        numberOfLines={selected === undefined ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, outlined, disabled }) => ({
  chip: {
    ...outlined,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  quiet: { paddingHorizontal: space.md, backgroundColor: 'transparent' },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled,
  label: { flexShrink: 1 },
}));
