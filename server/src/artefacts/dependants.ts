import type { Artefact } from '@lorefinch/core';
import { In } from 'typeorm';
import { AttemptEntity } from '../attempts/attempt.entity.ts';
import { ReportEntity } from '../attempts/report.entity.ts';
import { announceToClass } from '../bots/membership.ts';
import { HELD_RECORD, type UserWrite } from '../changes/change-feed.service.ts';
import { MessageEntity } from '../messages/message.entity.ts';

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
  { db, changedFor }: UserWrite,
  { id, botId }: Artefact,
  title: string,
): Promise<void> {
  const where = { artefactId: id };
  await db.update(AttemptEntity, where, { title });
  changedFor('attempts', await db.find(AttemptEntity, { where, select: HELD_RECORD }), botId);
}

/**
 * Call it before deleting artefacts. The database then unlinks their replies and attempts and
 * deletes their reports, and this tells everyone's devices.
 */
export async function announceDependants(
  { db, changedFor }: UserWrite,
  botId: string,
  artefactIds: string[],
): Promise<void> {
  const dependants = { where: { artefactId: In(artefactIds) }, select: HELD_RECORD };
  changedFor('attempts', await db.find(AttemptEntity, dependants), botId);
  changedFor('messages', await db.find(MessageEntity, dependants), botId);
  changedFor('reports', await db.find(ReportEntity, dependants), botId);
}
