import type { SyncPage } from '@lorefinch/core';
import type { Http } from './http';

export const syncApi = ({ request }: Http) => ({
  page: (cursor: string | null) => request<SyncPage>({ url: '/sync', params: { cursor } }),
});
