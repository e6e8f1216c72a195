import type { StudyDay } from '@lorefinch/core';
import type { Http } from './http';

export const progressApi = ({ request }: Http) => ({
  creditDay: (studiedAt: string) =>
    request<StudyDay>({ method: 'post', url: '/progress/days', data: { studiedAt } }),
});
