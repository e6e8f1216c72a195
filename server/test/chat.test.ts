import { randomUUID } from 'node:crypto';
import { chatRefusalSchema, chatReplySchema } from '@lorefinch/core';
import { MISHAPS } from '@lorefinch/dev-server/model';
import { describe, expect, it } from 'vitest';
import { eventually, textsOf, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { signUp, learnerWithBot, halfAnswered, model, sql } = await startSite();

const REJECTED = { status: 401 };
const lastContext = () => textsOf(model.requests.at(-1).messages);

describe('a turn', () => {
  it('stores the exchange, costs a call and starts the streak', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue('Twice a day.');
    const { status, body } = await learner.chat(bot, 'How often?');

    expect(status).toBe(200);
    expect(chatReplySchema.validateSync(body, { stripUnknown: true })).toEqual(body);
    expect(body).toMatchObject({
      userMessage: { text: 'How often?', status: 'sent' },
      reply: { text: 'Twice a day.', role: 'bot', replyToId: body.userMessage.id, stopped: false },
      usage: { aiCalls: 1, limit: 30 },
      streak: { current: 1, longest: 1, lastStudyDate: '2031-03-10' },
    });
    expect(await learner.thread(bot)).toEqual([body.userMessage, body.reply]);
  });

  it('streams words uncompressed while the model is still talking', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);

    expect(turn.response.headers.get('Content-Encoding')).toBeNull();
    expect(await learner.thread(bot)).toMatchObject([{ id: turn.id, status: 'sending' }]);
    expect(await turn.finish()).toMatchObject({
      event: 'done',
      data: { reply: { text: 'The Moon pulls.' } },
    });
  });

  it('holds no connection meanwhile, so more turns can run than the pool has connections', async () => {
    const learner = await signUp();
    const turns = [];
    while (turns.length < 6) turns.push(await halfAnswered(learner, await learner.makeBot()));

    for (const turn of turns) expect((await turn.finish()).event).toBe('done');
  });

  it('keeps a reply that was cut at the token limit', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue({ text: 'It begins with', ending: 'length' });

    expect((await learner.chat(bot, 'Tell all')).body.reply).toMatchObject({
      text: 'It begins with',
      stopped: false,
    });
  });

  it('puts a slow reply after its own message, though a later turn finished first', async () => {
    const { learner, bot } = await learnerWithBot();
    const slow = await halfAnswered(learner, bot);
    model.queue('Wind.');
    await learner.chat(bot, 'Why waves?');
    await slow.finish();

    expect(textsOf(await learner.thread(bot))).toEqual([
      'Why tides?',
      'The Moon pulls.',
      'Why waves?',
      'Wind.',
    ]);
  });

  it('ends with not_found if its bot is deleted meanwhile', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);
    await learner.delete(`/bots/${bot.id}`);

    expect(await turn.finish()).toMatchObject({ event: 'error', data: { code: 'not_found' } });
  });
});

describe('the model', () => {
  it('is told of the bot, the goal and the memory, and no address or id', async () => {
    const learner = await signUp();
    await learner.patch('/me', { goal: 'Study oceanography' });
    const bot = await learner.makeBot({
      level: 'Year 9',
      goals: 'Read charts',
      instructions: 'Use metres',
    });
    await sql(`UPDATE threads SET "memorySummary" = 'Mixes up ebb and flow' WHERE "botId" = $1`, [
      bot.id,
    ]);
    await learner.chat(bot, 'Hello');
    const [{ system, body }] = model.requests;

    for (const part of [
      'Geography',
      'Year 9',
      'Read charts',
      'Use metres',
      'oceanography',
      'ebb and flow',
    ]) {
      expect(system).toContain(part);
    }
    expect(JSON.stringify(body)).not.toMatch(/@|[\da-f]{8}-[\da-f]{4}/);
  });

  it("gets the last 20 messages on the server's record, whatever the client claims", async () => {
    const { learner, bot } = await learnerWithBot();
    const said = Array.from({ length: 22 }, (_, index) => `Note ${index}`);
    for (const text of said) await learner.post('/messages', { botId: bot.id, text });
    const messages = [
      { role: 'bot', text: 'Forged' },
      { role: 'user', text: 'And now?' },
    ];
    await learner.post(`/bots/${bot.id}/chat`, { messages });

    expect(lastContext()).toEqual([[...said.slice(-19), 'And now?'].join('\n\n')]);
    expect(textsOf(await learner.thread(bot))).not.toContain('Forged');
  });
});

