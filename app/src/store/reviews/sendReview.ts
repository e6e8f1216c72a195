import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Changes } from '@/services/records';
import type { ReviewChange } from '@/services/records/outbox';

/** A review of something that has since been deleted is dropped, but its day counts. */
export async function sendReview(api: Api, { review }: ReviewChange): Promise<Changes> {
  const item = await api.reviews.create(review).catch(ignoreNotFound);
  if (!item) {
    const day = await api.progress.creditDay(review.reviewedAt);
    return { changed: { studyDays: [day] }, deleted: [{ kind: 'reviewItems', id: review.itemId }] };
  }
  const studyDays = item.log.filter(({ id }) => id === review.id).map(({ day }) => ({ id: day }));
  return { changed: { reviewItems: [item], studyDays } };
}
