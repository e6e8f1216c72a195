import type { Artefact } from '@lorefinch/core';
import { In, type FindOptionsWhere } from 'typeorm';
import { announceMatching, announceToClass } from '../changes/announce.ts';
import type { UserWrite, HeldRecord } from '../changes/change-feed.service.ts';
import { AttemptEntity } from '../entities/attempt.entity.ts';
import { ReviewItemEntity } from '../entities/review-item.entity.ts';

/** Tells all who have an artefact that it, or these versions of it, changed. */
export async function announceArtefact(
  write: UserWrite,
  { id, botId, shared }: Artefact,
  versionIds = [id],
): Promise<void> {
  if (shared) await announceToClass(write, botId, 'artefacts', versionIds);
  else for (const versionId of versionIds) write.changed('artefacts', versionId, botId);
}

/** Attempts have a copy of their quiz's title, since they outlive it. */
export async function retitleAttempts(
  write: UserWrite,
  { id, botId }: Artefact,
  title: string,
): Promise<void> {
  await write.db.update(AttemptEntity, { artefactId: id }, { title });
  await announceMatching(write, 'attempts', { artefactId: id }, botId);
}

/** Deletes a bot's review items that match, whoever's they are. */
export async function dropReviewItems(
  { db, changedFor }: UserWrite,
  botId: string,
  where: FindOptionsWhere<ReviewItemEntity>,
): Promise<void> {
  const dropped = await db
    .createQueryBuilder()
    .delete()
    .from(ReviewItemEntity)
    .where(where)
    .returning(['userId', 'id'])
    .execute();
  changedFor('reviewItems', dropped.raw as HeldRecord[], botId);
}

/** Call it before deleting artefacts, for all the records that point at them. */
export async function releaseDependants(
  write: UserWrite,
  botId: string,
  artefactIds: string[],
): Promise<void> {
  const where = { artefactId: In(artefactIds) };
  for (const kind of ['attempts', 'messages', 'reports'] as const) {
    await announceMatching(write, kind, where, botId);
  }
  await dropReviewItems(write, botId, where);
}
