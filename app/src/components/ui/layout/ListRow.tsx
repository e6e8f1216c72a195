import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Chevron } from '../content/Chevron';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';

/** Any larger, and a title would leave no room for a value beside it. */
const MAX_SIDE_BY_SIDE_SCALE = 1.25;

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'onPress'
> {
  title: string;
  subtitle?: string;
  /** The present value of a setting. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless it is given something else or null. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  destructive,
  onPress,
  trailing = onPress && <Chevron />,
  ...control
}: ListRowProps) {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_SCALE;
  const valueText = value !== undefined && (
    <Text variant="small" tone="muted" numberOfLines={1} style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={destructive ? 'wrong' : 'brand'} />}
      {leading}
      <View style={valueText && !isStacked ? styles.shrink : styles.fill}>
        <Text
          variant={subtitle === undefined ? 'body' : 'label'}
          tone={destructive ? 'wrong' : 'default'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...control} feedback="wash" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ row }) => ({
  row,
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  value: { flex: 1, textAlign: 'right' },
}));
