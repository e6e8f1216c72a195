import type { Source } from '@lorefinch/core';
import type { NewSource, Transfer } from '@/services/api/sourcesApi';
import { ignoreNotFound } from '@/services/failure';
import { signedInAccount, type AsyncThunk } from '../context';

export const readSources =
  (botId: string): AsyncThunk<Source[]> =>
  async (_dispatch, _getState, context) =>
    signedInAccount(context).api.sources.list(botId);

export const addSource =
  (botId: string, source: NewSource, transfer: Transfer): AsyncThunk<Source> =>
  async (_dispatch, _getState, context) =>
    signedInAccount(context).api.sources.add(botId, source, transfer);

export const removeSource =
  (botId: string, id: string): AsyncThunk =>
  async (_dispatch, _getState, context) =>
    signedInAccount(context).api.sources.remove(botId, id).catch(ignoreNotFound);
