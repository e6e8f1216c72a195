import { expect, it } from 'vitest';
import { topicsOf } from './topics.ts';

it('ranks topics weakest first, whatever their case, accents or spacing', () => {
  const attempts = [
    { topic: 'Passé composé', score: 90 },
    { topic: 'Articles', score: 0 },
    { topic: 'PASSE  COMPOSE', score: 45 },
    { topic: 'passé composé', score: null },
    { topic: 'All reported', score: null },
  ];
  expect(topicsOf(attempts)).toEqual([
    { topic: 'Articles', quizzesTaken: 1, averageScore: 0 },
    { topic: 'Passé composé', quizzesTaken: 3, averageScore: 68 },
  ]);
});
