import { problem, type Artefact } from '@lorefinch/core';
import type { EntityManager } from 'typeorm';
import { notLeftBy } from '../bots/membership.ts';
import { ApiError } from '../http/api-error.ts';
import { ArtefactEntity, toArtefact } from './artefact.entity.ts';

const IS_OWN_OR_SHARED = `(artefact.userId = :userId OR artefact.shared
  AND artefact.botId = ANY(ARRAY(SELECT "botId" FROM threads WHERE "userId" = :userId)))`;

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

export function requireBuilt({ building }: Artefact): void {
  if (building) throw new ApiError('conflict', 'This quiz is still being built.');
}
