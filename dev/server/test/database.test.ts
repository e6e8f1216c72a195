import { createServer } from 'node:net';
import { execa } from 'execa';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { urlOfDatabase } from '../src/database/connection.ts';
import { createScratchDatabase, withDatabase } from '../src/database/index.ts';
import { listenOnLoopback } from '../src/support/loopback.ts';

afterEach(() => vi.unstubAllEnvs());

function messageFor(url) {
  vi.stubEnv('DATABASE_URL', url);
  return createScratchDatabase().catch((error) => error.message);
}

test('says how to start a PostgreSQL that is down', async () => {
  const mute = createServer((socket) => socket.destroy());
  onTestFinished(() => mute.close());
  const host = await listenOnLoopback(mute);
  expect(await messageFor(`postgres://me@${host}`)).toContain(`answering at ${host}. Start it`);
});

test('names a refused login, but not its password', async () => {
  const url = new URL(urlOfDatabase('postgres'));
  Object.assign(url, { username: 'lorefinch_nobody', password: 'hush' });
  const message = await messageFor(url.href);
  expect(message).toContain('refused the login of "lorefinch_nobody"');
  expect(message).not.toContain('hush');
});

test('shows the form of an address', async () => {
  expect(await messageFor('localhost:5432')).toContain('DATABASE_URL=postgres://');
});

test('clears away the scratch database of a killed run, and none that is in use', async () => {
  const inUse = await createScratchDatabase();
  onTestFinished(inUse.drop);
  const run = `
    import { createScratchDatabase } from '@lorefinch/dev-server/database';
    const { url } = await createScratchDatabase();
    process.stdout.write(url, () => process.kill(process.pid, 'SIGKILL'));`;
  const killed = await execa(process.execPath, ['--import=tsx', '--input-type=module', '-e', run], {
    reject: false,
  });
  expect(killed.signal).toBe('SIGKILL');

  onTestFinished((await createScratchDatabase()).drop);
  const reach = (url) => withDatabase(url, (database) => database.query('SELECT'));
  await expect(reach(killed.stdout)).rejects.toMatchObject({ code: '3D000' });
  await expect(reach(inUse.url)).resolves.toMatchObject({ rowCount: 1 });
});
