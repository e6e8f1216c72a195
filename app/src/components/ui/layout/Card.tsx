import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
