import { escapeText } from 'entities/escape';
import { createParser } from '@/components/RichText/parse/createParser';
import type { Block, Direction, Formula, Span } from '@/components/RichText/parse/types';

const MARK_TAGS = [
  ['code', 'code'],
  ['bold', 'b'],
  ['italic', 'i'],
  ['struck', 's'],
] as const;

const tag = (name: string, html: string, attributes = '') =>
  `<${name}${attributes}>${html}</${name}>`;

const dir = (direction: Direction) => (direction === 'rtl' ? ' dir="rtl"' : '');

/** Anki's MathJax knows only these delimiters. */
const formulaHtml = ({ tex, display }: Formula) =>
  escapeText(display ? `\\[${tex}\\]` : `\\(${tex}\\)`);

function textHtml(text: string): string {
  const html = escapeText(text).replaceAll('\n', '<br>');
  return /\t| {2}/.test(text) ? tag('span', html, ' style="white-space:pre-wrap"') : html;
}

function spanHtml(span: Span): string {
  const { text, formula, href } = span;
  if (formula) return formulaHtml(formula);
  return MARK_TAGS.reduce(
    (html, [mark, name]) => (span[mark] ? tag(name, html) : html),
    textHtml(href && !href.endsWith(text) ? `${text} (${href})` : text),
  );
}

const spansHtml = (spans: Span[]) => spans.map(spanHtml).join('');
const blocksHtml = (blocks: Block[]) => blocks.map(blockHtml).join('');

/** A lone paragraph needs no tag, which keeps the usual field as plain as one typed in Anki. */
function contentHtml(blocks: Block[]): string {
  const [first] = blocks;
  const isPlain = blocks.length === 1 && first?.kind === 'paragraph' && first.direction === 'ltr';
  return isPlain ? spansHtml(first.spans) : blocksHtml(blocks);
}

const rowHtml = (cells: Span[][], index: number) =>
  tag('tr', cells.map((cell) => tag(index === 0 ? 'th' : 'td', spansHtml(cell))).join(''));

function blockHtml(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
      return tag('p', spansHtml(block.spans), dir(block.direction));
    case 'heading':
      return tag('h3', spansHtml(block.spans), dir(block.direction));
    case 'quote':
      return tag('blockquote', blocksHtml(block.blocks), dir(block.direction));
    case 'list': {
      const items = block.items.map(({ blocks }) => tag('li', contentHtml(blocks))).join('');
      return block.start === undefined
        ? tag('ul', items, dir(block.direction))
        : tag('ol', items, ` start="${block.start}"${dir(block.direction)}`);
    }
    case 'table':
      return tag('table', block.rows.map(rowHtml).join(''), dir(block.direction));
    case 'formula':
      return formulaHtml(block.formula);
    case 'code':
    case 'diagram':
      return tag('pre', textHtml(block.source), ' style="text-align:left"');
    case 'rule':
      return '<hr>';
  }
}

/** A side of a card as HTML that reads as it does in the app. */
export const fieldHtml = (side: string) => contentHtml(createParser()(side, { inline: true }));
