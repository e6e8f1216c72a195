import { CITATION_MARKS, citedNumbers, standsAsCitation, type Citation } from '@lorefinch/core';

const CODE_OR_MATHS = [
  /```[^]*?(?:```|$)|~~~[^]*?(?:~~~|$)|``.+?``|`[^`\n]+`/,
  /\$\$[^]*?\$\$|\\\[[^]*?\\\]|\\\(.*?\\\)/,
  /(?<!\\)\$(?!\s)[^$\n]*[^\s$\\]\$(?!\d)/,
];
const MARK_OR_OTHER = new RegExp(
  [...CODE_OR_MATHS, CITATION_MARKS].map(({ source }) => source).join('|'),
  'gu',
);
const LIST_OF_NUMBERS = /\[-?\d+, ?-?\d/;

const marksIn = (text: string) =>
  [...text.matchAll(MARK_OR_OTHER)].flatMap(([, , marks]) => marks ?? []);

const dropMarks = (text: string, isUnwanted: (found: string, start: number) => boolean) =>
  text.replace(MARK_OR_OTHER, (found, _gap, marks: string | undefined, start: number) =>
    marks && isUnwanted(found, start) ? '' : found,
  );

function passagesNamed(marks: string[], passages: Citation[]): Citation[] {
  const numbers = marks.flatMap(citedNumbers);
  return passages.filter(({ number }) => numbers.includes(number));
}

/** Those of the passages that the reply cites. */
export const citedIn = (reply: string, passages: Citation[] = []): Citation[] =>
  passages.length === 0 ? [] : passagesNamed(marksIn(reply), passages);

/** A reply without the marks that name no passage. */
export function withoutInvented(reply: string, passages: Citation[] = []): string {
  if (passages.length === 0) return reply;
  return dropMarks(
    reply,
    (found, start) =>
      passagesNamed([found], passages).length === 0 && standsAsCitation(reply, found, start),
  );
}

/** An artefact's text without citation marks, which would lead nowhere there. */
export function withoutCitations(text: string, passages: Citation[] = []): string {
  if (passages.length === 0 || !/\p{L}/u.test(text)) return text;
  // Where the material has intervals or arrays, [1, 3] is likelier one of those.
  const isNotation = (mark: string) =>
    LIST_OF_NUMBERS.test(mark) && passages.some(({ quote }) => LIST_OF_NUMBERS.test(quote));
  return dropMarks(
    text,
    (found) => passagesNamed([found], passages).length > 0 && !isNotation(found),
  );
}
