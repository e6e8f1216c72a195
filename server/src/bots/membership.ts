import type { RecordKind } from '@lorefinch/core';
import { IsNull, Raw } from 'typeorm';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ThreadEntity } from './thread.entity.ts';

/** A condition that hides the records of the lessons that a user has left. */
export const notLeftBy = (userId: string) => ({
  botId: Raw(
    (botId) => `${botId} NOT IN (
      SELECT "botId" FROM threads WHERE "userId" = :leaverId AND "leftAt" IS NOT NULL)`,
    { leaverId: userId },
  ),
});

/** Tells a bot's owner and members that a record they have in common has changed. */
export async function announceToClass(
  { db, changedFor }: UserWrite,
  botId: string,
  kind: Extract<RecordKind, 'bots' | 'artefacts'>,
  ids: string[],
): Promise<void> {
  const where = { botId, leftAt: IsNull() };
  const threads = await db.find(ThreadEntity, { where, select: { userId: true, botId: true } });
  const copies = threads.flatMap(({ userId }) => ids.map((id) => ({ userId, id })));
  changedFor(kind, copies, kind === 'bots' ? undefined : botId);
}
