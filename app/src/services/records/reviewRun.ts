import type { Day, ReviewItem, ReviewRating } from '@lorefinch/core';
import type { CardRating } from './deckRun';

/** A user has one sitting at a time. */
export const REVIEW_RUN_ID = 'daily';

/** A sitting of the daily review. */
export interface ReviewRun {
  id: typeof REVIEW_RUN_ID;
  day: Day;
  items: ReviewItem[];
  /** Oldest first. Each `cardId` is an item's id. */
  ratings: CardRating[];
  /** The question whose feedback is showing, and the place of the option that was chosen. */
  answered?: { itemId: string; answer: number; rating: ReviewRating };
  /** The indexes of the present question's options, as they are laid out. */
  optionOrder: number[];
}
