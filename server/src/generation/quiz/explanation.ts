import { QUIZ_OPTIONS, type Question } from '@lorefinch/core';
import { placeOf, usesLetter } from './labels.ts';
import { CODE, MATHS, narrowed } from './notation.ts';
import {
  AND,
  ANSWER,
  END,
  FAULT,
  IS,
  LINK,
  OPTION,
  ORDINALS,
  SPACED_LETTERS,
  START,
  VERDICT,
} from './vocabulary.ts';

/** A stretch of the explanation that stands for the option at `place`. */
interface Mention {
  start: number;
  end: number;
  place: number;
  /** The word to keep before the option's text. */
  noun?: string;
  /** How many options it stands for, from `place` on. */
  count?: number;
}

const pattern = (source: string) => new RegExp(source, 'dgu');

/** Not the B of "B12", "B-cell" or "B's", nor the C of "C++" or "C. elegans". */
const label = (letters: string) =>
  String.raw`(?:\([${letters}]\)|["“'][${letters}]["”']|${START}[${letters}]${END}(?![-'’+#=/]|[.,]\d|\. [a-z]))`;
const SEPARATOR = String.raw`(?: *[,、/&] *(?:${AND} +)?| *${AND} *)`;
const listOf = (one: string) => `(?<labels>${one}(?:${SEPARATOR}${one}){0,3})`;

const CAPITAL = label('A-DА-Г');
const ENDS_PHRASE = String.raw`(?= *(?:[^${SPACED_LETTERS}\d ]|$)| +(?:${IS}|${AND}|${LINK}|${FAULT}|${VERDICT})${END})`;
/** A small "a" or "в" is more often a word. */
const LETTER = `(?:${label('A-Db-dА-Гбгأبجد')}|${label('aав')}${ENDS_PHRASE})`;
const CLAUSE_START = String.raw`(?<=(?:^|[.;:,!?\n。、—–]|${START}(?:${LINK}|${AND})) {0,4})(?<!${START}\p{Lu}${SEPARATOR})`;
const JUDGED = String.raw` *(?:${IS} *(?:[${SPACED_LETTERS}]{1,5} ){0,2}|[都均])?(?:${VERDICT}|${FAULT}|${ANSWER})${END}`;

/** "Option B", "B选项": labels whatever else the letter may name. */
const WITH_NOUN = [
  pattern(`${START}(?:${OPTION}|${ANSWER}) *${listOf(LETTER)}`),
  pattern(`${listOf(CAPITAL)} ?(?:[选選]?[项項]|번|seçene|şık)`),
];
/** "Option 2", "2번" */
const BY_NUMBER = [
  pattern(`${START}${OPTION} *#?${listOf(label('1-4'))}`),
  pattern(`${listOf(label('1-4'))}번(?=[은이])`),
];
/** "B is right", "the answer is B", "unlike (C)" */
const BARE = [
  pattern(`(?=${CAPITAL})${CLAUSE_START}${listOf(CAPITAL)}(?=\\)?${JUDGED})`),
  pattern(
    `${START}(?:${ANSWER}|${OPTION}|${VERDICT})(?: one)? *(?:${IS}:?|[:—]) *(?:la |a )?${listOf(CAPITAL)}${ENDS_PHRASE}`,
  ),
  pattern(`(?:故|应|應)[选選]${listOf(CAPITAL)}`),
  pattern(`(?=\\()${CLAUSE_START}${listOf(String.raw`\([A-D]\)`)}`),
  pattern(`${listOf(String.raw`\([a-d]\)`)}(?=${JUDGED})`),
];
/** "…, while D needs oxygen": a label only in an explanation that is known to use them. */
const OPENING_CLAUSE = [
  pattern(
    String.raw`(?=${CAPITAL})${CLAUSE_START}(?![AАВ] (?!(?:${IS}|${AND}|would|has|does)${END}))${listOf(CAPITAL)}(?! (?:cell|lymph|vitamin|major|minor))`,
  ),
];
/** "The second option", but not "the first choice for treating asthma". */
const BY_PLACE = ORDINALS.map((ordinal) =>
  pattern(
    `${START}${ordinal} ?(?<noun>${OPTION}|answer|Antwort|[项項](?=${JUDGED})|one(?=${JUDGED}))${END}(?! (?:for|of|in|to|de|para|pour|per|für|для) )`,
  ),
);
/** "Insulin is the first choice" speaks of what is preferred. */
const PREFERENCE = /(?<!answer) (?:is|are|was|as|remains) (?:the|a) (?:first|second|last) choice/g;
const RUN_OF_OPTIONS =
  /\b(first|last) (two|three) (options|choices|answers)\b(?! (?:for|of|in|to) )/g;
