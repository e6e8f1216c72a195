import { CITATION_MARKS, citedNumbers, standsAsCitation, type Citation } from '@lorefinch/core';
import { CODE_SPAN, FENCED, shield, unshield } from './shield';

/** What a reply cites. `unknown` stands for a list that hasn't come yet. */
export type Cited = readonly Pick<Citation, 'number'>[] | 'unknown';

// A noncharacter, as in `shield`, sets a true citation apart from any other bracket.
export const TAGGED_CITATION = /\[\uffff(\d+)\]/;

const CODE_OR_MARKS = new RegExp(
  `${FENCED.source}|${CODE_SPAN.source}|${CITATION_MARKS.source}`,
  'gm',
);
const HALF_WRITTEN = / ?[[【［][-–\d, ]{0,20}$/;

function rewriteMarks(shielded: string, cited: Cited, draw: (number: number) => string) {
  if (cited.length === 0) return shielded;
  const known = cited === 'unknown' ? [] : cited.map(({ number }) => number);
  const text = shielded.replace(HALF_WRITTEN, '');

  return text.replace(
    CODE_OR_MARKS,
    (found, _fence, _code, gap: string, marks: string | undefined, start: number) => {
      if (!marks) return found;
      const real = citedNumbers(marks).filter((number) => known.includes(number));
      if (real.length > 0) {
        const drawn = real.map(draw).join('');
        return drawn && (gap && '\u00a0') + drawn;
      }
      return standsAsCitation(text, found, start) ? '' : found;
    },
  );
}

/** Tags each mark that names a cited passage, and drops those that were invented. */
export const tagCitations = (shielded: string, cited: Cited) =>
  rewriteMarks(shielded, cited, (number) => `[\uffff${number}]`);

/** A reply's Markdown, for a place where its marks would lead nowhere. */
export const withoutCitations = (markdown: string, cited: Cited) =>
  cited.length === 0 ? markdown : unshield(rewriteMarks(shield(markdown), cited, () => ''));
