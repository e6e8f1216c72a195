import { syncPageSchema } from '@lorefinch/core';
import { expect, it } from 'vitest';
import { eventually, textsOf, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { signUp, learnerWithBot, halfAnswered, fillThread, addServer, model, sql } =
  await startSite();

/** Keeps what /sync says, as the app's cache does. */
function deviceOf(client) {
  const records = new Map();
  let cursor = '';

  async function pull() {
    const page = await client.read(`/sync?cursor=${cursor}`);
    for (const record of Object.values(page.changed).flat()) records.set(record.id, record);
    const gone = new Set(page.deleted.map(({ id }) => id));
    for (const { id, botId } of records.values()) {
      if (gone.has(id) || gone.has(botId)) records.delete(id);
    }
    cursor = page.cursor;
    return page;
  }
  const catchUp = async () => ((await pull()).hasMore ? catchUp() : records);
  return { pull, catchUp };
}

it('gives a new device everything, and after that only what changed', async () => {
  const { learner, bot } = await learnerWithBot();
  const { userMessage, reply, usage } = (await learner.chat(bot, 'Hello')).body;
  const device = deviceOf(learner);
  const first = await device.pull();

  expect(syncPageSchema.validateSync(first, { stripUnknown: true })).toEqual(first);
  expect(first).toMatchObject({ user: { id: learner.id }, usage, deleted: [], hasMore: false });
  expect(first.changed).toEqual({
    bots: [bot],
    studyDays: [{ id: '2031-03-10' }],
    messages: [reply, userMessage],
  });
  expect((await device.pull()).changed).toEqual({});

  const renamed = (await learner.patch(`/bots/${bot.id}`, { name: 'Currents' })).body;
  expect((await device.pull()).changed).toEqual({ bots: [renamed] });
});

it("reports a bot's deletion alone, and keeps no row for its messages", async () => {
  const { learner, bot } = await learnerWithBot();
  const device = deviceOf(learner);
  await device.pull();
  await learner.chat(bot, 'Hello');
  await learner.delete(`/bots/${bot.id}`);
  const { changed, deleted } = await device.pull();

  expect(Object.values(changed).flat()).toEqual([{ id: '2031-03-10' }]);
  expect(deleted).toEqual([{ kind: 'bots', id: bot.id }]);
  expect(await sql('SELECT FROM changes WHERE "userId" = $1', [learner.id])).toHaveLength(2);
});

it('reports a stopped reply as deleted once it is replaced', async () => {
  const { learner, bot } = await learnerWithBot();
  const device = deviceOf(learner);
  const turn = await halfAnswered(learner, bot);
  const textsHeld = async () =>
    textsOf([...(await device.catchUp()).values()])
      .filter(Boolean)
      .sort();
  turn.stop();
  await eventually(textsHeld).toEqual(['The Moon ', 'Why tides?']);

  model.queue('Gravity.');
  await learner.chat(bot, 'Why tides?', turn.id);
  expect(await textsHeld()).toEqual(['Gravity.', 'Why tides?']);
});

it('backfills in bounded pages, bots and the newest messages first, with new changes alongside', async () => {
  const { learner, bot } = await learnerWithBot();
  await fillThread(learner, bot, 1_100);
  const device = deviceOf(learner);

  const first = await device.pull();
  await learner.post('/messages', { botId: bot.id, text: 'New' });
  const pages = [first, await device.pull(), await device.pull()];

  const countdown = Array.from({ length: 1_100 }, (_, index) => String(1_100 - index));
  expect(first.changed.bots).toEqual([bot]);
  expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, true, false]);
  expect(pages.map(({ changed }) => Object.values(changed).flat().length)).toEqual([500, 500, 104]);
  expect(pages.flatMap(({ changed }) => textsOf(changed.messages))).toEqual(
    countdown.toSpliced(499, 0, 'New'),
  );
});

it('pages through a long absence', async () => {
  const { learner, bot } = await learnerWithBot();
  const device = deviceOf(learner);
  await device.pull();
  await fillThread(learner, bot, 1_000);

  expect((await device.pull()).changed.messages).toHaveLength(500);
  expect((await device.catchUp()).size).toBe(1_001);
});

it('refuses a cursor that is ahead of the feed', async () => {
  const busy = await signUp();
  await times(3, () => busy.makeBot());
  const { cursor } = await busy.read('/sync');
  const { learner } = await learnerWithBot();

  expect(await learner.read(`/sync?cursor=${cursor}`)).toMatchObject({
    statusCode: 400,
    fields: { cursor: expect.any(String) },
  });
});

it('refuses a cursor from before a restore, even once the feed has passed it', async () => {
  const { learner } = await learnerWithBot();
  const { cursor } = await learner.read('/sync');
  const restored = learner.at(await addServer({ env: { DATABASE_RESTORES: '1' } }));
  await restored.makeBot();
  const afresh = deviceOf(restored);

  expect((await restored.read(`/sync?cursor=${cursor}`)).fields).toHaveProperty('cursor');
  expect((await afresh.pull()).changed.bots).toHaveLength(2);
  expect((await afresh.pull()).changed).toEqual({});
});

it('misses nothing that two servers write while it is being read', async () => {
  const learner = await signUp();
  const writers = [learner, learner.at(await addServer())];
  const device = deviceOf(learner);

  let isWriting = true;
  const writing = times(9, async (index) => {
    const writer = writers[index % 2];
    const bot = await writer.makeBot();
    await Promise.all([
      writer.chat(bot, 'Hello'),
      times(6, (count) => writer.post('/messages', { botId: bot.id, text: `Note ${count}` })),
      writer.patch(`/bots/${bot.id}`, { name: `Bot ${index}` }),
    ]);
    if (index % 3 === 0) await writer.delete(`/bots/${bot.id}`);
  }).finally(() => (isWriting = false));
  while (isWriting) await device.pull();
  await writing;

  const bots = (await learner.read('/bots')).items;
  const messages = (await Promise.all(bots.map(learner.thread))).flat();
  const stored = [...bots, ...messages, { id: '2031-03-10' }];
  expect([bots.length, messages.length]).toEqual([6, 48]);
  expect(await device.catchUp()).toEqual(new Map(stored.map((record) => [record.id, record])));
});
