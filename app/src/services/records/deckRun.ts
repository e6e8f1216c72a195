import type { ReviewRating } from '@lorefinch/core';

export interface CardRating {
  cardId: string;
  rating: ReviewRating;
  /** The review that a card's first rating became, which is also its outbox entry. */
  reviewId?: string;
}

/** A sitting with a deck. What comes next follows from its ratings and the deck as it is now. */
export interface DeckRun {
  /** The deck's id. */
  id: string;
  botId: string;
  /** Oldest first. */
  ratings: CardRating[];
}