const LABEL_IN_LIST = pattern(
  String.raw`[("“']?${START}(?<letter>[A-Da-d1-4А-Га-гأبجد])${END}[)"”']?`,
);
/** Spares most explanations the large patterns above. */
const MAY_MENTION = new RegExp(
  `${START}[A-DА-Г]${END}|\\([a-d]\\)|${OPTION}|${ANSWER}|[项項번]| one `,
  'u',
);

function labelsIn(
  text: string,
  patterns: RegExp[],
  isName: (letter: string) => boolean,
): Mention[] {
  return patterns
    .flatMap((each) => [...text.matchAll(each)])
    .flatMap(({ indices }) => {
      const [from, to] = indices?.groups?.labels ?? [0, 0];
      return [...text.slice(from, to).matchAll(LABEL_IN_LIST)].flatMap(
        ({ 0: written, 1: letter = '', index }) =>
          isName(letter)
            ? []
            : { start: from + index, end: from + index + written.length, place: placeOf(letter) },
      );
    });
}

/** An option's text beside its own label, as in "Tin (B)" or "B) Tin". */
function labelledOptionsIn(
  text: string,
  options: string[],
  isName: (letter: string) => boolean,
): Mention[] {
  return [...text.matchAll(/ \(([A-D])\)|(?<![\w(])([A-D])\) /g)].flatMap(
    ({ 0: written, 1: trailing, 2: leading = '', index }) => {
      const letter = trailing ?? leading;
      const place = placeOf(letter);
      const option = options[place] ?? '';
      const start = trailing ? index - option.length : index;
      const end = start + written.length + option.length;
      const isBeside = text.slice(start, end).toLowerCase().includes(option.toLowerCase());
      const splitsWord = /[A-Za-z\d]/.test(text.charAt(start - 1) + text.charAt(end));
      return isBeside && !splitsWord && !isName(letter) ? { start, end, place } : [];
    },
  );
}

const runsIn = (text: string): Mention[] =>
  [...text.matchAll(RUN_OF_OPTIONS)].map(({ 0: written, 1: side, 2: size, 3: noun, index }) => {
    const count = size === 'two' ? 2 : 3;
    const place = side === 'first' ? 0 : QUIZ_OPTIONS - count;
    return { start: index, end: index + written.length, place, count, noun };
  });

function mentionsIn({ prompt, options, explanation }: Question): Mention[] {
  const hide = (span: string) => '\ufffc'.repeat(span.length);
  // Each replacement keeps the length, so that places in `text` are places in the explanation.
  const text = narrowed(explanation)
    .replace(CODE, hide)
    .replace(MATHS, hide)
    .replace(PREFERENCE, hide)
    .replaceAll('*', ' ');
  if (!MAY_MENTION.test(text)) return [];

  const isInOptions = (letter: string) => options.some((option) => usesLetter(option, letter));
  const isInQuestion = (letter: string) => usesLetter(prompt, letter) || isInOptions(letter);

  const byLetter = [
    ...labelsIn(text, WITH_NOUN, (letter) =>
      options.some((option) => option.replace(/^Option /, '') === letter),
    ),
    ...labelsIn(text, BARE, isInQuestion),
    ...labelledOptionsIn(text, options, isInQuestion),
  ];
  return [
    ...byLetter,
    ...(byLetter.length > 0 ? labelsIn(text, OPENING_CLAUSE, isInQuestion) : []),
    ...labelsIn(text, BY_NUMBER, (digit) => options.includes(digit)),
    ...runsIn(text),
    ...BY_PLACE.flatMap((each, place) =>
      [...text.matchAll(each)].map(({ 0: written, index, groups }) => ({
        start: index,
        end: index + written.length,
        place,
        noun: groups?.noun,
      })),
    ),
  ];
}

/** How much of what follows a label only says the option again, as in "B (Tin)" or "B) Tin". */
function echoLength(after: string, option: string): number {
  const echo = [` (${option})`, `（${option}）`, `) ${option}`, ` ${option}`].find(
    (form) =>
      after.toLowerCase().startsWith(form.toLowerCase()) &&
      !/[\p{L}\d]/u.test(after.charAt(form.length)),
  );
  return echo?.length ?? 0;
}

/** The explanation with each option that it names by letter or place named by its text instead. */
export function withOptionsNamed(question: Question): string {
  const { explanation, options } = question;
  let text = '';
  let at = 0;
  for (const { start, end, place, noun, count = 1 } of mentionsIn(question).sort(
    (a, b) => a.start - b.start,
  )) {
    const option = options[place];
    if (start < at || option === undefined) continue;
    const named = options.slice(place, place + count).join('”, “');
    text += `${explanation.slice(at, start)}${noun ? `${noun} ` : ''}“${named}”`;
    at = end + echoLength(explanation.slice(end), option);
  }
  return text + explanation.slice(at);
}
