import type { Artefact, ReviewEntry, ReviewItem, ReviewRating } from '@lorefinch/core';
import { newReviewItem, reviewItemId, withReview } from '@lorefinch/core/schedule';
import { queuedItems } from '@/services/cache/reviewQueries';
import type { ReviewChange } from '@/services/records/outbox';
import { signedInAccount, type AsyncThunk } from '../context';
import { selectToday } from '../usage/usageSlice';

/** A question's index in its quiz, or a card's id. */
type Part = number | string;

/** The items as the server will have them, once it has added `entry` to the log of each. */
export const foreseeItems =
  (artefact: Artefact, parts: Part[], entry: ReviewEntry): AsyncThunk<ReviewItem[]> =>
  async (_dispatch, _getState, context) => {
    const blanks = parts.map((part) => newReviewItem(artefact, part));
    const ids = blanks.map(({ id }) => id);
    const queued = await queuedItems(signedInAccount(context).cache, ids);
    return blanks.map((blank) =>
      withReview(queued.find(({ id }) => id === blank.id) ?? blank, entry),
    );
  };

/** A rating given just now, ready for the outbox. */
export const draftReview =
  (
    artefact: Artefact,
    part: Part,
    prompt: string,
    rating: ReviewRating,
  ): AsyncThunk<ReviewChange> =>
  async (dispatch, getState, { services }) => {
    const id = services.newId();
    const day = selectToday(getState());
    const at = new Date().toISOString();
    const itemId = reviewItemId(artefact.id, part);
    return {
      type: 'recordReview',
      review: { id, itemId, rating, reviewedAt: at, artefactId: artefact.id },
      day,
      prompt,
      foreseen: await dispatch(foreseeItems(artefact, [part], { id, day, rating, at })),
    };
  };
