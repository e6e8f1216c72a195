import {
  RECORD_KINDS,
  type Deletion,
  type RecordKind,
  type RecordOf,
  type RecordSet,
  type SyncPage,
} from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { BotsService } from '../bots/bots.service.ts';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import type { ChangeEntity } from '../changes/change.entity.ts';
import { encodeCursor } from '../http/paging.ts';
import { MessagesService } from '../messages/messages.service.ts';
import { NotesService } from '../notes/notes.service.ts';
import { UsageService } from '../usage/usage.service.ts';
import { toUser, type UserEntity } from '../users/user.entity.ts';
import { positionOf, withNextKind, type SyncPosition } from './sync-position.ts';

const PAGE_SIZE = 500;

/** Returns those of the records that the user still has. Any other counts as deleted. */
type Loader<Kind extends RecordKind> = (userId: string, ids: string[]) => Promise<RecordOf<Kind>[]>;

@Injectable()
export class SyncService {
  private readonly loaders: { [Kind in RecordKind]: Loader<Kind> };

  constructor(
    private readonly feed: ChangeFeed,
    private readonly usage: UsageService,
    bots: BotsService,
    notes: NotesService,
    messages: MessagesService,
  ) {
    this.loaders = {
      bots: (userId, ids) => bots.load(userId, ids),
      studyDays: (userId, ids) => usage.loadStudyDays(userId, ids),
      notes: (userId, ids) => notes.load(userId, ids),
      messages: (userId, ids) => messages.load(userId, ids),
    };
  }

  async page(user: UserEntity, cursor: string | undefined): Promise<SyncPage> {
    const { changes, next } = await this.read(user.id, positionOf(cursor, user.lastChangeSeq));
    return {
      ...(await this.load(user.id, changes)),
      user: toUser(user),
      usage: await this.usage.today(user),
      cursor: encodeCursor(next),
      hasMore: changes.length === PAGE_SIZE,
    };
  }

  /** New changes come first. The backfill takes whatever room they leave on the page. */
  private async read(userId: string, { seen, backfill }: SyncPosition) {
    const changes = await this.feed.after(userId, seen, PAGE_SIZE);
    const next: SyncPosition = { seen: changes.at(-1)?.seq ?? seen, backfill };
    while (next.backfill && changes.length < PAGE_SIZE) {
      const room = PAGE_SIZE - changes.length;
      const older = await this.feed.upTo(userId, next.backfill.kind, next.backfill.upTo, room);
      changes.push(...older);
      const lastToFit = older[room - 1];
      next.backfill = lastToFit
        ? { ...next.backfill, upTo: lastToFit.seq - 1 }
        : withNextKind(next.backfill);
    }
    return { changes, next };
  }

  private async load(userId: string, changes: ChangeEntity[]) {
    const changed: RecordSet = {};
    const deleted: Deletion[] = [];
    for (const kind of RECORD_KINDS) {
      const ids = changes.filter((change) => change.kind === kind).map(({ recordId }) => recordId);
      if (ids.length === 0) continue;
      const records = await this.loaders[kind](userId, ids);
      const byId = new Map(records.map((record) => [record.id, record]));
      Object.assign(changed, { [kind]: ids.flatMap((id) => byId.get(id) ?? []) });
      deleted.push(...ids.filter((id) => !byId.has(id)).map((id) => ({ kind, id })));
    }
    return { changed, deleted };
  }
}
