import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { makeStyles } from '@/theme';

interface QuietLineProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** A strip under a header, for news about the whole app. */
export function QuietLine({ icon, message, children }: QuietLineProps) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.line}>
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  words: { flexShrink: 1 },
}));
