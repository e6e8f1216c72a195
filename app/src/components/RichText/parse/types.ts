export interface Marks {
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  href?: string;
}

export interface Formula {
  tex: string;
  display: boolean;
}

/** A stretch of one look. For a formula, `text` is its source with the delimiters. */
export interface Span extends Marks {
  text: string;
  formula?: Formula;
  /** The number of a cited passage. */
  citation?: number;
}

export type Direction = 'ltr' | 'rtl';

export interface ListBlock {
  kind: 'list';
  direction: Direction;
  /** The first number. A list without one has bullets. */
  start?: number;
  items: { checked?: boolean; blocks: Block[] }[];
}

export interface TableBlock {
  kind: 'table';
  direction: Direction;
  align: ('left' | 'center' | 'right' | null)[];
  /** The header comes first. */
  rows: Span[][][];
}

export type Block =
  | { kind: 'paragraph'; direction: Direction; spans: Span[] }
  | { kind: 'heading'; direction: Direction; spans: Span[]; depth: number }
  | { kind: 'quote'; direction: Direction; blocks: Block[] }
  | { kind: 'formula'; formula: Formula; source: string }
  | { kind: 'code'; language: string; source: string }
  | { kind: 'diagram'; source: string; streaming: boolean }
  | { kind: 'rule' }
  | ListBlock
  | TableBlock;
