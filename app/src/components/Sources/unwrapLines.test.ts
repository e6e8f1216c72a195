import { expect, it } from 'vitest';
import { unwrapLines } from './unwrapLines';

const FULL = 'A river runs fastest on the outside of a bend, so it cuts';

it.each([
  [`Meanders\n${FULL}\ninto that bank.\nOxbows`, `Meanders\n${FULL} into that bank.\nOxbows`],
  [`${FULL} a steep-\nsided cliff.`, `${FULL} a steep-sided cliff.`],
])('joins what the margin broke in %j', (text, joined) => expect(unwrapLines(text)).toBe(joined));

it.each([`${FULL}\n\nDeltas`, `${FULL}\n• cliffs`, `${FULL}\n2. pools`, 'x = 1\ny = 2', ''])(
  'keeps the breaks that were meant in %j',
  (text) => expect(unwrapLines(text)).toBe(text),
);
