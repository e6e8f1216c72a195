import { randomUUID } from 'node:crypto';
import type { Message, MessageInput, MessageQuery, Page } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, LessThan } from 'typeorm';
import { notLeftBy, requireThread } from '../bots/access.ts';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import { MessageEntity, toMessage } from '../entities/message.entity.ts';
import { decodeCursor, seqSchema, toPage } from '../http/paging.ts';
import { UsageService } from '../usage/usage.service.ts';
import { Transcript } from './transcript.service.ts';

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly transcript: Transcript,
    private readonly usage: UsageService,
  ) {}

  async list(userId: string, { botId, cursor, ...query }: MessageQuery): Promise<Page<Message>> {
    await requireThread(this.db, userId, botId);
    const limit = Number(query.limit);
    const older = cursor ? { seq: LessThan(decodeCursor(seqSchema, cursor)) } : {};
    const found = await this.db.find(MessageEntity, {
      where: { userId, botId, ...older },
      order: { seq: 'DESC' },
      take: limit + 1,
    });
    return toPage(found.map(toMessage), limit, ({ seq }) => seq);
  }

  async load(userId: string, ids: string[]): Promise<Message[]> {
    // Given the user as well, the planner may read all of their messages instead of these.
    const found = await this.db.findBy(MessageEntity, { id: In(ids), ...notLeftBy(userId) });
    return found.filter((message) => message.userId === userId).map(toMessage);
  }

  /** Stores a message without asking the model. */
  create(userId: string, { id = randomUUID(), botId, text }: MessageInput): Promise<Message> {
    return this.feed.write(userId, async (write) => {
      const thread = await requireThread(write.db, userId, botId);
      const stored = await this.transcript.find(write, botId, id);
      if (stored) return stored.userMessage;
      await this.usage.recordStudy(write);
      return this.transcript.append(write, thread, { id, text, status: 'sent', request: null });
    });
  }
}
