import type { Bot, LessonPreview } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { ArtefactEntity } from '../entities/artefact.entity.ts';
import type { BotEntity } from '../entities/bot.entity.ts';
import { ThreadEntity, toBot } from '../entities/thread.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';
import { ThrottleService } from '../throttle/throttle.service.ts';
import { findByCode } from './join-code.ts';

const codeNotFound = () => new ApiError('not_found', 'Code not found');

/** The student's side of a lesson. */
@Injectable()
export class MembershipsService {
  constructor(
    private readonly feed: ChangeFeed,
    private readonly throttle: ThrottleService,
    private readonly clock: Clock,
  ) {}

  async preview(userId: string, code: string): Promise<LessonPreview> {
    const { name, subject, level, style, colour, icon } = await this.lookUp(userId, code);
    return { name, subject, level, style, colour, icon };
  }

  /** Changes nothing for the owner or a member. */
  async join(userId: string, code: string): Promise<Bot> {
    const { id: botId } = await this.lookUp(userId, code);
    return this.feed.writeToJoin(userId, botId, async (write) => {
      // The lesson may have been unpublished or deleted while this waited for its lock.
      if ((await findByCode(write.db, code))?.id !== botId) throw codeNotFound();
      const thread = await write.db.findOneBy(ThreadEntity, { userId, botId });
      if (!thread || thread.leftAt) await this.enrol(write, botId);
      return toBot(await requireThread(write.db, userId, botId));
    });
  }

  leave(userId: string, botId: string): Promise<void> {
    return this.feed.write(userId, async ({ db, changed }) => {
      const { bot } = await requireThread(db, userId, botId);
      if (bot.ownerId === userId) throw new ApiError('forbidden', "You can't leave your own bot.");
      await db.update(ThreadEntity, { userId, botId }, { leftAt: this.clock.now() });
      changed('bots', botId);
    });
  }

  private async lookUp(userId: string, code: string): Promise<BotEntity> {
    const bot = await this.throttle.guess('joinCode', userId, (db) => findByCode(db, code));
    if (!bot) throw codeNotFound();
    return bot;
  }

  /** Sends the student's devices the bot, what is shared in it and any history they have there. */
  private async enrol(write: UserWrite, botId: string): Promise<void> {
    const { db, user, changed } = write;
    const now = this.clock.now();
    const thread = { userId: user.id, botId, joinedAt: now, leftAt: null, lastUsedAt: now };
    await db.upsert(ThreadEntity, thread, ['userId', 'botId']);
    changed('bots', botId);

    const where = { botId, shared: true };
    for (const { id } of await db.find(ArtefactEntity, { where, select: { id: true } })) {
      changed('artefacts', id, botId);
    }
    await this.feed.repeatUnder(write, botId);
  }
}
