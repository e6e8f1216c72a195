import { randomUUID } from 'node:crypto';
import { botSchema } from '@lorefinch/core';
import { describe, expect, it } from 'vitest';
import { textsOf, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { signUp, learnerWithBot, clock, sql, model } = await startSite();

async function allPages(client, path, cursor = '') {
  const { items, nextCursor } = await client.read(`${path}&cursor=${cursor}`);
  return [items, ...(nextCursor === null ? [] : await allPages(client, path, nextCursor))];
}

describe('bots', () => {
  it('are made with defaults, and without fields that a client may not set', async () => {
    const learner = await signUp();
    const bot = await learner.makeBot({
      name: ' Rivers ',
      ownerId: randomUUID(),
      joinCode: 'ABCDEF',
    });

    expect(botSchema.validateSync(bot, { stripUnknown: true })).toEqual(bot);
    expect(bot).toMatchObject({
      name: 'Rivers',
      level: '',
      ownerId: learner.id,
      joinCode: null,
      readOnly: false,
    });
    expect(await learner.read(`/bots/${bot.id}`)).toEqual(bot);
  });

  it('are made once for an id, however often it is sent', async () => {
    const learner = await signUp();
    const id = randomUUID();
    const [first, ...others] = await times(3, (index) =>
      learner.makeBot({ id, name: `Try ${index}` }),
    );

    expect(others).toEqual([first, first]);
    expect(await learner.read('/bots')).toEqual({ items: [first], nextCursor: null });
  });

  it('keep what an edit leaves out', async () => {
    const learner = await signUp();
    const bot = await learner.makeBot({ level: 'Year 9', goals: 'Read a tide table' });
    const edited = { ...bot, style: 'quiz', goals: '' };

    expect((await learner.patch(`/bots/${bot.id}`, { style: 'quiz', goals: '' })).body).toEqual(
      edited,
    );
    expect((await learner.patch(`/bots/${bot.id}`, { id: randomUUID() })).body).toEqual(edited);
  });

  it('are listed by last use, in pages that skip and repeat none', async () => {
    const learner = await signUp();
    const sameInstant = await times(7, () => learner.makeBot());
    clock.advance({ seconds: 1 });
    const newest = await learner.makeBot();
    clock.advance({ seconds: 1 });
    await learner.chat(sameInstant[3], 'Hello');

    const pages = await allPages(learner, '/bots?limit=2');
    const ids = pages.flat().map(({ id }) => id);

    expect(pages.map((page) => page.length)).toEqual([2, 2, 2, 2]);
    expect(ids.slice(0, 2)).toEqual([sameInstant[3].id, newest.id]);
    expect(new Set(ids).size).toBe(8);
  });

  it('take their messages along when deleted, leave the streak, and stay deleted', async () => {
    const { learner, bot } = await learnerWithBot();
    await learner.chat(bot, 'Hello');

    expect((await learner.delete(`/bots/${bot.id}`)).status).toBe(204);
    expect((await learner.makeBot({ id: bot.id })).statusCode).toBe(404);
    expect((await learner.get(`/bots/${bot.id}`)).status).toBe(404);
    expect(await sql('SELECT FROM messages WHERE "botId" = $1', [bot.id])).toEqual([]);
    expect((await learner.read('/progress')).streak.current).toBe(1);
  });
});

describe('messages', () => {
  it('are stored once for an id, without a call to the model', async () => {
    const { learner, bot } = await learnerWithBot();
    const message = { id: randomUUID(), botId: bot.id, text: "It's $1; -- 潮汐 <b>" };
    const [first, second] = await times(2, () => learner.post('/messages', message));

    expect(first.body).toMatchObject({ ...message, role: 'user', status: 'sent' });
    expect(second.body).toEqual(first.body);
    expect(await learner.thread(bot)).toEqual([first.body]);
    expect([model.requests.length, await learner.callsUsed()]).toEqual([0, 0]);
  });

  it('are listed newest first in the order of arrival, even if the clock goes back', async () => {
    const { learner, bot } = await learnerWithBot();
    for (const text of 'abcde') {
      await learner.post('/messages', { botId: bot.id, text });
      clock.advance({ minutes: -1 });
    }

    const pages = await allPages(learner, `/messages?botId=${bot.id}&limit=2`);
    expect(pages.map(textsOf)).toEqual([['e', 'd'], ['c', 'b'], ['a']]);
  });

  it("can't take the id of a reply, or of a message in another thread", async () => {
    const { learner, bot } = await learnerWithBot();
    const { userMessage, reply } = (await learner.chat(bot, 'Hello')).body;

    expect((await learner.chat(bot, 'Hello', reply.id)).status).toBe(409);
    expect((await learner.chat(await learner.makeBot(), 'Hello', userMessage.id)).status).toBe(409);
  });
});

it("answers 404 to every use of a stranger's id, and changes nothing", async () => {
  const { learner: owner, bot } = await learnerWithBot();
  const { userMessage, reply } = (await owner.chat(bot, 'Private')).body;
  const { learner: stranger, bot: ownBot } = await learnerWithBot();

  const answers = await Promise.all([
    stranger.get(`/bots/${bot.id}`),
    stranger.patch(`/bots/${bot.id}`, { name: 'Mine' }),
    stranger.delete(`/bots/${bot.id}`),
    stranger.post('/bots', { ...ownBot, id: bot.id }),
    stranger.get(`/messages?botId=${bot.id}`),
    stranger.post('/messages', { botId: bot.id, text: 'Hello' }),
    stranger.post('/messages', { id: userMessage.id, botId: ownBot.id, text: 'Hello' }),
    stranger.chat(bot, 'Hello'),
    stranger.chat(ownBot, 'Hello', userMessage.id),
    stranger.chat(ownBot, 'Hello', reply.id),
  ]);

  for (const { body } of answers)
    expect(body).toMatchObject({ statusCode: 404, code: 'not_found' });
  expect(await owner.read(`/bots/${bot.id}`)).toEqual(bot);
  expect(await owner.thread(bot)).toEqual([userMessage, reply]);
  expect((await stranger.read('/sync')).changed).toEqual({ bots: [ownBot] });
  expect(await stranger.callsUsed()).toBe(0);
});
