import type { RecordKind } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, LessThanOrEqual, MoreThan } from 'typeorm';
import { ChangeEntity } from '../entities/change.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';

/** A record, and a user whose devices keep it. */
export interface HeldRecord {
  userId: string;
  id: string;
}

/** A transaction that holds one user's lock. */
export interface UserWrite {
  db: EntityManager;
  /** As read under the lock. */
  user: UserEntity;
  /** Tells the user's devices that a record was made, edited or deleted. */
  changed: (kind: RecordKind, recordId: string, parentBotId?: string) => void;
  /** The same for each record's own user. Only `writeToClass` may name anyone else. */
  changedFor: (kind: RecordKind, records: HeldRecord[], parentBotId?: string) => void;
}

type Change = Pick<ChangeEntity, 'userId' | 'kind' | 'recordId'> & { parentBotId?: string };
type Work<Result> = (write: UserWrite) => Promise<Result>;

@Injectable()
export class ChangeFeed {
  constructor(private readonly db: EntityManager) {}

  /**
   * Every write to a user's records goes through here. It locks the user's row before anything
   * else, so one user's writes can't deadlock and they commit in the order of their sequence
   * numbers: a device that has seen a number has missed nothing below it.
   */
  write<Result>(userId: string, work: Work<Result>): Promise<Result> {
    return this.db.transaction((db) => this.run(db, userId, work));
  }

  /**
   * A write that, if the user owns the bot, may reach the records of all who ever joined it. It
   * shuts out joins, and then locks those users in the order of their ids. Nobody waits for a class
   * while holding a user, so even teachers in each other's classes can't deadlock.
   */
  writeToClass<Result>(userId: string, botId: string, work: Work<Result>): Promise<Result> {
    return this.db.transaction(async (db) => {
      const owned = await db.sql<unknown[]>`
        SELECT pg_advisory_xact_lock(hashtextextended(${botId}, 0))
        FROM bots WHERE id = ${botId} AND "ownerId" = ${userId}`;
      if (owned.length > 0) {
        await db.sql`
          SELECT FROM users WHERE id IN (SELECT "userId" FROM threads WHERE "botId" = ${botId})
          ORDER BY id FOR NO KEY UPDATE`;
      }
      return this.run(db, userId, work);
    });
  }

  /** The same for every bot that the user owns. Only a published one has joins to shut out. */
  writeToAllClasses<Result>(userId: string, work: Work<Result>): Promise<Result> {
    return this.db.transaction(async (db) => {
      const shut = await db.sql<{ id: string }[]>`
        SELECT id, pg_advisory_xact_lock(hashtextextended(id::text, 0))
        FROM bots WHERE "ownerId" = ${userId} AND "joinCode" IS NOT NULL ORDER BY id`;
      await db.sql`
        SELECT FROM users WHERE id IN (
          SELECT "userId" FROM threads JOIN bots ON bots.id = "botId" WHERE "ownerId" = ${userId}
          UNION SELECT ${userId}::uuid)
        ORDER BY id FOR NO KEY UPDATE`;
      const publishedSince = await db.sql<unknown[]>`
        SELECT id FROM bots WHERE "ownerId" = ${userId} AND "joinCode" IS NOT NULL
          AND id <> ALL(${shut.map(({ id }) => id)})`;
      if (publishedSince.length > 0) {
        throw new ApiError('conflict', 'A lesson was published just now. Try again.');
      }
      return this.run(db, userId, work);
    });
  }

  /** Runs beside other joins, but wholly before or after any write to the class. */
  writeToJoin<Result>(userId: string, botId: string, work: Work<Result>): Promise<Result> {
    return this.db.transaction(async (db) => {
      await db.sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${botId}, 0))`;
      return this.run(db, userId, work);
    });
  }

  /** Has the user's devices fetch again all that they were ever sent under a bot. */
  async repeatUnder({ db, user, changed }: UserWrite, parentBotId: string): Promise<void> {
    const where = { userId: user.id, parentBotId };
    const earlier = await db.find(ChangeEntity, { where, order: { seq: 'ASC' } });
    for (const { kind, recordId } of earlier) changed(kind, recordId, parentBotId);
  }

  /** Whether the user has this record, or once had it. */
  mentions({ db, user }: UserWrite, kind: RecordKind, recordId: string): Promise<boolean> {
    return db.existsBy(ChangeEntity, { userId: user.id, kind, recordId });
  }

  /** Oldest first. */
  after(userId: string, seq: number, take: number): Promise<ChangeEntity[]> {
    const where = { userId, seq: MoreThan(seq) };
    return this.db.find(ChangeEntity, { where, order: { seq: 'ASC' }, take });
  }

  /** Newest first. */
  upTo(userId: string, kind: RecordKind, seq: number, take: number): Promise<ChangeEntity[]> {
    const where = { userId, kind, seq: LessThanOrEqual(seq) };
    return this.db.find(ChangeEntity, { where, order: { seq: 'DESC' }, take });
  }

  private async run<Result>(db: EntityManager, userId: string, work: Work<Result>) {
    const [user] = await db.sql<UserEntity[]>`
      SELECT * FROM users WHERE id = ${userId} FOR NO KEY UPDATE`;
    if (!user) throw ApiError.unauthorized();

    const changes = new Map<string, Change>();
    const add = (change: Change) =>
      changes.set(`${change.userId} ${change.kind} ${change.recordId}`, change);
    const result = await work({
      db,
      user,
      changed: (kind, recordId, parentBotId) => add({ userId, kind, recordId, parentBotId }),
      changedFor: (kind, records, parentBotId) => {
        for (const held of records)
          add({ userId: held.userId, kind, recordId: held.id, parentBotId });
      },
    });
    if (changes.size > 0) await this.append(db, [...changes.values()]);
    return result;
  }

  /** One statement, however many users there are. */
  private async append(db: EntityManager, changes: Change[]): Promise<void> {
    const counts: Record<string, number> = {};
    const rows = changes.map((change) => {
      const seq = (counts[change.userId] ?? 0) + 1;
      counts[change.userId] = seq;
      return { ...change, seq };
    });
    await db.sql`
      WITH counts (by_user) AS (SELECT ${JSON.stringify(counts)}::jsonb), advanced AS (
        UPDATE users SET "lastChangeSeq" = "lastChangeSeq" + (by_user -> id::text)::int
        FROM counts WHERE id = ANY(${Object.keys(counts)})
        RETURNING id AS "userId", "lastChangeSeq" - (by_user -> id::text)::int AS head
      )
      INSERT INTO changes ("userId", kind, "recordId", seq, "parentBotId")
      SELECT "userId", kind, "recordId", head + seq, "parentBotId"
      FROM json_populate_recordset(NULL::changes, ${JSON.stringify(rows)})
      JOIN advanced USING ("userId")
      ON CONFLICT ("userId", kind, "recordId") DO UPDATE SET seq = excluded.seq`;
  }
}
