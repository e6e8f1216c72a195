import { progressSchema } from '@lorefinch/core';
import { Hold } from '@lorefinch/dev-server/model';
import { describe, expect, it } from 'vitest';
import { tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { signUp, learnerWithBot, addServer, model, clock, sql } = await startSite();

const setCalls = (learner, calls) =>
  sql('UPDATE usage_days SET "aiCalls" = $2 WHERE "userId" = $1', [learner.id, calls]);

describe('the daily limit', () => {
  it('is exact when two servers are asked at once', async () => {
    const learner = await signUp();
    const devices = [learner, learner.at(await addServer())];
    const bots = await times(40, () => learner.makeBot());
    const answers = await times(40, (index) => devices[index % 2].chat(bots[index], 'Hello'));

    expect(tally(answers)).toEqual({ 200: 30, 429: 10 });
    expect([model.requests.length, await learner.callsUsed()]).toEqual([30, 30]);
  });

  it('is a plain 429 that stores nothing, spares what needs no model, and lifts at local midnight', async () => {
    const { learner, bot } = await learnerWithBot({ timeZone: 'Asia/Kathmandu' });
    const { userMessage, reply } = (await learner.chat(bot, 'Hello')).body;
    await setCalls(learner, 30);
    const resetsAt = '2031-03-10T18:15:00.000Z';
    const { response } = await learner.stream(bot, 'One more');

    expect(response.status).toBe(429);
    expect(await response.json()).toMatchObject({ code: 'daily_limit', resetsAt });
    expect(await learner.thread(bot)).toEqual([userMessage, reply]);
    expect((await learner.chat(bot, 'Hello', userMessage.id)).body.reply).toEqual(reply);
    expect((await learner.post('/messages', { botId: bot.id, text: 'Later' })).status).toBe(201);

    clock.set(resetsAt);
    expect((await learner.chat(bot, 'One more')).body.usage).toMatchObject({
      date: '2031-03-11',
      aiCalls: 1,
    });
  });

  it('is 500 on the paid plan', async () => {
    const { learner, bot } = await learnerWithBot();
    await sql(`UPDATE users SET plan = 'paid' WHERE id = $1`, [learner.id]);
    await learner.chat(bot, 'Hello');
    await setCalls(learner, 499);

    expect((await learner.chat(bot, 'Last')).body.usage).toMatchObject({
      aiCalls: 500,
      limit: 500,
    });
    expect((await learner.chat(bot, 'Too many')).status).toBe(429);
  });

  it('refunds the day that was charged, even after midnight', async () => {
    const { learner, bot } = await learnerWithBot();
    const hold = new Hold();
    model.queue({ chunks: ['It ', hold], ending: 'unfinished' });
    clock.set('2031-03-10T23:59:59Z');
    const failing = learner.chat(bot, 'Late');
    await hold.reached;
    clock.advance({ seconds: 2 });
    await learner.chat(await learner.makeBot(), 'Early');
    hold.release();
    await failing;

    const days = await sql('SELECT "aiCalls" FROM usage_days WHERE "userId" = $1 ORDER BY date', [
      learner.id,
    ]);
    expect(days).toEqual([{ aiCalls: 0 }, { aiCalls: 1 }]);
  });

  it('never counts an earlier day after a change of zone', async () => {
    const { learner, bot } = await learnerWithBot({ timeZone: 'Pacific/Auckland' });
    await learner.chat(bot, 'Before the flight');
    await learner.patch('/me', { timeZone: 'Pacific/Honolulu' });
    await learner.patch('/me', { timeZone: 'America/Lima' });
    const { usage, streak } = (await learner.chat(bot, 'After it')).body;

    expect(usage).toMatchObject({
      date: '2031-03-11',
      aiCalls: 2,
      resetsAt: '2031-03-12T05:00:00.000Z',
    });
    expect(streak).toEqual({ current: 1, longest: 1, lastStudyDate: '2031-03-11' });
  });
});

describe('progress', () => {
  it('lists 30 days, oldest first, with those that were studied', async () => {
    const { learner, bot } = await learnerWithBot();
    await learner.post('/messages', { botId: bot.id, text: 'Hello' });
    clock.advance({ days: 1 });
    const progress = await learner.read('/progress');
    const { days } = progress;

    expect(progressSchema.validateSync(progress, { stripUnknown: true })).toEqual(progress);
    expect([days.length, days[0].date, days[29].date]).toEqual([30, '2031-02-10', '2031-03-11']);
    expect(days.filter(({ studied }) => studied)).toEqual([
      { date: '2031-03-10', averageScore: null, studied: true },
    ]);
  });
});
