import { Injectable } from '@nestjs/common';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { outlastOutage } from '../database/outlast-outage.ts';
import { ClaimEntity } from '../entities/claim.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { MemoryRewriter } from '../memory/rewriter.service.ts';
import { replySeq } from '../messages/transcript.service.ts';
import type { TutorBrief } from '../prompts/tutor-prompt.ts';
import { Leases } from '../runtime/leases.ts';
import { ClaimsService } from './claims.service.ts';
import type { OpenTurn } from './turn.ts';

/**
 * Takes an open turn to its end, whatever it makes. `produce` holds no database connection, and
 * `advance` and `settle` are a short transaction each.
 */
@Injectable()
export class TurnRunner {
  constructor(
    private readonly feed: ChangeFeed,
    private readonly claims: ClaimsService,
    private readonly leases: Leases,
    private readonly memory: MemoryRewriter,
  ) {}

  /** Runs the slow part. If it throws, the call is refunded and the message marked failed. */
  async produce<Product>(
    { claim, brief }: OpenTurn,
    stop: AbortSignal,
    make: (brief: TutorBrief, signal: AbortSignal) => Promise<Product>,
  ): Promise<Product> {
    try {
      return await this.leases.hold(ClaimEntity, claim.id, async (lost) =>
        make(await brief, AbortSignal.any([stop, lost])),
      );
    } catch (error) {
      await this.writeFor(claim, (write) => this.claims.fail(write, claim));
      throw error;
    }
  }

  /**
   * Stores a part of what is being produced, provided that the turn is still this server's. `store`
   * runs again if the answer to its commit is lost.
   */
  advance<Stored>(
    { claim }: OpenTurn,
    store: (write: UserWrite) => Promise<Stored>,
  ): Promise<Stored> {
    return this.writeFor(claim, async (write) =>
      (await this.claims.isHeld(write, claim)) ? store(write) : this.reportLost(write, claim),
    );
  }

  /** Stores what was produced, provided that the turn is still this server's. */
  async settle<Stored>(
    { claim, thread, userMessage }: OpenTurn,
    store: (write: UserWrite) => Promise<Stored>,
  ): Promise<Stored> {
    const stored = await this.writeFor(claim, async (write) =>
      (await this.claims.release(write, claim)) ? store(write) : this.reportLost(write, claim),
    );
    this.memory.rewriteIfDue(thread, replySeq(userMessage.seq));
    return stored;
  }

  /** Once the model has been asked, a restart of the database is worth waiting for. */
  private writeFor<Result>({ userId }: ClaimEntity, work: (write: UserWrite) => Promise<Result>) {
    return outlastOutage(() => this.feed.write(userId, work));
  }

  /** The claim went with its bot, which is a 404, or else it lapsed. */
  private async reportLost({ db }: UserWrite, { userId, botId }: ClaimEntity): Promise<never> {
    await requireThread(db, userId, botId);
    throw new ApiError('unavailable', 'The reply was interrupted. Send the message again.');
  }
}
