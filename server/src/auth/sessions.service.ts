import { hash, randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { EntityManager, LessThan, Not } from 'typeorm';
import { SessionEntity } from '../entities/session.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { Clock } from '../runtime/clock.ts';
import { PendingWork } from '../runtime/pending-work.ts';

const TOKEN_BYTES = 32;
const MAX_IDLE_DAYS = 90;

// A random token can't be guessed from its hash, so a fast one is enough.
const hashToken = (token: string) => hash('sha256', token);

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
    private readonly work: PendingWork,
  ) {}

  onModuleInit(): void {
    this.work.every(millisecondsInHour, 'removing idle sessions', () =>
      this.db.delete(SessionEntity, { lastUsedAt: LessThan(this.daysAgo(MAX_IDLE_DAYS)) }),
    );
  }

  /** Returns the token, of which only the hash is kept. */
  async start(db: EntityManager, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await db.insert(SessionEntity, {
      tokenHash: hashToken(token),
      userId,
      lastUsedAt: this.clock.now(),
    });
    return token;
  }

  /** The live session with its user: one query, and a second once a day to note the use. */
  async resume(token: string): Promise<SessionEntity | null> {
    const tokenHash = hashToken(token);
    const [found] = await this.db.sql<(UserEntity & Pick<SessionEntity, 'lastUsedAt'>)[]>`
      SELECT users.*, "lastUsedAt" FROM sessions JOIN users ON id = "userId"
      WHERE "tokenHash" = ${tokenHash} AND "lastUsedAt" > ${this.daysAgo(MAX_IDLE_DAYS)}`;
    if (!found) return null;
    const { lastUsedAt, ...user } = found;
    if (lastUsedAt <= this.daysAgo(1)) {
      await this.db.update(SessionEntity, { tokenHash }, { lastUsedAt: this.clock.now() });
    }
    return this.db.create(SessionEntity, { tokenHash, userId: user.id, user, lastUsedAt });
  }

  async end({ tokenHash }: SessionEntity): Promise<void> {
    await this.db.delete(SessionEntity, { tokenHash });
  }

  async endAll(db: EntityManager, userId: string): Promise<void> {
    await db.delete(SessionEntity, { userId });
  }

  async endOthers(db: EntityManager, { userId, tokenHash }: SessionEntity): Promise<void> {
    await db.delete(SessionEntity, { userId, tokenHash: Not(tokenHash) });
  }

  private daysAgo(days: number): Date {
    return new Date(this.clock.now().getTime() - days * millisecondsInDay);
  }
}
