import { expect, it } from 'vitest';
import { textsOf } from './support/client.ts';
import { dumpTables, study } from './support/full-account.ts';
import { startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

const site = await startSite();

/** Each table's section, followed by the columns that it leaves out. */
const EXPORTED = {
  users: ['user', 'passwordHash', 'dayAtZoneChange', 'lastChangeSeq'],
  bots: ['bots', 'ownerId'],
  threads: ['bots', 'botId', 'lastSeq', 'memorySeq', 'joinedAt', 'leftAt', 'scores'],
  messages: ['messages'],
  notes: ['notes', 'foldedText', 'revision'],
  artefacts: ['artefacts', 'payloadBytes', 'building', 'questionCount'],
  attempts: ['attempts', 'correctBeforeReports', 'seq'],
  reports: ['reports'],
  review_items: ['reviewItems'],
  usage_days: ['usage'],
  sources: ['sources', 'passageCount', 'preview'],
  passages: ['passages'],
};
const CREDENTIALS = ['sessions', 'reset_codes', 'throttles'];
const BOOKKEEPING = [
  'changes',
  'claims',
  'memory_rewrites',
  'postings',
  'receipts',
  'score_totals',
];

it('has every row and column in the schema, but for credentials and bookkeeping', async () => {
  const before = await dumpTables(site);
  const { learner, bot } = await site.learnerWithBot();
  await learner.post(`/bots/${bot.id}/sources`, { name: 'Almanac', text: 'Neap tides are weak.' });
  await study(site, learner, bot, 'Marés "vivas" 🌊');

  const { body, headers } = await learner.get('/me/export');

  const tables = await dumpTables(site);
  expect(Object.keys(tables).sort()).toEqual(
    [...Object.keys(EXPORTED), ...CREDENTIALS, ...BOOKKEEPING].sort(),
  );
  for (const [table, [section, ...omitted]] of Object.entries(EXPORTED)) {
    const records = [body[section]].flat();
    const columns = Object.keys(tables[table][0]).filter((column) => column !== 'userId');
    expect(records, table).toHaveLength(tables[table].length - before[table].length);
    expect(columns.filter((column) => !(column in records[0])).sort()).toEqual(omitted.sort());
  }
  expect(body).toMatchObject({
    user: await learner.read('/me'),
    bots: [{ memorySummary: 'Marés "vivas" 🌊' }],
    usage: [{ date: '2031-03-10', aiCalls: 1, studied: true }],
    passages: [{ text: 'Neap tides are weak.' }],
  });
  expect(headers.get('Content-Type')).toBe('application/json; charset=utf-8');
});

it('has the history of a lesson that was left, and nothing of anyone else', async () => {
  const { teacher, students, bot, path, leave } = await startLesson(site, 2, {
    instructions: 'Whelks',
  });
  const [student, classmate] = students;
  await teacher.post(`${path}/sources`, { name: 'Whelks', text: 'Whelks' });
  const words = new Map([
    [teacher, 'Whelks'],
    [student, 'Limpets'],
    [classmate, 'Cockles'],
  ]);
  for (const [user, word] of words) await study(site, user, bot, word);
  await leave(student);

  const own = await student.read('/me/export');
  expect(own).toMatchObject({
    bots: [],
    lessons: [{ id: bot.id, name: bot.name, memorySummary: 'Limpets', leftAt: expect.any(String) }],
    messages: [{ text: 'Limpets' }, { text: 'Limpets' }],
    attempts: [{ title: 'Limpets' }],
  });
  expect(JSON.stringify(own)).not.toContain(`"${bot.joinCode}"`);
  for (const reader of words.keys()) {
    const exported = JSON.stringify(await reader.read('/me/export'));
    for (const [user, word] of words) {
      for (const trace of [user.id, user.email, word]) {
        expect(exported.includes(trace), trace).toBe(user === reader);
      }
    }
  }
});

it.each([1000, 1001])('has each of %i messages once, in order', async (count) => {
  const { learner, bot } = await site.learnerWithBot();
  await site.fillThread(learner, bot, count);

  const { messages } = await learner.read('/me/export');

  expect(textsOf(messages)).toEqual(Array.from({ length: count }, (_, index) => `${index + 1}`));
});

it('breaks the download if the database fails part of the way', async ({ onTestFinished }) => {
  const learner = await site.signUp();
  await site.sql('ALTER TABLE passages RENAME TO mislaid');
  onTestFinished(() => site.sql('ALTER TABLE mislaid RENAME TO passages'));

  await expect(learner.get('/me/export')).rejects.toThrow(/terminated|fetch failed/);
});
