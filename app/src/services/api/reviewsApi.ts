import type { ReviewDetail, ReviewInput } from '@lorefinch/core';
import type { Http } from './http';

export const reviewsApi = ({ request }: Http) => ({
  create: (data: ReviewInput) => request<ReviewDetail>({ method: 'post', url: '/reviews', data }),
});
