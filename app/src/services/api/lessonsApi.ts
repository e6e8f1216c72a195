import type { Bot, LessonPreview, LessonStats } from '@lorefinch/core';
import type { Http } from './http';

export const lessonsApi = ({ request }: Http) => ({
  setPublished: (botId: string, published: boolean) =>
    request<Bot>({ method: published ? 'post' : 'delete', url: `/bots/${botId}/publish` }),
  stats: (botId: string) => request<LessonStats>({ url: `/bots/${botId}/stats` }),
  preview: (code: string) =>
    request<LessonPreview>({ method: 'post', url: '/join/preview', data: { code } }),
  join: (code: string) => request<Bot>({ method: 'post', url: '/join', data: { code } }),
  leave: (botId: string) => request({ method: 'delete', url: `/bots/${botId}/membership` }),
});
