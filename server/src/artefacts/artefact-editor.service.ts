import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { problem, type Artefact, type ArtefactPatch, type Payloads } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, Not } from 'typeorm';
import { requireOwned } from '../bots/access.ts';
import { announceMatching, announceToClass } from '../changes/announce.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { ArtefactEntity, payloadColumns } from '../entities/artefact.entity.ts';
import { ReportEntity } from '../entities/report.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { requireArtefact, requireBuilt } from './access.ts';
import { ArtefactsService } from './artefacts.service.ts';
import { withCardIds } from './card-ids.ts';
import {
  announceArtefact,
  dropReviewItems,
  releaseDependants,
  retitleAttempts,
} from './dependants.ts';
import { mayBeAttempted, supersede, versionIdsOf } from './versions.ts';

const NOT_EDITABLE = problem('wrong_type', "a quiz's questions or a deck's cards");
const NOT_SHAREABLE = problem('wrong_type', 'the id of a quiz or a deck');

/** What only an artefact's maker may do to it. If it is shared, the whole class is affected. */
@Injectable()
export class ArtefactEditor {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly artefacts: ArtefactsService,
  ) {}

  update(userId: string, id: string, { title, payload }: ArtefactPatch): Promise<Artefact> {
    return this.change(userId, id, async (write, artefact) => {
      const edited = payload ? await this.editPayload(write, artefact, payload) : artefact;
      if (title && title !== edited.title) {
        await write.db.update(ArtefactEntity, { id: edited.id }, { title });
        await retitleAttempts(write, edited, title);
      }
      await announceArtefact(write, edited);
      return requireArtefact(write.db, userId, edited.id);
    });
  }

  setShared(userId: string, id: string, shared: boolean): Promise<Artefact> {
    return this.change(userId, id, async (write, artefact) => {
      const { botId, type } = artefact;
      await requireOwned(write.db, userId, botId);
      if (type !== 'quiz' && type !== 'flashcards') throw ApiError.ofFields({ id: NOT_SHAREABLE });
      if (artefact.shared === shared) return artefact;
      requireBuilt(artefact);

      const ids = await versionIdsOf(write.db, artefact);
      await write.db.update(ArtefactEntity, ids, { shared });
      await announceToClass(write, botId, 'artefacts', ids);
      if (!shared)
        await dropReviewItems(write, botId, { artefactId: In(ids), userId: Not(userId) });
      return { ...artefact, shared };
    });
  }

  remove(userId: string, id: string): Promise<void> {
    return this.change(userId, id, async (write, artefact) => {
      const ids = await versionIdsOf(write.db, artefact);
      await releaseDependants(write, artefact.botId, ids);
      await write.db.delete(ArtefactEntity, ids);
      await announceArtefact(write, artefact, ids);
    });
  }

  private async change<Result>(
    userId: string,
    id: string,
    work: (write: UserWrite, artefact: Artefact) => Promise<Result>,
  ): Promise<Result> {
    const { botId, userId: makerId } = await requireArtefact(this.db, userId, id);
    if (makerId !== userId) {
      throw new ApiError('forbidden', 'Only the teacher can change what they have shared.');
    }
    return this.feed.writeToClass(userId, botId, async (write) => {
      const artefact = await requireArtefact(write.db, userId, id);
      if (artefact.replacedById) throw new ApiError('conflict', 'This quiz has a newer version.');
      return work(write, artefact);
    });
  }

  /** Returns the artefact that holds the payload, which for a quiz may be a new one. */
  private async editPayload(
    write: UserWrite,
    artefact: Artefact,
    payload: NonNullable<ArtefactPatch['payload']>,
  ): Promise<Artefact> {
    const { id, botId, type } = artefact;
    if (type === 'quiz' && 'questions' in payload) return this.correct(write, artefact, payload);
    if (type !== 'flashcards' || !('cards' in payload)) {
      throw ApiError.ofFields({ payload: NOT_EDITABLE });
    }
    const deck = withCardIds({ type, payload }) as Payloads['flashcards'];
    await write.db.update(ArtefactEntity, { id }, payloadColumns(deck));
    const keptIds = deck.cards.map((card) => card.id);
    await dropReviewItems(write, botId, { artefactId: id, cardId: Not(In(keptIds)) });
    return artefact;
  }

  private async correct(write: UserWrite, quiz: Artefact<'quiz'>, payload: Payloads['quiz']) {
    const { db } = write;
    requireBuilt(quiz);
    if (isDeepStrictEqual(payload, quiz.payload)) return quiz;

    // Once its maker has chosen its length, a quiz no longer counts as having ended short.
    const questionCount = null;
    if (quiz.shared || (await mayBeAttempted(db, quiz))) {
      const version = { ...quiz, id: randomUUID(), payload, questionCount };
      await this.artefacts.add(write, version);
      await supersede(write, quiz, version);
      return version;
    }

    await db.update(ArtefactEntity, { id: quiz.id }, { ...payloadColumns(payload), questionCount });
    // Reports name questions by their places, which may have moved.
    await announceMatching(write, 'reports', { artefactId: quiz.id }, quiz.botId);
    await db.delete(ReportEntity, { artefactId: quiz.id });
    return quiz;
  }
}
