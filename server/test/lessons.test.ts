import { describe, expect, it } from 'vitest';
import { sit, storeArtefact } from './support/artefacts.ts';
import { tally, times } from './support/client.ts';
import { deviceOf, startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

const site = await startSite({ env: { DATABASE_POOL_SIZE: '8' } });
const NOT_FOUND = { statusCode: 404, message: 'Code not found' };

describe('publishing', () => {
  it('keeps a code until it is unpublished, and members beyond that', async () => {
    const { teacher, student, bot, path, join } = await startLesson(site);
    expect(bot).toMatchObject({ published: true, isLesson: true, hintsFirst: true });
    expect(bot.joinCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect((await teacher.post(`${path}/publish`)).body).toEqual(bot);

    const { body } = await teacher.delete(`${path}/publish`);
    expect(body).toEqual({ ...bot, published: false, joinCode: null });
    expect((await join(await site.signUp())).body).toMatchObject(NOT_FOUND);
    expect((await student.chat(bot, 'Still here?')).status).toBe(200);
    expect((await teacher.post(`${path}/publish`)).body.joinCode).not.toBe(bot.joinCode);
  });

  it('is for teachers, who stay teachers meanwhile', async () => {
    const { teacher, path } = await startLesson(site, 0);
    expect((await teacher.patch('/me', { role: 'learner' })).status).toBe(409);
    await teacher.delete(`${path}/publish`);
    expect((await teacher.patch('/me', { role: 'learner' })).status).toBe(200);
    expect((await teacher.post(`${path}/publish`)).status).toBe(403);
  });
});

describe('joining', () => {
  it('takes a code however it was typed, once, and never enrols the owner', async () => {
    const { teacher, bot, join, stats } = await startLesson(site, 0, {
      instructions: 'Go slowly.',
    });
    const student = await site.signUp();
    const code = ` ${[...bot.joinCode.toLowerCase()].join('–\u00a0')}\u200b-`;
    const { name, subject, level, style, colour, icon } = bot;
    const preview = await student.post('/join/preview', { code });
    expect(preview.body).toEqual({ name, subject, level, style, colour, icon });
    expect((await stats()).students).toBe(0);

    for (const { body } of await times(15, () => student.post('/join', { code }))) {
      expect(body).toEqual({ ...bot, readOnly: true, instructions: '', joinCode: null });
    }
    expect((await join(teacher)).body).toEqual(bot);
    expect(await stats()).toEqual({ students: 1, averageScore: null, quizzes: [] });
  });

  it("throttles an account's wrong codes, which a right one doesn't wipe out", async () => {
    const { teacher, student, join } = await startLesson(site);
    for (const code of ['', 'OOOOOO', 'AB\0CDE', 'Z'.repeat(5000)]) {
      expect((await student.post('/join', { code })).body).toMatchObject(NOT_FOUND);
    }
    await join(student);
    const guesses = await times(9, () => student.post('/join/preview', { code: '222222' }));
    expect(tally(guesses)).toEqual({ 404: 6, 429: 3 });
    expect((await join(student)).status).toBe(429);
    expect((await join(teacher)).status).toBe(200);

    site.clock.advance({ minutes: 15 });
    expect((await join(student)).status).toBe(200);
  });
});

it('hides a lesson that was left, all but its notes, and brings it back on joining', async () => {
  const { student, bot, path, join, leave, share, stats } = await startLesson(site);
  const quiz = await share('quiz');
  await student.chat(bot, 'Why tides?');
  await storeArtefact(student, bot, 'summary');
  await sit(student, quiz, [1, 1, 0, 0, 0]);
  await student.request('PUT', `/artefacts/${quiz.id}/reports/0`);
  await student.post('/notes', { botId: bot.id, text: 'Neaps are small.' });
  const lists = ['/bots', '/artefacts', '/attempts', '/reviews/due'];
  const device = deviceOf(student);
  const before = await device();
  const kept = [...(await device('notes')), ...(await device('studyDays'))];

  await leave(student);
  expect(kept).toHaveLength(2);
  expect(await device()).toEqual(kept);
  expect(await deviceOf(student)()).toEqual(kept);
  expect((await student.get(path)).status).toBe(404);
  expect(await stats()).toMatchObject({ students: 0, averageScore: null });
  const progress = await student.read('/progress');
  expect(progress).toMatchObject({ quizzesTaken: 0, bots: [], streak: { current: 1 } });
  expect(progress.days.at(-1).averageScore).toBeNull();

  await join(student);
  expect(await device()).toEqual(before);
  expect(await stats()).toMatchObject({ students: 1, averageScore: 60 });

  site.clock.advance({ days: 2 });
  for (const list of lists) expect((await student.read(list)).items, list).not.toEqual([]);
  await leave(student);
  for (const list of lists) expect((await student.read(list)).items, list).toEqual([]);
});

it("sends edits and deletion to members, and keeps everyone's notes", async () => {
  const { teacher, students, bot, path, leave } = await startLesson(site, 2);
  const devices = students.map(deviceOf);
  for (const student of students) await student.post('/notes', { botId: bot.id, text: 'Ebb' });
  await leave(students[1]);
  for (const device of devices) await device();

  await teacher.patch(path, { name: 'Currents', hintsFirst: false });
  expect(await devices[0]('bots')).toMatchObject([{ name: 'Currents', hintsFirst: false }]);
  await teacher.delete(path);
  for (const device of devices)
    expect(await device()).toMatchObject([{ text: 'Ebb', botId: null }]);
});

describe('at the same moment', () => {
  it("teachers in each other's classes edit and study without deadlock", async () => {
    const lessons = await times(3, () => startLesson(site, 0));
    for (const { join } of lessons) for (const { teacher } of lessons) await join(teacher);

    const answers = await times(36, (turn) => {
      const { teacher, path } = lessons[turn % 3];
      const botId = lessons[(turn + 1) % 3].bot.id;
      return turn % 2
        ? teacher.patch(path, { name: `Take ${turn}` })
        : teacher.post('/messages', { botId, text: 'Hello' });
    });
    expect(tally(answers)).toEqual({ 200: 18, 201: 18 });
  });

  it('a join misses neither a sharing nor a deletion', async () => {
    const { teacher, path, join, share } = await startLesson(site, 0);
    const students = await times(8, () => site.signUp());
    const devices = students.map(deviceOf);
    async function joinAndSync(index) {
      expect([200, 404]).toContain((await join(students[index])).status);
      await devices[index]();
    }

    await Promise.all([times(4, () => share('quiz')), times(4, joinAndSync)]);
    for (const device of devices.slice(0, 4)) expect(await device('artefacts')).toHaveLength(4);

    await Promise.all([times(4, (index) => joinAndSync(index + 4)), teacher.delete(path)]);
    for (const device of devices) expect(await device()).toEqual([]);
  });
});
