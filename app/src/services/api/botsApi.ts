import type { Bot, BotInput, BotPatch } from '@lorefinch/core';
import type { Http } from './http';

export const botsApi = ({ request }: Http) => ({
  create: (data: BotInput) => request<Bot>({ method: 'post', url: '/bots', data }),
  update: (id: string, data: BotPatch) =>
    request<Bot>({ method: 'patch', url: `/bots/${id}`, data }),
  remove: (id: string) => request({ method: 'delete', url: `/bots/${id}` }),
});
