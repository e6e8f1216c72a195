import { IMPROVEMENT_SCORES, type Day, type ScoreTotal } from '@lorefinch/core';
import type { EntityManager } from 'typeorm';
import type { UserWrite } from '../changes/change-feed.service.ts';

/** Call it in the transaction that adds or regrades attempts on these days. */
export async function recountDays(
  { db, user }: UserWrite,
  botId: string,
  days: Day[],
): Promise<void> {
  await db.sql`
    INSERT INTO score_totals ("userId", "botId", day, taken, scored, "scoreSum")
    SELECT "userId", "botId", day, count(*), count(score), coalesce(sum(score), 0) FROM attempts
    WHERE "userId" = ${user.id} AND "botId" = ${botId} AND day = ANY(${days})
      AND "questionIndexes" IS NULL
    GROUP BY "userId", "botId", day
    ON CONFLICT ("userId", "botId", day) DO UPDATE
      SET taken = excluded.taken, scored = excluded.scored, "scoreSum" = excluded."scoreSum"`;
}

export const totalsByBot = (db: EntityManager, userId: string) =>
  db.sql<(ScoreTotal & { botId: string })[]>`
    SELECT "botId", sum(taken)::int AS taken, sum(scored)::int AS scored,
      sum("scoreSum")::int AS "scoreSum"
    FROM score_totals JOIN threads USING ("userId", "botId")
    WHERE "userId" = ${userId} AND "leftAt" IS NULL
    GROUP BY "botId" ORDER BY max(day) DESC, "botId"`;

/** The scores that each bot's improvement compares, newest first. The user's own are among them. */
export const latestScores = (db: EntityManager, userId: string) =>
  db.sql<{ botId: string; score: number }[]>`
    SELECT "botId", score FROM threads, LATERAL (
      SELECT score, "finishedAt", seq FROM attempts
      WHERE attempts."userId" = threads."userId" AND attempts."botId" = threads."botId"
        AND "questionIndexes" IS NULL AND score IS NOT NULL
      ORDER BY "finishedAt" DESC, seq DESC LIMIT ${IMPROVEMENT_SCORES}
    ) latest
    WHERE "userId" = ${userId} AND "leftAt" IS NULL ORDER BY "finishedAt" DESC, seq DESC`;
