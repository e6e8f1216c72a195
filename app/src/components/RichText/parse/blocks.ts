import type { MarkedToken, Token, Tokens } from 'marked';
import { readableTex } from '../maths/readableTex';
import { directionOf } from './direction';
import { unshield } from './shield';
import { parseSpans } from './spans';
import type { Block, Formula, Span } from './types';

// A longer formula would have to shrink too far to fit a phone's line.
const MOST_SIGNS_IN_LINE = 36;
const SPACED_OPERATOR = / ?[+−=×→] ?/g;

const needsOwnLine = ({ display, tex }: Formula) =>
  display || readableTex(tex).replace(SPACED_OPERATOR, ' + ').length > MOST_SIGNS_IN_LINE;

function trimmed(spans: Span[]): Span[] {
  const filled = spans.map(({ text }) => text.trim() !== '');
  const kept = spans.slice(filled.indexOf(true), filled.lastIndexOf(true) + 1);
  return kept.map((span, index) => {
    const text = index === 0 ? span.text.trimStart() : span.text;
    return { ...span, text: index === kept.length - 1 ? text.trimEnd() : text };
  });
}

/** A paragraph, cut where a formula takes a line of its own. */
export function paragraphBlocks(shielded: string): Block[] {
  const direction = directionOf(shielded);
  const blocks: Block[] = [];
  const pending: Span[] = [];
  const endParagraph = () => {
    const spans = trimmed(pending.splice(0));
    if (spans.length > 0) blocks.push({ kind: 'paragraph', direction, spans });
  };
  for (const span of parseSpans(shielded)) {
    if (span.formula && needsOwnLine(span.formula)) {
      endParagraph();
      blocks.push({ kind: 'formula', formula: span.formula, source: span.text });
    } else if (blocks.length > 0 && pending.length === 0) {
      // The full stop after a formula would otherwise start the next line.
      pending.push({ ...span, text: span.text.replace(/^[.,](?!\S)/, '') });
    } else pending.push(span);
  }
  endParagraph();
  return blocks;
}

function fencedBlock({ lang = '', text, raw }: Tokens.Code, streaming: boolean): Block {
  const language = /^[\w+#-]{0,24}/.exec(lang)?.[0].toLowerCase() ?? '';
  const source = unshield(text);
  if (language !== 'mermaid') return { kind: 'code', language, source };
  const isClosed = /\n *(`{3,}|~{3,})$/.test(raw.trimEnd());
  return { kind: 'diagram', source, streaming: streaming && !isClosed };
}

export const blocksOf = (tokens: Token[], streaming: boolean): Block[] =>
  (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'paragraph':
      case 'text':
        // In a loose list, marked leaves a task's box at the start of its paragraph.
        return paragraphBlocks(
          token.tokens?.[0]?.type === 'checkbox'
            ? token.text.slice(token.tokens[0].raw.length)
            : token.text,
        );
      case 'heading':
        return {
          kind: 'heading',
          direction: directionOf(token.text),
          depth: token.depth,
          spans: parseSpans(token.text),
        };
      case 'blockquote':
        return {
          kind: 'quote',
          direction: directionOf(token.text),
          blocks: blocksOf(token.tokens, streaming),
        };
      case 'list':
        return {
          kind: 'list',
          direction: directionOf(token.raw),
          start: token.ordered ? Number(token.start) : undefined,
          items: token.items.map((item) => ({
            checked: item.checked,
            blocks: blocksOf(item.tokens, streaming),
          })),
        };
      case 'table':
        return {
          kind: 'table',
          direction: directionOf(token.raw),
          align: token.align,
          rows: [token.header, ...token.rows].map((cells) =>
            cells.map(({ text }) => parseSpans(withLineBreaks(text))),
          ),
        };
      case 'code':
        return fencedBlock(token, streaming);
      case 'hr':
        return { kind: 'rule' };
      default:
        return [];
    }
  });

/** `<br>` is the only way to break a line in a cell. In a code span it is meant as written. */
const withLineBreaks = (cell: string) =>
  cell.replace(/(`[^`]*`)|<br ?\/?>/gi, (_, code?: string) => code ?? '\n');
