import { randomUUID } from 'node:crypto';
import {
  localDay,
  type Page,
  type PageQuery,
  type ReviewDetail,
  type ReviewInput,
  type ReviewItem,
} from '@lorefinch/core';
import { newReviewItem, reviewItemId, withReview } from '@lorefinch/core/schedule';
import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { findArtefact } from '../artefacts/access.ts';
import { ArtefactsService } from '../artefacts/artefacts.service.ts';
import { notLeftBy } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { ReviewItemEntity, toReviewItem } from '../entities/review-item.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { decodeTimeCursor, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';
import { UsageService } from '../usage/usage.service.ts';
import { countedDay, creditedTime } from '../users/counted-day.ts';
import { queueOf, saveItems } from './queue.ts';
import { cardsOf, toReviewDetail } from './review-detail.ts';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly artefacts: ArtefactsService,
    private readonly usage: UsageService,
    private readonly clock: Clock,
  ) {}

  /** Reported questions too, so that undoing a report offline brings its question back. */
  async load(userId: string, ids: string[]): Promise<ReviewItem[]> {
    const where = { userId, id: In(ids), ...notLeftBy(userId) };
    return (await this.db.findBy(ReviewItemEntity, where)).map(toReviewItem);
  }

  /** The longest overdue first. */
  async due(user: UserEntity, { limit, cursor }: PageQuery): Promise<Page<ReviewDetail>> {
    const due = queueOf(this.db, user.id)
      .andWhere('item.dueDay <= :today', { today: countedDay(user, this.clock.now()) })
      .orderBy({ 'item.dueDay': 'ASC', 'item.id': 'ASC' })
      .limit(Number(limit) + 1);
    if (cursor) {
      const { time, id } = decodeTimeCursor(cursor);
      due.andWhere('(item.dueDay, item.id) > (:day, :id)', { day: localDay(time, 'UTC'), id });
    }
    const found = (await due.getMany()).map(toReviewItem);
    const page = toPage(found, Number(limit), ({ dueDay, id }) => timePosition(dueDay, id));

    const artefactIds = page.items.map(({ artefactId }) => artefactId);
    const artefacts = await this.artefacts.load(user.id, artefactIds);
    const items = page.items.flatMap((item) => {
      const artefact = artefacts.find(({ id }) => id === item.artefactId);
      return artefact ? toReviewDetail(item, artefact, user.timeZone) : [];
    });
    return { ...page, items };
  }

  rate(userId: string, input: ReviewInput): Promise<ReviewDetail> {
    const { id = randomUUID(), rating, reviewedAt } = input;
    return this.feed.write(userId, async (write) => {
      const { item, artefact } = await this.requireItem(write, input);
      const bounds = { earliest: artefact.createdAt, now: this.clock.now() };
      const { at, day } = creditedTime(write.user, reviewedAt, bounds);
      const rated = withReview(item, { id, day, rating, at: at.toISOString() });

      const isResent = rated.log.length === item.log.length;
      if (!isResent) {
        await saveItems(write, [rated]);
        await this.usage.markStudied(write, day);
      }
      return toReviewDetail(rated, artefact, write.user.timeZone);
    });
  }

  /** The stored item, or a new one for a card's first rating. */
  private async requireItem({ db, user }: UserWrite, input: ReviewInput) {
    const stored = await db.findOneBy(ReviewItemEntity, { userId: user.id, id: input.itemId });
    const artefactId = stored?.artefactId ?? input.artefactId;
    const artefact = artefactId && (await findArtefact(db, user.id, artefactId));
    if (artefact) {
      if (stored) return { artefact, item: toReviewItem(stored) };
      const card = cardsOf(artefact).find(
        ({ id }) => reviewItemId(artefact.id, id) === input.itemId,
      );
      if (card) return { artefact, item: newReviewItem(artefact, card.id) };
    }
    throw new ApiError('not_found', 'There is no such card or question. It may have been deleted.');
  }
}
