import { randomUUID } from 'node:crypto';
import {
  foldForSearch,
  searchTerms,
  type Note,
  type NoteInput,
  type NotePatch,
  type NoteQuery,
  type Page,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { clamp } from 'date-fns/clamp';
import { EntityManager, In } from 'typeorm';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { receiveOnce } from '../changes/receipts.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { MessageEntity } from '../entities/message.entity.ts';
import { NoteEntity, toNote } from '../entities/note.entity.ts';
import { ThreadEntity } from '../entities/thread.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { newestFirst, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';

/** Where a note was taken. */
type Origin = Pick<Note, 'botId' | 'messageId'>;

const searchable = (text: string) => ({ text, foldedText: foldForSearch(text) });

/** A pattern for LIKE, which the trigram index serves. */
const containing = (term: string) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

const hasMovedOn = ({ revision }: NoteEntity, baseRevision = revision) => baseRevision !== revision;

@Injectable()
export class NotesService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  async list(userId: string, { botId, q = '', ...query }: NoteQuery): Promise<Page<Note>> {
    if (botId) await requireThread(this.db, userId, botId);
    const notes = this.db
      .createQueryBuilder(NoteEntity, 'note')
      .where(botId ? { userId, botId } : { userId });
    for (const [index, term] of searchTerms(q).entries()) {
      notes.andWhere(`note.foldedText LIKE :term${index}`, { [`term${index}`]: containing(term) });
    }
    const found = (await newestFirst(notes, 'createdAt', query)).map(toNote);
    return toPage(found, Number(query.limit), ({ createdAt, id }) => timePosition(createdAt, id));
  }

  async load(userId: string, ids: string[]): Promise<Note[]> {
    return (await this.db.findBy(NoteEntity, { userId, id: In(ids) })).map(toNote);
  }

  create(userId: string, { id = randomUUID(), text, ...input }: NoteInput): Promise<Note> {
    return this.feed.write(userId, async (write) => {
      const origin = await this.originOf(write, input);
      return this.addOnce(write, origin, { id, text, createdAt: this.timeOf(input.createdAt) });
    });
  }

  /** An edit of a text that has changed meanwhile becomes a second note, so that neither is lost. */
  update(userId: string, id: string, patch: NotePatch): Promise<Note> {
    return this.feed.write(userId, async (write) => {
      const { text, revision = randomUUID(), baseRevision } = patch;
      if (!(await receiveOnce(write, revision))) {
        const madeSecondNote = await this.feed.mentions(write, 'notes', revision);
        return this.answerResend(write, madeSecondNote ? revision : id);
      }

      const note = await this.require(write, id);
      const updatedAt = this.timeOf(patch.updatedAt, note.updatedAt);
      if (hasMovedOn(note, baseRevision) && text !== note.text)
        return this.addOnce(write, note, { id: revision, text, createdAt: updatedAt });

      const edit = { ...searchable(text), revision, updatedAt };
      await write.db.update(NoteEntity, { id }, edit);
      write.changed('notes', id);
      return toNote(Object.assign(note, edit));
    });
  }

  /** Spares a text that whoever deletes the note has never seen. */
  remove(userId: string, id: string, baseRevision?: string): Promise<void> {
    return this.feed.write(userId, async (write) => {
      if (hasMovedOn(await this.require(write, id), baseRevision))
        throw new ApiError('conflict', 'This note has been edited since, so it was kept.');
      await write.db.delete(NoteEntity, { id });
      write.changed('notes', id);
    });
  }

  private async answerResend({ db, user }: UserWrite, id: string): Promise<Note> {
    const note = await db.findOneBy(NoteEntity, { id, userId: user.id });
    if (!note) throw new ApiError('conflict', 'This was saved before, and has since been deleted.');
    return toNote(note);
  }

  /** The feed remembers a deleted note too, which a late resend must not bring back. */
  private async addOnce(
    write: UserWrite,
    { botId, messageId }: Origin,
    { id, text, createdAt }: Pick<NoteEntity, 'id' | 'text' | 'createdAt'>,
  ): Promise<Note> {
    if (await this.feed.mentions(write, 'notes', id)) return this.answerResend(write, id);
    const note = write.db.create(NoteEntity, {
      ...searchable(text),
      id,
      userId: write.user.id,
      botId,
      messageId,
      revision: id,
      createdAt,
      updatedAt: createdAt,
    });
    if (!(await insertIfNew(write.db, NoteEntity, note))) throw ApiError.notFound('note');
    write.changed('notes', id);
    return toNote(note);
  }

  /** A note written offline can arrive after its bot or message has gone, and is kept without. */
  private async originOf(
    write: UserWrite,
    { botId, messageId }: Pick<NoteInput, keyof Origin>,
  ): Promise<Origin> {
    const { db, user } = write;
    const hasBot = botId !== null && (await db.existsBy(ThreadEntity, { userId: user.id, botId }));
    if (botId && !hasBot && !(await this.feed.mentions(write, 'bots', botId))) {
      throw ApiError.notFound('bot');
    }
    const message = messageId ? await db.findOneBy(MessageEntity, { id: messageId }) : null;
    if (message && (message.userId !== user.id || message.botId !== botId)) {
      throw ApiError.notFound('message');
    }
    return { botId: hasBot ? botId : null, messageId: message?.id ?? null };
  }

  private async require({ db, user }: UserWrite, id: string): Promise<NoteEntity> {
    const note = await db.findOneBy(NoteEntity, { id, userId: user.id });
    if (!note) throw ApiError.notFound('note');
    return note;
  }

  /** A device's clock is believed only between `start` and now. */
  private timeOf(claimed: string | undefined, start = new Date(0)): Date {
    const end = this.clock.now();
    return clamp(claimed ?? end, { start, end });
  }
}
