import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { TextBatcher } from './text-batcher.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function batcherGiven(...pieces) {
  const sent = [];
  const batcher = new TextBatcher((text) => sent.push(text));
  for (const piece of pieces) batcher.add(piece);
  return { batcher, sent };
}

it('sends the first word at once, and those close behind it together', () => {
  const { sent } = batcherGiven('Water ', 'moves ', 'in.');
  expect(sent).toEqual(['Water ']);

  vi.advanceTimersToNextTimer();
  expect(sent).toEqual(['Water ', 'moves in.']);
});

it('holds nothing back after a pause', () => {
  const { batcher, sent } = batcherGiven('Water ');
  vi.runAllTimers();
  batcher.add('moves');

  expect(sent).toEqual(['Water ', 'moves']);
});

it('gives up the rest when flushed, and leaves no timer', () => {
  const { batcher, sent } = batcherGiven('Water ', 'moves');
  batcher.flush();

  expect(sent).toEqual(['Water ', 'moves']);
  expect(vi.getTimerCount()).toBe(0);
});
