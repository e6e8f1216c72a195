import type { Artefact, ReviewRating } from '@lorefinch/core';
import type { CardRating } from '@/services/records/deckRun';
import type { Changes } from '@/services/records';
import { selectDeckRun } from '../artefacts/artefactsSlice';
import { commit } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { inOrder } from '../inOrder';
import { selectIsHeld } from '../outbox/outboxSlice';
import { enqueueHeld } from '../outbox/outboxThunks';
import { draftReview } from '../reviews/foresee';
import type { RootState } from '../rootReducer';
import { sittingOf } from './sitting';

type Deck = Artefact<'flashcards'>;

const sittingWith = (state: RootState, { id, payload }: Deck) =>
  sittingOf(payload.cards, selectDeckRun(state, id)?.ratings ?? []);

/** A sitting with no ratings has not begun, and isn't kept. */
const runWith = ({ id, botId }: Deck, ratings: CardRating[]): Changes =>
  ratings.length > 0
    ? { changed: { deckRuns: [{ id, botId, ratings }] } }
    : { deleted: [{ kind: 'deckRuns', id }] };

/** A review can be taken back for as long as the outbox holds it. */
export const selectCanUndo = (state: RootState, rating: CardRating | undefined) =>
  rating !== undefined && (!rating.reviewId || selectIsHeld(state, rating.reviewId));

export const setDeckRatings =
  (deck: Deck, ratings: CardRating[]): AsyncThunk =>
  (dispatch, _, context) =>
    inOrder(() => dispatch(commit(signedInAccount(context), runWith(deck, ratings))));

/** A card's first rating in a sitting is its review. A repeat of the same `turn` does nothing. */
export const rateCard =
  (deck: Deck, turn: number, rating: ReviewRating): AsyncThunk =>
  (dispatch, getState, context) =>
    inOrder(async () => {
      const { queue, ratings, firstRatings } = sittingWith(getState(), deck);
      const [card] = queue;
      if (!card || ratings.length !== turn) return;
      const rated = (reviewId?: string) =>
        runWith(deck, [...ratings, { cardId: card.id, rating, reviewId }]);
      if (firstRatings.has(card.id)) return dispatch(commit(signedInAccount(context), rated()));

      const change = await dispatch(draftReview(deck, card.id, card.front, rating));
      return dispatch(enqueueHeld(change.review.id, change, rated(change.review.id)));
    });

export const undoRating =
  (deck: Deck): AsyncThunk =>
  (dispatch, getState, context) =>
    inOrder(async () => {
      const { ratings } = sittingWith(getState(), deck);
      const last = ratings.at(-1);
      if (!selectCanUndo(getState(), last)) return;
      const { changed, deleted = [] } = runWith(deck, ratings.slice(0, -1));
      if (last?.reviewId) deleted.push({ kind: 'outbox', id: last.reviewId });
      await dispatch(commit(signedInAccount(context), { changed, deleted }));
    });
