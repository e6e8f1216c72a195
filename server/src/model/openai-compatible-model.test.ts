import { Hold, MISHAPS, startStandInModel } from '@lorefinch/dev-server/model';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ModelUnavailableError } from './language-model.ts';
import { OpenAiCompatibleModel } from './openai-compatible-model.ts';

const provider = await startStandInModel();
beforeEach(() => provider.reset());
afterAll(() => provider.close());

const client = (settings = {}) =>
  new OpenAiCompatibleModel({
    baseUrl: provider.url,
    name: 'tutor',
    firstTokenTimeoutMs: 60_000,
    idleTimeoutMs: 60_000,
    totalTimeoutMs: 60_000,
    maxOutputTokens: 50,
    ...settings,
  });

const ask = (model = client(), request = {}) =>
  model.complete({
    system: 'Teach.',
    messages: [{ role: 'user', text: 'What is a mole?' }],
    signal: new AbortController().signal,
    ...request,
  });

const data = (payload) => ({ raw: `data: ${JSON.stringify(payload)}\n\n` });
const complete = (text) => ({ ending: 'complete', text });

describe('the request', () => {
  test('names the model, and carries a key only if there is one', async () => {
    await ask(client({ baseUrl: `${provider.url}/`, apiKey: 'k-1' }));
    await ask();
    const [keyed, open] = provider.requests;
    expect(keyed.body).toMatchObject({ model: 'tutor', stream: true, max_tokens: 50 });
    expect(keyed.headers.authorization).toBe('Bearer k-1');
    expect(open.headers).not.toHaveProperty('authorization');
  });

  test('switches to max_completion_tokens when asked to, and remembers', async () => {
    const error = { message: "Use 'max_completion_tokens' instead.", param: 'max_tokens' };
    provider.queue({ status: 400, body: { error } }, 'One', 'Two');
    const model = client();
    expect([await ask(model), await ask(model)]).toEqual([complete('One'), complete('Two')]);
    expect(
      provider.requests.map(({ body }) => [body.max_tokens, body.max_completion_tokens]),
    ).toEqual([
      [50, undefined],
      [undefined, 50],
      [undefined, 50],
    ]);
  });

  test('never waits for another call to end', async () => {
    const hold = new Hold();
    const model = client();
    const calls = Array.from({ length: 150 }, () => {
      provider.queue({ chunks: [hold, 'Done'] });
      return ask(model);
    });
    await provider.waitForRequest(149);
    hold.release();
    expect(await Promise.all(calls)).toEqual(calls.map(() => complete('Done')));
  });
});

