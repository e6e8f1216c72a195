import { reportId, type Artefact } from '@lorefinch/core';
import { AttemptEntity } from '../attempts/attempt.entity.ts';
import { ReportEntity } from '../attempts/report.entity.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { MessageEntity } from '../messages/message.entity.ts';

async function announceAttempts({ db, user, changed }: UserWrite, artefact: Artefact) {
  const where = { artefactId: artefact.id, userId: user.id };
  for (const { id } of await db.find(AttemptEntity, { where, select: { id: true } })) {
    changed('attempts', id, artefact.botId);
  }
}

/** Attempts have a copy of their quiz's title, since they outlive it. */
export async function retitleAttempts(
  write: UserWrite,
  artefact: Artefact,
  title: string,
): Promise<void> {
  await write.db.update(
    AttemptEntity,
    { artefactId: artefact.id, userId: write.user.id },
    { title },
  );
  await announceAttempts(write, artefact);
}

/**
 * Call it before deleting an artefact. The database then unlinks its reply and attempts and
 * deletes its reports, and this tells the user's devices.
 */
export async function announceDependants(write: UserWrite, artefact: Artefact): Promise<void> {
  const { db, user, changed } = write;
  const where = { artefactId: artefact.id, userId: user.id };
  await announceAttempts(write, artefact);
  for (const { id } of await db.find(MessageEntity, { where, select: { id: true } })) {
    changed('messages', id, artefact.botId);
  }
  for (const { questionIndex } of await db.findBy(ReportEntity, where)) {
    changed('reports', reportId(artefact.id, questionIndex), artefact.botId);
  }
}
