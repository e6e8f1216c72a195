import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { StorablePieces } from './storable-text.ts';
import { ThinkFilter } from './think-filter.ts';
import { withoutUnmarkedReasoning } from './unmarked-reasoning.ts';

const cuts = fc.array(fc.nat(), { maxLength: 40, size: 'max' });

function split(text, places) {
  const ends = [...places.map((place) => place % (text.length + 1)), text.length];
  return ends.sort((a, b) => a - b).map((end, index) => text.slice(ends[index - 1] ?? 0, end));
}

const through = (filter, pieces) => pieces.map((piece) => filter.push(piece));

function withoutThinking(pieces) {
  const filter = new ThinkFilter();
  return through(filter, pieces).join('') + filter.flush();
}

describe('ThinkFilter', () => {
  const nearlyTags = fc.string({ unit: fc.constantFrom('<', '</', 'think', '>', ' ', '\n', 'x') });
  const thought = nearlyTags.filter((text) => !text.includes('</think>'));

  test('leaves the answer alone, wherever the reasoning is split', () => {
    fc.assert(
      fc.property(fc.array(thought, { maxLength: 3 }), nearlyTags, cuts, (thoughts, rest, at) => {
        const reasoning = thoughts.map((text) => `\n<think>${text}</think>\n`).join('');
        expect(withoutThinking(split(`${reasoning}So ${rest}`, at))).toBe(`So ${rest}`);
      }),
      { numRuns: 1000 },
    );
  });

  test.each([
    ['<thead> holds the headings', '<thead> holds the headings'],
    ['<', '<'],
    ['Models reason in `<think>` tags.', 'Models reason in `<think>` tags.'],
    ['</think>\n\nFour.', 'Four.'],
    ['<think>and so on', ''],
  ])('turns %j into %j', (output, answer) => {
    expect(withoutThinking(output.split(''))).toBe(answer);
  });
});

describe('withoutUnmarkedReasoning', () => {
  test.each(['Add them.\n</think>\n\nFour.', 'Use `+` here.</think>Four.'])('mends %j', (text) => {
    expect(withoutUnmarkedReasoning(text)).toBe('Four.');
  });

  test.each([
    'The </think> tag ends it.',
    'It ends at `</think>`, as here.',
    'Like so:\n```\n</think>\n```',
    'A pair: <think>hm</think> and so on.',
    'Four.\n</think>',
  ])('keeps %j', (text) => {
    expect(withoutUnmarkedReasoning(text)).toBe(text);
  });
});

describe('StorablePieces', () => {
  test('keeps any text whole, wherever it is split', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), cuts, (text, at) => {
        expect(through(new StorablePieces(), split(text, at)).join('')).toBe(text);
      }),
    );
  });

  test('gives only pieces that PostgreSQL can store', () => {
    const broken = fc.string({ unit: fc.constantFrom('\0', '\ud83e', '\uddea', 'a') });
    fc.assert(
      fc.property(fc.array(broken), (pieces) => {
        for (const piece of through(new StorablePieces(), pieces)) {
          expect(piece.isWellFormed()).toBe(true);
          expect(piece).not.toContain('\0');
        }
      }),
    );
  });
});
