import { expect, test } from 'vitest';
import { pointsOverAverage } from './outcome';

const attempt = (day, score, rest = {}) => ({
  botId: 'plants',
  finishedAt: `2027-03-0${day}T10:00:00.000Z`,
  questionIndexes: null,
  score,
  ...rest,
});

test('the average is of earlier, full, scored attempts with the same bot', () => {
  const all = [
    attempt(1, 0),
    attempt(2, 90),
    attempt(3, 100, { questionIndexes: [2] }),
    attempt(4, null),
    attempt(5, 100, { botId: 'french' }),
    attempt(6, 40),
  ];
  expect(all.map((each) => pointsOverAverage(each, all))).toEqual([null, 90, null, null, null, -5]);
});
