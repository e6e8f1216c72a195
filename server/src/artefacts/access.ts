import { problem, type Artefact } from '@lorefinch/core';
import { Not, type EntityManager } from 'typeorm';
import { notLeftBy } from '../bots/access.ts';
import { ArtefactEntity, toArtefact } from '../entities/artefact.entity.ts';
import { ApiError } from '../http/api-error.ts';

const IS_OWN_OR_SHARED = `(artefact.userId = :userId OR artefact.shared
  AND artefact.botId = ANY(ARRAY(SELECT "botId" FROM threads WHERE "userId" = :userId)))`;

const WAS_SENT = `EXISTS (SELECT FROM changes
  WHERE changes."userId" = :userId AND kind = 'artefacts' AND "recordId" = CAST(artefact.id AS text))`;

/** The access check for artefacts: every read of one on a user's behalf starts here. */
export const artefactsOf = (db: EntityManager, userId: string) =>
  db
    .createQueryBuilder(ArtefactEntity, 'artefact')
    .where(IS_OWN_OR_SHARED, { userId })
    .andWhere(notLeftBy(userId));

export async function findArtefact(
  db: EntityManager,
  userId: string,
  id: string,
): Promise<Artefact | undefined> {
  const found = await artefactsOf(db, userId).andWhere({ id }).getOne();
  return found ? toArtefact(found) : undefined;
}

export async function requireArtefact(
  db: EntityManager,
  userId: string,
  id: string,
): Promise<Artefact> {
  const artefact = await findArtefact(db, userId, id);
  if (!artefact) throw ApiError.notFound('artefact');
  return artefact;
}

export async function requireQuiz(
  db: EntityManager,
  userId: string,
  id: string,
): Promise<Artefact<'quiz'>> {
  const artefact = await findArtefact(db, userId, id);
  if (artefact?.type === 'quiz') return artefact;
  if (artefact) throw ApiError.ofFields({ artefactId: problem('wrong_type', 'the id of a quiz') });
  throw new ApiError('not_found', 'There is no such quiz. It may have been deleted.');
}

/** A quiz that was shared with this member and no longer is. It is for grading, never for showing. */
export async function findUnsharedQuiz(
  db: EntityManager,
  userId: string,
  id: string,
): Promise<Artefact<'quiz'> | undefined> {
  const found = await db
    .createQueryBuilder(ArtefactEntity, 'artefact')
    .where({ id, type: 'quiz', shared: false, userId: Not(userId), ...notLeftBy(userId) })
    .andWhere(WAS_SENT, { userId })
    .getOne();
  return found ? (toArtefact(found) as Artefact<'quiz'>) : undefined;
}

export function requireBuilt({ building }: Artefact): void {
  if (building) throw new ApiError('conflict', 'This quiz is still being built.');
}
