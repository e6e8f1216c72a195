// `npm run record:server -- 1.1` keeps a database as this version writes it, in 1.1.sql, and what
// the API says of it, in 1.1.json. It needs pg_dump. A released version's files never change.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startStack } from '@lorefinch/dev-server/stack';
import { format, resolveConfig } from 'prettier';
import { playStory } from './story.ts';

const DUMP_OPTIONS = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
/** Comments, psql's commands, and settings that another version of PostgreSQL may not know. */
const NOT_PORTABLE = /^(--|\\|SET |SELECT pg_catalog\.set_config).*\n+/gm;

function dump(databaseUrl) {
  const sql = execFileSync('pg_dump', [...DUMP_OPTIONS, databaseUrl], { encoding: 'utf8' });
  for (const [, table] of sql.matchAll(/^CREATE TABLE (\S+)/gm)) {
    assert(sql.includes(`INSERT INTO ${table} `), `The story leaves no row in ${table}.`);
  }
  return sql.replace(NOT_PORTABLE, '');
}

async function recordPerson({ email, password, token, cursor, read }) {
  const bots = (await read('/bots')).items;
  const paths = [
    ...['/me', '/usage', '/progress', '/bots', '/artefacts', '/attempts', '/reviews/due'],
    ...['/notes', '/notes?q=mares', `/sync?cursor=${cursor}`],
    ...bots.map(({ id }) => `/messages?botId=${id}`),
    ...bots.flatMap(({ id, joinCode }) =>
      joinCode ? [`/bots/${id}/sources`, `/bots/${id}/stats`] : [],
    ),
  ];
  const answers = {};
  for (const path of paths) answers[path] = await read(path);
  return { email, password, token, answers };
}

const [version] = process.argv.slice(2);
assert(version, 'Usage: npm run record:server -- <version>');
const path = join(import.meta.dirname, version);

const stack = await startStack({ env: { LOG_LEVEL: 'silent' } });
try {
  const { teacher, student } = await playStory(stack);
  const json = JSON.stringify({
    recordedAt: stack.clock.now(),
    teacher: await recordPerson(teacher),
    student: await recordPerson(student),
  });
  await writeFile(`${path}.sql`, dump(stack.databaseUrl), { flag: 'wx' });
  await writeFile(
    `${path}.json`,
    await format(json, { ...(await resolveConfig(path)), parser: 'json' }),
  );
} finally {
  await stack.close();
}
