import { isDeepStrictEqual } from 'node:util';
import type { Artefact, Question } from '@lorefinch/core';
import { In, type EntityManager } from 'typeorm';
import { announceMatching } from '../changes/announce.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ArtefactEntity, toArtefact } from '../entities/artefact.entity.ts';
import { MessageEntity } from '../entities/message.entity.ts';
import { announceArtefact, dropReviewItems } from './dependants.ts';

type Quiz = Artefact<'quiz'>;

/** An artefact and the versions that it replaced, which are shared and deleted along with it. */
export async function versionIdsOf(db: EntityManager, { id }: Artefact): Promise<string[]> {
  const where = { replacedById: id };
  const earlier = await db.find(ArtefactEntity, { where, select: { id: true } });
  return [id, ...earlier.map((version) => version.id)];
}

/** A member who was ever sent the quiz may have an attempt that is still waiting to sync. */
export async function mayBeAttempted(db: EntityManager, { id, botId }: Quiz): Promise<boolean> {
  const signs = await db.sql<unknown[]>`
    SELECT 1 FROM attempts WHERE "artefactId" = ${id}
    UNION ALL
    SELECT 1 FROM threads JOIN changes USING ("userId")
    WHERE "botId" = ${botId} AND "joinedAt" IS NOT NULL AND kind = 'artefacts' AND "recordId" = ${id}
    LIMIT 1`;
  return signs.length > 0;
}

const essenceOf = ({ prompt, options, correctIndex }: Question) => [
  prompt,
  new Set(options),
  options[correctIndex],
];

/** A condition for the records about those of a quiz's questions that aren't among `questions`. */
export function onCorrectedQuestions(quiz: Quiz, questions: Question[]) {
  const kept = questions.map(essenceOf);
  const indexes = quiz.payload.questions.flatMap((question, index) =>
    kept.some((essence) => isDeepStrictEqual(essence, essenceOf(question))) ? [] : index,
  );
  return { artefactId: quiz.id, questionIndex: In(indexes) };
}

/** Puts `latest` in a quiz's place. Nobody goes on reviewing a question that it corrected. */
export async function supersede(write: UserWrite, quiz: Quiz, latest: Quiz): Promise<void> {
  const { db } = write;
  const ids = await versionIdsOf(db, quiz);
  await db.update(ArtefactEntity, ids, { replacedById: latest.id });
  await announceArtefact(write, quiz, ids);

  for (const version of await db.findBy(ArtefactEntity, { id: In(ids) })) {
    const corrected = onCorrectedQuestions(toArtefact(version) as Quiz, latest.payload.questions);
    await dropReviewItems(write, quiz.botId, corrected);
  }

  const where = { artefactId: quiz.id };
  await announceMatching(write, 'messages', where, quiz.botId);
  await db.update(MessageEntity, where, { artefactId: latest.id });
}
