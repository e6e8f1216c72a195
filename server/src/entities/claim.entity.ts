import type { Day } from '@lorefinch/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MessageEntity } from './message.entity.ts';

/** A server's sole right to answer a message, which lapses unless it is renewed. */
@Entity('claims')
export class ClaimEntity {
  /** New for each try at a message, so that a server can't settle its successor's turn. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => MessageEntity, { onDelete: 'CASCADE' })
  messageId!: string;

  @Column('uuid')
  @Index()
  userId!: string;

  @Column('uuid')
  botId!: string;

  /** A refund goes to this day, even after midnight. */
  @Column('date')
  chargedDay!: Day;

  @Column('timestamptz')
  expiresAt!: Date;
}
