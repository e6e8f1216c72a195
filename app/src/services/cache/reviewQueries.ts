import type { Day, ReviewItem } from '@lorefinch/core';
import type { UserCache } from './userCache';

/**
 * `queue` is the server's items with the outbox laid over them. The newest waiting entry that
 * foresees an item stands for it, unless its quiz or card has since been deleted.
 */
const WITH_QUEUE = `
  WITH waiting AS MATERIALIZED (
    SELECT position, body -> 'change' AS change FROM records
    WHERE userId = ?1 AND kind = 'outbox' AND body ->> 'refusal' IS NULL
  ), foreseen AS MATERIALIZED (
    SELECT value ->> 'id' AS id, value AS body, max(position)
    FROM waiting, json_each(change, '$.foreseen') GROUP BY 1
  ), reporting AS (
    SELECT report, stands, max(position) FROM (
      SELECT body AS report, true AS stands, 0 AS position FROM records
      WHERE userId = ?1 AND kind = 'reports'
      UNION ALL
      SELECT change -> 'report', change ->> 'type' = 'addReport', position FROM waiting
    ) GROUP BY report ->> 'id'
  ), items AS (
    SELECT id, botId, artefactId, position, body FROM records
    WHERE userId = ?1 AND kind = 'reviewItems' AND id NOT IN (SELECT id FROM foreseen)
    UNION ALL
    SELECT CAST(item.id AS TEXT), source.botId, source.id,
           CAST(unixepoch(item.body ->> 'dueDay') * 1000 AS INTEGER), CAST(item.body AS TEXT)
    FROM foreseen item CROSS JOIN records source
      ON (source.userId, source.kind, source.id) = (?1, 'artefacts', item.body ->> 'artefactId')
    WHERE item.body ->> 'kind' = 'question' OR item.body ->> 'cardId' IN
      (SELECT value ->> 'id' FROM json_each(source.body, '$.payload.cards'))
  ), queue AS (
    SELECT * FROM items WHERE (artefactId, ifnull(body ->> 'questionIndex', -1)) NOT IN
      (SELECT report ->> 'artefactId', report ->> 'questionIndex' FROM reporting WHERE stands)
  )`;

/** The longest overdue first. Ids are hashes, so within a day the bots come mixed. */
export const dueItems = (cache: UserCache, today: Day, limit: number) =>
  cache.bodies<ReviewItem>(
    `${WITH_QUEUE} SELECT body, position, id FROM queue
     WHERE position <= ?2 ORDER BY position, id LIMIT ?3`,
    Date.parse(today),
    limit,
  );

/** Those of `ids` that are in the queue, due or not. */
export const queuedItems = (cache: UserCache, ids: string[]) =>
  cache.bodies<ReviewItem>(
    `${WITH_QUEUE} SELECT body FROM queue WHERE id IN (SELECT value FROM json_each(?2))`,
    JSON.stringify(ids),
  );

export const dueByArtefact = (cache: UserCache, today: Day, botId: string) =>
  cache.rows<{ artefactId: string; count: number }>(
    `${WITH_QUEUE} SELECT artefactId, count(*) AS count FROM queue
     WHERE botId = ?3 AND position <= ?2 GROUP BY 1`,
    Date.parse(today),
    botId,
  );

const DAYS_FORECAST = 4;

/** The next days on which something comes back. */
export const comingDays = (cache: UserCache, today: Day) =>
  cache.rows<{ day: Day; count: number }>(
    `${WITH_QUEUE} SELECT date(position / 1000, 'unixepoch') AS day, count(*) AS count FROM queue
     WHERE position > ?2 GROUP BY position ORDER BY position LIMIT ?3`,
    Date.parse(today),
    DAYS_FORECAST,
  );
