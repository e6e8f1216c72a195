import { expect, it } from 'vitest';
import { codeIn, joinLink } from './joinLink';

const link = joinLink('https://study.example.com', 'R4TW8H');

it.each([
  link,
  `${link}/`,
  `${link}?from=mail`,
  `Our lesson is at ${link}. See you!`,
  'lorefinch://join/R4TW8H',
  'R4TW8H',
])('finds the code in %s', (text) => expect(codeIn(text)).toBe('R4TW8H'));
