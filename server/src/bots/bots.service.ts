import { randomUUID } from 'node:crypto';
import type { Bot, BotInput, BotPatch, Page, PageQuery } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { ApiError } from '../http/api-error.ts';
import { decodeTimeCursor, timePosition, toPage } from '../http/paging.ts';
import { announceOrphanedNotes } from '../notes/orphaned-notes.ts';
import { Clock } from '../runtime/clock.ts';
import { BotEntity } from './bot.entity.ts';
import { ThreadEntity, toBot } from './thread.entity.ts';

const threadsWithBots = (db: EntityManager) =>
  db.createQueryBuilder(ThreadEntity, 'thread').innerJoinAndSelect('thread.bot', 'bot');

@Injectable()
export class BotsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  /** The access check for all that belongs to a bot. */
  async requireThread(db: EntityManager, userId: string, botId: string): Promise<ThreadEntity> {
    const thread = await threadsWithBots(db).where({ userId, botId }).getOne();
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
    const threads = threadsWithBots(this.db)
      .where({ userId })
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
    const threads = threadsWithBots(this.db).where({ userId, botId: In(ids) });
    return (await threads.getMany()).map(toBot);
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
    return this.feed.write(userId, async (write) => {
      const thread = await this.requireOwned(write.db, userId, botId);
      await write.db.save(write.db.merge(BotEntity, thread.bot, patch));
      write.changed('bots', botId);
      return toBot(thread);
    });
  }

  remove(userId: string, botId: string): Promise<void> {
    return this.feed.write(userId, async (write) => {
      await this.requireOwned(write.db, userId, botId);
      await announceOrphanedNotes(write, { botId });
      await write.db.delete(BotEntity, { id: botId });
      write.changed('bots', botId);
    });
  }

  /** Notes that the thread now reaches to `lastSeq`, which puts its bot first in the list. */
  async markUsed(write: UserWrite, botId: string, lastSeq: number): Promise<void> {
    const key = { userId: write.user.id, botId };
    await write.db.update(ThreadEntity, key, { lastSeq, lastUsedAt: this.clock.now() });
    write.changed('bots', botId);
  }
}
