import { expect, it } from 'vitest';
import { sit } from './support/artefacts.ts';
import { PASSWORD, tally, times } from './support/client.ts';
import { dumpTables, study } from './support/full-account.ts';
import { deviceOf, startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

const site = await startSite();
const deleteAccount = (user) => user.request('DELETE', '/me', { password: PASSWORD });

it('leaves every table as it was before the account existed, even during a reply', async () => {
  const [attended, left] = await times(2, () => startLesson(site, 0));
  const sharedQuiz = await attended.share('quiz');
  const before = await dumpTables(site);

  const { teacher: user, bot, path } = await startLesson(site, 0);
  await user.post(`${path}/sources`, { name: 'Almanac', text: 'Neap tides come at half moon.' });
  for (const { join } of [attended, left]) await join(user);
  for (const each of [bot, attended.bot, left.bot]) await study(site, user, each, 'Limpets');
  await sit(user, sharedQuiz, [1, 0, 0, 0, 0]);
  await left.leave(user);
  const { email } = user;
  await site.visitor.post('/auth/reset/confirm', { email, code: '000000', password: PASSWORD });
  await site.mailedCode(email);
  const turn = await site.halfAnswered(user, attended.bot);
  await site.sql(`INSERT INTO memory_rewrites VALUES (gen_random_uuid(), $1, $2, '2099-01-01')`, [
    user.id,
    attended.bot.id,
  ]);
  for (const [table, rows] of Object.entries(await dumpTables(site))) {
    expect(rows.length, `Give this user a row in ${table}`).toBeGreaterThan(before[table].length);
  }

  expect((await deleteAccount(user)).status).toBe(204);

  expect(await turn.finish()).toMatchObject({ event: 'error', data: { code: 'unauthorized' } });
  expect(await dumpTables(site)).toEqual(before);
  expect(site.logs.filter((line) => line.error)).toEqual([]);
  expect((await user.get('/me')).status).toBe(401);
  expect((await site.signUp({ email })).id).not.toBe(user.id);
});

it("takes a teacher's classes along, while students keep their notes and streaks", async () => {
  const { teacher, students, bot, share, leave } = await startLesson(site, 2);
  const quiz = await share('quiz');
  for (const student of students) {
    await study(site, student, bot, 'Limpets');
    await sit(student, quiz, [1, 0, 0, 0, 0]);
  }
  await leave(students[1]);
  const devices = students.map(deviceOf);
  for (const synced of devices) await synced();

  await deleteAccount(teacher);

  for (const [index, student] of students.entries()) {
    expect(await devices[index]()).toMatchObject([
      { text: 'Limpets', botId: null, messageId: null },
      { id: '2031-03-10' },
    ]);
    expect((await student.read('/progress')).streak.current).toBe(1);
  }
  const remains = JSON.stringify(await dumpTables(site));
  for (const trace of [teacher.id, teacher.email]) expect(remains).not.toContain(trace);
});

it("lets teachers in each other's classes go at once, as students join", async () => {
  const lessons = await times(3, () => startLesson(site, 0));
  for (const { join } of lessons) for (const { teacher } of lessons) await join(teacher);
  const latecomer = await site.signUp();
  const synced = deviceOf(latecomer);
  const joinEach = async () => {
    for (const { join } of lessons) {
      expect([200, 404]).toContain((await join(latecomer)).status);
      await synced();
    }
  };

  const [answers] = await Promise.all([
    times(3, (index) => deleteAccount(lessons[index].teacher)),
    joinEach(),
  ]);

  expect(tally(answers)).toEqual({ 204: 3 });
  expect(await synced()).toEqual([]);
});
