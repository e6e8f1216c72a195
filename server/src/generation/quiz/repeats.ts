import { QUIZ_OPTIONS, type Question } from '@lorefinch/core';
import { asRead } from './notation.ts';

const STEM_LENGTH = 4;
/** The share of words that makes a rewording, where the key and all the options are the same. */
const MOST_WORDS = 0.7;

/** Scripts that are written without spaces are compared character by character. */
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]|[\p{sc=Latin}\p{M}]+|[\p{L}\p{M}]+/gu;
const FIGURE = /\p{N}+(?:[.,]\d+)*|[\p{Sm}*/^%]|(?<!\p{L}{2})-|\\[a-z]+/gu;
const NAME = /(?<=[\p{L},] )\p{Lu}[\p{L}\p{M}]*|(?<=["“«「`])[^"“”«»「」`]+(?=["”»」`])/gu;

const keyOf = ({ options, correctIndex }: Question) => asRead(options[correctIndex] ?? '');
const bare = (prompt: string) => asRead(prompt).replace(/\s|[¿?.。؟:]+$|^¿/g, '');
const figuresOf = (text: string) => asRead(text).match(FIGURE)?.sort().join(' ');

const stemsOf = (text: string) =>
  new Set(
    asRead(text)
      .toLowerCase()
      .match(WORD)
      ?.map((word) => word.slice(0, STEM_LENGTH)),
  );

/** How much of the shorter text's wording is in the longer, and the other way round. */
function overlap(a: string, b: string) {
  const [ours, theirs] = [stemsOf(a), stemsOf(b)];
  const shared = [...ours].filter((stem) => theirs.has(stem)).length;
  return {
    ofShorter: shared / Math.max(1, Math.min(ours.size, theirs.size)),
    ofLonger: shared / Math.max(1, ours.size, theirs.size),
  };
}

const namesMoreThan = (a: string, b: string) =>
  a.match(NAME)?.some((name) => !b.toLowerCase().includes(name.toLowerCase())) ?? false;

/** One frame with other numbers or names in it, as in a drill, makes another question. */
const differInParticulars = (a: string, b: string) =>
  figuresOf(a) !== figuresOf(b) || (namesMoreThan(a, b) && namesMoreThan(b, a));

export const hasSamePrompt = (a: Question, b: Question) => bare(a.prompt) === bare(b.prompt);

export function isRepeat(a: Question, b: Question): boolean {
  const theirOptions = b.options.map(asRead);
  const sharedOptions = a.options.filter((option) => theirOptions.includes(asRead(option))).length;
  const hasSameKey = keyOf(a) === keyOf(b);
  // "Which statement is true?" can head any number of questions.
  if (hasSamePrompt(a, b))
    return hasSameKey || sharedOptions > 1 || overlap(keyOf(a), keyOf(b)).ofShorter >= MOST_WORDS;

  if (!hasSameKey || differInParticulars(a.prompt, b.prompt)) return false;
  const { ofShorter, ofLonger } = overlap(a.prompt, b.prompt);
  return sharedOptions === QUIZ_OPTIONS
    ? ofShorter >= MOST_WORDS
    : ofShorter === 1 && ofLonger >= MOST_WORDS;
}
