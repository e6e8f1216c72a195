import type { Citation } from '@lorefinch/core';

const CODE_OR_MATHS = [
  /```[^]*?(?:```|$)|~~~[^]*?(?:~~~|$)|``.+?``|`[^`\n]+`/,
  /\$\$[^]*?\$\$|\\\[[^]*?\\\]|\\\(.*?\\\)/,
  /(?<!\\)\$(?!\s)[^$\n]*[^\s$\\]\$(?!\d)/,
  // An index on a one-letter name, such as a[1][2].
  /(?<![\p{L}\p{M}\p{N}'’°])[a-zA-Z](?:\[\d+\])+/u,
];
const MARK = / ?[[【［](?<numbers>\d+(?: ?[-–,，、;] ?\d+)*)[\]】］](?!\()/;
const MARK_OR_OTHER = new RegExp(
  [...CODE_OR_MATHS, MARK].map(({ source }) => source).join('|'),
  'gu',
);
const LIST_OF_NUMBERS = /\[-?\d+, ?-?\d/;

function passagesNamed(numbers: string, passages: Citation[]): Citation[] {
  return [...numbers.matchAll(/(\d+)(?: ?[-–] ?(\d+))?/g)].flatMap(([, from, to = from]) =>
    passages.filter(({ number }) => number >= Number(from) && number <= Number(to)),
  );
}

/** Those of the passages that the reply cites. */
export function citedIn(reply: string, passages: Citation[] = []): Citation[] {
  if (passages.length === 0) return [];
  const cited = [...reply.matchAll(MARK_OR_OTHER)].flatMap(({ groups }) =>
    passagesNamed(groups?.numbers ?? '', passages),
  );
  return passages.filter((passage) => cited.includes(passage));
}

/** An artefact's text without citation marks, which would lead nowhere there. */
export function withoutCitations(text: string, passages: Citation[] = []): string {
  if (passages.length === 0 || !/\p{L}/u.test(text)) return text;
  // Where the material has intervals or arrays, [1, 3] is likelier one of those.
  const isNotation = (mark: string) =>
    LIST_OF_NUMBERS.test(mark) && passages.some(({ quote }) => LIST_OF_NUMBERS.test(quote));
  return text.replace(MARK_OR_OTHER, (found, numbers: string | undefined) =>
    numbers && passagesNamed(numbers, passages).length > 0 && !isNotation(found) ? '' : found,
  );
}
