import type { ReviewRating } from '@lorefinch/core';
import type { CardRating } from '@/services/records/deckRun';

export interface Sitting<Card> {
  /** The cards still to be known, the present one first. */
  queue: Card[];
  knownCount: number;
  /** How many in the queue are there for another try. */
  repeatCount: number;
  /** How each card went when it first came up, by its id. */
  firstRatings: Map<string, ReviewRating>;
  /** The ratings that count. Add one to rate the present card, or drop the last to undo. */
  ratings: CardRating[];
}

/**
 * Replays ratings over the cards as they are now, so a sitting outlasts any edit. "Again" sends a
 * card to the back of the queue, and "Knew it" takes it out.
 */
export function sittingOf<Card extends { id: string }>(
  cards: Card[],
  allRatings: CardRating[],
): Sitting<Card> {
  // A Map keeps its entries in the order in which they were added.
  const waiting = new Map(cards.map((card) => [card.id, card]));
  const firstRatings = new Map<string, ReviewRating>();
  const ratings: CardRating[] = [];

  for (const given of allRatings) {
    const { cardId, rating } = given;
    const card = waiting.get(cardId);
    if (!card) continue;
    ratings.push(given);
    if (!firstRatings.has(cardId)) firstRatings.set(cardId, rating);
    waiting.delete(cardId);
    if (rating === 'again') waiting.set(cardId, card);
  }

  const queue = [...waiting.values()];
  return {
    queue,
    knownCount: cards.length - queue.length,
    repeatCount: queue.filter(({ id }) => firstRatings.has(id)).length,
    firstRatings,
    ratings,
  };
}
