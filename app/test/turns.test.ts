import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { expect, it, vi } from 'vitest';
import { Failure } from '@/services/failure';
import { selectUnsentCount } from '@/store/chat/chatSelectors';
import { selectLiveTurn } from '@/store/chat/repliesSlice';
import { regenerateReply, sendMessage, sendTurn, stopReply } from '@/store/chat/turnThunks';
import { selectSyncFailure } from '@/store/sync/syncSlice';
import { sync } from '@/store/sync/syncThunks';
import { deviceOf, learnerOnDevice, stack } from './support/device.ts';

const untilReplyIs = (device, bot, words) =>
  device.until((state) => selectLiveTurn(state, bot.id)?.replyText === words);

/** Sends a message and resolves once `words` of its reply have reached the device. */
async function sendUntil(device, bot, words) {
  stack.model.queue({ chunks: [words, new Hold()] });
  const sent = device.start(sendMessage(bot.id, 'Explain osmosis'));
  await untilReplyIs(device, bot, words);
  return { sent };
}

it('keeps a stopped reply in order, here and on another device, and the model sees it', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const { sent } = await sendUntil(device, bot, 'Water moves');
  device.start(stopReply(bot.id));
  await sent;
  await device.untilSettled();
  stack.model.queue('Toward more solute.');
  await device.run(sendMessage(bot.id, 'Which way?'));

  const expected = [
    { text: 'Explain osmosis', replyText: 'Water moves', stopped: true },
    { text: 'Which way?', replyText: 'Toward more solute.', stopped: false },
  ];
  expect(await device.chat(bot)).toMatchObject(expected);
  expect(await (await deviceOf(account)).chat(bot)).toMatchObject(expected);
  expect(stack.model.requests[1].messages[1].content).toBe('Water moves');
});

it('stores a message that was stopped before it had left', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const sent = device.start(sendMessage(bot.id, 'Explain osmosis'));
  device.start(stopReply(bot.id));
  await sent;

  expect(device.select(selectUnsentCount)).toBe(0);
  expect((await account.call('GET', `/messages?botId=${bot.id}`)).items).toMatchObject([
    { text: 'Explain osmosis' },
  ]);
  expect(await device.chat(bot)).toMatchObject([{ state: 'done', stopped: true }]);
});

it('says on every device that a reply was stopped before its first word', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.model.queue(MISHAPS.hang);
  const sent = device.start(sendMessage(bot.id, 'Explain osmosis'));
  await stack.model.waitForRequest(0);
  device.start(stopReply(bot.id));
  await sent;
  await device.untilSettled();

  for (const each of [device, await deviceOf(account)]) {
    expect(await each.chat(bot)).toMatchObject([{ state: 'done', stopped: true }]);
  }
});

it.each(['is stopped', 'breaks'])(
  'shows the whole reply that a sync has brought when its stalled stream %s',
  async (ending) => {
    const { bot, device } = await learnerOnDevice();
    const stall = new Hold();
    device.link = (api) => {
      const ask = async (botId, body, stop, onProgress) => {
        await api.chat.ask(botId, body, stop, () => undefined);
        onProgress({ event: 'delta', data: { text: 'Water' } });
        await stall.pass();
        throw new Failure('network');
      };
      return { ...api, chat: { ask } };
    };
    await device.restart();
    stack.model.queue('Water moves.');
    const sent = device.start(sendMessage(bot.id, 'Explain osmosis'));
    await stall.reached;
    await device.run(sync());
    if (ending === 'is stopped') device.start(stopReply(bot.id));
    stall.release();
    await sent;

    expect(await device.chat(bot)).toMatchObject([{ state: 'done', replyText: 'Water moves.' }]);
    expect(device.timers.count).toBe(0);
  },
);

it('fails a message that was sending at a restart, and a retry answers it once', async () => {
  const { bot, device } = await learnerOnDevice();
  const { sent } = await sendUntil(device, bot, 'Water');
  await device.restart();
  await sent;
  const [failed] = await device.chat(bot);
  expect(failed).toMatchObject({ text: 'Explain osmosis', state: 'failed' });

  stack.model.queue('The whole answer.');
  await device.run(sendTurn({ ...failed, botId: bot.id }));
  expect(await device.chat(bot)).toMatchObject([
    { id: failed.id, state: 'done', replyText: 'The whole answer.' },
  ]);
});

