import { randomUUID } from 'node:crypto';
import { clip, type Page, type PageQuery, type Source } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { EntityManager } from 'typeorm';
import { insertIfNew } from '../database/insert-if-new.ts';
import { DocumentReader } from '../documents/document-reader.ts';
import { UnreadableDocument, type ReadDocument } from '../documents/document.ts';
import { BotEntity } from '../entities/bot.entity.ts';
import { SourceEntity, toSource } from '../entities/source.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { newestFirst, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';
import { passagesOf } from './passages.ts';
import { refusal, requireRoomFor } from './refusal.ts';
import { storePassages } from './search/store-passages.ts';
import type { NewSource } from './upload.ts';

const PREVIEW = { passages: 6, characters: 1_000 };
/** Each holds a database connection, and the rest must stay free for chats. */
const INDEXED_AT_ONCE = 2;

/** Its caller has checked that the user owns the bot. */
@Injectable()
export class SourcesService {
  private readonly inTurn = pLimit(INDEXED_AT_ONCE);

  constructor(
    private readonly db: EntityManager,
    private readonly reader: DocumentReader,
    private readonly clock: Clock,
  ) {}

  async list(botId: string, query: PageQuery): Promise<Page<Source>> {
    const sources = this.db.createQueryBuilder(SourceEntity, 'source').where({ botId });
    const found = (await newestFirst(sources, 'createdAt', query)).map(toSource);
    return toPage(found, Number(query.limit), ({ createdAt, id }) => timePosition(createdAt, id));
  }

  async add(botId: string, input: NewSource, signal: AbortSignal): Promise<Source> {
    const { id = randomUUID(), name } = input;
    const { format, pageCount, textlessPages, parts } = await this.read(input, signal);
    const { passages, characters } = await passagesOf(parts);
    const opening = passages.slice(0, PREVIEW.passages).map(({ text }) => text);
    const source = this.db.create(SourceEntity, {
      id,
      botId,
      name,
      format,
      pages: pageCount,
      textlessPages,
      characters,
      passageCount: passages.length,
      preview: clip(opening.join('\n\n'), PREVIEW.characters),
      createdAt: this.clock.now(),
    });

    return this.changeMaterial(botId, async (db) => {
      const sentBefore = await db.findOneBy(SourceEntity, { id, botId });
      if (sentBefore) return toSource(sentBefore);
      requireRoomFor(characters + ((await db.sum(SourceEntity, 'characters', { botId })) ?? 0));
      if (!(await insertIfNew(db, SourceEntity, source))) throw ApiError.notFound('source');
      await storePassages(db, source, passages);
      signal.throwIfAborted();
      return toSource(source);
    });
  }

  async remove(botId: string, id: string): Promise<void> {
    const { affected } = await this.db.delete(SourceEntity, { id, botId });
    if (!affected) throw ApiError.notFound('source');
  }

  private async read(input: NewSource, signal: AbortSignal): Promise<ReadDocument> {
    if ('text' in input) {
      const parts = [{ page: null, text: input.text }];
      return { format: 'text', pageCount: null, textlessPages: [], parts };
    }
    try {
      return await this.reader.read(input, signal);
    } catch (error) {
      throw error instanceof UnreadableDocument ? refusal(error.reason) : error;
    }
  }

  /** One bot's uploads take turns, under a lock of their own so that its owner can go on chatting. */
  private changeMaterial(botId: string, change: (db: EntityManager) => Promise<Source>) {
    return this.inTurn(() =>
      this.db.transaction(async (db) => {
        await db.sql`SELECT pg_advisory_xact_lock(hashtext('material'), hashtext(${botId}))`;
        const bot = await db.findOne(BotEntity, {
          where: { id: botId },
          lock: { mode: 'for_key_share' },
        });
        if (!bot) throw ApiError.notFound('bot');
        return change(db);
      }),
    );
  }
}
