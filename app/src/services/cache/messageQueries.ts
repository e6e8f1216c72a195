import { searchTerms, type Message } from '@lorefinch/core';
import type { UserCache } from './userCache';

const CHAT = `SELECT body FROM records WHERE userId = ?1 AND botId = ?2 AND kind = 'messages'`;
const AFTER_EVERY_MESSAGE = 2 ** 31 - 1;

/** Newest first, from the message before `beforeSeq`. */
export const pageOfMessages = (
  cache: UserCache,
  botId: string,
  limit: number,
  beforeSeq = AFTER_EVERY_MESSAGE,
) =>
  cache.bodies<Message>(
    `${CHAT} AND position < ?3 ORDER BY position DESC LIMIT ?4`,
    botId,
    beforeSeq,
    limit,
  );

/** The messages that hold every word of the query, newest first. */
export const searchMessages = (cache: UserCache, botId: string, query: string, limit: number) =>
  cache.bodies<Message>(
    `${CHAT} AND NOT EXISTS (SELECT 1 FROM json_each(?3) WHERE instr(search, value) = 0)
     ORDER BY position DESC LIMIT ?4`,
    botId,
    JSON.stringify(searchTerms(query)),
    limit,
  );

/** A user's message and the reply that follows it, as far as the cache has them. */
export async function messageWithReply(cache: UserCache, botId: string, id: string) {
  const [message, next] = await cache.bodies<Message>(
    `${CHAT} AND position >=
       (SELECT position FROM records WHERE userId = ?1 AND kind = 'messages' AND id = ?3)
     ORDER BY position LIMIT 2`,
    botId,
    id,
  );
  return { message, reply: next?.replyToId === id ? next : undefined };
}
