import type { RecordKind } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, LessThanOrEqual, MoreThan } from 'typeorm';
import { ApiError } from '../http/api-error.ts';
import { UserEntity } from '../users/user.entity.ts';
import { ChangeEntity } from './change.entity.ts';

/** A transaction that holds one user's lock. */
export interface UserWrite {
  db: EntityManager;
  /** As read under the lock. */
  user: UserEntity;
  /** Tells the user's devices that a record was made, edited or deleted. */
  changed: (kind: RecordKind, recordId: string, parentBotId?: string) => void;
}

type Change = Pick<ChangeEntity, 'kind' | 'recordId'> & { parentBotId?: string };

@Injectable()
export class ChangeFeed {
  constructor(private readonly db: EntityManager) {}

  /**
   * Every write to a user's records goes through here. It locks the user's row before anything
   * else, so one user's writes can't deadlock and they commit in the order of their sequence
   * numbers: a device that has seen a number has missed nothing below it.
   */
  write<Result>(userId: string, work: (write: UserWrite) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async (db) => {
      const user = await db.findOne(UserEntity, {
        where: { id: userId },
        lock: { mode: 'for_no_key_update' },
      });
      if (!user) throw ApiError.unauthorized();

      const changes = new Map<string, Change>();
      const result = await work({
        db,
        user,
        changed: (kind, recordId, parentBotId) =>
          changes.set(`${kind} ${recordId}`, { kind, recordId, parentBotId }),
      });
      if (changes.size > 0) await this.append(db, user, [...changes.values()]);
      return result;
    });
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

  private async append(db: EntityManager, user: UserEntity, changes: Change[]): Promise<void> {
    const head = user.lastChangeSeq;
    const rows = changes.map((change, index) => ({
      ...change,
      userId: user.id,
      seq: head + index + 1,
    }));
    await db.sql`
      WITH advanced AS (
        UPDATE users SET "lastChangeSeq" = ${head + rows.length} WHERE id = ${user.id}
      )
      INSERT INTO changes
      SELECT * FROM json_populate_recordset(NULL::changes, ${JSON.stringify(rows)})
      ON CONFLICT ("userId", kind, "recordId") DO UPDATE SET seq = excluded.seq`;
  }
}
