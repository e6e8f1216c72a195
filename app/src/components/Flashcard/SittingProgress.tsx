import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import type { Sitting } from '@/store/decks/sitting';
import { makeStyles } from '@/theme';

export function SittingProgress({ label, sitting }: { label: string; sitting: Sitting<unknown> }) {
  const { queue, knownCount, repeatCount } = sitting;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} value={knownCount} max={knownCount + queue.length} />
      <View style={styles.counts}>
        <Text variant="small" tone="muted">
          {t('flashcards.known', { count: knownCount })}
        </Text>
        <Text variant="small" tone="muted">
          {t(repeatCount > 0 ? 'flashcards.leftWithRepeats' : 'flashcards.left', {
            count: queue.length,
            repeatCount,
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  progress: { gap: space.md, paddingVertical: space.md },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
