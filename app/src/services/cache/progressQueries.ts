import { shiftDay, type Attempt, type Day, type ScoreTotal } from '@lorefinch/core';
import type { SqlValue } from './database';
import type { UserCache } from './userCache';

const IS_FULL = `body ->> 'questionIndexes' IS NULL`;
const TOTAL = `count(*) AS taken, count(body ->> 'score') AS scored,
  total(body ->> 'score') AS scoreSum`;
// No time zone puts an attempt's day this far from the instant at which it was finished.
const ZONE_MARGIN_DAYS = 2;

/** Reads one bot's attempts, or every bot's. `unsettled` ones add to or replace the cached ones. */
export function progressQueries(cache: UserCache, unsettled: Attempt[], botId?: string) {
  const inScope = botId === undefined ? '?3 IS NULL' : 'botId = ?3';
  const select = <Row>(query: string, ...values: SqlValue[]) =>
    cache.rows<Row>(
      `WITH unsettled (id, botId, position, body) AS (
         SELECT value ->> 'id', value ->> 'botId', value ->> 'position', value FROM json_each(?2)),
       attempts AS NOT MATERIALIZED (
         SELECT id, botId, position, body FROM records
         WHERE userId = ?1 AND kind = 'attempts' AND position IS NOT NULL AND ${inScope}
           AND id NOT IN (SELECT id FROM unsettled)
         UNION ALL SELECT * FROM unsettled WHERE ${inScope})
       ${query}`,
      JSON.stringify(unsettled.map((one) => ({ ...one, position: Date.parse(one.finishedAt) }))),
      botId ?? null,
      ...values,
    );

  return {
    totalsByBot: () =>
      select<ScoreTotal & { botId: string }>(
        `SELECT botId, ${TOTAL} FROM attempts WHERE ${IS_FULL}
         GROUP BY botId ORDER BY max(position) DESC`,
      ),

    totalsByTopic: () =>
      select<ScoreTotal & { topic: string }>(
        `SELECT body ->> 'topic' AS topic, ${TOTAL} FROM attempts WHERE ${IS_FULL}
         GROUP BY topic ORDER BY max(position) DESC`,
      ),

    totalsByDay: (from: Day) =>
      select<ScoreTotal & { day: Day }>(
        `SELECT body ->> 'day' AS day, ${TOTAL} FROM attempts
         WHERE position >= ?4 AND ${IS_FULL} GROUP BY day`,
        Date.parse(shiftDay(from, -ZONE_MARGIN_DAYS)),
      ),

    latestScores: (limit: number) =>
      select<{ score: number }>(
        `SELECT body ->> 'score' AS score, position FROM attempts
         WHERE ${IS_FULL} AND score IS NOT NULL ORDER BY position DESC LIMIT ?4`,
        limit,
      ).then((rows) => rows.map(({ score }) => score)),

    latestAttempts: (limit: number) =>
      select<{ body: string }>(
        'SELECT body, position FROM attempts ORDER BY position DESC LIMIT ?4',
        limit,
      ).then((rows) => rows.map(({ body }) => JSON.parse(body) as Attempt)),
  };
}

export type ProgressQueries = ReturnType<typeof progressQueries>;
