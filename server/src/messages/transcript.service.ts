import { randomUUID } from 'node:crypto';
import { CONTEXT_MESSAGES, problem, type Message } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { announceMatching } from '../changes/announce.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { together } from '../database/together.ts';
import { MessageEntity, toMessage } from '../entities/message.entity.ts';
import type { ThreadEntity } from '../entities/thread.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';

/** A user's message, and its reply if it has one. */
export interface Exchange {
  userMessage: Message;
  reply?: Message;
}

export type Utterance = Pick<Message, 'role' | 'text'>;
type Outcome = Partial<Pick<Message, 'status' | 'refusal' | 'stopped'>>;

/** The place after a user's message is kept for its reply, however late that comes. */
export const replySeq = (seq: number) => seq + 1;

export const isLastAsked = ({ seq }: Message, { lastSeq }: ThreadEntity) =>
  replySeq(seq) >= lastSeq;

/** The steps by which a thread's messages change, each within the caller's transaction. */
@Injectable()
export class Transcript {
  constructor(private readonly clock: Clock) {}

  /** What the thread holds under an id that a client may have sent before. */
  async find({ db, user }: UserWrite, botId: string, id: string): Promise<Exchange | undefined> {
    const rows = await db.sql<MessageEntity[]>`
      SELECT * FROM messages WHERE id = ${id} OR "replyToId" = ${id}`;
    const found = rows.map(toMessage);
    const userMessage = found.find((message) => message.id === id);
    if (!userMessage) return undefined;
    if (userMessage.userId !== user.id) throw ApiError.notFound('message');
    if (userMessage.botId !== botId || userMessage.role !== 'user') {
      throw ApiError.ofFields({ id: problem('wrong_type', 'unique to this message') }, 'conflict');
    }
    return { userMessage, reply: found.find((message) => message.replyToId === id) };
  }

  async append(
    write: UserWrite,
    { userId, botId, lastSeq }: ThreadEntity,
    fields: Pick<Message, 'id' | 'text' | 'status' | 'request'>,
  ): Promise<Message> {
    const seq = lastSeq + 1;
    const [message] = await together(
      this.insert(write, {
        ...fields,
        userId,
        botId,
        seq,
        role: 'user',
        replyToId: null,
        stopped: false,
        artefactId: null,
        citations: [],
      }),
      this.markUsed(write, botId, replySeq(seq)),
    );
    return message;
  }

  /** Readies a message to be answered afresh, at the end of its thread. */
  async reopen(write: UserWrite, thread: ThreadEntity, userMessage: Message): Promise<Message> {
    const message: Message = { ...userMessage, status: 'sending', refusal: null };
    if (!isLastAsked(message, thread)) {
      message.seq = thread.lastSeq + 1;
      message.createdAt = this.clock.now().toISOString();
    }
    const { id, botId, status, refusal, request, seq } = message;
    const createdAt = new Date(message.createdAt);
    await write.db.update(MessageEntity, { id }, { status, refusal, request, seq, createdAt });
    write.changed('messages', id, botId);
    await this.markUsed(write, botId, replySeq(message.seq));
    return message;
  }

  addReply(
    write: UserWrite,
    { id, userId, botId, seq }: Message,
    fields: Pick<Message, 'text' | 'stopped' | 'artefactId' | 'citations'>,
  ): Promise<Message> {
    return this.insert(write, {
      ...fields,
      id: randomUUID(),
      userId,
      botId,
      seq: replySeq(seq),
      role: 'bot',
      status: 'sent',
      replyToId: id,
      request: null,
    });
  }

  async removeReply(write: UserWrite, { id, botId }: Message): Promise<void> {
    await announceMatching(write, 'notes', { messageId: id });
    await write.db.delete(MessageEntity, { id });
    write.changed('messages', id, botId);
  }

  /** After a turn that came to nothing. A message that still has its earlier reply hasn't failed. */
  async markUnanswered(write: UserWrite, message: Pick<Message, 'id' | 'botId'>): Promise<void> {
    const hasReply = await write.db.existsBy(MessageEntity, { replyToId: message.id });
    await this.mark(write, message, { status: hasReply ? 'sent' : 'failed' });
  }

  async mark(
    write: UserWrite,
    { id, botId }: Pick<Message, 'id' | 'botId'>,
    outcome: Outcome,
  ): Promise<void> {
    await write.db.update(MessageEntity, { id }, outcome);
    write.changed('messages', id, botId);
  }

  /**
   * What comes before a message once it is put at the end of its thread, oldest first, less any
   * message that would draw a refusal again.
   */
  async earlier({ db, user }: UserWrite, botId: string, id: string): Promise<Utterance[]> {
    const latest = await db.sql<Utterance[]>`
      SELECT role, text FROM messages
      WHERE "userId" = ${user.id} AND "botId" = ${botId} AND refusal IS NULL
        AND coalesce("replyToId", id) <> ${id}
      ORDER BY seq DESC LIMIT ${CONTEXT_MESSAGES - 1}`;
    return latest.reverse();
  }

  private async insert(
    write: UserWrite,
    fields: Omit<Message, 'refusal' | 'createdAt'>,
  ): Promise<Message> {
    const createdAt = this.clock.now();
    const row = write.db.create(MessageEntity, { ...fields, refusal: null, createdAt });
    // Only another user, whose lock we don't hold, can have taken the id since it was looked up.
    if (!(await insertIfNew(write.db, MessageEntity, row))) throw ApiError.notFound('message');
    write.changed('messages', row.id, row.botId);
    return toMessage(row);
  }

  /** Notes that the thread now reaches to `lastSeq`, which puts its bot first in the list. */
  private async markUsed(write: UserWrite, botId: string, lastSeq: number): Promise<void> {
    await write.db.sql`
      UPDATE threads SET "lastSeq" = ${lastSeq}, "lastUsedAt" = ${this.clock.now()}
      WHERE "userId" = ${write.user.id} AND "botId" = ${botId}`;
    write.changed('bots', botId);
  }
}
