import type { Message, MessageInput } from '@lorefinch/core';
import type { Http } from './http';

export const messagesApi = ({ request }: Http) => ({
  store: (data: MessageInput) => request<Message>({ method: 'post', url: '/messages', data }),
});
