import type { Day } from '@lorefinch/core';
import { comingDays, dueByArtefact } from '@/services/cache/reviewQueries';
import type { UserCache } from '@/services/cache/userCache';
import { signedInAccount, type AsyncThunk } from '../context';
import { nextSitting } from './nextSitting';

const reader =
  <Answer>(query: (cache: UserCache, today: Day) => Promise<Answer>) =>
  (today: Day): AsyncThunk<Answer> =>
  async (_dispatch, _getState, context) =>
    query(signedInAccount(context).cache, today);

export const readNextSitting = reader(nextSitting);
export const readDueByArtefact = (botId: string) =>
  reader((cache, today) => dueByArtefact(cache, today, botId));
export const readComingDays = reader(comingDays);
