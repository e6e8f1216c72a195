import { IsNull, Raw, type EntityManager } from 'typeorm';
import { ThreadEntity } from '../entities/thread.entity.ts';
import { ApiError } from '../http/api-error.ts';

/** The bots that a user owns, or has joined and not left. */
export const threadsOf = (db: EntityManager, userId: string) =>
  db
    .createQueryBuilder(ThreadEntity, 'thread')
    .innerJoinAndSelect('thread.bot', 'bot')
    .where({ userId, leftAt: IsNull() });

/** The access check for all that belongs to a bot. */
export async function requireThread(
  db: EntityManager,
  userId: string,
  botId: string,
): Promise<ThreadEntity> {
  const thread = await threadsOf(db, userId).andWhere({ botId }).getOne();
  if (!thread) throw ApiError.notFound('bot');
  return thread;
}

/** 403 for a member, and 404 for a stranger. */
export async function requireOwned(
  db: EntityManager,
  userId: string,
  botId: string,
): Promise<ThreadEntity> {
  const thread = await requireThread(db, userId, botId);
  if (thread.bot.ownerId === userId) return thread;
  throw new ApiError('forbidden', "Only the bot's owner can do this.");
}

/** A condition that hides the records of the lessons that a user has left. */
export const notLeftBy = (userId: string) => ({
  botId: Raw(
    (botId) => `${botId} NOT IN (
      SELECT "botId" FROM threads WHERE "userId" = :leaverId AND "leftAt" IS NOT NULL)`,
    { leaverId: userId },
  ),
});
