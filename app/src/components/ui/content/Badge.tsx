import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

export function Badge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" tone="brand">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.brandTint,
  },
}));
