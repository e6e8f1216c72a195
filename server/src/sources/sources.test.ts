import fc from 'fast-check';
import { expect, it } from 'vitest';
import { citedIn, withoutCitations } from './citations.ts';
import { passagesOf } from './passages.ts';
import { LONGEST_PASSAGE, split } from './split.ts';

const PASSAGES = [1, 2, 3, 4].map((number) => ({ number, quote: 'Tides' }));

it('splits any text into short pieces, losing and breaking no character', () => {
  const run = fc
    .tuple(fc.constantFrom('tide ', 'Ebb. ', '\n', '潮。', 'น้ำ', '👩‍🔬', '\u{1d167}'), fc.nat(700))
    .map(([text, count]) => text.repeat(count));
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const pieces = [...split(runs.join(''))];
      expect(pieces.join('')).toBe(runs.join(''));
      expect(pieces.every((piece) => piece.length <= LONGEST_PASSAGE && piece.isWellFormed())).toBe(
        true,
      );
    }),
  );
});

it('never joins two pages', async () => {
  const pages = [
    { page: 1, text: 'High' },
    { page: 2, text: ' ' },
    { page: 3, text: 'water' },
  ];
  expect((await passagesOf(pages)).passages).toEqual([pages[0], pages[2]]);
});

it.each([
  ['So [2][1], and again[1].', [1, 2]],
  ['So [1, 3].', [1, 3]],
  ['So [2-4].', [2, 3, 4]],
  ['是的【1】。潮[2]', [1, 2]],
  ['It costs $5 [1] or $6.', [1]],
  ['So [0] and [9].', []],
  ['Take a[1][2], `list[2]`, $x \\in [1, 3]$ or [4](https://example.org).', []],
  ['```js\nlist[1]\n```\n$$\n[2]\n$$\nSo [3].', [3]],
])('finds what %j cites', (reply, numbers) => {
  expect(citedIn(reply, PASSAGES).map(({ number }) => number)).toEqual(numbers);
});

it('takes citation marks out of an artefact, but leaves notation', () => {
  expect(withoutCitations('Ebb [1][2], then `flow[1]` [1, 3].', PASSAGES)).toBe(
    'Ebb, then `flow[1]`.',
  );
  expect(withoutCitations('[1, 3]', PASSAGES)).toBe('[1, 3]');
  expect(withoutCitations('Sort [1, 3].', [{ number: 1, quote: 'Take [5, 2]' }])).toBe(
    'Sort [1, 3].',
  );
});
