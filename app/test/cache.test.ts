import { expect, it, onTestFinished, vi } from 'vitest';
import { rescueDrafts } from '@/services/cache/draftRescue';
import { selectThread } from '@/store/chat/threadsSlice';
import { readChatsAhead, searchChat } from '@/store/chat/threadThunks';
import { signOut } from '@/store/session/sessionThunks';
import { sync } from '@/store/sync/syncThunks';
import { watchDevice } from '@/store/watchDevice';
import { learnerOnDevice, stack } from './support/device.ts';

vi.mock('@/services/cache/draftRescue', { spy: true });

it('keeps the latest draft through an expired session and a restart', async () => {
  const { account, device } = await learnerOnDevice();
  const { drafts } = device.account;
  for (const text of ['H', 'Ha', 'Half']) drafts.set({ id: 'kept', text });
  for (const text of ['Sent', '']) drafts.set({ id: 'cleared', text });
  stack.faults.add({ error: 'unauthorized', times: 1 });
  await device.run(sync());
  await device.restart();
  await device.signIn(account);

  expect(device.account.drafts.get('kept')).toBe('Half');
  expect(device.account.drafts.get('cleared')).toBe('');
});

it('writes a draft two seconds after its first keystroke, and its removal at once', async () => {
  const { device } = await learnerOnDevice();
  const { drafts, cache } = device.account;
  const writtenAfter = async (text, ms) => {
    drafts.set({ id: 'typed', text });
    await device.passTime(ms);
    return (await cache.find('drafts', 'typed'))?.text;
  };

  expect(await writtenAfter('H', 1_999)).toBeUndefined();
  expect(await writtenAfter('Ha', 1)).toBe('Ha');
  expect(await writtenAfter('', 0)).toBeUndefined();
});

it('writes the drafts as the app leaves the foreground', async () => {
  const { device } = await learnerOnDevice();
  onTestFinished(device.start(watchDevice()));
  const { drafts, cache } = device.account;
  for (const text of ['H', 'Ha', 'Half']) drafts.set({ id: 'kept', text });
  device.system.emit('background');

  expect(await cache.all('drafts')).toEqual([{ id: 'kept', text: 'Half' }]);
});

it('writes text that is moved into a draft at once', async () => {
  const { drafts, cache } = (await learnerOnDevice()).device.account;
  drafts.set({ id: 'kept', text: 'Half' });
  drafts.append({ id: 'kept', text: 'Unsent' });

  expect(await cache.all('drafts')).toEqual([{ id: 'kept', text: 'Half\n\nUnsent' }]);
});

it('writes a draft that a full disk refused, once there is room', async () => {
  const { device } = await learnerOnDevice();
  device.disk.isFull = true;
  device.account.drafts.set({ id: 'kept', text: 'Half' });
  await device.untilSettled();
  device.disk.isFull = false;
  device.account.drafts.flush();

  expect(await device.account.cache.all('drafts')).toEqual([{ id: 'kept', text: 'Half' }]);
});

it('never leaves a draft in a browser’s local storage while signing out', async () => {
  const { device } = await learnerOnDevice();
  device.account.drafts.set({ id: 'typed', text: 'Private' });
  rescueDrafts.mockClear();
  await device.run(signOut());

  expect(rescueDrafts.mock.calls).toEqual([[expect.any(String), []]]);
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
  const found = async (query) =>
    (await device.run(searchChat(bot.id, query, 9))).map(({ text }) => text);

  expect(await found('vital elan')).toEqual(['VITAL, said Elan', 'Élan vital']);
  expect(await found('%')).toEqual(['50% élan']);
});
