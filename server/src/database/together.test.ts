import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { together } from './together.ts';

test('reports the first failure, but only once every step has ended', async () => {
  let hasEnded = false;
  const slow = nextTurn().then(() => {
    hasEnded = true;
    throw new Error('A consequence');
  });

  await expect(together(slow, Promise.reject(new Error('The cause')))).rejects.toThrow('The cause');
  expect(hasEnded).toBe(true);
});
