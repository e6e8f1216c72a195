import { IMPROVEMENT_SCORES, type Day, type ScoreTotal } from '@lorefinch/core';
import type { EntityManager } from 'typeorm';
import type { UserWrite } from '../changes/change-feed.service.ts';
import type { ThreadScores } from '../entities/thread.entity.ts';

const LATEST_SCORED = `"questionIndexes" IS NULL AND score IS NOT NULL
  ORDER BY "finishedAt" DESC, seq DESC LIMIT ${IMPROVEMENT_SCORES}`;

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
  await db.sql`
    UPDATE threads SET scores = (
      SELECT to_jsonb(total) FROM (
        SELECT sum(taken) AS taken, sum(scored) AS scored, sum("scoreSum") AS "scoreSum",
          max(day) AS "lastDay",
          ARRAY(
            SELECT score FROM attempts
            WHERE "userId" = ${user.id} AND "botId" = ${botId} AND ${() => LATEST_SCORED}
          ) AS latest
        FROM score_totals WHERE "userId" = ${user.id} AND "botId" = ${botId} HAVING count(*) > 0
      ) total
    ) WHERE "userId" = ${user.id} AND "botId" = ${botId}`;
}

export async function scoresByBot(db: EntityManager, userId: string) {
  const threads = await db.sql<{ botId: string; scores: ThreadScores }[]>`
    SELECT "botId", scores FROM threads
    WHERE "userId" = ${userId} AND "leftAt" IS NULL AND scores IS NOT NULL
    ORDER BY scores ->> 'lastDay' DESC, "botId"`;
  return threads.map(({ botId, scores }) => ({ botId, ...scores }));
}

export const totalsByDay = (db: EntityManager, userId: string, days: Day[]) =>
  db.sql<(ScoreTotal & { day: Day })[]>`
    SELECT day, sum(taken)::int AS taken, sum(scored)::int AS scored,
      sum("scoreSum")::int AS "scoreSum"
    FROM score_totals JOIN threads USING ("userId", "botId")
    WHERE "userId" = ${userId} AND "leftAt" IS NULL AND day = ANY(${days})
    GROUP BY day`;

/** The scores that the user's improvement compares, newest first. */
export async function latestScores(db: EntityManager, userId: string): Promise<number[]> {
  const latest = await db.sql<{ score: number }[]>`
    SELECT score FROM attempts JOIN threads USING ("userId", "botId")
    WHERE "userId" = ${userId} AND "leftAt" IS NULL AND ${() => LATEST_SCORED}`;
  return latest.map(({ score }) => score);
}
