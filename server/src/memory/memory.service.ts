import { randomUUID } from 'node:crypto';
import { isBlank, MEMORY_EVERY_MESSAGES, type Bot, type MemoryInput } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, LessThanOrEqual, MoreThan } from 'typeorm';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { MessageEntity } from '../entities/message.entity.ts';
import { RewriteEntity } from '../entities/rewrite.entity.ts';
import { ThreadEntity, toBot } from '../entities/thread.entity.ts';
import { Clock } from '../runtime/clock.ts';
import { Leases } from '../runtime/leases.ts';

/** A longer backlog is worked off over several turns, so that each message keeps some room. */
const MOST_MESSAGES_AT_ONCE = 200;

/** A rewrite that this server alone may finish. */
export interface Rewrite {
  id: string;
  thread: ThreadEntity;
  /** What the memory has yet to take in, oldest first. */
  messages: MessageEntity[];
}

/** The stored side of memory: the learner's edits, and the start and end of each rewrite. */
@Injectable()
export class MemoryService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly leases: Leases,
    private readonly clock: Clock,
  ) {}

  /** The learner's text takes the place of a rewrite under way. Clearing closes the past as well. */
  edit(userId: string, botId: string, input: MemoryInput): Promise<Bot> {
    const memorySummary = isBlank(input.memorySummary) ? '' : input.memorySummary;
    return this.feed.write(userId, async (write) => {
      const thread = await requireThread(write.db, userId, botId);
      await this.dropLapsed(write, botId);
      const overruled = await write.db.delete(RewriteEntity, { userId, botId });
      const closesPast = memorySummary === '' || overruled.affected === 1;
      const memorySeq = closesPast ? thread.lastSeq : thread.memorySeq;
      await this.store(write, botId, { memorySummary, memorySeq });
      return { ...toBot(thread), memorySummary };
    });
  }

  /** Undefined if no rewrite is due, or one is under way. */
  begin(userId: string, botId: string): Promise<Rewrite | undefined> {
    return this.feed.write(userId, async (write) => {
      const where = { userId, botId };
      const thread = await write.db.findOne(ThreadEntity, { where, relations: { bot: true } });
      if (!thread) return undefined;
      const messages = await this.unread(write, thread);
      if (messages.length < MEMORY_EVERY_MESSAGES) return undefined;

      await this.dropLapsed(write, botId);
      const id = randomUUID();
      const lease = { ...where, id, expiresAt: this.leases.end() };
      const isOurs = await insertIfNew(write.db, RewriteEntity, lease);
      return isOurs ? { id, thread, messages } : undefined;
    });
  }

  /** Stores nothing if the lease has gone: to an edit, to another server, or with the bot. */
  finish({ id, thread, messages }: Rewrite, memorySummary: string): Promise<void> {
    const memorySeq = Math.max(...messages.map(({ seq }) => seq));
    return this.feed.write(thread.userId, async (write) => {
      const { affected } = await write.db.delete(RewriteEntity, { id });
      if (affected) await this.store(write, thread.botId, { memorySummary, memorySeq });
    });
  }

  /** Leaves the rewrite due, for the next turn to make up. */
  async abandon({ id }: Rewrite): Promise<void> {
    await this.db.delete(RewriteEntity, { id });
  }

  /** Stops short of a message that is being answered, which may yet be refused. */
  private async unread({ db }: UserWrite, { userId, botId, memorySeq }: ThreadEntity) {
    const messages = await db.find(MessageEntity, {
      where: { userId, botId, seq: MoreThan(memorySeq), refusal: IsNull() },
      order: { seq: 'ASC' },
      take: MOST_MESSAGES_AT_ONCE,
    });
    const unsettled = messages.findIndex(({ status }) => status === 'sending');
    return unsettled === -1 ? messages : messages.slice(0, unsettled);
  }

  private async dropLapsed({ db, user }: UserWrite, botId: string): Promise<void> {
    const expiresAt = LessThanOrEqual(this.clock.now());
    await db.delete(RewriteEntity, { userId: user.id, botId, expiresAt });
  }

  private async store(
    { db, user, changed }: UserWrite,
    botId: string,
    memory: Pick<ThreadEntity, 'memorySummary' | 'memorySeq'>,
  ): Promise<void> {
    await db.update(ThreadEntity, { userId: user.id, botId }, memory);
    changed('bots', botId);
  }
}
