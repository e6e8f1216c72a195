import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function PrivacyLine({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name="lock-closed-outline" size={14} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  message: { flexShrink: 1 },
}));
