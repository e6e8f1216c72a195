import { diagramLines, parseDiagram, type Message } from '@lorefinch/core';
import { outlineOf } from '@/components/Diagram/outline';
import { readableTex } from './maths/readableTex';
import { withoutCitations } from './parse/citations';
import { createParser } from './parse/createParser';
import { wordsOfSpans } from './parse/spans';
import type { Block, Span } from './parse/types';

// A preview or a stopped reply may end in the middle of a formula.
const CUT_FORMULA = /(?:\$\$|\\[([]|(?=\\begin\{)|\$(?=[^$]{0,80}[\\^]))([^$]{1,3000})$/;

const withoutCutFormula = (span: Span): Span =>
  span.code || span.formula
    ? span
    : { text: span.text.replace(CUT_FORMULA, (_, tex: string) => readableTex(tex)) };

const linesOf = (blocks: Block[]) => blocks.map(wordsOf).filter(Boolean).join('\n');

function wordsOf(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return wordsOfSpans(block.spans.map(withoutCutFormula));
    case 'quote':
      return linesOf(block.blocks);
    case 'list':
      return linesOf(block.items.flatMap(({ blocks }) => blocks));
    case 'table':
      return block.rows.map((cells) => cells.map(wordsOfSpans).join(', ')).join('\n');
    case 'formula':
      return readableTex(block.formula.tex);
    case 'code':
      return block.source;
    case 'diagram':
    case 'rule':
      return '';
  }
}

function diagramWords(block: Block): string[] {
  if (block.kind !== 'diagram') return [];
  const diagram = parseDiagram(block.source);
  return diagram ? outlineOf(diagram).map(({ text }) => text) : diagramLines(block.source);
}

/** For one line, where a heading needs a colon to stand apart from what follows it. */
function proseOf(blocks: Block[]): string {
  const prose = blocks.filter(({ kind }) => kind !== 'table');
  const lines = prose.map((block) =>
    block.kind === 'heading' ? wordsOf(block).replace(/[\p{L}\p{N}]$/u, '$&:') : wordsOf(block),
  );
  return lines.filter(Boolean).join('\n').replace(/:$/, '');
}

interface WordsOptions {
  inline?: boolean;
  /** Tables count only when alone, for a place too small to make sense of their cells. */
  prefersProse?: boolean;
}

/** Markdown's words without markup or TeX, a line for each block. Diagrams count only when alone. */
export function plainText(
  markdown: string,
  { prefersProse, ...options }: WordsOptions = {},
): string {
  const blocks = createParser()(markdown, options);
  const prose = prefersProse ? proseOf(blocks) : '';
  return prose || linesOf(blocks) || blocks.flatMap(diagramWords).join('\n');
}

/** The words of a title, an option or a label, in which "1990." or "- 5" starts no list. */
export const phraseWords = (markdown: string) => plainText(markdown, { inline: true });

export const replyWords = (
  { text, citations }: Pick<Message, 'text' | 'citations'>,
  options?: WordsOptions,
) => plainText(withoutCitations(text, citations), options);
