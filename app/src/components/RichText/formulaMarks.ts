import type { Span } from './parse/types';

const OPENING = /[([“‘]{1,3}$/;
const CLOSING = /^[,.;:!?)\]”’]{1,3}/;

const marksOf = (span: Span | undefined, marks: RegExp) =>
  !span || span.formula || span.code || span.citation ? '' : (marks.exec(span.text)?.[0] ?? '');

/** Hands each formula the punctuation that touches it, so that the two can share a line. */
export const withFormulaMarks = (spans: Span[]) =>
  spans.map((span, index): Span & { opening?: string; closing?: string } => {
    const [previous, next] = [spans[index - 1], spans[index + 1]];
    if (span.formula) {
      return { ...span, opening: marksOf(previous, OPENING), closing: marksOf(next, CLOSING) };
    }
    const start = previous?.formula ? marksOf(span, CLOSING).length : 0;
    const end = span.text.length - (next?.formula ? marksOf(span, OPENING).length : 0);
    return { ...span, text: span.text.slice(start, end) };
  });
