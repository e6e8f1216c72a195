import type { Attempt, Day, ScoreTotal } from '@lorefinch/core';
import { isFullAttempt, shareOf } from './scoreTotals';
import type { UserCache } from './userCache';

const IS_FULL = isFullAttempt('body');
const WITH_UNSETTLED = `WITH unsettled (id, botId, position, body) AS (
  SELECT value ->> 'id', value ->> 'botId', value ->> 'position', value FROM json_each(?2))`;
const SUMS = 'sum(taken) AS taken, sum(scored) AS scored, sum(scoreSum) AS scoreSum';
const SHARES = `
  SELECT botId, day, topic, taken, scored, scoreSum FROM score_totals WHERE userId = ?1
  UNION ALL SELECT ${shareOf('body', -1)} FROM records
    WHERE (userId, kind, id) IN (SELECT ?1, 'attempts', id FROM unsettled) AND ${IS_FULL}
  UNION ALL SELECT ${shareOf('body', 1)} FROM unsettled WHERE ${IS_FULL}`;

/** Reads one bot's attempts, or every bot's. `unsettled` ones add to or replace the cached ones. */
export function progressQueries(cache: UserCache, unsettled: Attempt[], botId?: string) {
  const inScope = botId === undefined ? '?3 IS NULL' : 'botId = ?3';
  const values = [
    JSON.stringify(unsettled.map((one) => ({ ...one, position: Date.parse(one.finishedAt) }))),
    botId ?? null,
  ];

  const totalsBy = <Key extends 'botId' | 'topic' | 'day'>(key: Key, from: Day = '') =>
    cache.rows<ScoreTotal & Record<Key, string>>(
      `${WITH_UNSETTLED} SELECT ${key}, ${SUMS} FROM (${SHARES})
       WHERE ${inScope} AND day >= ?4 GROUP BY ${key} ORDER BY max(day) DESC, ${key}`,
      ...values,
      from,
    );

  const attemptsWhere = (condition: string) =>
    `SELECT body, position FROM records
     WHERE userId = ?1 AND kind = 'attempts' AND position IS NOT NULL AND ${inScope}
       AND ${condition} AND id NOT IN (SELECT id FROM unsettled)
     UNION ALL SELECT body, position FROM unsettled WHERE ${inScope} AND ${condition}`;

  const latest = (condition: string, limit: number) =>
    cache.bodies<Attempt>(
      `${WITH_UNSETTLED} ${attemptsWhere(condition)} ORDER BY position DESC LIMIT ?4`,
      ...values,
      limit,
    );

  // The running totals less what has come since, so a fresh result reads one attempt.
  const totalsBefore = (time: string) =>
    cache.rows<ScoreTotal>(
      `${WITH_UNSETTLED} SELECT ${SUMS} FROM (
         ${SHARES} UNION ALL
         SELECT ${shareOf('body', -1)} FROM (${attemptsWhere(`${IS_FULL} AND position >= ?4`)}))
       WHERE ${inScope} GROUP BY botId`,
      ...values,
      Date.parse(time),
    );

  return {
    totalsBy,
    totalsBefore,
    latestAttempts: (limit: number) => latest('TRUE', limit),
    latestScores: async (limit: number) => {
      const scored = await latest(`${IS_FULL} AND body ->> 'score' IS NOT NULL`, limit);
      return scored.flatMap(({ score }) => score ?? []);
    },
  };
}

export type ProgressQueries = ReturnType<typeof progressQueries>;
