import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { useIsWide } from '@/hooks/useIsWide';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useStyles } from './Flashcard.styles';
import { TopCard, type TopCardProps } from './TopCard';

// Both grow with the text. Two buttons that then don't fit across go one above the other.
const LEAST_PILE_HEIGHT = 220;
const LEAST_BUTTON_WIDTH = 86;

interface FlashcardProps extends TopCardProps {
  /** Each new value deals a fresh card, front up, even when the same card comes again. */
  turn: string;
  cardsBelow: number;
}

/** A card on its pile, to flip and then rate by button, swipe or key. It fills its parent. */
export function Flashcard({ turn, cardsBelow, ...card }: FlashcardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showsKeys = useIsWide() && Platform.OS === 'web';
  const { fontScale } = useWindowDimensions();
  const button = { flexGrow: 1, flexBasis: LEAST_BUTTON_WIDTH * fontScale };
  const again = () => card.onRate('again');
  const knew = () => card.onRate('knew');

  useShortcuts({ ArrowLeft: again, ArrowRight: knew, 1: again, 2: knew });

  return (
    <View style={styles.flashcard}>
      <View style={[styles.pile, { minHeight: LEAST_PILE_HEIGHT * fontScale }]}>
        {cardsBelow > 1 && <View style={[styles.under, styles.third]} />}
        {cardsBelow > 0 && <View style={[styles.under, styles.second]} />}
        <TopCard key={turn} {...card} />
      </View>
      {showsKeys && (
        <Text variant="caption" tone="muted" centered>
          {t('flashcards.keys')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="tint"
          icon="refresh-outline"
          label={t('flashcards.again')}
          onPress={again}
          style={button}
        />
        <Button icon="checkmark" label={t('flashcards.knew')} onPress={knew} style={button} />
      </View>
    </View>
  );
}
