import type { Flashcard } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Rating } from '@/services/deckRun';
import { useStyles } from './Flashcards.styles';

interface DeckEndProps {
  cards: Flashcard[];
  firstRatings: Map<string, Rating>;
}

export function DeckEnd({ cards, firstRatings }: DeckEndProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const missed = cards.filter(({ id }) => firstRatings.get(id) === 'again');
  const figures = [
    { label: t('flashcards.end.firstTime'), count: cards.length - missed.length, tone: 'right' },
    { label: t('flashcards.end.repeated'), count: missed.length, tone: 'default' },
  ] as const;

  useAnnouncement(t('flashcards.end.title'));

  return (
    <>
      <EmptyState
        icon="checkmark-done"
        title={t('flashcards.end.title')}
        message={t('flashcards.end.message', { count: cards.length })}
      />
      <View style={styles.figures}>
        {figures.map(({ label, count, tone }) => (
          <Card key={label} accessible style={styles.figure}>
            <Text variant="display" tone={tone} centered>
              {count}
            </Text>
            <Text variant="caption" tone="muted" centered>
              {label}
            </Text>
          </Card>
        ))}
      </View>
      {missed.length > 0 && (
        <Text role="heading" aria-level={2} variant="label">
          {t('flashcards.end.missed')}
        </Text>
      )}
      {missed.map(({ id, front, back }) => (
        <Card key={id} style={styles.missed}>
          <RichText inline variant="bodyStrong" text={front} />
          <RichText inline variant="small" tone="muted" text={back} />
        </Card>
      ))}
    </>
  );
}
