import type { Artefact } from '@lorefinch/core';
import { useCallback, useMemo, useState } from 'react';
import { sittingOf } from '@/components/Flashcard/sitting';
import { failureText } from '@/i18n';
import type { CardRating, Rating } from '@/services/deckRun';
import { toFailure } from '@/services/failure';
import { selectDeckRun } from '@/store/artefacts/artefactsSlice';
import { saveDeckRun } from '@/store/decks/deckThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useDeckSitting({ id, botId, payload: { cards } }: Artefact<'flashcards'>) {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<string>();
  const saved = useAppSelector((state) => selectDeckRun(state, id)?.ratings);
  const sitting = useMemo(() => sittingOf(cards, saved ?? []), [cards, saved]);
  const { ratings } = sitting;
  const [card] = sitting.queue;

  const save = useCallback(
    (next: CardRating[]) => {
      setError(undefined);
      dispatch(saveDeckRun({ id, botId, ratings: next })).catch((cause: unknown) =>
        setError(failureText(toFailure(cause).code)),
      );
    },
    [dispatch, id, botId],
  );

  const rate = useCallback(
    (rating: Rating) => {
      if (card) save([...ratings, { cardId: card.id, rating }]);
    },
    [save, card, ratings],
  );

  return {
    sitting,
    card,
    error,
    rate,
    undo: () => save(ratings.slice(0, -1)),
    restart: () => save([]),
    /** Goes back to the sitting as it is at this render. */
    restore: () => save(ratings),
  };
}