describe('the answer', () => {
  test('is passed on while the model is still talking', async () => {
    const hold = new Hold();
    provider.queue({ chunks: ['A ', hold, 'count'] });
    expect(await ask(client(), { onText: () => hold.release() })).toEqual(complete('A count'));
  });

  const whole = { choices: [{ message: { content: 'é🧪' }, finish_reason: 'stop' }] };
  const bytes = [...Buffer.from(data(whole).raw)].map((byte) => ({ raw: Uint8Array.of(byte) }));
  const parts = [
    { type: 'thinking', thinking: [{ text: 'hm' }] },
    { type: 'text', text: 'é🧪' },
  ];
  test.each(
    Object.entries({
      'sent a byte at a time': { chunks: bytes },
      'with a pair split over two events': { chunks: ['é\ud83e', '\uddea'] },
      'with NUL in it': { chunks: ['é\0🧪'] },
      'after `reasoning`': { chunks: [{ delta: { reasoning: 'hm' } }, 'é🧪'] },
      'after `reasoning_content`': { chunks: [{ delta: { reasoning_content: 'hm' } }, 'é🧪'] },
      'after <think>': { chunks: ['<th', 'ink>hm</', 'think>\n', 'é🧪'] },
      'in typed parts': { chunks: [{ delta: { content: parts } }] },
      'among pings and empty chunks': { chunks: [{ raw: ':\n\n' }, data({ choices: [] }), 'é🧪'] },
      'with no blank line at its end': {
        chunks: [{ raw: data(whole).raw.trim() }],
        ending: 'unfinished',
      },
      'on a stream left open': { chunks: [data(whole)], ending: 'hang' },
      'not streamed': { status: 200, body: whole },
    }),
  )('comes whole when %s', async (_, reply) => {
    provider.queue(reply);
    expect(await ask()).toEqual(complete('é🧪'));
  });

  test('is marked as cut at the token limit', async () => {
    provider.queue({ text: 'It is', ending: 'length' });
    expect(await ask()).toEqual({ ending: 'cut', text: 'It is' });
  });

  test('is cut when the model never stops', async () => {
    provider.queue({ text: 'again ', ending: 'repeat' });
    expect(await ask()).toEqual({ ending: 'cut', text: 'again '.repeat(100) });
    await provider.requests[0].closed;
    expect(provider.requests[0].aborted).toBe(true);
  });

  test.each([
    [{ chunks: [{ delta: { refusal: 'Not ' } }, { delta: { refusal: 'that.' } }] }, 'Not that.'],
    [{ text: 'First you', ending: 'content_filter' }, ''],
    [{ status: 400, body: { error: { code: 'content_filter', message: 'See our policy' } } }, ''],
  ])('is a refusal for %j', async (reply, text) => {
    provider.queue(reply);
    expect(await ask()).toEqual({ ending: 'refused', text });
  });
});

describe('a stream with [DONE] and no finish reason', () => {
  const bare = { text: 'Four', chunks: [{ raw: 'data: [DONE]\n\n' }], ending: 'hang' };

  test('is whole, from a provider that never gives one', async () => {
    provider.queue(bare, bare);
    const model = client();
    expect([await ask(model), await ask(model)]).toEqual([complete('Four'), complete('Four')]);
  });

  test('was broken off, from a provider that has given one', async () => {
    provider.queue('Three', bare);
    const model = client();
    await ask(model);
    await expect(ask(model)).rejects.toThrow(/ended before/);
  });
});

describe('reasoning with no opening tag', () => {
  const reasoned = { chunks: ['They want a sum.\n</th', 'ink>\n\n', 'Four'] };

  /** Gives what the last of the replies streamed, and its result. */
  async function lastOf(replies, request = {}) {
    provider.queue(...replies);
    const model = client();
    for (let earlier = 1; earlier < replies.length; earlier += 1) await ask(model);
    const pieces = [];
    const result = await ask(model, { ...request, onText: (piece) => pieces.push(piece) });
    return { pieces, ...result };
  }

  test('is taken out of the first answer at its end, and never streamed after that', async () => {
    expect(await lastOf([reasoned])).toMatchObject(complete('Four'));
    expect(await lastOf([reasoned, reasoned, reasoned])).toEqual({
      pieces: ['Four'],
      ...complete('Four'),
    });
  });

  test('loses no answer by failing to come', async () => {
    expect(await lastOf([reasoned, 'Just five'])).toEqual({
      pieces: ['Just five'],
      ...complete('Just five'),
    });
  });

  test('is no answer when it uses up the tokens', async () => {
    await expect(lastOf([reasoned, { text: 'Hm, so', ending: 'length' }])).rejects.toThrow(
      /used up/,
    );
  });

  test.each([
    ['after an ordinary answer', ['Three', reasoned], {}],
    ['once it has failed to come', [reasoned, 'Three'], {}],
    ['before JSON', [reasoned], { format: { name: 'sum', schema: {} } }],
  ])('is not waited for %s', async (_, earlier, request) => {
    const { pieces } = await lastOf([...earlier, 'Just five'], request);
    expect(pieces).toEqual(['Just ', 'five']);
  });
});

