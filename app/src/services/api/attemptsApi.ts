import type { Attempt, AttemptInput } from '@lorefinch/core';
import type { Http } from './http';

export const attemptsApi = ({ request }: Http) => ({
  create: (data: AttemptInput) => request<Attempt>({ method: 'post', url: '/attempts', data }),
});
