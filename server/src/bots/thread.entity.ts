import type { Bot } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../users/user.entity.ts';
import { BotEntity } from './bot.entity.ts';

/** One user's own side of a bot. Having a thread is what gives a user access to the bot. */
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
}

/** The bot as the thread's user sees it. */
export function toBot({ bot, userId, memorySummary, lastUsedAt }: ThreadEntity): Bot {
  return {
    id: bot.id,
    ownerId: bot.ownerId,
    name: bot.name,
    subject: bot.subject,
    level: bot.level,
    style: bot.style,
    goals: bot.goals,
    instructions: bot.instructions,
    colour: bot.colour,
    icon: bot.icon,
    isLesson: bot.isLesson,
    joinCode: bot.joinCode,
    published: bot.joinCode !== null,
    readOnly: bot.ownerId !== userId,
    memorySummary,
    createdAt: bot.createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  };
}
