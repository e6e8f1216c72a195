import type { Flashcard, ReviewRating } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { SittingEnd } from '@/components/Flashcard/SittingEnd';
import { RichText } from '@/components/RichText/RichText';
import { Card } from '@/components/ui/layout/Card';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { useStyles } from './Flashcards.styles';

interface DeckEndProps {
  cards: Flashcard[];
  firstRatings: Map<string, ReviewRating>;
}

export function DeckEnd({ cards, firstRatings }: DeckEndProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const missed = cards.filter(({ id }) => firstRatings.get(id) === 'again');

  return (
    <>
      <SittingEnd
        firstRatings={firstRatings}
        title={t('flashcards.end.title')}
        message={t('flashcards.end.message', { count: cards.length })}
      />
      {missed.length > 0 && <SectionHeading title={t('flashcards.end.missed')} />}
      {missed.map(({ id, front, back }) => (
        <Card key={id} style={styles.missed}>
          <RichText inline variant="bodyStrong" text={front} />
          <RichText inline variant="small" tone="muted" text={back} />
        </Card>
      ))}
    </>
  );
}
