import type { Formula } from './types';

// Markdown would read TeX's `_`, `*`, `\` and `|` as its own. So before parsing they are swapped
// for Unicode noncharacters, which are set aside for a program's own use, and afterwards back.
const SYNTAX = '\\`*_[]()<>|~&$!#:@.\n';
const FIRST_STAND_IN = 0xfdd0;
const STAND_INS = /[\ufdd0-\ufdef]/g;
const FORMULA_START = '\ufdee';
const FORMULA_END = '\ufdef';

export const SHIELDED_FORMULA = /\ufdee([^\ufdee\ufdef]*)\ufdef/;

/** A fenced block, up to its closing fence or else the end of the text. */
export const FENCED =
  /^[ \t>]*(?:[-*+] |\d+[.)] )?(`{3,}(?!`)|~{3,}(?!~))[^`\n]*$[^]*?(?:^[ \t>]*\1[`~]*[ \t]*$|(?![^]))/m;

export const CODE_SPAN = /(``[^`\n].{0,500}?``|`[^`\n]{1,500}`)/;

const LANDMARK = [
  FENCED,
  CODE_SPAN,
  /(\$\$?|\\[([]|\\ce\{|\\begin\{[a-zA-Z]{1,20}\*?\})/,
  /\\./,
  // "2*3*4" and "~5 to ~10" are arithmetic, not emphasis.
  /((?<=[a-zA-Z\d)])\*(?=[a-zA-Z\d(])|(?<!~)~(?!~))/,
]
  .map(({ source }) => source)
  .join('|');

const LONGEST_FORMULA = 3000;
const CLOSERS: Record<string, string> = { '\\(': '\\)', '\\[': '\\]', '\\ce{': '}' };
const TEX_SIGN = /[\\^_=]/;

const hide = (text: string) =>
  text.replace(/[^a-z\d ]/gi, (sign) =>
    SYNTAX.includes(sign) ? String.fromCharCode(FIRST_STAND_IN + SYNTAX.indexOf(sign)) : sign,
  );

export const unshield = (text: string) =>
  text.replace(STAND_INS, (standIn) => SYNTAX[standIn.charCodeAt(0) - FIRST_STAND_IN] ?? '');

/** Tells `$x$` from the words between two prices. */
function isMaths(before: string, body: string, after: string) {
  if (/[\n`]/.test(body) || /\d/.test(after)) return false;
  if (/[a-z\d]/i.test(before)) return /^[\\^_{]/.test(body);
  if (body.startsWith(' ')) return body.endsWith(' ') && /[\\^_=+<>]|^ [a-z] $/i.test(body);
  if (body.endsWith(' ') || /^[,;)/*]/.test(body)) return false;
  if (!/^\d/.test(body) || TEX_SIGN.test(body)) return true;
  return !/[a-z\\]/i.test(after) && !/^[\d.,]+\S* \(?[a-z]{2}|\*\*|[-–/(]$/i.test(body);
}

/** What an opening delimiter starts: a formula, the source of an unfinished one, or nothing. */
function readFormula(text: string, start: number, opener: string) {
  const ahead = text.slice(start + opener.length, start + LONGEST_FORMULA);
  const mayHoldBlankLines = ahead.startsWith('\n') && opener !== '$';
  const [paragraph = ''] = ahead.split('\n\n', 1);
  const reach = mayHoldBlankLines ? ahead : paragraph;
  const closer = CLOSERS[opener] ?? opener.replace('begin', 'end');
  const skipped = closer === '}' ? /\{[^{}]*\}/g : /\\[\\$]/g;
  const end = reach.replace(skipped, ({ length }) => ' '.repeat(length)).indexOf(closer);
  const body = reach.slice(0, Math.max(end, 0));

  if (
    body.trim() &&
    (opener !== '$' || isMaths(text.charAt(start - 1), body, reach.charAt(end + 1)))
  )
    return { source: opener + body + closer, closed: true };
  if (!opener.startsWith('$')) return { source: opener + paragraph, closed: false };
  const [rest = ''] = paragraph.split(opener === '$' ? /[\n$`|]/ : /[$`]/, 1);
  const isTex = /\\[a-z]|\^|_\{/i.test(rest) && !rest.includes('**') && !/\\[([]/.test(rest);
  return { source: isTex ? opener + rest : opener, closed: false };
}

/** Hides from Markdown what only looks like it: formulas, bars in code spans, and arithmetic. */
export function shield(markdown: string): string {
  const text = markdown.replace(STAND_INS, '').replace(/\r\n?/g, '\n');
  const landmarks = new RegExp(LANDMARK, 'gm');
  let shielded = '';
  let done = 0;
  for (let match = landmarks.exec(text); match; match = landmarks.exec(text)) {
    const [found, , codeTicks, opener, arithmetic] = match;
    shielded += text.slice(done, match.index);
    if (opener) {
      const { source, closed } = readFormula(text, match.index, opener);
      shielded += closed ? FORMULA_START + hide(source) + FORMULA_END : hide(source);
      landmarks.lastIndex = match.index + source.length;
    } else if (codeTicks) shielded += found.replace(/(?<!\\)\|/g, hide);
    else shielded += arithmetic ? hide(found) : found;
    done = landmarks.lastIndex;
  }
  return shielded + text.slice(done);
}

export function formulaOf(source: string): Formula {
  // In a block quote, each further line of a formula starts with the quote's mark.
  const bare = /\n(?! *>)/.test(source) ? source : source.replace(/\n[ >]+/g, '\n');
  if (bare.startsWith('\\begin')) return { tex: bare, display: true };
  if (bare.startsWith('\\ce')) return { tex: bare, display: false };
  const edge = /^\$[^$]/.test(bare) ? 1 : 2;
  return { tex: bare.slice(edge, -edge).trim(), display: /^(\$\$|\\\[)/.test(bare) };
}
