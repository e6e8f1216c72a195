import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.ts';

/** A user has one code at most: asking again replaces it. */
@Entity('reset_codes')
export class ResetCodeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  codeHash!: string;

  @Column('integer')
  triesLeft!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
