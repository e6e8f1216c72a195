import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('throttles')
export class ThrottleEntity {
  /** A hash of the rule and the account, so that no address is kept here. */
  @PrimaryColumn('text')
  key!: string;

  @Column('integer')
  tries!: number;

  @Column('timestamptz')
  resetsAt!: Date;
}
