import { foldForSearch } from '@lorefinch/core';

const scripts = (...names: string[]) => names.map((name) => `\\p{scx=${name}}`).join('');

const IDEOGRAPHIC = scripts('Han', 'Hiragana', 'Katakana');
const UNSPACED = IDEOGRAPHIC + scripts('Thai', 'Lao', 'Khmer', 'Myanmar');

const LETTERS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const SAME_SPACING = new RegExp(`(?<unspaced>[${UNSPACED}]+)|[^${UNSPACED}]+`, 'gu');
const SYLLABIC = new RegExp(`[${IDEOGRAPHIC}${scripts('Hangul', 'Ethiopic')}]`, 'u');
const ALPHABETIC = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Armenian}\p{sc=Georgian}]/u;
const IDEOGRAPH = /\p{sc=Han}/gu;
const NUMBER = /^\p{N}+$/u;
/** Soft hyphens and joiners, which sit unseen inside a word. */
const INVISIBLE = /\u00ad|\p{Join_Control}/gu;

const LONGEST_WORD = 48;
const FRAGMENT_MARK = '~';

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

export const isFragment = (term: string) => term.startsWith(FRAGMENT_MARK);

/** The more that one letter of a script says, the fewer make a stem. */
function fragmentLength(text: string): number {
  if (ALPHABETIC.test(text)) return 4;
  return SYLLABIC.test(text) ? 2 : 3;
}

function fragmentsOf(text: string): string[] {
  const letters = Array.from(text);
  const length = fragmentLength(text);
  return letters
    .slice(length - 1)
    .map((_last, start) => FRAGMENT_MARK + letters.slice(start, start + length).join(''));
}

const asWord = (text: string) => Array.from(foldForSearch(text)).slice(0, LONGEST_WORD).join('');

function spacedTerms(run: string): string[] {
  const word = asWord(run);
  return NUMBER.test(word) ? [word] : [word, ...fragmentsOf(`_${word}_`)];
}

// Words are found before folding, which respells some Thai vowels out of the dictionary.
const unspacedTerms = (run: string) => [
  ...Array.from(segmenter.segment(run), ({ segment }) => asWord(segment)),
  ...fragmentsOf(foldForSearch(run)),
  ...(run.match(IDEOGRAPH) ?? []).map((ideograph) => FRAGMENT_MARK + ideograph),
];

const termsOfRun = (letters: string) =>
  [...letters.matchAll(SAME_SPACING)].flatMap(({ 0: run, groups }) =>
    groups?.unspaced ? unspacedTerms(run) : spacedTerms(run),
  );

/**
 * A short text's words, and their overlapping fragments, by which an inflected form or part of a
 * compound is found in any language. `known` saves working out a word that an earlier text had.
 */
export function termsOf(text: string, known = new Map<string, string[]>()): string[] {
  const terms: string[] = [];
  for (const run of text.replace(INVISIBLE, '').match(LETTERS) ?? []) {
    const ofRun = known.get(run) ?? termsOfRun(run);
    known.set(run, ofRun);
    terms.push(...ofRun);
  }
  return terms;
}
