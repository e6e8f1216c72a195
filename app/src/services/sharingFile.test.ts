import { expect, test } from 'vitest';
import { safeFileName } from './sharingFile';

test.each([
  ['Acids/bases: pH?.txt', 'Acids bases pH.txt'],
  ['../notes.png', 'notes.png'],
  ['???.txt', 'Lorefinch.txt'],
  [`${'細胞'.repeat(100)}.png`, `${'細胞'.repeat(30)}.png`],
])('%s is saved as %s', (name, safe) => expect(safeFileName(name)).toBe(safe));
