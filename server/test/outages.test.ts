import { startRelay } from '@lorefinch/dev-server/relay';
import { describe, expect, it, onTestFinished } from 'vitest';
import { eventually, textsOf } from './support/client.ts';
import { startSite } from './support/site.ts';

const site = await startSite();
const { database, mailbox, signUp, sql } = site;

/** Starts a server that reaches the service of one setting through a relay. */
async function relayed(setting, { url }, env = {}) {
  const relay = await startRelay(url);
  const server = await site.addServer({ env: { ...env, [setting]: relay.url } });
  onTestFinished(async () => {
    relay.close();
    await server.close();
  });
  return { relay, server };
}

describe('a database that is out of reach', () => {
  it('is a 503, even in mid-transaction, and the server recovers alone', async () => {
    const { relay, server } = await relayed('DATABASE_URL', database);
    const account = await signUp();
    const learner = account.at(server);

    await sql('BEGIN');
    await sql('SELECT FROM users WHERE id = $1 FOR UPDATE', [account.id]);
    const blocked = learner.patch('/me', { goal: 'Lost' });
    await eventually(() =>
      sql(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      ),
    ).toHaveLength(1);
    relay.cut();
    await sql('ROLLBACK');

    for (const { body } of [
      await blocked,
      await learner.get('/me'),
      await learner.get('/health'),
    ]) {
      expect(body).toMatchObject({ statusCode: 503, code: 'unavailable' });
    }
    relay.mend();
    expect(await learner.read('/health')).toEqual({ status: 'ok' });
    expect((await learner.read('/me')).goal).toBe('');
  });

  it('is a 503 also if it only falls silent, and the silent connection is not used again', async () => {
    const env = { DATABASE_TIMEOUT_MS: '1500', DATABASE_POOL_SIZE: '1' };
    const { relay, server } = await relayed('DATABASE_URL', database, env);
    const learner = (await signUp()).at(server);

    relay.freeze();
    expect((await learner.patch('/me', { goal: 'Lost' })).body.code).toBe('unavailable');
    relay.mend();

    await eventually(() => learner.read('/me')).toMatchObject({ goal: '' });
  });

  it('when a reply ends is waited for, so the reply is kept', async () => {
    const { relay, server } = await relayed('DATABASE_URL', database);
    const { learner, bot } = await site.learnerWithBot();
    const turn = await site.halfAnswered(learner.at(server), bot);

    relay.cut();
    const ending = turn.finish();
    for (const path of ['/health', '/me', '/usage']) {
      expect((await learner.at(server).get(path)).status).toBe(503);
    }
    relay.mend();

    expect((await ending).event).toBe('done');
    expect(textsOf(await learner.thread(bot))).toEqual(['Why tides?', 'The Moon pulls.']);
    expect(await learner.callsUsed()).toBe(1);
  });
});

it.each(['cut', 'freeze'])(
  'answers any address alike, without waiting, after a %s of mail',
  async (fault) => {
    const { relay, server } = await relayed('SMTP_URL', mailbox);
    const failures = () => site.logs.filter(({ msg }) => msg === 'mailing a reset code failed');
    site.logs.length = 0;
    relay[fault]();

    for (const email of [(await signUp()).email, 'nobody@example.org']) {
      const answer = await site.visitor.at(server).post('/auth/reset', { email });
      expect(answer).toMatchObject({ status: 204, body: '' });
    }

    if (fault === 'freeze') expect(failures()).toEqual([]);
    relay.cut();
    await eventually(failures).toHaveLength(1);
  },
);
