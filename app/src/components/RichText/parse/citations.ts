import type { Citation } from '@lorefinch/core';
import { CODE_SPAN, FENCED, shield, unshield } from './shield';

/** What a reply cites. `unknown` stands for a list that hasn't come yet. */
export type Cited = readonly Pick<Citation, 'number'>[] | 'unknown';

// A noncharacter, as in `shield`, sets a true citation apart from any other bracket.
export const TAGGED_CITATION = /\[\uffff(\d+)\]/;

// A bracket that clings to a one-letter name is an index, and one before "(" is a link.
const MARKS =
  /( ?)(?<![\]\\]|(?<![\wÀ-ɏ'’°])[a-zA-Z])((?:[[【［]\d{1,2}(?: ?[-–,，、;] ?\d{1,2}){0,9}[\]】］]){1,10})(?![([])/;
const CODE_OR_MARKS = new RegExp(`${FENCED.source}|${CODE_SPAN.source}|${MARKS.source}`, 'gm');
const HALF_WRITTEN = / ?[[【［][-–\d, ]{0,20}$/;
const STOP = /^$|[\n.,;:!?|*)。、，！？،؟।]/;

function numbersIn(marks: string): number[] {
  const numbers = new Set<number>();
  for (const [, from, to = from] of marks.matchAll(/(\d+)(?: ?[-–] ?(\d+))?/g)) {
    for (let number = Number(from); number <= Number(to); number++) numbers.add(number);
  }
  return [...numbers];
}

function rewriteMarks(shielded: string, cited: Cited, draw: (number: number) => string) {
  if (cited.length === 0) return shielded;
  const known = cited === 'unknown' ? [] : cited.map(({ number }) => number);
  const text = shielded.replace(HALF_WRITTEN, '');

  return text.replace(
    CODE_OR_MARKS,
    (found, _fence, _code, gap: string, marks: string | undefined, start: number) => {
      if (!marks) return found;
      const numbers = numbersIn(marks);
      if (numbers.includes(0)) return found;
      const real = numbers.filter((number) => known.includes(number));
      if (real.length > 0) {
        const drawn = real.map(draw).join('');
        return drawn && (gap && '\u00a0') + drawn;
      }
      // An invented citation stands at a clause's end, where a list or an index seldom does.
      const endsClause = [start - 1, start + found.length].some((at) => STOP.test(text.charAt(at)));
      return gap && endsClause && !marks.includes(',') ? '' : found;
    },
  );
}

/** Tags each mark that names a cited passage, and drops those that were invented. */
export const tagCitations = (shielded: string, cited: Cited) =>
  rewriteMarks(shielded, cited, (number) => `[\uffff${number}]`);

/** A reply's Markdown, for a place where its marks would lead nowhere. */
export const withoutCitations = (markdown: string, cited: Cited) =>
  cited.length === 0 ? markdown : unshield(rewriteMarks(shield(markdown), cited, () => ''));
