import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.ts';

@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('uuid')
  @Index()
  userId!: string;

  @ManyToOne(() => UserEntity, { onDelete: 'CASCADE' })
  user!: UserEntity;

  /** Right to within a day. */
  @Column('timestamptz')
  @Index()
  lastUsedAt!: Date;
}