it('says why a message failed, and leaves it in its place', async () => {
  const { bot, device } = await learnerOnDevice();
  stack.model.queue(MISHAPS.drop);
  await device.run(sendMessage(bot.id, 'First'));
  stack.faults.add({ route: /chat/, drop: 'request', times: 1 });
  await device.run(sendMessage(bot.id, 'Second'));
  await device.run(sendMessage(bot.id, 'Third'));

  expect(await device.chat(bot)).toMatchObject([
    { text: 'First', failure: 'model_unavailable' },
    { text: 'Second', failure: 'network' },
    { text: 'Third', state: 'done' },
  ]);
});

it('goes on chatting on a full disk, and reports it', async () => {
  const { bot, device } = await learnerOnDevice();
  await device.chat(bot);
  device.disk.isFull = true;
  stack.model.queue('Still here.');
  await device.run(sendMessage(bot.id, 'Hello?'));

  expect(await device.chat(bot)).toMatchObject([{ replyText: 'Still here.' }]);
  expect(device.select(selectSyncFailure)).toBe('storage');
});

it('replaces a reply only with one that brings text', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const onKept = vi.fn();
  stack.model.queue('First try.', MISHAPS.refuse, { status: 400 }, 'Second try.');
  await device.run(sendMessage(bot.id, 'Explain osmosis'));

  await device.run(regenerateReply(bot.id, onKept));
  await device.run(regenerateReply(bot.id, onKept));
  expect(await device.chat(bot)).toMatchObject([
    { state: 'done', replyText: 'First try.', refusal: null },
  ]);

  await device.run(regenerateReply(bot.id, onKept));
  expect(onKept.mock.calls).toEqual([[], ['model_unavailable']]);
  expect(await device.chat(bot)).toMatchObject([{ replyText: 'Second try.' }]);
  expect(await (await deviceOf(account)).chat(bot)).toEqual(await device.chat(bot));
});

it('keeps what came of a regenerated reply that was stopped', async () => {
  const { bot, device } = await learnerOnDevice();
  stack.model.queue('First try.', { chunks: ['Second', new Hold()] });
  await device.run(sendMessage(bot.id, 'Explain osmosis'));
  const regenerated = device.start(regenerateReply(bot.id, vi.fn()));
  await untilReplyIs(device, bot, 'Second');
  device.start(stopReply(bot.id));
  await regenerated;

  expect(await device.chat(bot)).toMatchObject([{ replyText: 'Second', stopped: true }]);
  await device.untilSettled();
  expect(await device.chat(bot)).toMatchObject([
    { replyText: 'Second', replyId: expect.any(String) },
  ]);
});

it('fetches a reply that was stored while the page with its message was being read', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.model.queue('Water moves.');
  const { userMessage } = await account.chat(bot, 'Explain osmosis');
  const early = { changed: { messages: [userMessage] }, deleted: [], hasMore: false };
  device.link = (api) => ({
    ...api,
    sync: {
      page: vi.fn(api.sync.page).mockImplementationOnce(async (cursor) => ({ ...early, cursor })),
    },
  });
  await device.restart();

  expect(await device.chat(bot)).toMatchObject([{ replyText: 'Water moves.' }]);
});

it('shows a reply whose question lies beyond the loaded page', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.model.queue('Water moves.');
  await account.chat(bot, 'Explain osmosis');
  for (let n = 0; n < 39; n += 1)
    await account.call('POST', '/messages', { botId: bot.id, text: 'Later' });
  await device.run(sync());

  expect((await device.chat(bot))[0]).toMatchObject({ text: '', replyText: 'Water moves.' });
  expect((await device.chat(bot))[0]).toMatchObject({
    text: 'Explain osmosis',
    replyText: 'Water moves.',
  });
});
