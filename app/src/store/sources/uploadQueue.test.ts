import { MAX_FILE_BYTES } from '@lorefinch/core';
import { expect, it, vi } from 'vitest';
import { Failure } from '@/services/failure';
import { createUploadQueue } from './uploadQueue';

const file = (id, size = 10) => ({ id, name: id, picked: { size } });

function setUp(send = vi.fn().mockResolvedValue()) {
  let uploads = [];
  const queue = createUploadQueue(send, (latest) => (uploads = latest));
  return { queue, send, states: () => uploads.map(({ state }) => state) };
}

it('holds material until its bot exists, and keeps what fails for the next try', async () => {
  const { queue, send, states } = setUp(vi.fn().mockRejectedValueOnce(new Failure('network')));
  queue.add(undefined, file('a'));
  queue.add(undefined, file('b'));
  expect(states()).toEqual(['held', 'held']);

  expect(await queue.finish('bot')).toBe(false);
  expect(states()).toEqual(['failed']);
  expect(await queue.finish('bot')).toBe(true);
  expect(send.mock.calls.map(([, { id }]) => id)).toEqual(['a', 'b', 'a']);
});

it('sends neither an oversized file nor one that was dropped while it waited', async () => {
  const { queue, send, states } = setUp();
  queue.add('bot', file('huge', MAX_FILE_BYTES + 1));
  queue.add('bot', file('unwanted'));
  queue.drop('unwanted');

  expect(await queue.finish('bot')).toBe(true);
  expect(states()).toEqual(['refused']);
  expect(send).not.toHaveBeenCalled();
});

it('is never finished while refused text would be lost', async () => {
  const { queue } = setUp(vi.fn().mockRejectedValue(new Failure('too_large')));
  queue.add('bot', { id: 'a', name: 'Notes', text: 'Typed by hand' });

  expect([await queue.finish('bot'), await queue.finish('bot')]).toEqual([false, false]);
});
