import type { RecordKind } from '@lorefinch/core';
import { IsNull, type FindOptionsWhere } from 'typeorm';
import { AttemptEntity } from '../entities/attempt.entity.ts';
import { MessageEntity } from '../entities/message.entity.ts';
import { NoteEntity } from '../entities/note.entity.ts';
import { ReportEntity } from '../entities/report.entity.ts';
import { ThreadEntity } from '../entities/thread.entity.ts';
import type { HeldRecord, UserWrite } from './change-feed.service.ts';

const TABLES = {
  attempts: AttemptEntity,
  messages: MessageEntity,
  notes: NoteEntity,
  reports: ReportEntity,
};

/**
 * Tells each matching record's own user that it has changed. Call it before deleting what the
 * records point at, since the database then unlinks or deletes them unannounced.
 */
export async function announceMatching<Kind extends keyof typeof TABLES>(
  { db, changedFor }: UserWrite,
  kind: Kind,
  where: FindOptionsWhere<InstanceType<(typeof TABLES)[Kind]>>,
  parentBotId?: string,
): Promise<void> {
  const records = db
    .createQueryBuilder<HeldRecord>(TABLES[kind], 'record')
    .select(['record.userId', 'record.id'])
    .where(where);
  changedFor(kind, await records.getMany(), parentBotId);
}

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
