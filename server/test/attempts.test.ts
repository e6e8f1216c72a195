import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sit, storeArtefact } from './support/artefacts.ts';
import { times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, clock, sql } = await startSite();

const withRight = (count) => [0, 1, 2, 3, 4].map((index) => (index < count ? 0 : 1));

async function quizTaker(account?) {
  const { learner, bot } = await learnerWithBot(account);
  const quiz = await storeArtefact(learner, bot, 'quiz');
  return {
    learner,
    bot,
    quiz,
    answer: (answers, fields?) => sit(learner, quiz, answers, fields),
    report: async (index, method = 'PUT') =>
      (await learner.request(method, `/artefacts/${quiz.id}/reports/${index}`)).body,
    progress: () => learner.read('/progress'),
  };
}

describe('an attempt', () => {
  it('is graded by the server, and counted once however often it is sent', async () => {
    const { learner, answer, progress } = await quizTaker();
    const fields = { id: randomUUID(), timerSec: 30, correct: 5, score: 100 };
    const [first, second] = await times(2, () => answer([0, -1, 0, 3, 0], fields));

    expect(first).toMatchObject({ correct: 3, total: 5, score: 60, timerSec: 30 });
    expect(second).toEqual(first);
    expect((await learner.read('/sync')).changed).toMatchObject({
      attempts: [first],
      studyDays: [{ id: '2031-03-10' }],
    });
    expect(await progress()).toMatchObject({
      quizzesTaken: 1,
      averageScore: 60,
      streak: { current: 1 },
    });
  });

  it("leaves the day's calls as they were", async () => {
    const { learner, bot, answer } = await quizTaker();
    await learner.chat(bot, 'Hello');
    await answer(withRight(5));

    expect(await learner.callsUsed()).toBe(1);
  });

  it.each([
    ['answers', [0, 0, 0, 0], undefined],
    ['answers', [0, 0, 0, 0, 0, 0], null],
    ['answers[1]', [0, 4, 0, 0, 0], undefined],
    ['answers[0]', [-2, 0, 0, 0, 0], undefined],
    ['answers', [0], [1, 2]],
    ['questionIndexes[1]', [0, 0], [1, 5]],
    ['questionIndexes[1]', [0, 0], [1, 1]],
  ])(
    'is refused for its %s, given %j to the questions %j',
    async (field, answers, questionIndexes) => {
      const { answer } = await quizTaker();

      expect(Object.keys((await answer(answers, { questionIndexes })).fields)).toEqual([field]);
    },
  );

  it("credits the local day on which it finished, between the quiz's creation and now", async () => {
    const { learner, answer, progress } = await quizTaker({ timeZone: 'Asia/Tokyo' });
    clock.advance({ days: 2 });
    const days = [];
    for (const finishedAt of [
      '2040-01-01T00:00:00Z',
      '2020-01-01T00:00:00Z',
      '2031-03-10T16:00:00Z',
    ]) {
      days.push((await answer(withRight(days.length), { finishedAt })).day);
    }

    expect(days).toEqual(['2031-03-12', '2031-03-10', '2031-03-11']);
    const figures = await progress();
    expect(figures.streak.current).toBe(3);
    expect(figures.days.slice(-4).map((day) => day.averageScore)).toEqual([null, 20, 40, 0]);
    const { items, nextCursor } = await learner.read('/attempts?limit=2');
    expect(items).toMatchObject([{ finishedAt: clock.now().toISOString() }, { score: 40 }]);
    expect((await learner.read(`/attempts?cursor=${nextCursor}`)).items).toMatchObject([
      { score: 20 },
    ]);
  });

  it('keeps its score when its quiz is deleted, and goes with its bot', async () => {
    const { learner, bot, quiz, answer, report, progress } = await quizTaker();
    await report(4);
    const attempt = await answer(withRight(3));
    const { cursor } = await learner.read('/sync');
    await learner.delete(`/artefacts/${quiz.id}`);
    const kept = { ...attempt, artefactId: null, score: 75 };

    expect(await learner.read(`/sync?cursor=${cursor}`)).toMatchObject({
      changed: { attempts: [kept] },
      deleted: [
        { kind: 'artefacts', id: quiz.id },
        { kind: 'reports', id: `${quiz.id}:4` },
        { kind: 'reviewItems' },
        { kind: 'reviewItems' },
      ],
    });
    expect(await answer(withRight(3), { id: attempt.id })).toEqual(kept);
    expect(await answer(withRight(3))).toMatchObject({
      statusCode: 404,
      message: expect.stringContaining('deleted'),
    });
    expect((await progress()).averageScore).toBe(75);
    await learner.delete(`/bots/${bot.id}`);
    expect(await progress()).toMatchObject({ quizzesTaken: 0, bots: [], streak: { current: 1 } });
  });
});

describe('a report', () => {
  it('takes its question out of earlier and later scores, until it is undone', async () => {
    const { learner, answer, report, progress } = await quizTaker();
    const { id } = await answer(withRight(2));

    expect((await report(0)).attempts).toMatchObject([{ correct: 1, total: 4, score: 25 }]);
    expect(await answer([0, 0], { questionIndexes: [3, 0] })).toMatchObject({
      correct: 1,
      total: 1,
    });
    expect((await progress()).averageScore).toBe(25);
    expect((await learner.read('/sync')).changed.reports).toMatchObject([{ questionIndex: 0 }]);
    expect(await sql('SELECT "correctBeforeReports" FROM attempts WHERE id = $1', [id])).toEqual([
      { correctBeforeReports: 2 },
    ]);
    expect((await report(0, 'DELETE')).attempts).toMatchObject([{ total: 2 }, { score: 40 }]);
    expect((await progress()).averageScore).toBe(40);
  });

  it('of every question leaves an attempt without a score', async () => {
    const { answer, report, progress } = await quizTaker();
    await answer(withRight(2));
    await times(5, (index) => report(index));

    expect((await report(4)).attempts).toMatchObject([{ total: 0, score: null }]);
    expect(await progress()).toMatchObject({ quizzesTaken: 1, averageScore: null });
    expect(await report(5)).toMatchObject({ statusCode: 404 });
  });
});

it('tells improvement from ten full attempts, overall and by bot', async () => {
  const { learner, bot, answer, progress } = await quizTaker();
  for (const right of [0, 1, 1, 1, 2, 3, 3, 4, 5]) await answer(withRight(right));
  await answer([0], { questionIndexes: [4] });
  expect(await progress()).toMatchObject({ quizzesTaken: 9, improvement: null });

  await answer(withRight(5));
  clock.advance({ days: 1 });
  const other = await learner.makeBot();
  await sit(learner, await storeArtefact(learner, other, 'quiz'), withRight(0));

  expect(await progress()).toMatchObject({
    quizzesTaken: 11,
    averageScore: 45,
    improvement: 36,
    bots: [
      { botId: other.id, quizzesTaken: 1, averageScore: 0, improvement: null },
      { botId: bot.id, quizzesTaken: 10, averageScore: 50, improvement: 60 },
    ],
  });
});
