import { randomUUID } from 'node:crypto';
import { createAccount } from '@lorefinch/dev-server/client';
import { expect, it } from 'vitest';
import { Failure } from '@/services/failure';
import { selectBots } from '@/store/bots/botsSlice';
import { sendMessage } from '@/store/chat/turnThunks';
import { commit } from '@/store/commit';
import { saveNote } from '@/store/notes/notesThunks';
import { sync } from '@/store/sync/syncThunks';
import { learnerOnDevice, stack } from './support/device.ts';
import { steppedDeviceOf } from './support/steppedDevice.ts';

it('syncs afresh from a refused cursor, across a restart, and loses no work', async () => {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  const note = await account.call('POST', '/notes', { botId: bot.id, text: 'In the backup' });
  const device = await steppedDeviceOf(account);
  const lostBot = { ...bot, id: randomUUID() };
  const id = randomUUID();
  const lostNote = { ...note, id, revision: id, botId: lostBot.id, text: 'After the backup' };
  const changed = { bots: [lostBot], notes: [lostNote] };
  await device.run(commit(device.account, { changed, cursor: 'unknown' }));
  void device.start(sendMessage(bot.id, 'Unsent message'));
  await device.run(saveNote({ botId: lostBot.id, text: 'Unsent note' }));

  await device.restart();
  await device.network.flow(() => device.account.sync.isAfresh);
  await device.restart();
  expect(device.select(selectBots)).toHaveLength(2);
  await device.network.flow();

  expect(device.select(selectBots)).toMatchObject([{ id: bot.id }]);
  expect(await device.chat(bot)).toMatchObject([{ text: 'Unsent message', state: 'failed' }]);
  const { cache } = device.account;
  for (const notes of [await cache.all('notes'), (await account.call('GET', '/notes')).items]) {
    const texts = notes.map(({ text }) => text).sort();
    expect(texts).toEqual(['After the backup', 'In the backup', 'Unsent note']);
  }
  expect([...(await cache.all('outbox')), ...(await cache.all('unconfirmed'))]).toEqual([]);
});

it.each(['a retry', 'a restart'])('never goes back to a refused cursor after %s', async (next) => {
  const { bot, device } = await learnerOnDevice();
  // A restored server takes the cursor again once it has numbered as many changes.
  const answers = [
    new Failure('invalid_input', { problems: { cursor: 'wrong_type' } }),
    new Failure('network'),
  ];
  device.link = (api) => {
    const page = (cursor) =>
      answers.length > 0 ? Promise.reject(answers.shift()) : api.sync.page(cursor);
    return { ...api, sync: { page } };
  };
  await device.restart();
  await (next === 'a retry' ? device.untilSettled() : device.restart());

  expect(device.select(selectBots)).toMatchObject([{ id: bot.id }]);
});

it('sends an edit again that a restored server has lost, and takes one that is newer', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const add = (text) => account.call('POST', '/notes', { botId: bot.id, text });
  const [restored, overtaken] = [await add('In the backup'), await add('Old here')];
  await device.run(sync());
  stack.clock.advance(60_000);
  const { updatedAt } = await account.call('PATCH', `/notes/${overtaken.id}`, {
    text: 'New there',
  });
  const lostEdit = { ...restored, text: 'After the backup', revision: randomUUID(), updatedAt };
  await device.run(commit(device.account, { changed: { notes: [lostEdit] }, cursor: 'unknown' }));
  await device.restart();

  const { items } = await account.call('GET', '/notes');
  for (const notes of [await device.account.cache.all('notes'), items]) {
    expect(notes.map(({ text }) => text).sort()).toEqual(['After the backup', 'New there']);
  }
});