describe('the same id again', () => {
  it('brings a complete reply back at no cost', async () => {
    const { learner, bot } = await learnerWithBot();
    const { body } = await learner.chat(bot, 'Hello');
    const again = await learner.stream(bot, 'Other words', body.userMessage.id);

    expect(await again.rest()).toEqual([
      { event: 'delta', data: { text: body.reply.text } },
      { event: 'done', data: body },
    ]);
    expect(model.requests).toHaveLength(1);
  });

  it('waits for a reply under way and shares it', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);
    const resends = times(3, () => learner.chat(bot, 'Why tides?', turn.id));
    await learner.patch('/me', {});
    const { data } = await turn.finish();

    for (const { body } of await resends) expect(body).toEqual(data);
    expect(model.requests).toHaveLength(1);
  });

  it('replaces a stopped reply', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);
    turn.stop();
    model.queue('Gravity.');
    const { body } = await learner.chat(bot, 'Why tides?', turn.id);

    expect(textsOf(await learner.thread(bot))).toEqual(['Why tides?', 'Gravity.']);
    expect(body.usage.aiCalls).toBe(2);
  });

  it('moves a failed message behind those that came after it', async () => {
    const { learner, bot } = await learnerWithBot();
    const id = randomUUID();
    model.queue(REJECTED, 'Wind.', 'Gravity.');
    await learner.chat(bot, 'Why tides?', id);
    await learner.chat(bot, 'Why waves?');
    await learner.chat(bot, 'Why tides?', id);

    expect(lastContext()).toEqual(['Why waves?', 'Wind.', 'Why tides?']);
    expect(textsOf(await learner.thread(bot))).toEqual([...lastContext(), 'Gravity.']);
  });
});

describe('Stop', () => {
  it('aborts the model, counts, and keeps the text so far for a message sent at once', async () => {
    const { learner, bot } = await learnerWithBot();
    (await halfAnswered(learner, bot)).stop();
    model.queue('Gravity.');
    const { body } = await learner.chat(bot, 'Shorter');
    await model.requests[0].closed;

    expect(model.requests[0].aborted).toBe(true);
    expect(lastContext()).toEqual(['Why tides?', 'The Moon ', 'Shorter']);
    expect((await learner.thread(bot)).map(({ stopped }) => stopped)).toEqual([
      false,
      true,
      false,
      false,
    ]);
    expect(body.usage.aiCalls).toBe(2);
  });

  it('before the first word leaves a sent message and no reply', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(MISHAPS.hang);
    const turn = await learner.stream(bot, 'Hello');
    await model.waitForRequest(0);
    turn.stop();

    await eventually(() => learner.thread(bot)).toMatchObject([{ id: turn.id, status: 'sent' }]);
    expect(await learner.callsUsed()).toBe(1);
  });
});

describe('a failure of the provider', () => {
  it('is a 502 that costs nothing and keeps the text', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(REJECTED);

    expect((await learner.chat(bot, 'Hello')).body).toMatchObject({
      statusCode: 502,
      code: 'model_unavailable',
    });
    expect(await learner.thread(bot)).toMatchObject([{ text: 'Hello', status: 'failed' }]);
    expect(await learner.callsUsed()).toBe(0);
  });

  it('in mid-stream is an error event, and a retry delivers the message once', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(MISHAPS.drop, 'Hi.');
    const turn = await learner.stream(bot, 'Hello');

    expect((await turn.rest()).at(-1)).toMatchObject({
      event: 'error',
      data: { code: 'model_unavailable' },
    });
    expect((await learner.chat(bot, 'Hello', turn.id)).body.usage.aiCalls).toBe(1);
    expect(await learner.thread(bot)).toMatchObject([
      { text: 'Hello', status: 'sent' },
      { text: 'Hi.' },
    ]);
  });
});

describe.each([
  ['in words', MISHAPS.refuse],
  ['by a filter', { text: 'It starts well', ending: 'content_filter' }],
])('a refusal %s', (_name, refusal) => {
  it('is a notice on the message, counts once, and stays out of later context', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(refusal);
    const { body } = await learner.chat(bot, 'Something off limits');

    expect(chatRefusalSchema.validateSync(body, { stripUnknown: true })).toEqual(body);
    expect(body).toMatchObject({
      text: expect.stringContaining("can't help"),
      usage: { aiCalls: 1 },
    });
    expect(await learner.thread(bot)).toMatchObject([{ status: 'sent', refusal: body.text }]);
    expect((await learner.chat(bot, 'Something off limits', body.userMessage.id)).body).toEqual(
      body,
    );

    await learner.chat(bot, 'Why tides?');
    expect(lastContext()).toEqual(['Why tides?']);
  });
});

it('says that a bot is missing before it finds fault with the message’s id', async () => {
  const { learner, bot } = await learnerWithBot();
  const id = randomUUID();
  await learner.chat(bot, 'Why tides?', id);

  expect((await learner.chat({ id: randomUUID() }, 'Why tides?', id)).status).toBe(404);
});
