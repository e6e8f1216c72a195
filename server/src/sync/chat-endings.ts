import type { EntityManager } from 'typeorm';

const ONE_EXCHANGE = 2;

/** The ids of the last question and reply in each of these chats. */
export async function chatEndings(db: EntityManager, userId: string, botIds: string[]) {
  if (botIds.length === 0) return [];
  const messages = await db.sql<{ id: string }[]>`
    SELECT id FROM unnest(${botIds}::uuid[]) bot, LATERAL (
      SELECT id FROM messages WHERE "userId" = ${userId} AND "botId" = bot
      ORDER BY seq DESC LIMIT ${ONE_EXCHANGE}
    ) ending`;
  return messages.map(({ id }) => id);
}
