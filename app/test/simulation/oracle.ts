import { RECORD_KINDS } from '@lorefinch/core';
import { expect } from 'vitest';
import { dueItems } from '@/services/cache/reviewQueries';
import { selectSetAside, selectWaiting } from '@/store/outbox/outboxSlice';
import { readProgress } from '@/store/progress/progressThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { notesOn } from './userSteps.ts';

const sorted = (list, field) => list.map((item) => item[field]).sort();
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const has = (records, id) => records.some((record) => record.id === id);

export async function readServer(account) {
  const { changed, hasMore, usage } = await account.call('GET', '/sync');
  expect(hasMore).toBe(false);
  return {
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, changed[kind] ?? []])),
    today: usage.date,
    progress: await account.call('GET', '/progress'),
    due: (await account.call('GET', '/reviews/due')).items,
  };
}

export async function expectAgreement(device, server) {
  const { cache } = device.account;
  expect(device.select(selectWaiting), 'waiting changes').toEqual([]);
  expect(await cache.all('turns'), 'unsettled messages').toEqual([]);
  for (const kind of RECORD_KINDS) {
    const cached = await cache.all(kind);
    expect(sorted(cached, 'id'), `cached ${kind}`).toEqual(sorted(server[kind], 'id'));
    expect(byId(cached), `cached ${kind}`).toMatchObject(byId(server[kind]));
  }

  expect(byId(await notesOn(device)), 'notes shown').toEqual(byId(server.notes));
  for (const bot of server.bots) {
    const asked = server.messages.filter(({ botId, role }) => botId === bot.id && role === 'user');
    expect(sorted(await device.chat(bot), 'text'), 'chat shown').toEqual(sorted(asked, 'text'));
  }
  const { quizzesTaken, averageScore, days } = await device.run(readProgress());
  const streak = device.select(selectStreak);
  expect(server.progress, 'figures').toMatchObject({ quizzesTaken, averageScore, days, streak });
  expect(server.due, 'review queue').toMatchObject(await dueItems(cache, server.today, 100));
}

function expectAttempts({ ledger, devices }, server) {
  const setAside = devices.flatMap((device) => device.select(selectSetAside));
  for (const { change } of setAside) {
    expect(change.type, 'set aside').toBe('recordAttempt');
    expect(has(server.artefacts, change.attempt.artefactId), 'set aside needlessly').toBe(false);
  }
  const owed = ledger.attempts.filter(
    ({ id, botId }) =>
      has(server.bots, botId) && !setAside.some(({ change }) => change.attempt.id === id),
  );
  expect(sorted(server.attempts, 'id'), 'attempts').toEqual(sorted(owed, 'id'));

  for (const { id, artefactId, answers } of owed) {
    if (!has(server.artefacts, artefactId)) continue;
    const reported = server.reports.filter((report) => report.artefactId === artefactId);
    const counted = answers.filter(
      (_, index) => !sorted(reported, 'questionIndex').includes(index),
    );
    const correct = counted.filter((answer) => answer === 0).length;
    expect(byId(server.attempts)[id], 'score').toMatchObject({
      answers,
      correct,
      total: counted.length,
    });
  }
}

function expectReports({ ledger }, server) {
  const standing = server.reports.map((report) => `${report.artefactId} ${report.questionIndex}`);
  for (const [key, lastWords] of ledger.reports) {
    if (!has(server.artefacts, key.split(' ')[0])) continue;
    expect([...lastWords.values()], 'report').toContain(standing.includes(key));
  }
}

function expectReviews({ ledger }, server) {
  const misses = ledger.attempts.flatMap(({ artefactId, answers }) =>
    answers.flatMap((answer, part) => (answer === 0 ? [] : { artefactId, part, rating: 'again' })),
  );
  const owed = [...ledger.reviews, ...misses]
    .filter(({ artefactId }) => has(server.artefacts, artefactId))
    .map(({ artefactId, part, rating }) => `${artefactId} ${part} ${rating}`);
  const logged = server.reviewItems.flatMap(({ artefactId, cardId, questionIndex, log }) =>
    log.map(({ rating }) => `${artefactId} ${cardId ?? questionIndex} ${rating}`),
  );
  expect(logged.sort(), 'reviews').toEqual(owed.sort());
}

function expectMessages({ ledger }, server) {
  const owed = ledger.messages.filter(({ botId }) => has(server.bots, botId));
  const asked = server.messages.filter(({ role }) => role === 'user');
  const replies = server.messages.filter(({ role }) => role !== 'user');
  expect(sorted(asked, 'text'), 'messages').toEqual(sorted(owed, 'text'));
  expect(sorted(replies, 'replyToId'), 'replies').toEqual(sorted(asked, 'id'));
}

function expectStudyDays({ ledger }, server) {
  const days = sorted(server.studyDays, 'id');
  const fits = (day, { from, to }) => from <= day && day <= to;
  const uncredited = ledger.studies.filter((study) => !days.some((day) => fits(day, study)));
  expect(uncredited, 'studying without its day').toEqual([]);
  // A message marks whichever day it arrives on.
  if (ledger.messages.length > 0) return;
  const unearned = days.filter((day) => !ledger.studies.some((study) => fits(day, study)));
  expect(unearned, 'days without studying').toEqual([]);
}

/** The server has all that the ledger says, once, and nothing else. */
export function expectNothingLostOrDoubled(world, server) {
  const { ledger } = world;
  for (const kind of ['bots', 'artefacts']) {
    const spared = world[kind].filter(
      ({ id, botId }) => !ledger.doomed.has(id) && !ledger.doomed.has(botId),
    );
    expect(sorted(server[kind], 'id'), kind).toEqual(expect.arrayContaining(sorted(spared, 'id')));
  }
  expect(sorted(server.notes, 'text'), 'notes').toEqual([...ledger.notes].sort());
  expectAttempts(world, server);
  expectReports(world, server);
  expectReviews(world, server);
  expectMessages(world, server);
  expectStudyDays(world, server);
}
