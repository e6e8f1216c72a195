import type { BotIcon, BotStyle } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.ts';

@Entity('bots')
export class BotEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('text')
  subject!: string;

  @Column('text')
  level!: string;

  @Column('text')
  style!: BotStyle;

  @Column('text')
  goals!: string;

  @Column('text')
  instructions!: string;

  @Column('text')
  colour!: string;

  @Column('text')
  icon!: BotIcon;

  @Column('boolean', { default: true })
  hintsFirst!: boolean;

  @Column('boolean', { default: false })
  isLesson!: boolean;

  /**
   * A bot is published while it has a code. The index is partial so that PostgreSQL doesn't take
   * the code for a key: changing a key would wait for any upload to the bot that is under way.
   */
  @Column('text', { nullable: true })
  @Index({ unique: true, where: '"joinCode" IS NOT NULL' })
  joinCode!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
