import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { syncPageSchema } from '@lorefinch/core';
import { describe, expect, it } from 'vitest';
import { sit } from '../support/artefacts.ts';
import { clientOf, eventually } from '../support/client.ts';
import { startSite } from '../support/site.ts';

const VERSIONS = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => basename(name, '.sql'));

const SYNCED_LIST = /^\/(bots$|messages|notes|artefacts|attempts|reviews)/;

const idsOf = (records) => records.map(({ id }) => id);

/** Today's server on a release's database, with its clock at the time of the recording. */
async function openRelease(version) {
  const read = (extension) => readFileSync(join(import.meta.dirname, version + extension), 'utf8');
  const { recordedAt, teacher, student } = JSON.parse(read('.json'));
  const site = await startSite({ dump: read('.sql'), startsAt: recordedAt });
  const inOldSession = (person) => ({ ...person, ...clientOf(site.origin, person.token) });
  return { site, teacher: inOldSession(teacher), student: inOldSession(student) };
}

describe.each(VERSIONS)('reading the database of %s', async (version) => {
  const { site, ...people } = await openRelease(version);

  it.each(Object.keys(people))("takes the %s's password", async (role) => {
    const { email, password, answers } = people[role];

    expect((await site.signIn(email, password)).body.user).toMatchObject(answers['/me']);
  });

  it.each(Object.keys(people))(
    "answers the %s's session and sync cursor as before",
    async (role) => {
      const { read, answers } = people[role];

      for (const [path, answer] of Object.entries(answers)) {
        expect(await read(path), path).toMatchObject(answer);
      }
    },
  );

  it.each(Object.keys(people))("sends all of the %s's records to a new device", async (role) => {
    const { read, answers } = people[role];
    const lists = Object.keys(answers).filter((path) => SYNCED_LIST.test(path));
    const { changed } = syncPageSchema.validateSync(await read('/sync'), { strict: true });

    expect(idsOf(Object.values(changed).flat())).toEqual(
      expect.arrayContaining(lists.flatMap((path) => idsOf(answers[path].items))),
    );
  });
});

describe.each(VERSIONS)('carrying on with the database of %s', async (version) => {
  const { site, teacher, student } = await openRelease(version);
  const [lesson] = teacher.answers['/bots'].items;

  it.each([
    ['How is a dune built?', { sourceName: 'Handout.pdf', page: 3 }],
    ['大潮とは', { sourceName: 'Glossário', quote: 'Maré viva: 大潮 🌊' }],
  ])('lets a newcomer join by the old code, and finds the passage for %s', async (asked, best) => {
    const newcomer = await site.signUp();
    await newcomer.post('/join', { code: lesson.joinCode });
    site.model.queue('Like this [1].');

    expect((await newcomer.chat(lesson, asked)).body.reply.citations).toMatchObject([best]);
  });

  it('adds a new attempt to the old figures and the old review log', async () => {
    const { answers } = student;
    const missed = answers['/reviews/due'].items.find(({ kind }) => kind === 'question');

    const attempt = await sit(student, { id: missed.artefactId }, [-1, -1, -1, -1, -1]);

    const { reviewItems } = (await student.read('/sync')).changed;
    const { log } = reviewItems.find(({ id }) => id === missed.id);
    expect(log).toMatchObject([...missed.log, { id: attempt.id }]);
    expect((await student.read('/progress')).quizzesTaken).toBe(
      answers['/progress'].quizzesTaken + 1,
    );
  });

  it('takes over the reply and the memory that the old server left unfinished', async () => {
    const [{ id, text }] = teacher.answers[`/messages?botId=${lesson.id}`].items;
    site.clock.advance({ minutes: 1 });
    site.model.queue('The ebb.');
    site.model.memory.queue('Asks a lot.');

    expect((await teacher.chat(lesson, text, id)).body.reply.text).toBe('The ebb.');
    await eventually(() => teacher.read(`/bots/${lesson.id}`)).toMatchObject({
      memorySummary: 'Asks a lot.',
    });
  });
});
