import { type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Pulse } from '../motion/Pulse';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing shape that holds the place of content on its way. */
export function Skeleton({ width = '100%', height, style }: SkeletonProps) {
  const styles = useStyles();
  return (
    <Pulse
      beatMs={PULSE_MS}
      style={[styles.shape, width === height && styles.disc, { width, height }, style]}
    />
  );
}

export const CardSkeleton = () => <Skeleton height={168} />;

const useStyles = makeStyles(({ colors, radius }) => ({
  shape: { borderRadius: radius.card, backgroundColor: colors.line },
  disc: { borderRadius: radius.pill },
}));
