import { Column, Entity, ForeignKey, PrimaryColumn, Unique } from 'typeorm';
import { ThreadEntity } from './thread.entity.ts';

/** The lease of the one server that is rewriting a thread's memory. */
@Entity('memory_rewrites')
@Unique(['userId', 'botId'])
@ForeignKey(() => ThreadEntity, ['userId', 'botId'], ['userId', 'botId'], { onDelete: 'CASCADE' })
export class RewriteEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('uuid')
  userId!: string;

  @Column('uuid')
  botId!: string;
}
