import { MAX_LENGTH } from '@lorefinch/core';
import { createAccount } from '@lorefinch/dev-server/client';
import { expect, it } from 'vitest';
import { artefacts } from '@/store/artefacts/artefactsSlice';
import { attempts } from '@/store/attempts/attemptsSlice';
import { changesApplied } from '@/store/events';
import { notes } from '@/store/notes/notesSlice';
import { loadNotes } from '@/store/notes/notesThunks';
import { selectScoreSources } from '@/store/progress/progressThunks';
import { readFromCache } from '@/store/readings/readFromCache';
import { selectHasSynced } from '@/store/sync/syncSlice';
import { sync } from '@/store/sync/syncThunks';
import { Device, deviceOf, stack } from './support/device.ts';
import { createQuiz } from './support/studyAids.ts';

async function studyElsewhere(account, bot) {
  const { id: artefactId, createdAt: finishedAt } = await createQuiz(account, bot);
  await account.call('POST', '/attempts', {
    artefactId,
    answers: [0, 1],
    durationSec: 5,
    finishedAt,
  });
  await account.call('POST', '/notes', { botId: bot.id, text: 'Carry the one' });
}

/** Two decks of over a megabyte each fill a page. */
async function fillPage(account, bot) {
  const side = 'x'.repeat(MAX_LENGTH.artefactPassage);
  const payload = { cards: Array(70).fill({ front: side, back: side }) };
  for (const title of ['Large', 'As large']) {
    await account.call('POST', '/artefacts', { botId: bot.id, type: 'flashcards', title, payload });
  }
}

it('keeps a long sync out of memory until a screen asks, and then follows them', async () => {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  await studyElsewhere(account, bot);
  const device = new Device();
  // Every page that brings something is followed by another, as in a long sync.
  device.link = (api) => {
    const page = async (cursor) => {
      const served = await api.sync.page(cursor);
      return { ...served, hasMore: served.cursor !== cursor };
    };
    return { ...api, sync: { page } };
  };
  await device.switchOn();
  await device.signIn(account);
  const held = () => [artefacts, attempts, notes].map((kind) => device.select(kind.selectTotal));
  expect(held()).toEqual([0, 0, 0]);

  const scoreSources = device.select(selectScoreSources);
  await device.run(changesApplied({ ...(await account.call('GET', '/sync')), hasMore: true }));
  expect(device.select(selectScoreSources)).not.toBe(scoreSources);

  await device.run(readFromCache('library', bot.id));
  await device.run(loadNotes());
  await studyElsewhere(account, bot);
  await device.run(sync());
  expect(held()).toEqual([2, 2, 2]);
});

it("reads one bot's notes alone, and all of them across pages that split one instant", async () => {
  const account = await createAccount(stack.url);
  const [bot, other] = [await account.createBot(), await account.createBot()];
  const createdAt = new Date().toISOString();
  const write = ({ id }) => account.call('POST', '/notes', { botId: id, text: 'Mica', createdAt });
  for (const owner of [bot, ...Array(60).fill(other)]) await write(owner);
  const device = await (await deviceOf(account)).restart();

  await device.run(readFromCache('notes', bot.id));
  expect(device.select(notes.selectAll)).toMatchObject([{ botId: bot.id }]);
  await device.run(loadNotes());
  expect(device.select(notes.selectTotal)).toBe(61);
});

it('counts a first sync as done only at its last page, across restarts', async () => {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  await studyElsewhere(account, bot);
  await fillPage(account, bot);
  const device = new Device();
  let isCut = true;
  device.link = (api) => {
    const page = (cursor) =>
      cursor && isCut ? Promise.reject(new Error('Cut')) : api.sync.page(cursor);
    return { ...api, sync: { page } };
  };
  await device.switchOn();
  await device.signIn(account);
  expect(device.account.cursor).not.toBeNull();
  expect(device.select(selectHasSynced)).toBe(false);
  await device.restart();
  expect(device.select(selectHasSynced)).toBe(false);

  isCut = false;
  await device.run(sync());
  expect(device.select(selectHasSynced)).toBe(true);
  isCut = true;
  await device.restart();
  expect(device.select(selectHasSynced)).toBe(true);
});

it('brings the end of a chat with its bot, ahead of a long backfill', async () => {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  for (const text of ['One', 'Two', 'Three'])
    await account.call('POST', '/messages', { botId: bot.id, text });
  await fillPage(account, bot);

  const { hasMore, changed } = await account.call('GET', '/sync');
  expect(hasMore).toBe(true);
  expect(changed.messages.map(({ text }) => text)).toEqual(['Three', 'Two']);
});
