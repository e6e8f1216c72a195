import { randomUUID } from 'node:crypto';
import type { Day, Message } from '@lorefinch/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { finishQuiz } from '../artefacts/growing-quiz.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { ClaimEntity } from '../entities/claim.entity.ts';
import { Transcript } from '../messages/transcript.service.ts';
import { Clock } from '../runtime/clock.ts';
import { Leases } from '../runtime/leases.ts';
import { PendingWork } from '../runtime/pending-work.ts';
import { UsageService } from '../usage/usage.service.ts';
import { isWorthItsCall } from './artefact-request.ts';

const SWEEP_EVERY_MS = 3_000;

/** Claims let servers share a database, and let any of them clear up after one that died. */
@Injectable()
export class ClaimsService implements OnModuleInit {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly transcript: Transcript,
    private readonly usage: UsageService,
    private readonly leases: Leases,
    private readonly clock: Clock,
    private readonly work: PendingWork,
  ) {}

  onModuleInit(): void {
    this.work.every(SWEEP_EVERY_MS, 'sweeping lapsed claims', () => this.sweep());
  }

  /** Claims a message, for which one of that day's calls has been counted. */
  async take(
    write: UserWrite,
    { id: messageId, userId, botId }: Message,
    chargedDay: Day,
  ): Promise<ClaimEntity> {
    const expiresAt = this.leases.end();
    const fields = { id: randomUUID(), messageId, userId, botId, chargedDay, expiresAt };
    const claim = write.db.create(ClaimEntity, fields);
    await write.db.sql`
      INSERT INTO claims SELECT * FROM json_populate_record(NULL::claims, ${JSON.stringify(claim)})`;
    return claim;
  }

  isHeld({ db }: UserWrite, { id }: ClaimEntity): Promise<boolean> {
    return db.existsBy(ClaimEntity, { id });
  }

  /** False if the claim was gone already: it had lapsed, or its bot was deleted. */
  async release({ db }: UserWrite, { id }: ClaimEntity): Promise<boolean> {
    const [, deleted] = await db.sql<[unknown, number]>`DELETE FROM claims WHERE id = ${id}`;
    return deleted === 1;
  }

  /** Settles a broken turn's call, message and quiz, once however many servers try. */
  async fail(write: UserWrite, claim: ClaimEntity): Promise<void> {
    if (!(await this.release(write, claim))) return;
    const { messageId: id, botId, chargedDay } = claim;
    const quiz = await finishQuiz(write, id);
    if (!quiz || !isWorthItsCall(quiz)) await this.usage.refundCall(write, chargedDay);
    await this.transcript.markUnanswered(write, { id, botId });
  }

  allOf({ db, user }: UserWrite): Promise<ClaimEntity[]> {
    return db.sql<ClaimEntity[]>`SELECT * FROM claims WHERE "userId" = ${user.id}`;
  }

  /** Fails those that have lapsed, and says whether there were any. */
  async prune(write: UserWrite, claims: ClaimEntity[]): Promise<boolean> {
    const lapsed = claims.filter(({ expiresAt }) => expiresAt <= this.clock.now());
    for (const claim of lapsed) await this.fail(write, claim);
    return lapsed.length > 0;
  }

  private async sweep(): Promise<void> {
    const expiresAt = LessThanOrEqual(this.clock.now());
    const lapsed = await this.db.findBy(ClaimEntity, { expiresAt });
    for (const userId of new Set(lapsed.map((claim) => claim.userId))) {
      await this.feed.write(userId, async (write) => this.prune(write, await this.allOf(write)));
    }
  }
}
