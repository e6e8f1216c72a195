import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { deleteBot } from '@/store/bots/botsThunks';
import { commit } from '@/store/commit';
import { selectNotes } from '@/store/notes/notesSlice';
import { deleteNote, editNote, loadNotes, saveNote } from '@/store/notes/notesThunks';
import { selectSetAside, selectWaiting } from '@/store/outbox/outboxSlice';
import { discardEntry, retryEntry } from '@/store/outbox/outboxThunks';
import { selectSessionPhase } from '@/store/session/sessionSlice';
import { sync } from '@/store/sync/syncThunks';
import { deviceOf, learnerOnDevice, stack } from './support/device.ts';

async function notesOn(device) {
  await device.run(sync());
  await device.run(loadNotes());
  return device.select(selectNotes);
}
const textsOn = async (device) => (await notesOn(device)).map(({ text }) => text).sort();
const textsOnServer = async (account) => textsOn(await deviceOf(account));
const editNewest = async (device, text) => device.run(editNote((await notesOn(device))[0], text));

async function learnerWithNote() {
  const learner = await learnerOnDevice();
  await learner.device.run(saveNote({ botId: learner.bot.id, text: 'Original' }));
  const [note] = await notesOn(learner.device);
  return { ...learner, note };
}

/** The device comes back only after `elsewhere` has reached the server. */
async function whileApart(device, offline, elsewhere) {
  stack.faults.add({ drop: 'request' });
  await offline();
  await device.switchOff();
  stack.faults.clear();
  await elsewhere();
  await device.switchOn();
}

it.each([{ drop: 'request' }, { drop: 'answer' }, { error: 'internal' }, { error: 'throttled' }])(
  'delivers changes once and in order after %o and a restart',
  async (fault) => {
    const { account, bot, device, note } = await learnerWithNote();
    stack.faults.add({ route: /notes/, ...fault });
    await device.run(
      editNote(await device.run(saveNote({ botId: bot.id, text: 'Rough' })), 'Neat'),
    );
    await device.run(deleteNote(note));
    await device.restart();
    expect(await textsOn(device)).toEqual(['Neat']);
    expect(device.select(selectWaiting)).toHaveLength(3);

    stack.faults.clear();
    stack.faults.add({ route: /PATCH .notes/, times: 1, ...fault });
    stack.faults.add({ route: /DELETE .notes/, times: 1, ...fault });
    for (const waiting of [2, 1, 0]) {
      expect(await textsOn(device)).toEqual(['Neat']);
      expect(device.select(selectWaiting)).toHaveLength(waiting);
    }
    expect(await textsOnServer(account)).toEqual(['Neat']);
  },
);

it('takes in other changes while an edit waits, without undoing it', async () => {
  const { account, bot, device, note } = await learnerWithNote();
  stack.faults.add({ route: /PATCH .notes/, error: 'internal' });
  await device.run(editNote(note, 'Mine'));
  await account.call('DELETE', `/notes/${note.id}`);
  await account.call('POST', '/notes', { botId: bot.id, text: 'Theirs' });
  expect(await textsOn(device)).toEqual(['Mine', 'Theirs']);
});

it('keeps both texts of a note edited elsewhere and twice here', async () => {
  const { account, device, note } = await learnerWithNote();
  await whileApart(
    device,
    () => editNewest(device, 'On the bus').then(() => editNewest(device, 'On the train')),
    () => account.call('PATCH', `/notes/${note.id}`, { text: 'At the desk' }),
  );
  expect(await textsOn(device)).toEqual(['At the desk', 'On the train']);
});

it('spares the text from elsewhere when its own edit is deleted', async () => {
  const { account, device, note } = await learnerWithNote();
  await whileApart(
    device,
    async () => {
      await editNewest(device, 'On the bus');
      await device.run(deleteNote((await notesOn(device))[0]));
    },
    () => account.call('PATCH', `/notes/${note.id}`, { text: 'At the desk' }),
  );
  expect(await textsOn(device)).toEqual(['At the desk']);
});

it('keeps a note that was deleted here and edited elsewhere', async () => {
  const { account, device, note } = await learnerWithNote();
  await whileApart(
    device,
    () => device.run(deleteNote(note)),
    () => account.call('PATCH', `/notes/${note.id}`, { text: 'At the desk' }),
  );
  expect(await textsOn(device)).toEqual(['At the desk']);
  expect(device.select(selectSetAside)).toEqual([]);
});

it('brings back a note that was edited here and deleted elsewhere', async () => {
  const { account, device, note } = await learnerWithNote();
  await whileApart(
    device,
    () => editNewest(device, 'Better').then(() => editNewest(device, 'Best')),
    () => account.call('DELETE', `/notes/${note.id}`),
  );
  expect(await textsOn(device)).toEqual(['Best']);
  expect(await textsOnServer(account)).toEqual(['Best']);
});

it('keeps a note written for a bot that was deleted elsewhere', async () => {
  const { account, bot, device } = await learnerWithNote();
  await whileApart(
    device,
    () => device.run(saveNote({ botId: bot.id, text: 'Late' })),
    () => account.call('DELETE', `/bots/${bot.id}`),
  );
  expect(await notesOn(device)).toMatchObject([
    { text: 'Late', botId: null },
    { text: 'Original' },
  ]);
});

it('keeps notes in the cache when their bot goes', async () => {
  const { bot, device } = await learnerWithNote();
  await device.run(deleteBot(bot.id));
  stack.faults.add({ drop: 'request' });
  expect(await textsOn(await device.restart())).toEqual(['Original']);
});

it('sets refused changes aside, to retry or discard, and sends what is behind them', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.faults.add({ route: /POST .notes/, times: 2, error: 'forbidden' });
  for (const text of ['A', 'B', 'C']) await device.run(saveNote({ botId: bot.id, text }));
  expect(await textsOn(device)).toEqual(['C']);

  const setAside = (await device.restart()).select(selectSetAside);
  expect(setAside.map(({ change }) => change.note.text)).toEqual(['A', 'B']);
  await device.run(retryEntry(setAside[0]));
  await device.run(discardEntry(setAside[1]));
  expect(device.select(selectSetAside)).toEqual([]);
  expect(await textsOnServer(account)).toEqual(['A', 'C']);
});

it('holds a change through an expired session', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.faults.add({ route: /POST .notes/, times: 1, error: 'unauthorized' });
  await device.run(saveNote({ botId: bot.id, text: 'Held' }));
  expect(device.select(selectSessionPhase)).toBe('signedOut');
  await device.signIn(account);
  expect(await textsOnServer(account)).toEqual(['Held']);
});

it('shows nothing as saved that the disk refused', async () => {
  const { bot, device } = await learnerOnDevice();
  device.disk.isFull = true;
  await expect(device.run(saveNote({ botId: bot.id, text: 'No room' }))).rejects.toThrow('storage');
  expect(device.select(selectNotes)).toEqual([]);
});

it('reads no note at launch, and every one when they are asked for', async () => {
  const { device, note } = await learnerWithNote();
  const notes = Array.from({ length: 600 }, () => ({ ...note, id: randomUUID() }));
  await device.run(commit(device.account, { changed: { notes } }));
  expect((await device.restart()).select(selectNotes)).toEqual([]);
  expect(await notesOn(device)).toHaveLength(601);
});
