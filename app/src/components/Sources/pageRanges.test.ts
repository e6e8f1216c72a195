import { expect, it } from 'vitest';
import { pageRanges } from './pageRanges';

it.each([
  [[4], '4'],
  [[1, 2, 3, 7, 9, 10], '1–\u20603, 7, 9–\u206010'],
  [[2, 4, 6, 8, 10, 12, 14, 16, 18], '2, 4, 6, 8, 10, 12, 14, 16…'],
])('writes %j as %s', (pages, text) => {
  expect(pageRanges(pages)).toBe(text);
});
