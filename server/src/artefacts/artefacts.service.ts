import { randomUUID } from 'node:crypto';
import type { Artefact, ArtefactInput, ArtefactQuery, Payloads, Page } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, IsNull } from 'typeorm';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { ArtefactEntity, payloadColumns, toArtefact } from '../entities/artefact.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { newestFirst, timePosition, toPage } from '../http/paging.ts';
import { Clock } from '../runtime/clock.ts';
import { artefactsOf, requireArtefact } from './access.ts';
import { withCardIds } from './card-ids.ts';
import { countFitting } from './page-budget.ts';

export type NewArtefact = ArtefactInput &
  Partial<Pick<Artefact, 'topic' | 'building' | 'questionCount' | 'shared'>>;

const IS_LATEST = { replacedById: IsNull() };
const RECENT_QUIZZES = 3;
const SIZE_COLUMNS = ['artefact.id', 'artefact.payloadBytes'];

@Injectable()
export class ArtefactsService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  get(userId: string, id: string): Promise<Artefact> {
    return requireArtefact(this.db, userId, id);
  }

  async list(userId: string, { botId, ...query }: ArtefactQuery): Promise<Page<Artefact>> {
    const outlines = artefactsOf(this.db, userId)
      .select([...SIZE_COLUMNS, 'artefact.createdAt'])
      .andWhere(IS_LATEST);
    if (botId) {
      await requireThread(this.db, userId, botId);
      outlines.andWhere({ botId });
    }
    const found = await newestFirst(outlines, 'createdAt', query);
    const limit = Math.min(Number(query.limit), countFitting(found.map((row) => row.payloadBytes)));
    const page = toPage(found, limit, (row) => timePosition(row.createdAt.toISOString(), row.id));
    const ids = page.items.map(({ id }) => id);
    return { ...page, items: await this.load(userId, ids) };
  }

  /** Newest first. */
  async load(userId: string, ids: string[]): Promise<Artefact[]> {
    const artefacts = artefactsOf(this.db, userId)
      .andWhere({ id: In(ids) })
      .orderBy({ 'artefact.createdAt': 'DESC', 'artefact.id': 'DESC' });
    return (await artefacts.getMany()).map(toArtefact);
  }

  async payloadBytesById(userId: string, ids: string[]): Promise<Map<string, number>> {
    const sizes = artefactsOf(this.db, userId)
      .select(SIZE_COLUMNS)
      .andWhere({ id: In(ids) });
    return new Map((await sizes.getMany()).map(({ id, payloadBytes }) => [id, payloadBytes]));
  }

  /** The questions of the user's latest quizzes with a bot, the newest quiz first. */
  async recentPrompts(userId: string, botId: string): Promise<string[]> {
    const latest = await artefactsOf(this.db, userId)
      .andWhere({ botId, type: 'quiz', ...IS_LATEST })
      .orderBy('artefact.createdAt', 'DESC')
      .limit(RECENT_QUIZZES)
      .getMany();
    const questions = latest.flatMap(({ payload }) => (payload as Payloads['quiz']).questions);
    return questions.map(({ prompt }) => prompt);
  }

  create(userId: string, input: ArtefactInput): Promise<Artefact> {
    return this.feed.write(userId, async (write) => {
      await requireThread(write.db, userId, input.botId);
      // The feed remembers a deleted artefact too, which a late resend must not bring back.
      return input.id && (await this.feed.mentions(write, 'artefacts', input.id))
        ? requireArtefact(write.db, userId, input.id)
        : this.add(write, input);
    });
  }

  async add({ db, user, changed }: UserWrite, input: NewArtefact): Promise<Artefact> {
    const row = db.create(ArtefactEntity, {
      ...input,
      ...payloadColumns(withCardIds(input)),
      id: input.id ?? randomUUID(),
      userId: user.id,
      topic: input.topic ?? input.title,
      building: input.building ?? false,
      questionCount: input.questionCount ?? null,
      shared: input.shared ?? false,
      replacedById: null,
      createdAt: this.clock.now(),
    });
    if (!(await insertIfNew(db, ArtefactEntity, row))) throw ApiError.notFound('artefact');
    changed('artefacts', row.id, row.botId);
    return toArtefact(row);
  }
}
