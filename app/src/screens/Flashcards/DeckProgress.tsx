import type { Flashcard } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sitting } from '@/components/Flashcard/sitting';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useStyles } from './Flashcards.styles';

export function DeckProgress({ queue, knownCount, repeatCount }: Sitting<Flashcard>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('flashcards.progress')}
        value={knownCount}
        max={knownCount + queue.length}
      />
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
