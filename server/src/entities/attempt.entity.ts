import type { Attempt, Day } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ArtefactEntity } from './artefact.entity.ts';
import { ThreadEntity } from './thread.entity.ts';

@Entity('attempts')
@Index(['userId', 'finishedAt', 'id'])
@Index(['userId', 'botId', 'finishedAt', 'seq'])
@Index(['userId', 'botId', 'day'])
@Index(['artefactId', 'userId'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class AttemptEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('uuid')
  botId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ArtefactEntity, { onDelete: 'SET NULL' })
  artefactId!: string | null;

  @Column('text')
  title!: string;

  @Column('text')
  topic!: string;

  @Column('integer', { array: true })
  answers!: number[];

  @Column('integer', { array: true, nullable: true })
  questionIndexes!: number[] | null;

  @Column('integer')
  correct!: number;

  @Column('integer')
  total!: number;

  @Column('integer', { nullable: true })
  score!: number | null;

  /** How many of all the answers were right, whatever has been reported. */
  @Column('integer')
  correctBeforeReports!: number;

  @Column('integer', { nullable: true })
  timerSec!: number | null;

  @Column('integer')
  durationSec!: number;

  @Column('timestamptz')
  finishedAt!: Date;

  @Column('date')
  day!: Day;

  /** Puts a user's attempts that finished at the same time in their order of arrival. */
  @Column('integer')
  seq!: number;
}

export function toAttempt(attempt: AttemptEntity): Attempt {
  return {
    id: attempt.id,
    userId: attempt.userId,
    botId: attempt.botId,
    artefactId: attempt.artefactId,
    title: attempt.title,
    topic: attempt.topic,
    answers: attempt.answers,
    questionIndexes: attempt.questionIndexes,
    correct: attempt.correct,
    total: attempt.total,
    score: attempt.score,
    timerSec: attempt.timerSec,
    durationSec: attempt.durationSec,
    day: attempt.day,
    finishedAt: attempt.finishedAt.toISOString(),
  };
}
