import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Card } from '../layout/Card';
import { Text } from './Text';

// Three fit across the smallest phone. With larger text they wrap.
const LEAST_TILE_WIDTH = 88;

interface FigureTileProps {
  name: string;
  value: string | number;
  /** Marks a gain or a success. */
  isGood?: boolean;
}

export function FigureTile({ name, value, isGood }: FigureTileProps) {
  const styles = useStyles();
  const flexBasis = LEAST_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      accessible
      role="img"
      aria-label={`${name}: ${value}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Text variant="title" tone={isGood ? 'right' : 'default'} centered>
        {value}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {name}
      </Text>
    </Card>
  );
}

/** Sets its tiles side by side, equally wide. */
export function FigureTiles({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.tiles}>{children}</View>;
}

const useStyles = makeStyles(({ space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, gap: 0, paddingVertical: space.md, paddingHorizontal: space.xs },
}));
