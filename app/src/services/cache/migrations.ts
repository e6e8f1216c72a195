import type { Database } from './database';
import { SCORE_TOTALS_SCHEMA } from './scoreTotals';

// The schema's version is the number of steps applied. A released step is never edited. A step
// that brings a new synced kind also clears `cursor`, so that the records skipped so far arrive.
const STEPS = [
  `CREATE TABLE accounts (
     userId TEXT PRIMARY KEY,
     token TEXT,
     user TEXT NOT NULL,
     usage TEXT,
     cursor TEXT
   );
   CREATE TABLE records (
     userId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     botId TEXT,
     artefactId TEXT,
     position INTEGER,
     search TEXT,
     body TEXT NOT NULL,
     PRIMARY KEY (userId, kind, id)
   );
   CREATE INDEX records_of_bot ON records (userId, botId, kind, position);
   CREATE INDEX records_of_artefact ON records (userId, artefactId, kind)
     WHERE artefactId IS NOT NULL;
   CREATE INDEX records_in_order ON records (userId, kind, position, id)
     WHERE position IS NOT NULL;
   ${SCORE_TOTALS_SCHEMA}`,
  `ALTER TABLE accounts ADD COLUMN hasSynced INTEGER NOT NULL DEFAULT 0;
   UPDATE accounts SET hasSynced = cursor IS NOT NULL;`,
  `CREATE INDEX notes_of_bot ON records (userId, kind, body ->> 'botId') WHERE kind = 'notes';
   CREATE INDEX notes_in_order ON records (userId, kind, body ->> 'createdAt', id)
     WHERE kind = 'notes';`,
];

/** A later release has migrated this database. */
export class NewerDatabase extends Error {}

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.read<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  // A sync would move its cursor past kinds that are unknown here, and the outbox may hold some.
  if (version > STEPS.length) throw new NewerDatabase();
  const pending = STEPS.slice(version);
  if (pending.length === 0) return;
  await database.write((sql) =>
    sql.execAsync(`${pending.join('\n')} PRAGMA user_version = ${STEPS.length};`),
  );
}
