import type { Session, Usage, User } from '@lorefinch/core';
import type { DeviceRecords } from '../records';
import { Database, type SqlConnection } from './database';
import { migrate } from './migrations';
import { OPENING_RECORDS } from './openingRecords';
import { UserCache } from './userCache';

interface SavedSession extends Session {
  usage: Usage | null;
  cursor: string | null;
  hasSynced: boolean;
  records: DeviceRecords;
}

/** The device's database: who is signed in, and a cache for each user who has data here. */
export class DeviceCache {
  private readonly database: Database;

  private constructor(database: Database) {
    this.database = database;
  }

  static async open(connection: SqlConnection): Promise<DeviceCache> {
    // A sync's time goes on the number of writes, which larger pages and a 16 MB cache cut.
    // secure_delete overwrites what signing out removes.
    await connection.execAsync(
      `PRAGMA page_size = 16384; PRAGMA cache_size = -16000;
       PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;`,
    );
    const database = new Database(connection);
    await migrate(database);
    return new DeviceCache(database);
  }

  forUser(userId: string): UserCache {
    return new UserCache(this.database, userId);
  }

  /** In one query, since each is five trips to another thread and a launch waits for them all. */
  async savedSession(): Promise<SavedSession | undefined> {
    const [row] = await this.database.read<{
      token: string;
      user: string;
      usage: string | null;
      cursor: string | null;
      hasSynced: number;
      records: string;
    }>(`SELECT token, user, usage, cursor, hasSynced, (${OPENING_RECORDS}) AS records
       FROM accounts WHERE token IS NOT NULL`);
    return (
      row && {
        ...row,
        user: JSON.parse(row.user) as User,
        usage: JSON.parse(row.usage ?? 'null') as Usage | null,
        hasSynced: row.hasSynced === 1,
        records: JSON.parse(row.records) as DeviceRecords,
      }
    );
  }

  saveSession({ token, user }: Session): Promise<void> {
    return this.database.write(async (sql) => {
      await sql.execAsync('UPDATE accounts SET token = NULL');
      await sql.runAsync(
        `INSERT INTO accounts (userId, token, user) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET token = excluded.token, user = excluded.user`,
        [user.id, token, JSON.stringify(user)],
      );
    });
  }
}
