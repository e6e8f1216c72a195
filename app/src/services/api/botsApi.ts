import type { Bot, BotInput, BotPatch, MemoryInput } from '@lorefinch/core';
import type { Http } from './http';

export const botsApi = ({ request }: Http) => ({
  create: (data: BotInput) => request<Bot>({ method: 'post', url: '/bots', data }),
  update: (id: string, data: BotPatch) =>
    request<Bot>({ method: 'patch', url: `/bots/${id}`, data }),
  saveMemory: (id: string, data: MemoryInput) =>
    request<Bot>({ method: 'put', url: `/bots/${id}/memory`, data }),
  remove: (id: string) => request({ method: 'delete', url: `/bots/${id}` }),
});
