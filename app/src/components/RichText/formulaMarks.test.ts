import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withFormulaMarks } from './formulaMarks';

const X = { text: '$x$', formula: { tex: 'x', display: false } };

const piecesOf = (spans) =>
  withFormulaMarks(spans).map(({ opening = '', text, closing = '' }) => opening + text + closing);

it('keeps brackets and commas with their formula', () => {
  const spans = [{ text: 'Length (' }, X, { text: '), or ' }, X, { text: '.y', code: true }];
  expect(piecesOf(spans)).toEqual(['Length ', '($x$),', ' or ', '$x$', '.y']);
});

it('loses and repeats nothing', () => {
  const words = fc.record({ text: fc.string({ unit: fc.constantFrom(...'(),. a') }) });
  fc.assert(
    fc.property(fc.array(fc.oneof(words, fc.constant(X))), (spans) => {
      expect(piecesOf(spans).join('')).toBe(spans.map(({ text }) => text).join(''));
    }),
  );
});
