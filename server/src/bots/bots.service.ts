import { randomUUID } from 'node:crypto';
import type { Bot, BotInput, BotPatch, Page, PageQuery } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, IsNull, Not } from 'typeorm';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { ApiError } from '../http/api-error.ts';
import { decodeTimeCursor, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';
import { BotEntity } from './bot.entity.ts';
import { deleteBot } from './delete-bot.ts';
import { announceToClass } from './membership.ts';
import { ThreadEntity, toBot } from './thread.entity.ts';

type Revision = Partial<BotEntity> | Promise<Partial<BotEntity>>;

const threadsOf = (db: EntityManager, userId: string) =>
  db
    .createQueryBuilder(ThreadEntity, 'thread')
    .innerJoinAndSelect('thread.bot', 'bot')
    .where({ userId, leftAt: IsNull() });

@Injectable()
export class BotsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  /** The access check for all that belongs to a bot. */
  async requireThread(db: EntityManager, userId: string, botId: string): Promise<ThreadEntity> {
    const thread = await threadsOf(db, userId).andWhere({ botId }).getOne();
    if (!thread) throw ApiError.notFound('bot');
    return thread;
  }

  /** 403 for a member, and 404 for a stranger. */
  async requireOwned(db: EntityManager, userId: string, botId: string): Promise<ThreadEntity> {
    const thread = await this.requireThread(db, userId, botId);
    if (thread.bot.ownerId === userId) return thread;
    throw new ApiError('forbidden', "Only the bot's owner can do this.");
  }

  async get(userId: string, botId: string): Promise<Bot> {
    return toBot(await this.requireThread(this.db, userId, botId));
  }

  async list(userId: string, query: PageQuery): Promise<Page<Bot>> {
    const limit = Number(query.limit);
    const threads = threadsOf(this.db, userId)
      .orderBy({ 'thread.lastUsedAt': 'DESC', 'thread.botId': 'DESC' })
      .limit(limit + 1);
    if (query.cursor) {
      threads.andWhere(
        '(thread.lastUsedAt, thread.botId) < (:time, :id)',
        decodeTimeCursor(query.cursor),
      );
    }
    const bots = (await threads.getMany()).map(toBot);
    return toPage(bots, limit, ({ id, lastUsedAt }) => timePosition(lastUsedAt, id));
  }

  async load(userId: string, ids: string[]): Promise<Bot[]> {
    const threads = threadsOf(this.db, userId).andWhere({ botId: In(ids) });
    return (await threads.getMany()).map(toBot);
  }

  /** Those of a user's records that aren't in a lesson which they have left. */
  async withoutLeft<Held extends { botId: string }>(
    userId: string,
    records: Held[],
  ): Promise<Held[]> {
    const left = await this.db.findBy(ThreadEntity, { userId, leftAt: Not(IsNull()) });
    return records.filter((record) => !left.some(({ botId }) => botId === record.botId));
  }

  create(userId: string, { id = randomUUID(), ...fields }: BotInput): Promise<Bot> {
    return this.feed.write(userId, async (write) => {
      const { db } = write;
      const now = this.clock.now();
      const bot = { ...fields, id, ownerId: userId, createdAt: now };
      // The feed remembers a deleted bot too, which a late resend must not bring back.
      const isResend = await this.feed.mentions(write, 'bots', id);
      if (!isResend && (await insertIfNew(db, BotEntity, bot))) {
        await db.insert(ThreadEntity, { userId, botId: id, lastUsedAt: now });
        write.changed('bots', id);
      }
      return toBot(await this.requireThread(db, userId, id));
    });
  }

  update(userId: string, botId: string, patch: BotPatch): Promise<Bot> {
    return this.revise(userId, botId, () => patch);
  }

  /** Changes an owner's bot for them and its members, by what `decide` returns under the lock. */
  revise(
    userId: string,
    botId: string,
    decide: (write: UserWrite, bot: BotEntity) => Revision,
  ): Promise<Bot> {
    return this.feed.writeToClass(userId, botId, async (write) => {
      const thread = await this.requireOwned(write.db, userId, botId);
      await write.db.save(write.db.merge(BotEntity, thread.bot, await decide(write, thread.bot)));
      await announceToClass(write, botId, 'bots', [botId]);
      return toBot(thread);
    });
  }

  remove(userId: string, botId: string): Promise<void> {
    return this.feed.writeToClass(userId, botId, async (write) => {
      await this.requireOwned(write.db, userId, botId);
      await deleteBot(write, botId);
    });
  }

  /** Notes that the thread now reaches to `lastSeq`, which puts its bot first in the list. */
  async markUsed(write: UserWrite, botId: string, lastSeq: number): Promise<void> {
    await write.db.sql`
      UPDATE threads SET "lastSeq" = ${lastSeq}, "lastUsedAt" = ${this.clock.now()}
      WHERE "userId" = ${write.user.id} AND "botId" = ${botId}`;
    write.changed('bots', botId);
  }
}
