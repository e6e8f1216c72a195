import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isLongerThan } from './length.ts';
import { clipAtSentence } from './sentences.ts';

it.each([
  ['Short and unfinished', 20, 'Short and unfinished'],
  ['Knows tides. Uses 3.14 for pi.', 21, 'Knows tides.'],
  ['One. Two. Three.', 9, 'One. Two.'],
  ['Goals: pass\nShaky: neap tides', 20, 'Goals: pass'],
  ['掌握了潮汐。还不会计算周期。', 10, '掌握了潮汐。'],
  ['unbroken', 5, 'unbro'],
])('cuts %j to %i at a sentence or line', (text, max, kept) => {
  expect(clipAtSentence(text, max)).toBe(kept);
});

it('keeps a start of the text that is within the limit', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', '.', ' ', '\n', '。', '”', '🇧🇷') });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 8 }), (text, max) => {
      const kept = clipAtSentence(text, max);
      expect(text.startsWith(kept) && !isLongerThan(kept, max)).toBe(true);
    }),
  );
});
