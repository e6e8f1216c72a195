import { Lexer, Marked, type Token } from 'marked';
import cjkFriendly from 'marked-cjk-friendly';

// marked takes quadratic time on unmatched marks and recurses on nesting. Past these limits, which
// no real paragraph or list reaches, text is shown as it was written.
const LONGEST_PARAGRAPH = 10_000;
const MOST_MARKS = 400;
const LONGEST_SECTION = 40_000;
const TOO_DEEP = /^(?:[ \t]*(?:>|[-*+][ \t]|\d{1,9}[.)][ \t])){12}|[ \t]{200}/m;

const off = () => undefined;

const { defaults } = new Marked(cjkFriendly(), {
  gfm: true,
  // In a chat, a line break is meant as one.
  breaks: true,
  // HTML and indented lines stay text. Link definitions and underlined headings are off because
  // they would change text that is already on screen.
  tokenizer: { html: off, tag: off, code: off, def: off, lheading: off },
});

const asWritten = (text: string): Token[] => [{ type: 'text', raw: text, text }];

export const isWithinLimits = (text: string) =>
  text.length <= LONGEST_PARAGRAPH && (text.match(/[*_~[`<]/g)?.length ?? 0) <= MOST_MARKS;

export const inlineTokens = (text: string) =>
  isWithinLimits(text) ? Lexer.lexInline(text, defaults) : asWritten(text);

/** Blocks whose own text is left for `inlineTokens`. */
export const blockTokens = (text: string) =>
  text.length > LONGEST_SECTION || TOO_DEEP.test(text)
    ? asWritten(text)
    : new Lexer(defaults).blockTokens(text);
