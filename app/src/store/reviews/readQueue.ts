import type { Day } from '@lorefinch/core';
import { comingDays, dueByArtefact } from '@/services/cache/reviewQueries';
import { withAccount } from '../context';
import { nextSitting } from './nextSitting';

export const readNextSitting = (today: Day) =>
  withAccount(({ cache }) => nextSitting(cache, today));

export const readDueByArtefact = (botId: string) => (today: Day) =>
  withAccount(({ cache }) => dueByArtefact(cache, today, botId));

export const readComingDays = (today: Day) => withAccount(({ cache }) => comingDays(cache, today));
