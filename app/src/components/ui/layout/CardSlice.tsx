import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { RowDivider } from './ListCard';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** In a long list only the rows in view exist, so each draws its own slice of the card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View role="listitem" style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  slice: { paddingHorizontal: space.xs, backgroundColor: colors.card },
  first: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
