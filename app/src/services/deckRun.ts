export type Rating = 'knew' | 'again';

export interface CardRating {
  cardId: string;
  rating: Rating;
}

/** A sitting with a deck. What comes next follows from its ratings and the deck as it is now. */
export interface DeckRun {
  /** The deck's id. */
  id: string;
  botId: string;
  /** Oldest first. */
  ratings: CardRating[];
}
