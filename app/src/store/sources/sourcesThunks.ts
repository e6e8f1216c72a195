import type { NewSource, Transfer } from '@/services/api/sourcesApi';
import { ignoreNotFound } from '@/services/failure';
import { withAccount } from '../context';

export const readSources = (botId: string) => withAccount(({ api }) => api.sources.list(botId));

export const addSource = (botId: string, source: NewSource, transfer: Transfer) =>
  withAccount(({ api }) => api.sources.add(botId, source, transfer));

export const removeSource = (botId: string, id: string) =>
  withAccount(({ api }) => api.sources.remove(botId, id).catch(ignoreNotFound));
