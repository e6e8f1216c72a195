import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import { OfflineLine } from '@/components/Connection/OfflineLine';
import { Flashcard } from '@/components/Flashcard/Flashcard';
import { SittingProgress } from '@/components/Flashcard/SittingProgress';
import { phraseWords } from '@/components/RichText/plainText';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useToast } from '@/hooks/useToast';
import type { AppScreenProps } from '@/navigation/types';
import { DeckEnd } from './DeckEnd';
import { DeckMenu } from './DeckMenu';
import { useDeckSitting } from './useDeckSitting';

export function FlashcardsScreen({ route }: AppScreenProps<'Flashcards'>) {
  return (
    <ArtefactGate artefactId={route.params.artefactId} type="flashcards">
      {(deck) => <Deck deck={deck} />}
    </ArtefactGate>
  );
}

function Deck({ deck }: { deck: Artefact<'flashcards'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { sitting, card, error, canUndo, rate, undo, restart, restore } = useDeckSitting(deck);
  const hasBegun = sitting.ratings.length > 0;

  useShortcuts({ z: undo });

  const restartWithUndo = () => {
    restart();
    showToast({
      message: t('flashcards.restarted'),
      action: { label: t('common.undo'), onPress: restore },
    });
  };

  const header = (
    <>
      <Header
        title={phraseWords(deck.title)}
        backKind="close"
        onBack={() => navigation.goBack()}
        trailing={
          <>
            <IconButton
              icon="arrow-undo-outline"
              size={22}
              label={t('flashcards.undo')}
              disabled={!canUndo}
              onPress={undo}
            />
            <DeckMenu deck={deck} onRestart={hasBegun ? restartWithUndo : undefined} />
          </>
        }
      />
      {!card && <OfflineLine />}
    </>
  );
  const footer = !card && (
    <TapGuard>
      <Button label={t('flashcards.end.again')} onPress={restart} />
      <Button variant="tint" label={t('flashcards.end.done')} onPress={() => navigation.goBack()} />
    </TapGuard>
  );

  return (
    <Screen header={header} footer={footer}>
      <Notice message={error} />
      {card ? (
        <>
          <SittingProgress label={t('flashcards.progress')} sitting={sitting} />
          <Flashcard
            turn={`${sitting.ratings.length} ${card.id}`}
            front={card.front}
            back={card.back}
            cardsBelow={sitting.queue.length - 1}
            onRate={rate}
          />
        </>
      ) : (
        <DeckEnd cards={deck.payload.cards} firstRatings={sitting.firstRatings} />
      )}
    </Screen>
  );
}
