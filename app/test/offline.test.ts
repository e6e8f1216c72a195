import { createAccount } from '@lorefinch/dev-server/client';
import { expect, it, onTestFinished } from 'vitest';
import { dueItems } from '@/services/cache/reviewQueries';
import { recordAttempt, setReported } from '@/store/attempts/attemptsThunks';
import { sendMessage, sendTurn } from '@/store/chat/turnThunks';
import { rateCard, setDeckRatings } from '@/store/decks/deckThunks';
import { selectNotes } from '@/store/notes/notesSlice';
import { loadNotes, saveNote } from '@/store/notes/notesThunks';
import { outbox } from '@/store/outbox/outboxSlice';
import { releaseHeld } from '@/store/outbox/outboxThunks';
import { readProgress } from '@/store/progress/progressThunks';
import { selectStreak, selectStudiedDays } from '@/store/progress/studyDaysSlice';
import { readFromCache } from '@/store/readings/readFromCache';
import { watchDevice } from '@/store/watchDevice';
import { stack } from './support/device.ts';
import { steppedDeviceOf } from './support/steppedDevice.ts';
import { createDeck, createQuiz } from './support/studyAids.ts';

const DAY_MS = 86_400_000;
const ALL_ONCE = { attempts: [{}, {}], notes: [{}], reviewItems: [{ log: [{}] }, { log: [{}] }] };

const recordsOf = async (account) => (await account.call('GET', '/sync')).changed;
const callsOf = (device) => device.network.calls.map(({ name }) => name);

/** Two attempts, a note and a review wait on the device, and the first is about to leave. */
async function learnerWithFourWaiting() {
  const account = await createAccount(stack.url);
  const bot = await account.createBot();
  const quiz = await createQuiz(account, bot);
  const deck = await createDeck(account, bot);
  const device = await steppedDeviceOf(account);
  const finishedAt = new Date().toISOString();
  for (const answers of [
    [0, 1],
    [0, 0],
  ]) {
    await device.run(recordAttempt({ artefactId: quiz.id, answers, durationSec: 9, finishedAt }));
  }
  const note = await device.run(saveNote({ botId: bot.id, text: 'On the bus' }));
  await device.run(rateCard(deck, 0, 'knew'));
  await device.run(releaseHeld());
  return { account, bot, quiz, deck, device, network: device.network, note, finishedAt };
}

it('stores each item once when the app restarts before the flush is answered', async () => {
  const { account, device, network } = await learnerWithFourWaiting();
  for (const name of ['attempts.create', 'notes.create', 'reviews.create']) {
    await network.flow((call) => call.name === name && call.answer);
    expect(callsOf(device)).toEqual([name]);
    await device.restart();
  }
  await network.flow();
  expect(device.select(outbox.selectAll)).toEqual([]);
  expect(await recordsOf(account)).toMatchObject(ALL_ONCE);
});

it('counts the resend of an item whose answer was lost as done, and sends the rest', async () => {
  const { account, device, network } = await learnerWithFourWaiting();
  await network.advance(network.calls[0]);
  await network.fail(network.calls[0]);
  expect(device.select(outbox.selectAll)).toHaveLength(4);
  await device.catchUp();
  expect(device.select(outbox.selectAll)).toEqual([]);
  expect(await recordsOf(account)).toMatchObject(ALL_ONCE);
});

it('keeps queued work from the next user, and sends it with its own times later', async () => {
  const { account, device, network, note, finishedAt } = await learnerWithFourWaiting();
  stack.clock.advance(400 * DAY_MS);
  await network.flow();
  expect(device.account).toBeUndefined();

  const other = await createAccount(stack.url);
  await device.signIn(other);
  await network.flow();
  await device.run(loadNotes());
  expect([...device.select(selectNotes), ...device.select(outbox.selectAll)]).toEqual([]);
  expect(device.select(selectStreak).longest).toBe(0);
  expect(await device.run(readProgress())).toMatchObject({ quizzesTaken: 0 });
  expect(await recordsOf(other)).toEqual({});

  stack.clock.advance(400 * DAY_MS);
  await device.catchUp();
  await device.signIn(account);
  await network.flow();
  const { cache } = (await steppedDeviceOf(account)).account;
  expect(await cache.all('attempts')).toMatchObject([{ finishedAt }, { finishedAt }]);
  expect(await cache.all('notes')).toEqual([note]);
  const ratedAt = (await cache.all('reviewItems')).map(({ log }) => Date.parse(log[0].at));
  expect(ratedAt.filter((time) => time <= Date.now())).toHaveLength(2);
});

