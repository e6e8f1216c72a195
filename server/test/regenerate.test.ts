import { randomUUID } from 'node:crypto';
import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { expect, it } from 'vitest';
import { eventually, textsOf } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, model } = await startSite();

async function answered() {
  const { learner, bot } = await learnerWithBot();
  model.queue('The Moon.');
  const { userMessage, reply } = (await learner.chat(bot, 'Why tides?')).body;
  return { learner, bot, userMessage, reply };
}

it('replaces the last reply at the cost of a call, without showing the model the old one', async () => {
  const { learner, bot, userMessage, reply } = await answered();
  const { cursor } = await learner.read('/sync');
  model.queue('Gravity.');
  const { body } = await learner.regenerate(userMessage);

  expect(body).toMatchObject({ reply: { text: 'Gravity.' }, usage: { aiCalls: 2 } });
  expect(textsOf(model.requests[1].messages)).toEqual(['Why tides?']);
  expect(await learner.thread(bot)).toEqual([userMessage, body.reply]);
  expect((await learner.read(`/sync?cursor=${cursor}`)).deleted).toEqual([
    { kind: 'messages', id: reply.id },
  ]);
});

it.each([
  ['a failure', MISHAPS.drop, { code: 'model_unavailable' }, 1],
  ['a refusal', MISHAPS.refuse, { refusal: true }, 2],
])('keeps the old reply after %s', async (_name, mishap, answer, calls) => {
  const { learner, bot, userMessage, reply } = await answered();
  model.queue(mishap);

  expect((await learner.regenerate(userMessage)).body).toMatchObject(answer);
  expect(await learner.thread(bot)).toEqual([userMessage, reply]);
  expect(await learner.callsUsed()).toBe(calls);
});

it('keeps the old reply while the new one is made, and after a Stop before any text', async () => {
  const { learner, bot, userMessage, reply } = await answered();
  const stopper = new AbortController();
  model.queue({ chunks: [new Hold()] });
  const asking = learner.regenerate(userMessage, { signal: stopper.signal });
  await model.waitForRequest(1);
  expect(await learner.thread(bot)).toEqual([{ ...userMessage, status: 'sending' }, reply]);
  stopper.abort();

  await expect(asking).rejects.toThrow();
  await eventually(() => learner.thread(bot)).toEqual([userMessage, reply]);
});

it('turns down an earlier or unknown message at no cost', async () => {
  const { learner, bot, userMessage } = await answered();
  await learner.chat(bot, 'And neap tides?');

  expect((await learner.regenerate(userMessage)).status).toBe(409);
  expect((await learner.regenerate({ ...userMessage, id: randomUUID() })).status).toBe(404);
  expect(await learner.callsUsed()).toBe(2);
});
