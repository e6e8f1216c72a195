import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.ts';

/** A device's change that has been applied, so that a late copy of it undoes nothing newer. */
@Entity('receipts')
export class ReceiptEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('uuid')
  changeId!: string;
}
