import { narrowed } from './notation.ts';
import { END, START } from './vocabulary.ts';

const ALPHABETS = [
  'ABCD',
  'abcd',
  '1234',
  'АБВГ',
  'абвг',
  'ΑΒΓΔ',
  'αβγδ',
  'أبجد',
  'אבגד',
  'कखगघ',
  '甲乙丙丁',
  'アイウエ',
  '가나다라',
  '①②③④',
];

/** Ways to write a label. None takes in "1.5", "a.length", "1:2" or "a - b". */
const LABELS = [
  /^(?:\*\*)?(?:Option )?[([]?([\p{L}\d])[)\].](?:\*\*)?\s+/u,
  /^(?:\*\*)?(?:Option )?(\p{L})(?::| [–—])(?:\*\*)?\s+/u,
  /^\(?([\p{Lu}\p{Lo}])(?:[).:、]| - (?=..))\s*/u,
  /^\(?([a-d\d])[)、](?=\p{L})/u,
  /^([①-④])\s*/u,
];

/** The place, from 0, that a label such as "C" or "в" stands for, or -1. */
export function placeOf(label: string): number {
  const letter = narrowed(label);
  return ALPHABETS.find((alphabet) => alphabet.includes(letter))?.indexOf(letter) ?? -1;
}

/** Strips labels only where every option has its own, in order: "E. coli" is no label. */
export function withoutLabels(options: string[]): string[] {
  const stripped = options.map((option, place) => {
    const match = LABELS.map((label) => label.exec(narrowed(option))).find(Boolean);
    return match?.[1] && placeOf(match[1]) === place ? option.slice(match[0].length) : '';
  });
  // In "1. Person", "2. Person" and so on, the numbers are the options.
  return stripped.every(Boolean) && new Set(stripped).size > 1 ? stripped : options;
}

const ARTICLE =
  /(?<=^|[.?!:] )A(?= \p{Ll}{2}| \d)(?! and | or | is )|(?<= )a(?= \p{L}{2})(?! and | or | is )/gu;

/** Whether a text uses this letter as a name, as in "point B" or "triangle ABC". */
export const usesLetter = (text: string, letter: string) =>
  new RegExp(`${START}(?<!°)${letter}${END}|\\b(?=[A-D]{2,4}\\b)[A-D]*${letter}`, 'u').test(
    text.replace(ARTICLE, ''),
  );
