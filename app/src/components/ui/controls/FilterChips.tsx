import { FlatList, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { makeStyles } from '@/theme';
import { Chip } from './Chip';

// More than these would crowd out the list, so they stay in one row.
const MOST_WRAPPED_CHIPS = 15;
const SCREENS_OF_CHIPS_KEPT = 7;
const WIDEST_CHIP = 220;

interface FilterChipsProps<Key extends string> {
  label: string;
  filters: { key: Key; label: string }[];
  chosen: Key;
  onChoose: (key: Key) => void;
}

/** A row of choices above a list. It brings its own gutters. */
export function FilterChips<Key extends string>({
  label,
  filters,
  chosen,
  onChoose,
}: FilterChipsProps<Key>) {
  const styles = useStyles();
  const wraps = useIsWide() && filters.length <= MOST_WRAPPED_CHIPS;
  const chipOf = (filter: (typeof filters)[number]) => (
    <Chip
      key={filter.key}
      label={filter.label}
      selected={filter.key === chosen}
      onPress={() => onChoose(filter.key)}
      style={styles.chip}
    />
  );

  return wraps ? (
    <View role="radiogroup" aria-label={label} style={[styles.chips, styles.wrapped]}>
      {filters.map(chipOf)}
    </View>
  ) : (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      data={filters}
      renderItem={({ item }) => chipOf(item)}
      windowSize={SCREENS_OF_CHIPS_KEPT}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  chip: { maxWidth: WIDEST_CHIP },
  // A mouse can't swipe a row sideways.
  wrapped: { flexWrap: 'wrap' },
}));
