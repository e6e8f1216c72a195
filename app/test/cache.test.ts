import { expect, it, onTestFinished } from 'vitest';
import { selectThread } from '@/store/chat/threadsSlice';
import { readChatsAhead } from '@/store/chat/threadThunks';
import { accountDrafts } from '@/store/drafts';
import { sync } from '@/store/sync/syncThunks';
import { watchDevice } from '@/store/watchDevice';
import { learnerOnDevice, stack } from './support/device.ts';

it('keeps the latest draft through an expired session and a restart', async () => {
  const { account, device } = await learnerOnDevice();
  const drafts = device.run(accountDrafts());
  for (const text of ['H', 'Ha', 'Half']) drafts.set({ id: 'kept', text });
  for (const text of ['Sent', '']) drafts.set({ id: 'cleared', text });
  stack.faults.add({ error: 'unauthorized', times: 1 });
  await device.run(sync());
  await device.restart();
  await device.signIn(account);

  expect(device.run(accountDrafts()).get('kept')).toBe('Half');
  expect(device.run(accountDrafts()).get('cleared')).toBe('');
});

it('writes the drafts as the app leaves the foreground', async () => {
  const { device } = await learnerOnDevice();
  onTestFinished(device.run(watchDevice()));
  const { drafts, cache } = device.account;
  for (const text of ['H', 'Ha', 'Half']) drafts.set({ id: 'kept', text });
  device.backgroundListeners.forEach((tell) => tell());

  expect(await cache.all('drafts')).toEqual([{ id: 'kept', text: 'Half' }]);
});

it('reads a recent chat ahead, and keeps it in step with later messages', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const receive = async (text) => {
    await account.call('POST', '/messages', { botId: bot.id, text });
    await device.run(sync());
  };
  await receive('One');
  await receive('Two');
  await device.run(readChatsAhead());
  await receive('Three');

  const { messages } = device.select(selectThread, bot.id);
  expect(messages.map(({ text }) => text)).toEqual(['Three', 'Two', 'One']);
});

it('searches a chat for every word, blind to case and accents, newest first', async () => {
  const { account, bot, device } = await learnerOnDevice();
  for (const text of ['Élan vital', '50% élan', 'VITAL, said Elan']) {
    await account.call('POST', '/messages', { botId: bot.id, text });
  }
  await device.run(sync());
  const cache = device.run((_dispatch, _getState, context) => context.account.cache);
  const found = async (query) =>
    (await cache.searchMessages(bot.id, query, 9)).map(({ text }) => text);

  expect(await found('vital elan')).toEqual(['VITAL, said Elan', 'Élan vital']);
  expect(await found('%')).toEqual(['50% élan']);
});
