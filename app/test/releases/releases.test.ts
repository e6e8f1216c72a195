import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { KINDS } from '@/services/records/filing';
import {
  selectArtefactsOfBot,
  selectDeckRun,
  selectQuizRun,
} from '@/store/artefacts/artefactsSlice';
import { selectReported } from '@/store/attempts/attemptsSlice';
import { selectBots } from '@/store/bots/botsSlice';
import { searchChat } from '@/store/chat/threadThunks';
import { sittingOf } from '@/store/decks/sitting';
import { messageDraftId } from '@/store/drafts';
import { selectNotes } from '@/store/notes/notesSlice';
import { loadNotes } from '@/store/notes/notesThunks';
import { selectSetAside, selectWaiting } from '@/store/outbox/outboxSlice';
import { readProgress } from '@/store/progress/progressThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { advanceRun } from '@/store/quiz/runThunks';
import { readFromCache } from '@/store/readings/readFromCache';
import { selectReviewSitting } from '@/store/reviews/reviewSitting';
import { openReview } from '@/store/reviews/reviewThunks';
import { selectSessionPhase, selectUser } from '@/store/session/sessionSlice';
import { selectHasSynced, selectIsOffline } from '@/store/sync/syncSlice';
import { setDate } from '../support/calendar.ts';
import { Device, stack } from '../support/device.ts';
import { openSqlite } from '../support/sqlite.ts';
import { fillDevice, LAST_DAY } from './fillDevice.ts';

// Each folder here is a device as that release left it, and is never written again. To add one:
// SAVE_RELEASE=1.1 npx vitest run app/test/releases
const { SAVE_RELEASE } = process.env;

const CHANGE_TYPES = [
  'createNote',
  'editNote',
  'deleteNote',
  'recordAttempt',
  'recordReview',
  'addReport',
  'removeReport',
];

const beside = (path) => new URL(path, import.meta.url);
const RELEASES = readdirSync(beside('.')).filter((name) => /^\d/.test(name));

const filesOf = (release) => ({
  database: readFileSync(beside(`${release}/lorefinch.db`)),
  storage: JSON.parse(readFileSync(beside(`${release}/async-storage.json`), 'utf8')),
});

function save(release, { database, storage }) {
  mkdirSync(beside(release));
  writeFileSync(beside(`${release}/lorefinch.db`), database);
  writeFileSync(beside(`${release}/async-storage.json`), `${JSON.stringify(storage, null, 2)}\n`);
}

function openOffline({ database, storage }) {
  setDate(LAST_DAY);
  stack.faults.add({ drop: 'request' });
  const device = new Device();
  device.disk = openSqlite(database);
  device.storage = { ...storage };
  return device.switchOn();
}

let present;

beforeAll(async () => {
  const { disk, storage } = await fillDevice();
  present = { database: disk.toFile(), storage };
  if (SAVE_RELEASE) save(SAVE_RELEASE, present);
});

it('fills a device with every kind of record', async () => {
  const rows = await openSqlite(present.database).getAllAsync('SELECT DISTINCT kind FROM records');
  expect(rows.map(({ kind }) => kind).sort()).toEqual(KINDS.toSorted());
});

it('refuses the database of a newer release, and changes none of it', async () => {
  const newer = openSqlite(present.database);
  const [{ user_version }] = await newer.getAllAsync('PRAGMA user_version');
  await newer.execAsync(`PRAGMA user_version = ${user_version + 1}`);
  const database = newer.toFile();

  const device = await openOffline({ ...present, database });
  expect(device.select(selectSessionPhase)).toBe('outdated');
  await device.switchOff();
  expect(device.disk.toFile().equals(database)).toBe(true);
  expect(device.storage).toEqual(present.storage);
});

