import { randomUUID } from 'node:crypto';
import { botInputSchema } from '@lorefinch/core';
import { createAccount } from '@lorefinch/dev-server/client';
import { expect, it } from 'vitest';
import { selectBots } from '@/store/bots/botsSlice';
import { createBot } from '@/store/bots/botsThunks';
import { selectLatestMessage } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { selectThemeChoice } from '@/store/preferences/preferencesSlice';
import { chooseTheme } from '@/store/preferences/preferencesThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { selectSessionPhase } from '@/store/session/sessionSlice';
import { signOut } from '@/store/session/sessionThunks';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { sync } from '@/store/sync/syncThunks';
import { learnerOnDevice, stack } from './support/device.ts';

it('shows after a restart without a server all that was synced', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.model.queue('Water crosses a "membrane" 🌱');
  await account.chat(bot, 'Explain osmosis');
  await device.run(sync());

  stack.faults.add({ drop: 'request' });
  await device.restart();
  await device.run(sync());

  expect(device.select(selectIsOffline)).toBe(true);
  expect(device.select(selectBots)).toMatchObject([{ id: bot.id }]);
  expect(device.select(selectLatestMessage, bot.id).text).toBe('Water crosses a "membrane" 🌱');
  expect(device.select(selectStreak).current).toBe(1);
  expect(await device.chat(bot)).toMatchObject([{ text: 'Explain osmosis', state: 'done' }]);
});

it('pages through a long chat in order, with nothing missing', async () => {
  const { account, bot, device } = await learnerOnDevice();
  await device.chat(bot);
  const texts = Array.from({ length: 95 }, (_, index) => `Message ${index}`);
  for (const text of texts) await account.call('POST', '/messages', { botId: bot.id, text });
  await device.run(sync());

  expect(await device.chat(bot)).toHaveLength(80);
  expect((await device.chat(bot)).map(({ text }) => text)).toEqual(texts);
});

it('drops a bot that was deleted elsewhere, with its chat and unsent messages', async () => {
  const { account, bot, device } = await learnerOnDevice();
  await device.run(sendMessage(bot.id, 'Explain osmosis'));
  stack.faults.add({ route: /chat/, drop: 'request' });
  await device.run(sendMessage(bot.id, 'And in salt water?'));

  await account.call('DELETE', `/bots/${bot.id}`);
  await device.run(sync());

  expect(device.select(selectBots)).toEqual([]);
  expect(await device.chat(bot)).toEqual([]);
  expect(await device.disk.getAllAsync('SELECT kind FROM records')).toEqual([
    { kind: 'studyDays' },
  ]);
});

it('makes one bot, with the latest fields, when the first answer was lost', async () => {
  const { account, device } = await learnerOnDevice();
  const input = botInputSchema.cast({
    id: randomUUID(),
    name: 'Moles',
    subject: 'Chemistry',
    style: 'quiz',
  });
  stack.faults.add({ route: /^POST \/bots$/, drop: 'answer', times: 1 });
  await expect(device.run(createBot(input))).rejects.toMatchObject({ code: 'network' });
  await device.run(createBot({ ...input, name: 'Amounts' }));

  const { items } = await account.call('GET', '/bots');
  expect(items.map(({ name }) => name)).toEqual(['Amounts', 'Cell Biology']);
});

it('tells the server of a new time zone, and of a theme chosen offline', async () => {
  const { account, device } = await learnerOnDevice();
  stack.faults.add({ drop: 'request' });
  device.timeZone = 'Asia/Tokyo';
  await device.run(chooseTheme('dark'));
  stack.faults.clear();
  await device.run(sync());

  expect(device.select(selectThemeChoice)).toBe('dark');
  expect(await account.call('GET', '/me')).toMatchObject({ theme: 'dark', timeZone: 'Asia/Tokyo' });
});

it('syncs although the server does not know the time zone of the device', async () => {
  const { account, device } = await learnerOnDevice();
  device.timeZone = 'Etc/Unknown';
  await device.run(signOut());
  await device.signIn(account);

  expect(device.select(selectBots)).toHaveLength(1);
});

it('leaves nothing on the device after signing out', async () => {
  const { bot, device } = await learnerOnDevice();
  await device.run(sendMessage(bot.id, 'Explain osmosis'));
  device.fileCopies = ['notes.md'];
  await device.run(signOut());

  expect(device.fileCopies).toEqual([]);
  expect(
    await device.disk.getAllAsync('SELECT 1 FROM records UNION SELECT 1 FROM accounts'),
  ).toEqual([]);
  expect(JSON.stringify(device.store.getState())).not.toMatch(/osmosis|Biology|@/);
});

it('keeps unsent work through an expired session, for its owner alone', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.clock.advance(91 * 24 * 60 * 60 * 1000);
  await device.run(sendMessage(bot.id, 'Is this private?'));
  expect(device.select(selectSessionPhase)).toBe('signedOut');

  await device.signIn(await createAccount(stack.url));
  expect(device.select(selectBots)).toEqual([]);
  expect(await device.chat(bot)).toEqual([]);
  await device.run(signOut());

  await device.signIn(account);
  expect(await device.chat(bot)).toMatchObject([{ text: 'Is this private?', state: 'failed' }]);
});
