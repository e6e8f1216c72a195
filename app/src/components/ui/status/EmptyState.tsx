import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Heading } from '../content/Heading';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { FadeIn } from '../motion/FadeIn';

interface EmptyStateProps {
  /** An icon's name, or a picture to stand in its place. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  /** Takes only the room it needs, to head other content. */
  compact?: boolean;
  /** The action that leads on from here. */
  children?: ReactNode;
}

/** Stands where content would be: when there is none yet, or when it couldn't be loaded. */
export function EmptyState({ icon, title, message, compact, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <FadeIn style={[styles.state, !compact && styles.fill]}>
      {typeof icon === 'string' ? (
        <View style={styles.tile}>
          <Icon name={icon} size={32} tone="brand" />
        </View>
      ) : (
        icon
      )}
      <View style={styles.words}>
        <Heading variant="title" centered>
          {title}
        </Heading>
        <Text variant="small" tone="muted" centered>
          {message}
        </Text>
      </View>
      {children}
    </FadeIn>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  fill: { flexGrow: 1 },
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  tile: {
    padding: space.lg + space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.brandTint,
  },
  words: { width: '100%', maxWidth: 340, gap: space.xs },
}));
