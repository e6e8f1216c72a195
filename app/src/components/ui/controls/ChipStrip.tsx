import { ScrollView, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';

/** A row of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipStrip({ centered, ...props }: ViewProps & { centered?: boolean }) {
  const styles = useStyles();
  return (
    <ScrollView
      {...props}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, centered && styles.centered]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  // The room above and below is for a chip's focus ring.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
}));