describe('stopping', () => {
  test('hangs up on the model and keeps the text so far', async () => {
    const stop = new AbortController();
    provider.queue({ text: 'So far', ending: 'hang' });
    const result = await ask(client(), { signal: stop.signal, onText: () => stop.abort() });
    expect(result).toEqual({ ending: 'stopped', text: 'So ' });
    await provider.requests[0].closed;
    expect(provider.requests[0].aborted).toBe(true);
  });

  test('beforehand asks nothing', async () => {
    const result = await ask(client(), { signal: AbortSignal.abort() });
    expect(result).toEqual({ ending: 'stopped', text: '' });
    expect(provider.requests).toEqual([]);
  });
});

describe('a failure', () => {
  test.each(
    Object.entries({
      'a 429': MISHAPS.rateLimited,
      'a 500': MISHAPS.serverError,
      "a proxy's page": { status: 502, headers: { 'content-type': 'text/html' }, body: '<h1>' },
      'a dropped connection': { ending: 'drop' },
      'an empty answer': MISHAPS.empty,
      'nothing but reasoning': { text: '<think>hm</think> ' },
      'invalid JSON': MISHAPS.garbled,
      'an error inside a 200': { chunks: [data({ error: { code: 503 } })] },
    }),
  )('such as %s is retried once', async (_, reply) => {
    provider.queue(reply, 'Second time', reply, reply, 'Third time');
    expect(await ask()).toEqual(complete('Second time'));
    await expect(ask()).rejects.toThrow(ModelUnavailableError);
  });

  test.each([
    ['a wrong key', { status: 401 }, /MODEL_API_KEY/],
    ['a long Retry-After', { status: 429, headers: { 'retry-after': '60' } }, /429/],
    ['a drop after text', MISHAPS.drop, /connection/],
    ['no finish reason', { text: 'Half', ending: 'unfinished' }, /ended before/],
    ['an error after text', { text: 'Half', chunks: [data({ error: 'out of memory' })] }, /error/],
    ['a bare error', { chunks: [data({ object: 'error', code: 400 })] }, /400/],
    ['an error field', { chunks: [{ raw: 'error: {"code":400}\n\n' }] }, /400/],
    [
      'endless reasoning',
      { chunks: [{ delta: { reasoning: 'hm' } }], ending: 'repeat' },
      /used up/,
    ],
    [
      'an endless line',
      { chunks: [{ raw: 'data: '.repeat(20_000) }], ending: 'repeat' },
      /oversized/,
    ],
  ])('such as %s is final', async (_, reply, message) => {
    provider.queue(reply);
    const error = await ask().catch((thrown) => thrown);
    expect(error).toBeInstanceOf(ModelUnavailableError);
    expect(error.message).toMatch(message);
    expect(provider.requests).toHaveLength(1);
    await provider.requests[0].closed;
  });

  test('follows a silence', async () => {
    provider.queue({ text: 'Well', ending: 'hang' });
    await expect(ask(client({ idleTimeoutMs: 20 }))).rejects.toThrow(/no further token/);
  });

  test.each([
    ['only pings', { chunks: [{ raw: ':\n\n' }] }, 'firstTokenTimeoutMs', /no first token/],
    ['trickles on', { text: 'and ' }, 'totalTimeoutMs', /no last token/],
  ])('ends a call whose model %s', async (_, reply, timeout, message) => {
    // The request may arrive after its time-out, and would then take the next test's reply.
    const slow = await startStandInModel({ chunkMs: 5 });
    onTestFinished(() => slow.close());
    slow.queue({ ...reply, ending: 'repeat' });
    const impatient = client({ baseUrl: slow.url, [timeout]: 50, maxOutputTokens: 100_000 });
    await expect(ask(impatient)).rejects.toThrow(message);
  });

  test('is described without the words of the conversation', async () => {
    const error = {
      message: 'Bad input: What is a mole?',
      type: 'invalid_request',
      code: 'a mole',
    };
    provider.queue({ status: 400, body: { error } });
    await expect(ask()).rejects.toMatchObject({
      message: 'The model reported an error with status 400 (invalid_request).',
    });
  });
});
