import { randomUUID } from 'node:crypto';
import type { Bot, BotInput, BotPatch, Page, PageQuery } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { announceToClass } from '../changes/announce.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { BotEntity } from '../entities/bot.entity.ts';
import { ThreadEntity, toBot } from '../entities/thread.entity.ts';
import { decodeTimeCursor, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';
import { requireOwned, requireThread, threadsOf } from './access.ts';
import { deleteBot } from './delete-bot.ts';

type Revision = Partial<BotEntity> | Promise<Partial<BotEntity>>;

@Injectable()
export class BotsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  async get(userId: string, botId: string): Promise<Bot> {
    return toBot(await requireThread(this.db, userId, botId));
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
      return toBot(await requireThread(db, userId, id));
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
      const thread = await requireOwned(write.db, userId, botId);
      await write.db.save(write.db.merge(BotEntity, thread.bot, await decide(write, thread.bot)));
      await announceToClass(write, botId, 'bots', [botId]);
      return toBot(thread);
    });
  }

  remove(userId: string, botId: string): Promise<void> {
    return this.feed.writeToClass(userId, botId, async (write) => {
      await requireOwned(write.db, userId, botId);
      await deleteBot(write, botId);
    });
  }
}
