import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { SourceEntity } from './source.entity.ts';

/** A hit is one integer: a passage's position times this, plus the term's strength there. */
export const STRENGTHS = 256;

/** Where one term occurs in one block of a source's passages. */
@Entity('postings')
@ForeignKey(() => SourceEntity, ['botId', 'sourceId'], ['botId', 'id'], { onDelete: 'CASCADE' })
export class PostingEntity {
  @PrimaryColumn('uuid')
  botId!: string;

  @PrimaryColumn('text', { collation: 'C' })
  term!: string;

  @PrimaryColumn('uuid')
  sourceId!: string;

  /** The position of the block's first passage. */
  @PrimaryColumn('integer')
  block!: number;

  @Column('integer', { array: true })
  hits!: number[];
}
