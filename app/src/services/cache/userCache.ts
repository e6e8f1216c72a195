import { deletedIds, type Changes, type DeviceRecords, type Kind, type Stored } from '../records';
import { filingOf, GOES_WITH_ARTEFACT, KINDS } from '../records/filing';
import type { Database, SqlValue } from './database';

function rowsOf<K extends Kind>(kind: K, records: Stored<K>[] = []) {
  return records.map((record) => ({
    kind,
    id: record.id,
    ...filingOf(kind, record),
    body: record,
  }));
}

const allRows = (changed: DeviceRecords = {}) =>
  KINDS.flatMap((kind) => rowsOf(kind, changed[kind]));

const jsonOrNull = (value: object | undefined) => (value ? JSON.stringify(value) : null);

/** One user's records on this device. Every statement here is bound to that user as `?1`. */
export class UserCache {
  private readonly database: Database;
  readonly userId: string;

  constructor(database: Database, userId: string) {
    this.database = database;
    this.userId = userId;
  }

  // Rows travel as one JSON value, since each statement is a trip to another thread.
  apply(changes: Changes): Promise<void> {
    const { deleted = [], user, usage, cursor, hasMore } = changes;
    const rows = allRows(changes.changed);
    return this.database.write(async (sql) => {
      const run = (statement: string, ...values: SqlValue[]) =>
        sql.runAsync(statement, [this.userId, ...values]);
      if (rows.length > 0) {
        await run(
          `INSERT OR REPLACE INTO records
             (userId, kind, id, botId, position, search, artefactId, body)
           SELECT ?1, value ->> 'kind', value ->> 'id', value ->> 'botId', value ->> 'position',
                  value ->> 'search', value ->> 'artefactId', value -> 'body'
           FROM json_each(?2)`,
          JSON.stringify(rows),
        );
      }
      if (deleted.length > 0) {
        await run(
          `DELETE FROM records WHERE (userId, kind, id) IN
             (SELECT ?1, value ->> 'kind', value ->> 'id' FROM json_each(?2))`,
          JSON.stringify(deleted),
        );
      }
      for (const botId of deletedIds(changes, 'bots')) {
        await run('DELETE FROM records WHERE userId = ?1 AND botId = ?2', botId);
      }
      for (const artefactId of deletedIds(changes, 'artefacts')) {
        await run(
          `DELETE FROM records
           WHERE userId = ?1 AND artefactId = ?2 AND kind IN (SELECT value FROM json_each(?3))`,
          artefactId,
          JSON.stringify(GOES_WITH_ARTEFACT),
        );
      }
      if (user || usage || cursor !== undefined) {
        await run(
          `UPDATE accounts
           SET user = coalesce(?2, user), usage = coalesce(?3, usage),
               cursor = iif(?4, ?5, cursor), hasSynced = hasSynced OR ?6
           WHERE userId = ?1`,
          jsonOrNull(user),
          jsonOrNull(usage),
          Number(cursor !== undefined),
          cursor ?? null,
          Number(hasMore === false),
        );
      }
    });
  }

  all<K extends Kind>(kind: K): Promise<Stored<K>[]> {
    return this.bodies('SELECT body FROM records WHERE userId = ?1 AND kind = ?2', kind);
  }

  async find<K extends Kind>(kind: K, id: string): Promise<Stored<K> | undefined> {
    const [record] = await this.bodies<Stored<K>>(
      'SELECT body FROM records WHERE userId = ?1 AND kind = ?2 AND id = ?3',
      kind,
      id,
    );
    return record;
  }

  /** Ends the session and keeps the records, unsent work among them, for the next sign-in. */
  forgetToken(): Promise<void> {
    return this.database.write((sql) =>
      sql.runAsync('UPDATE accounts SET token = NULL WHERE userId = ?1', [this.userId]),
    );
  }

  wipe(): Promise<void> {
    return this.database.write((sql) =>
      sql.runAsync('DELETE FROM accounts WHERE userId = ?1', [this.userId]),
    );
  }

  /** Runs a query in which `?1` is this user, and `values` begin at `?2`. */
  rows<Row>(query: string, ...values: SqlValue[]): Promise<Row[]> {
    return this.database.read<Row>(query, this.userId, ...values);
  }

  /** Like `rows`, for a query whose `body` column is JSON. */
  async bodies<Body>(query: string, ...values: SqlValue[]): Promise<Body[]> {
    const rows = await this.rows<{ body: string }>(query, ...values);
    return rows.map(({ body }) => JSON.parse(body) as Body);
  }
}
