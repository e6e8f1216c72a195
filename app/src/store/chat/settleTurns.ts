import { messageWithReply } from '@/services/cache/messageQueries';
import type { UserCache } from '@/services/cache/userCache';
import type { Turn } from '@/services/records';
import { commit } from '../commit';
import type { Account, AsyncThunk } from '../context';
import { turns } from './turnsSlice';

async function isSettled(cache: UserCache, { id, botId, state }: Turn): Promise<boolean> {
  if (state === 'sending') return false;
  const { message, reply } = await messageWithReply(cache, botId, id);
  if (state === 'stopped') return message?.status !== 'sending';
  // To the server a broken connection looks like Stop, but here it remains a failure to retry,
  // unless it left a quiz that the learner may be answering.
  return reply ? !reply.stopped || reply.artefactId !== null : Boolean(message?.refusal);
}

/**
 * Deletes the turns whose outcome the server's messages now tell. `before` holds the turns as they
 * were when the sync began, since of a later one the cache may show an earlier try.
 */
export const settleTurns =
  (account: Account, before: Turn[]): AsyncThunk =>
  async (dispatch, getState) => {
    for (const turn of before) {
      if (!(await isSettled(account.cache, turn))) continue;
      const wasSentAgain = turns.selectById(getState(), turn.id) !== turn;
      if (wasSentAgain) continue;
      await dispatch(commit(account, { deleted: [{ kind: 'turns', id: turn.id }] }));
    }
  };
