import { Axios, getAdapter } from 'axios';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttp } from './http';

it('streams every turn through one adapter, since axios never lets go of one', async () => {
  const request = vi.spyOn(Axios.prototype, 'request');
  onTestFinished(() => request.mockRestore());
  const received = [];

  for (const reply of ['Ebb', 'Flow']) {
    const http = createHttp({ apiUrl: '/api', fetch: async () => new Response(reply) });
    await http.stream('/chat', {}, new AbortController().signal, (text) => received.push(text));
  }

  expect(received).toEqual(['Ebb', 'Flow']);
  const adapters = request.mock.calls.map(([config]) => getAdapter('fetch', config));
  expect(adapters).toHaveLength(2);
  expect(adapters[0]).toBe(adapters[1]);
});
