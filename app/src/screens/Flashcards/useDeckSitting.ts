import type { Artefact, ReviewRating } from '@lorefinch/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsVisible } from '@/hooks/useIsVisible';
import { errorText } from '@/i18n/errorText';
import { selectDeckRun } from '@/store/artefacts/artefactsSlice';
import type { AsyncThunk } from '@/store/context';
import { rateCard, selectCanUndo, setDeckRatings, undoRating } from '@/store/decks/deckThunks';
import { sittingOf } from '@/store/decks/sitting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { releaseHeld } from '@/store/outbox/outboxThunks';

export function useDeckSitting(deck: Artefact<'flashcards'>) {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const [error, setError] = useState<string>();
  const { cards } = deck.payload;
  const saved = useAppSelector((state) => selectDeckRun(state, deck.id)?.ratings);
  const sitting = useMemo(() => sittingOf(cards, saved ?? []), [cards, saved]);
  const { ratings } = sitting;
  const canUndo = useAppSelector((state) => selectCanUndo(state, ratings.at(-1)));

  // The ratings wait on disk, where Undo can reach them, until the deck is out of sight.
  useEffect(() => {
    if (isVisible) return () => void dispatch(releaseHeld());
  }, [dispatch, isVisible]);

  const save = useCallback(
    (change: AsyncThunk) => {
      setError(undefined);
      dispatch(change).catch((cause: unknown) => setError(errorText(cause)));
    },
    [dispatch],
  );

  const rate = useCallback(
    (rating: ReviewRating) => save(rateCard(deck, ratings.length, rating)),
    [save, deck, ratings.length],
  );

  return {
    sitting,
    card: sitting.queue[0],
    error,
    canUndo,
    rate,
    undo: () => save(undoRating(deck)),
    restart: () => save(setDeckRatings(deck, [])),
    /** Goes back to the sitting as it is at this render. */
    restore: () => save(setDeckRatings(deck, ratings)),
  };
}
