import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { makeStyles, space } from '@/theme';
import type { OutlineItem } from './outline';

const DEEPEST_INDENT = 5;

export function OutlineList({ items }: { items: OutlineItem[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map(({ text, depth = 0 }, index) => (
        <View
          key={index}
          role="listitem"
          style={[styles.item, { marginStart: Math.min(depth, DEEPEST_INDENT) * space.lg }]}
        >
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  text: { flexShrink: 1, minWidth: 0 },
}));
