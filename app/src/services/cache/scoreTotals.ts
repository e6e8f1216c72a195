export const isFullAttempt = (body: string) => `${body} ->> 'questionIndexes' IS NULL`;

/** The columns of `score_totals` that an attempt adds, or with a sign of -1 takes away. */
export const shareOf = (body: string, sign: 1 | -1) =>
  `${body} ->> 'botId', ${body} ->> 'day', ${body} ->> 'topic', ${sign},
   ${sign} * (${body} ->> 'score' IS NOT NULL), ${sign} * coalesce(${body} ->> 'score', 0)`;

const tally = (row: 'new' | 'old', sign: 1 | -1) =>
  `WHEN ${row}.kind = 'attempts' AND ${isFullAttempt(`${row}.body`)} BEGIN
     INSERT INTO score_totals VALUES (${row}.userId, ${shareOf(`${row}.body`, sign)})
     ON CONFLICT DO UPDATE SET taken = taken + excluded.taken, scored = scored + excluded.scored,
       scoreSum = scoreSum + excluded.scoreSum;
     DELETE FROM score_totals WHERE taken = 0 AND (userId, botId, day) =
       (${row}.userId, ${row}.botId, ${row}.body ->> 'day');
   END;`;

/**
 * Running totals, so that Progress needn't read every attempt. Devices keep these triggers, so a
 * change to any rule in this file takes a migration step that makes them again.
 */
export const SCORE_TOTALS_SCHEMA = `
  CREATE TABLE score_totals (
    userId TEXT, botId TEXT, day TEXT, topic TEXT, taken INTEGER, scored INTEGER, scoreSum INTEGER,
    PRIMARY KEY (userId, botId, day, topic)
  );
  CREATE TRIGGER attempt_added AFTER INSERT ON records ${tally('new', 1)}
  CREATE TRIGGER attempt_removed AFTER DELETE ON records ${tally('old', -1)}
  -- REPLACE alone fires no delete trigger.
  CREATE TRIGGER attempt_replaced BEFORE INSERT ON records WHEN new.kind = 'attempts' BEGIN
    DELETE FROM records WHERE (userId, kind, id) = (new.userId, new.kind, new.id);
  END;`;
