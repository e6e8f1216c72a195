import { MEMORY_EVERY_MESSAGES } from '@lorefinch/core';
import { MISHAPS } from '@lorefinch/dev-server/model';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { addServer, learnerWithBot, fillThread, model, clock, sql } = await startSite();

beforeEach(() => sql('DELETE FROM model_days'));

async function learnerUnder(ceiling) {
  const server = await addServer({ env: { MODEL_CALLS_PER_DAY: String(ceiling) } });
  onTestFinished(server.close);
  const { learner, bot } = await learnerWithBot();
  return { learner: { ...learner, ...learner.at(server) }, bot };
}

it('is exact when two servers are asked at once', async () => {
  const pair = await times(2, () => learnerUnder(5));

  const answers = await times(12, (index) => {
    const { learner, bot } = pair[index % 2];
    return learner.chat(bot, 'Why tides?');
  });

  expect(tally(answers)).toEqual({ 200: 5, 429: 7 });
  expect(model.requests).toHaveLength(5);
});

it('counts a retry, costs the learner nothing, keeps the message and lifts at midnight UTC', async () => {
  const { learner, bot } = await learnerUnder(1);
  model.queue(MISHAPS.rateLimited);

  for (const text of ['Why tides?', 'Quiz me on tides']) {
    expect((await learner.chat(bot, text)).body).toMatchObject({
      code: 'server_limit',
      resetsAt: '2031-03-11T00:00:00.000Z',
    });
  }
  expect(model.requests).toHaveLength(1);
  expect(await learner.callsUsed()).toBe(0);
  const [kept] = await learner.thread(bot);
  expect(kept).toMatchObject({ text: 'Why tides?', status: 'failed' });

  clock.set('2031-03-11T00:00:00Z');
  expect((await learner.chat(bot, kept.text, kept.id)).status).toBe(200);
});

it('counts a memory rewrite', async () => {
  const { learner, bot } = await learnerUnder(2);
  await fillThread(learner, bot, MEMORY_EVERY_MESSAGES);

  await learner.chat(bot, 'Why tides?');
  await model.memory.waitForRequest(0);

  expect((await learner.chat(bot, 'And neaps?')).body.code).toBe('server_limit');
});

it('cuts the last batch to what is left', async () => {
  const { learner, bot } = await learnerUnder(10_000);
  await sql(`INSERT INTO model_days VALUES ('2031-03-10', 9998)`);

  expect(tally(await times(3, () => learner.chat(bot, 'Why?')))).toEqual({ 200: 2, 429: 1 });
});

it('keeps no reply waiting for the count', async () => {
  const { learner, bot } = await learnerUnder(4_000);
  await learner.chat(bot, 'Why tides?');

  await sql('BEGIN');
  await sql('LOCK model_days');
  const answers = await times(3, () => learner.chat(bot, 'Why?'));
  await sql('ROLLBACK');

  expect(tally(answers)).toEqual({ 200: 3 });
});
