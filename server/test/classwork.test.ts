import { reviewItemId } from '@lorefinch/core/schedule';
import { describe, expect, it } from 'vitest';
import { questions, sit, storeArtefact } from './support/artefacts.ts';
import { deviceOf, startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

const site = await startSite();

/** Makes another option the right one in the first question. */
function correct(teacher, quiz, correctIndex = 1) {
  const [first, ...rest] = questions(5);
  const payload = { questions: [{ ...first, correctIndex }, ...rest] };
  return teacher.patch(`/artefacts/${quiz.id}`, { payload });
}

describe('a shared artefact', () => {
  it.each([
    ['unshared', '/share'],
    ['deleted', ''],
  ])('leaves scores but nothing to review once it is %s', async (_name, suffix) => {
    const { teacher, student, share, stats } = await startLesson(site);
    const old = await share('quiz');
    await sit(student, old, [0, 1, 0, 0, 0]);
    const quiz = (await correct(teacher, old)).body;
    const device = deviceOf(student);
    expect(await device('reviewItems')).toHaveLength(1);

    await teacher.delete(`/artefacts/${quiz.id}${suffix}`);
    expect(await device('artefacts')).toEqual([]);
    expect(await device('reviewItems')).toEqual([]);
    expect(await device('attempts')).toMatchObject([{ score: 80 }]);
    expect(await device()).toEqual(await deviceOf(student)());
    expect(await stats()).toEqual({ students: 1, averageScore: 80, quizzes: [] });
  });

  it('takes a late result once unshared, only from a member who had it', async () => {
    const { teacher, student, bot, share, join } = await startLesson(site);
    const quiz = await share('quiz');
    await teacher.delete(`/artefacts/${quiz.id}/share`);
    const newcomer = await site.signUp();
    await join(newcomer);
    const answers = [0, 1, 0, 0, 0];

    expect((await sit(student, quiz, answers)).score).toBe(80);
    expect(await deviceOf(student)('reviewItems')).toEqual([]);
    expect((await student.get(`/artefacts/${quiz.id}`)).status).toBe(404);
    expect((await sit(newcomer, quiz, answers)).statusCode).toBe(404);
    const neverShared = await storeArtefact(teacher, bot, 'quiz');
    expect((await sit(student, neverShared, answers)).statusCode).toBe(404);
  });

  it("takes a deck's edits to its members' queues", async () => {
    const { teacher, student, share } = await startLesson(site);
    const cards = ['Ebb', 'Flood'].map((front) => ({ front, back: 'A tide' }));
    const { id, payload, createdAt } = await share('flashcards', { payload: { cards } });
    for (const card of payload.cards) {
      const itemId = reviewItemId(id, card.id);
      await student.post('/reviews', {
        itemId,
        artefactId: id,
        rating: 'again',
        reviewedAt: createdAt,
      });
    }
    const device = deviceOf(student);
    await device();

    const kept = { ...payload.cards[0], back: 'Going out' };
    const edit = await teacher.patch(`/artefacts/${id}`, { payload: { cards: [kept] } });
    expect(await device('artefacts')).toEqual([edit.body]);
    expect(await device('reviewItems')).toMatchObject([{ cardId: kept.id }]);
  });

  it("is a quiz or a deck of the teacher's", async () => {
    const { student, bot, share } = await startLesson(site);
    const own = await storeArtefact(student, bot, 'quiz', { shared: true });

    expect(own.shared).toBe(false);
    expect((await student.post(`/artefacts/${own.id}/share`)).status).toBe(403);
    expect((await share('summary')).statusCode).toBe(400);
  });
});

describe('a correction', () => {
  it('changes a private quiz in place until it has an attempt', async () => {
    const { learner, bot } = await site.learnerWithBot();
    const quiz = await storeArtefact(learner, bot, 'quiz');
    expect((await correct(learner, quiz)).body.id).toBe(quiz.id);
    expect((await sit(learner, quiz, [1, 0, 0, 0, 0])).score).toBe(100);

    expect((await correct(learner, quiz)).body.id).toBe(quiz.id);
    expect((await correct(learner, quiz, 2)).body.id).not.toBe(quiz.id);
    expect((await correct(learner, quiz, 3)).status).toBe(409);
  });

  it('takes over the sharing, while attempts keep the text they were made on', async () => {
    const { teacher, students, share, stats } = await startLesson(site, 2);
    const [early, offline] = students;
    const old = await share('quiz');
    await sit(early, old, [1, 1, 0, 0, 0]);
    const latest = (await correct(teacher, (await correct(teacher, old, 2)).body)).body;

    expect(latest.shared).toBe(true);
    expect((await sit(offline, old, [1, 1, 0, 0, 0])).score).toBe(60);
    for (const student of students) {
      const device = deviceOf(student);
      expect((await student.read('/artefacts')).items).toEqual([latest]);
      expect(await device('artefacts')).toContainEqual({
        ...old,
        shared: false,
        replacedById: latest.id,
      });
      expect(await device('reviewItems')).toMatchObject([{ questionIndex: 1 }]);
    }
    expect((await stats()).quizzes).toMatchObject([{ artefactId: latest.id, students: 0 }]);
  });
});

describe('class figures', () => {
  it("average the members' own averages, without reports, retries or the teacher", async () => {
    const { teacher, students, bot, share, stats } = await startLesson(site, 3);
    const [keen, other] = students;
    const quiz = await share('quiz');
    await sit(teacher, quiz, [1, 1, 1, 1, 1]);
    await sit(keen, quiz, [0, 0, 0, 0, 0]);
    await sit(keen, await storeArtefact(keen, bot, 'quiz'), [1, 0, 0, 0, 0]);
    await sit(other, quiz, [1, 1, 1, 0, 0]);
    await sit(other, quiz, [0], { questionIndexes: [0] });
    await other.request('PUT', `/artefacts/${quiz.id}/reports/0`);

    expect(await stats()).toEqual({
      students: 3,
      averageScore: (90 + 40) / 2,
      quizzes: [{ artefactId: quiz.id, title: 'Tides', students: 2, questions: null }],
    });
  });

  it('show questions by first attempts, from three students up', async () => {
    const { students, share, stats, leave } = await startLesson(site, 3);
    const quiz = await share('quiz', { payload: { questions: questions(3) } });
    await sit(students[0], quiz, [0, -1, 2]);
    await sit(students[0], quiz, [0, 0, 0]);
    await sit(students[1], quiz, [0, 0, 2]);
    await sit(students[2], quiz, [0, 0, 1]);
    await students[2].request('PUT', `/artefacts/${quiz.id}/reports/2`);

    expect((await stats()).quizzes[0].questions).toMatchObject([
      { index: 2, missedShare: 1, commonWrongOption: '32', reports: 1 },
      { index: 1, missedShare: 1 / 3, commonWrongOption: null, reports: 0 },
      { index: 0, missedShare: 0, commonWrongOption: null, reports: 0 },
    ]);
    await leave(students[1]);
    expect((await stats()).quizzes).toMatchObject([{ students: 2, questions: null }]);
  });
});