describe.each([...RELEASES, 'this code'])('a device as %s left it, opened offline', (release) => {
  let device, bot, lesson;

  beforeEach(async () => {
    device = await openOffline(RELEASES.includes(release) ? filesOf(release) : present);
    [lesson, bot] = device.select(selectBots);
  });

  async function studyAids() {
    await device.run(readFromCache('library', bot.id));
    const all = device.select(selectArtefactsOfBot, bot.id);
    return Object.fromEntries(all.map((artefact) => [artefact.type, artefact]));
  }

  it('has the tables, indexes and triggers of a new device', async () => {
    const schemaOf = ({ disk }) =>
      disk.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(await schemaOf(device)).toEqual(await schemaOf(await new Device().switchOn()));
  });

  it('has its session, its bots and its preferences', () => {
    expect(device.select(selectUser)).toMatchObject({ role: 'learner', goal: 'Pass in June' });
    expect([selectHasSynced, selectIsOffline].map((is) => device.select(is))).toEqual([true, true]);
    expect(device.select(selectBots)).toMatchObject([
      { name: 'Rivers', readOnly: true },
      { name: 'Fractions', readOnly: false },
    ]);
    expect(device.store.getState().preferences).toMatchObject({
      theme: 'dark',
      themeIsUnsent: true,
      language: 'pt',
      reminderTime: '18:30',
      quizSetup: { questionCount: 15, isTimed: true, timerSec: 60 },
    });
  });

  it('has its chat, a failed message and a draft', async () => {
    expect(await device.chat(lesson)).toMatchObject([
      { text: 'Where does a delta form?', replyText: 'Where a river slows. [1]', state: 'done' },
      { text: 'And an estuary?', state: 'failed', failure: 'network' },
    ]);
    expect(await device.run(searchChat(lesson.id, 'RIVER', 9))).toMatchObject([
      { citations: [{ number: 1, sourceName: 'Handout' }] },
    ]);
    expect(device.account.drafts.get(messageDraftId(bot.id))).toBe('What is a thi');
  });

  it('has each kind of change waiting, and each set aside', () => {
    for (const entries of [device.select(selectWaiting), device.select(selectSetAside)]) {
      expect(entries.map(({ change }) => change.type)).toEqual(CHANGE_TYPES);
    }
    expect(device.select(selectSetAside)[0]).toMatchObject({
      refusal: 'forbidden',
      change: { note: { text: 'Refused note' } },
    });
  });

  it('shows its notes, reports, scores and streak with the waiting changes', async () => {
    await device.run(loadNotes());
    const texts = device.select(selectNotes).map(({ text }) => text);
    expect(texts).toEqual(['Waiting note', 'Waiting edit', 'Metade é ½ 🍕']);
    expect(device.select(selectReported, (await studyAids()).quiz.id)).toEqual([0]);
    expect(await device.run(readProgress())).toMatchObject({ quizzesTaken: 2, averageScore: 50 });
    expect(device.select(selectStreak)).toMatchObject({ current: 3, longest: 3 });
  });

  it('has each kind of study aid', async () => {
    const { quiz, flashcards, summary, mindmap, steps } = await studyAids();
    expect(quiz.payload.questions[1]).toMatchObject({ prompt: 'What is half of 6?' });
    expect(flashcards.payload.cards[4]).toMatchObject({ front: 'Half of 10', back: '5' });
    expect(summary.payload.text).toBe('A half is one of **two** equal parts.');
    expect(mindmap.payload.root.children).toMatchObject([{ label: 'Halves' }]);
    expect(steps.payload.steps).toMatchObject([{ title: 'Divide' }]);
  });

  it('goes on with its quiz, its deck and its review', async () => {
    const { quiz, flashcards } = await studyAids();
    await device.run(advanceRun(quiz.id, { type: 'continued', place: 0 }));
    expect(device.select(selectQuizRun, quiz.id)).toMatchObject({
      answers: [2],
      timerSec: 60,
      phase: { name: 'waiting' },
    });

    const { ratings } = device.select(selectDeckRun, flashcards.id);
    const { queue } = sittingOf(flashcards.payload.cards, ratings);
    expect(queue.map(({ back }) => back)).toEqual(['5', '1', '2']);

    await device.run(openReview());
    expect(device.select(selectReviewSitting)).toMatchObject({ knownCount: 1, queue: [{}] });
  });

  it('keeps the unsent note of a user whose session ran out', async () => {
    const [{ userId }] = await device.disk.getAllAsync(
      'SELECT * FROM accounts WHERE token IS NULL',
    );
    const cache = device.start((_dispatch, _getState, context) => context.device.forUser(userId));
    expect(await cache.all('outbox')).toMatchObject([
      { change: { note: { text: 'Of the earlier user' } } },
    ]);
    expect(await cache.all('unconfirmed')).toMatchObject([{ record: { kind: 'bots' } }]);
  });
});