it('credits the day of results whose bot was deleted, and sets the scores aside', async () => {
  const { account, bot, device, network } = await learnerWithFourWaiting();
  const studied = device.select(selectStudiedDays)[0];
  await account.call('DELETE', `/bots/${bot.id}`);
  stack.clock.advance(3 * DAY_MS);
  await network.flow();
  expect(device.select(outbox.selectAll).map(({ refusal }) => refusal)).toEqual([
    'not_found',
    'not_found',
  ]);
  expect((await recordsOf(account)).studyDays).toContainEqual({ id: studied });
});

it('brings a question back to the review when its synced report is undone offline', async () => {
  const { account, quiz, device, network } = await learnerWithFourWaiting();
  await device.run(setReported(quiz.id, 1, true));
  await network.flow();
  for (const one of [device, await steppedDeviceOf(account)]) {
    const queue = () => dueItems(one.account.cache, '2999-01-01', 9);
    await one.run(readFromCache('artefact', quiz.id));
    expect(await queue()).toMatchObject([{ kind: 'card' }]);
    await one.run(setReported(quiz.id, 1, false));
    expect(await queue()).toHaveLength(2);
  }
});

it('schedules a card by all of its waiting reviews', async () => {
  const { deck, device } = await learnerWithFourWaiting();
  for (const rating of ['again', 'knew']) {
    await device.run(setDeckRatings(deck, []));
    await device.run(rateCard(deck, 0, rating));
  }
  const queue = await dueItems(device.account.cache, '2999-01-01', 9);
  expect(queue.find(({ kind }) => kind === 'card').log).toHaveLength(3);
});

it('keeps a message sent offline as failed through a restart, and delivers it once', async () => {
  const { account, bot, device, network } = await learnerWithFourWaiting();
  await network.flow();
  void device.start(sendMessage(bot.id, 'What is a cell?'));
  await network.fail(network.calls[0]);
  await device.restart();
  await network.flow();
  const [{ id, text, state }] = await device.chat(bot);
  expect([text, state]).toEqual(['What is a cell?', 'failed']);

  void device.start(sendTurn({ id, text, botId: bot.id }));
  await network.flow();
  await network.copies.at(-1).send();
  expect(await device.chat(bot)).toMatchObject([{ state: 'done' }]);
  expect((await recordsOf(account)).messages).toHaveLength(2);
  expect(await account.call('GET', '/usage')).toMatchObject({ aiCalls: 1 });
});

it('backs off from a failing server, but tries at once on reconnect, foreground and launch', async () => {
  const { device, network } = await learnerWithFourWaiting();
  onTestFinished(device.start(watchDevice()));
  const reconnect = () => [false, true].forEach((isUp) => device.system.emit('connection', isUp));
  const failFlush = async () => {
    expect(callsOf(device)).toEqual(['attempts.create']);
    await network.fail(network.calls[0]);
  };

  // The changes that were queued during the first try asked for one more.
  await failFlush();
  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
    await failFlush();
    await device.passTime(seconds * 1000 - 1);
    expect(callsOf(device)).toEqual([]);
    await device.passTime(1);
  }
  // A reconnect during a try that then fails is not lost, and the waits begin afresh.
  reconnect();
  await failFlush();
  await failFlush();
  await device.passTime(2000);

  const foreground = () => device.system.emit('foreground');
  for (const trigger of [reconnect, foreground, () => device.restart()]) {
    await failFlush();
    await trigger();
    await device.untilIdle();
  }
  await failFlush();
});
