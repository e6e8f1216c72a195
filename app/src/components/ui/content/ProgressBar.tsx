import { View } from 'react-native';
import { makeStyles } from '@/theme';

interface ProgressBarProps {
  /** What a screen reader calls the bar. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useStyles();
  const shown = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={shown}
      style={styles.track}
    >
      <View style={[styles.fill, { flexGrow: shown }]} />
      <View style={{ flexGrow: max - shown }} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.brandText },
}));
