import fc from 'fast-check';
import { expect, it } from 'vitest';
import { averageScoreOf, improvementOf } from './quiz-figures.ts';

const scores = (length) => fc.array(fc.integer({ min: 0, max: 100 }), length);
const totalOf = (values) => ({
  taken: values.length,
  scored: values.length,
  scoreSum: values.reduce((sum, value) => sum + value, 0),
});

it('gives the same average however the scores are split into totals', () => {
  fc.assert(
    fc.property(scores({}), scores({}), (some, others) => {
      expect(averageScoreOf([totalOf(some), totalOf(others)])).toBe(
        averageScoreOf([totalOf([...some, ...others])]),
      );
    }),
  );
});

it('finds the gain of the last five scores, whatever came before the last ten', () => {
  const five = scores({ minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(five, fc.integer({ min: -50, max: 50 }), scores({}), (before, gain, older) => {
      const latest = before.map((score) => score + gain);
      expect(improvementOf([...latest, ...before, ...older])).toBe(gain);
      expect(improvementOf([...latest, ...before.slice(1)])).toBeNull();
    }),
  );
});
