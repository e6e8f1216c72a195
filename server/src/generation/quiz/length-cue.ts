import { lengthOf, type Question } from '@lorefinch/core';
import { MATHS } from './notation.ts';

const TELLING_RATIO = 1.5;
const TELLING_EXCESS = 15;

const WIDE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const UNSEEN_TEX =
  /\\(?:left|right|text\w*|math\w+|ce|displaystyle|operatorname)\b|\\(?:begin|end)\{\w+\}|\\[()[\],;! ]/g;

/** A command such as `\alpha` or `\frac` draws one sign. */
const asDrawn = (formula: string) =>
  formula
    .replace(UNSEEN_TEX, '')
    .replace(/\\[a-z]+/gi, '#')
    .replace(/[\s${}^_&]/g, '');

/** The room that an option takes on screen, in letters. A CJK character takes that of two. */
function widthOf(option: string): number {
  const seen = option.replace(MATHS, asDrawn).replace(/\*\*|`/g, '');
  return lengthOf(seen) + (seen.match(WIDE)?.length ?? 0);
}

function widthsOf({ options, correctIndex }: Question) {
  const widths = options.map(widthOf);
  const [key = 0] = widths.splice(correctIndex, 1);
  return { key, longestWrong: Math.max(1, ...widths) };
}

export function keyLengthRatio(question: Question): number {
  const { key, longestWrong } = widthsOf(question);
  return key / longestWrong;
}

export function hasLengthCue(question: Question): boolean {
  const { key, longestWrong } = widthsOf(question);
  return key >= longestWrong * TELLING_RATIO && key - longestWrong >= TELLING_EXCESS;
}
