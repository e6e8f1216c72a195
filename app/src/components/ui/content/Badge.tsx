import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Grey, to stand back from the badges near it. */
  quiet?: boolean;
}

export function Badge({ label, quiet }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, quiet && styles.quiet]}>
      <Text variant="captionStrong" tone={quiet ? 'muted' : 'brand'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.brandTint,
  },
  quiet: { backgroundColor: colors.inset },
}));
