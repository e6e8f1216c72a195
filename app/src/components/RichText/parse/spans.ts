import { decodeHTMLStrict } from 'entities/decode';
import type { MarkedToken, Token } from 'marked';
import { readableTex } from '../maths/readableTex';
import { TAGGED_CITATION } from './citations';
import { inlineTokens } from './lexer';
import { formulaOf, SHIELDED_FORMULA, unshield } from './shield';
import type { Marks, Span } from './types';

const WEB_ADDRESS = /^https?:\/\/\S+$/i;

// Most text has no entity, and so never needs their table unpacked.
const decoded = (text: string) => unshield(text.includes('&') ? decodeHTMLStrict(text) : text);

const proseSpans = (text: string, marks: Marks): Span[] =>
  text.split(TAGGED_CITATION).flatMap((piece, index) => {
    if (index % 2 === 1) return { text: piece, citation: Number(piece) };
    return piece ? { ...marks, text: decoded(piece) } : [];
  });

const textSpans = (text: string, marks: Marks): Span[] =>
  text.split(SHIELDED_FORMULA).flatMap((piece, index) => {
    if (index % 2 === 0) return proseSpans(piece, marks);
    const source = unshield(piece);
    return { ...marks, text: source, formula: formulaOf(source) };
  });

const flatten = (tokens: Token[], marks: Marks): Span[] =>
  (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return flatten(token.tokens, { ...marks, bold: true });
      case 'em':
        return flatten(token.tokens, { ...marks, italic: true });
      case 'del':
        return flatten(token.tokens, { ...marks, struck: true });
      case 'link': {
        const href = decoded(token.href);
        return flatten(token.tokens, WEB_ADDRESS.test(href) ? { ...marks, href } : marks);
      }
      case 'codespan':
        return { ...marks, code: true, text: unshield(token.text) };
      case 'br':
        return { text: '\n' };
      default:
        return textSpans('text' in token ? token.text : token.raw, marks);
    }
  });

export const parseSpans = (shielded: string) => flatten(inlineTokens(shielded), {});

export const wordsOfSpans = (spans: Span[]) =>
  spans.map(({ text, formula }) => (formula ? readableTex(formula.tex) : text)).join('');
