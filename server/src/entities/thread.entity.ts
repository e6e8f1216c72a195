import type { Bot, Day, ScoreTotal } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { BotEntity } from './bot.entity.ts';
import { UserEntity } from './user.entity.ts';

export interface ThreadScores extends ScoreTotal {
  lastDay: Day;
  /** Those that an improvement compares, newest first. */
  latest: number[];
}

/** One user's own side of a bot. A thread that they haven't left is what gives them access. */
@Entity('threads')
@Index(['userId', 'lastUsedAt', 'botId'])
export class ThreadEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('uuid')
  @Index()
  botId!: string;

  @ManyToOne(() => BotEntity, { onDelete: 'CASCADE' })
  bot!: BotEntity;

  @Column('text', { default: '' })
  memorySummary!: string;

  /** The next rewrite of the memory reads the messages after this place. */
  @Column('integer', { default: 0 })
  memorySeq!: number;

  /** The last place given to a message or kept for a reply. */
  @Column('integer', { default: 0 })
  lastSeq!: number;

  @Column('timestamptz')
  lastUsedAt!: Date;

  /** The full attempts, added up so that progress reads one row for each bot. */
  @Column('jsonb', { nullable: true, select: false })
  scores!: ThreadScores | null;

  /** When a member last joined the lesson. Null for the owner. */
  @Column('timestamptz', { nullable: true })
  joinedAt!: Date | null;

  /** A thread that was left is hidden with all that is in it, until its user joins again. */
  @Column('timestamptz', { nullable: true })
  leftAt!: Date | null;
}

/** The bot as the thread's user sees it. */
export function toBot({ bot, userId, memorySummary, lastUsedAt }: ThreadEntity): Bot {
  const readOnly = bot.ownerId !== userId;
  return {
    id: bot.id,
    ownerId: bot.ownerId,
    name: bot.name,
    subject: bot.subject,
    level: bot.level,
    style: bot.style,
    goals: bot.goals,
    instructions: readOnly ? '' : bot.instructions,
    colour: bot.colour,
    icon: bot.icon,
    hintsFirst: bot.hintsFirst,
    isLesson: bot.isLesson,
    joinCode: readOnly ? null : bot.joinCode,
    published: bot.joinCode !== null,
    readOnly,
    memorySummary,
    createdAt: bot.createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  };
}
