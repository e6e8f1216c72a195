import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

interface BarProps extends Omit<ViewProps, 'style' | 'children'> {
  percent: number;
  color?: string;
}

/** A track that is partly filled. */
export function Bar({ percent, color, ...props }: BarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View {...props} style={styles.track}>
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: color ?? colors.brandText }]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: { height: size.bar, borderRadius: radius.pill, backgroundColor: colors.line },
}));
