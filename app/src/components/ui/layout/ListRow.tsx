import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Card } from './Card';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-expanded' | 'onPress'> {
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
  trailing = onPress && <Icon name="chevron-forward" size={16} tone="muted" />,
  ...control
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={destructive ? 'wrong' : 'brand'} />}
      {leading}
      <View style={value === undefined ? styles.fill : styles.shrink}>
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
      </View>
      {value !== undefined && (
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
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

export function RowDivider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows, with a line between each two. */
export function ListCard({ children, ...props }: Omit<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <Card {...props} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <RowDivider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: { gap: 0, padding: space.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  value: { flex: 1, textAlign: 'right' },
  divider: { height: 1, marginHorizontal: space.md, backgroundColor: colors.line },
}));
