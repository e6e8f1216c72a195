import { expect, it } from 'vitest';
import { adjacentMonth, monthGrid } from './monthGrid';

it.each([
  ['Sunday', 0, '2028-01-30', '2028-03-04'],
  ['Monday', 1, '2028-01-31', '2028-03-05'],
  ['Saturday', 6, '2028-01-29', '2028-03-03'],
])('lays a leap February out in weeks that start on %s', (_, weekday, first, last) => {
  const grid = monthGrid('2028-02-01', weekday);
  expect([grid[0], grid.at(-1)]).toEqual([first, last]);
});

it('pages across the new year', () => {
  expect(adjacentMonth('2027-12-01', 1)).toBe('2028-01-01');
  expect(adjacentMonth('2028-01-01', -1)).toBe('2027-12-01');
});
