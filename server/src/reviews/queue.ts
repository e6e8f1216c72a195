import { marksOf, type Artefact, type Attempt, type ReviewItem } from '@lorefinch/core';
import { newReviewItem, withReview } from '@lorefinch/core/schedule';
import type { EntityManager } from 'typeorm';
import { notLeftBy } from '../bots/access.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ReviewItemEntity } from '../entities/review-item.entity.ts';

const IS_NOT_REPORTED = `NOT EXISTS (
  SELECT FROM reports
  WHERE (reports."userId", reports."artefactId", reports."questionIndex")
    = (item."userId", item."artefactId", item."questionIndex"))`;

/** A reported question is left out. It keeps its row, for when the report is undone. */
export const queueOf = (db: EntityManager, userId: string) =>
  db
    .createQueryBuilder(ReviewItemEntity, 'item')
    .where({ userId, ...notLeftBy(userId) })
    .andWhere(IS_NOT_REPORTED);

export async function saveItems(
  { db, user, changed }: UserWrite,
  items: ReviewItem[],
): Promise<void> {
  const rows = items.map((item) => ({ ...item, userId: user.id }));
  await db.upsert(ReviewItemEntity, rows, ['userId', 'id']);
  for (const { id, botId } of items) changed('reviewItems', id, botId);
}

export async function queueMisses(
  write: UserWrite,
  quiz: Artefact<'quiz'>,
  attempt: Attempt,
): Promise<void> {
  const missed = marksOf(quiz.payload.questions, attempt)
    .filter(({ isRight }) => !isRight)
    .map(({ questionIndex }) => questionIndex);
  if (missed.length === 0) return;

  const where = { artefactId: quiz.id, userId: write.user.id };
  const queued = await write.db.findBy(ReviewItemEntity, where);
  const items = missed.map((index) =>
    withReview(
      queued.find(({ questionIndex }) => questionIndex === index) ?? newReviewItem(quiz, index),
      { id: attempt.id, day: attempt.day, rating: 'again', at: attempt.finishedAt },
    ),
  );
  await saveItems(write, items);
}
