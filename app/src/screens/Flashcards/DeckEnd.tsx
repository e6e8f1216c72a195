import type { Flashcard, ReviewRating } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { SittingFigures } from '@/components/Flashcard/SittingFigures';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from './Flashcards.styles';

interface DeckEndProps {
  cards: Flashcard[];
  firstRatings: Map<string, ReviewRating>;
}

export function DeckEnd({ cards, firstRatings }: DeckEndProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const missed = cards.filter(({ id }) => firstRatings.get(id) === 'again');

  useAnnouncement(t('flashcards.end.title'));

  return (
    <>
      <EmptyState
        icon="checkmark-done"
        title={t('flashcards.end.title')}
        message={t('flashcards.end.message', { count: cards.length })}
      />
      <SittingFigures firstRatings={firstRatings} />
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
