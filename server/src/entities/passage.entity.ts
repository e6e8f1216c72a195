import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { SourceEntity } from './source.entity.ts';

@Entity('passages')
export class PassageEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SourceEntity, { onDelete: 'CASCADE' })
  sourceId!: string;

  /** Its place in the source, counted from 0. */
  @PrimaryColumn('integer')
  position!: number;

  @Column('integer', { nullable: true })
  page!: number | null;

  @Column('text')
  text!: string;
}

export type PassageKey = Pick<PassageEntity, 'sourceId' | 'position'>;
export type PageText = Pick<PassageEntity, 'page' | 'text'>;
