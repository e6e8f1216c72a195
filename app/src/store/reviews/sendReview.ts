import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Changes, ReviewChange } from '@/services/records';

/** A review of something that has since been deleted is dropped. */
export async function sendReview(api: Api, { review }: ReviewChange): Promise<Changes> {
  const item = await api.reviews.create(review).catch(ignoreNotFound);
  if (!item) return { deleted: [{ kind: 'reviewItems', id: review.itemId }] };
  const studyDays = item.log.filter(({ id }) => id === review.id).map(({ day }) => ({ id: day }));
  return { changed: { reviewItems: [item], studyDays } };
}
