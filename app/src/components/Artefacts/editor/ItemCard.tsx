import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { makeStyles } from '@/theme';
import { useEditorWords, type EditableType } from './words';

export interface ItemProps {
  index: number;
  canRemove: boolean;
  /** True during a save, which would leave out whatever is typed meanwhile. */
  isLocked: boolean;
  onRemove: (index: number) => void;
}

interface ItemCardProps extends ItemProps {
  type: EditableType;
  /** Stands beside the button that removes the item. */
  action?: ReactNode;
  children: ReactNode;
}

export function ItemCard({
  type,
  index,
  canRemove,
  isLocked,
  onRemove,
  action,
  children,
}: ItemCardProps) {
  const words = useEditorWords(type);
  const styles = useStyles();
  const number = index + 1;
  const title = words('item', { number });

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <Text variant="captionStrong" tone="muted" style={styles.title}>
          {title}
        </Text>
        {action}
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={words('remove', { number })}
          disabled={!canRemove || isLocked}
          onPress={() => onRemove(index)}
        />
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.md,
    marginEnd: -space.md,
  },
  title: { flex: 1 },
}));
