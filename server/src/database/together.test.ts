import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { together } from './together.ts';

const failLater = (message) => nextTurn().then(() => Promise.reject(new Error(message)));

test('reports a failure only once every step has ended', async () => {
  let hasEnded = false;
  const slow = nextTurn().then(() => (hasEnded = true));

  await expect(together(Promise.reject(new Error('No bot')), slow)).rejects.toThrow('No bot');
  expect(hasEnded).toBe(true);
});

test('reports the earliest step listed, whichever fails sooner', async () => {
  const steps = [failLater('No bot'), Promise.reject(new Error('Id taken'))];
  await expect(together(...steps)).rejects.toThrow('No bot');
});

test('reports what aborted the transaction, not a statement that came after', async () => {
  const aborted = Promise.reject(Object.assign(new Error('Aborted'), { code: '25P02' }));
  await expect(together(aborted, failLater('Disk full'))).rejects.toThrow('Disk full');
});
