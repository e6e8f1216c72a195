import {
  RECORD_KINDS,
  type Deletion,
  type RecordKind,
  type RecordOf,
  type RecordSet,
  type SyncPage,
} from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ArtefactsService } from '../artefacts/artefacts.service.ts';
import { countFitting } from '../artefacts/page-budget.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import { ReportsService } from '../attempts/reports.service.ts';
import { BotsService } from '../bots/bots.service.ts';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import type { ChangeEntity } from '../entities/change.entity.ts';
import { toUser, type UserEntity } from '../entities/user.entity.ts';
import { encodeCursor } from '../http/paging.ts';
import { MessagesService } from '../messages/messages.service.ts';
import { NotesService } from '../notes/notes.service.ts';
import { ReviewsService } from '../reviews/reviews.service.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { UsageService } from '../usage/usage.service.ts';
import { chatEndings } from './chat-endings.ts';
import { positionOf, withNextKind, type SyncPosition } from './sync-position.ts';

const PAGE_SIZE = 500;

/** Returns those of the records that the user still has. Any other counts as deleted. */
type Loader<Kind extends RecordKind> = (userId: string, ids: string[]) => Promise<RecordOf<Kind>[]>;

type Mention = Pick<ChangeEntity, 'kind' | 'recordId'>;

const idsOf = (kind: RecordKind, changes: Mention[]) =>
  changes.filter((change) => change.kind === kind).map(({ recordId }) => recordId);

@Injectable()
export class SyncService {
  private readonly loaders: { [Kind in RecordKind]: Loader<Kind> };

  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly usage: UsageService,
    private readonly artefacts: ArtefactsService,
    @Inject(SETTINGS) private readonly settings: Settings,
    attempts: AttemptsService,
    reports: ReportsService,
    reviews: ReviewsService,
    bots: BotsService,
    notes: NotesService,
    messages: MessagesService,
  ) {
    this.loaders = {
      bots: (userId, ids) => bots.load(userId, ids),
      studyDays: (userId, ids) => usage.loadStudyDays(userId, ids),
      notes: (userId, ids) => notes.load(userId, ids),
      artefacts: (userId, ids) => artefacts.load(userId, ids),
      attempts: (userId, ids) => attempts.load(userId, ids),
      reports: (userId, ids) => reports.load(userId, ids),
      reviewItems: (userId, ids) => reviews.load(userId, ids),
      messages: (userId, ids) => messages.load(userId, ids),
    };
  }

  async page(user: UserEntity, cursor: string | undefined): Promise<SyncPage> {
    const position = positionOf(cursor, user.lastChangeSeq, this.settings.restores);
    const { changes, next, hasMore } = await this.readToFit(user.id, position);
    const backfilled = changes.filter(({ seq }) => seq <= position.seen);
    const early = next.backfill ? await this.endingsFor(user.id, backfilled) : [];
    return {
      ...(await this.load(user.id, [...changes, ...early])),
      user: toUser(user),
      usage: await this.usage.today(user),
      cursor: encodeCursor(next),
      hasMore,
    };
  }

  /** A page that large artefacts would overfill is read again, shorter. */
  private async readToFit(userId: string, position: SyncPosition) {
    const page = await this.read(userId, position, PAGE_SIZE);
    const ids = idsOf('artefacts', page.changes);
    if (ids.length <= 1) return page;
    const bytes = await this.artefacts.payloadBytesById(userId, ids);
    const size = countFitting(page.changes.map(({ recordId }) => bytes.get(recordId) ?? 0));
    return size < page.changes.length ? this.read(userId, position, size) : page;
  }

  /** New changes come first. The backfill takes whatever room they leave on the page. */
  private async read(userId: string, position: SyncPosition, size: number) {
    const changes = await this.feed.after(userId, position.seen, size);
    const next: SyncPosition = { ...position, seen: changes.at(-1)?.seq ?? position.seen };
    while (next.backfill && changes.length < size) {
      const room = size - changes.length;
      const older = await this.feed.upTo(userId, next.backfill.kind, next.backfill.upTo, room);
      changes.push(...older);
      const lastToFit = older[room - 1];
      next.backfill = lastToFit
        ? { ...next.backfill, upTo: lastToFit.seq - 1 }
        : withNextKind(next.backfill);
    }
    return { changes, next, hasMore: changes.length === size };
  }

  /** Messages are backfilled last, so a bot brings the end of its chat, lest it seem empty. */
  private async endingsFor(userId: string, changes: Mention[]): Promise<Mention[]> {
    const onPage = new Set(idsOf('messages', changes));
    const ids = await chatEndings(this.db, userId, idsOf('bots', changes));
    return ids.filter((id) => !onPage.has(id)).map((recordId) => ({ kind: 'messages', recordId }));
  }

  private async load(userId: string, changes: Mention[]) {
    const changed: RecordSet = {};
    const deleted: Deletion[] = [];
    for (const kind of RECORD_KINDS) {
      const ids = idsOf(kind, changes);
      if (ids.length === 0) continue;
      const records = await this.loaders[kind](userId, ids);
      const byId = new Map(records.map((record) => [record.id, record]));
      Object.assign(changed, { [kind]: ids.flatMap((id) => byId.get(id) ?? []) });
      deleted.push(...ids.filter((id) => !byId.has(id)).map((id) => ({ kind, id })));
    }
    return { changed, deleted };
  }
}
