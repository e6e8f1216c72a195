import type { Day, ReviewEntry, ReviewItem } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ArtefactEntity } from './artefact.entity.ts';
import { ThreadEntity } from './thread.entity.ts';

@Entity('review_items')
@Index(['userId', 'dueDay', 'id'])
@Index(['artefactId', 'userId'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class ReviewItemEntity implements ReviewItem {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  botId!: string;

  @Column('uuid')
  @ForeignKey(() => ArtefactEntity, { onDelete: 'CASCADE' })
  artefactId!: string;

  @Column('text')
  kind!: ReviewItem['kind'];

  @Column('integer', { nullable: true })
  questionIndex!: number | null;

  @Column('uuid', { nullable: true })
  cardId!: string | null;

  @Column('jsonb')
  log!: ReviewEntry[];

  /** Follows from the log, and is stored so that the queue can be read from an index. */
  @Column('date')
  dueDay!: Day;
}

export function toReviewItem(item: ReviewItemEntity): ReviewItem {
  const { id, botId, artefactId, kind, questionIndex, cardId, log, dueDay } = item;
  return { id, botId, artefactId, kind, questionIndex, cardId, log, dueDay };
}
