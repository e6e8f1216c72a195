import { randomUUID } from 'node:crypto';
import { Hold } from '@lorefinch/dev-server/model';
import { startRelay } from '@lorefinch/dev-server/relay';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PAYLOADS } from './support/artefacts.ts';
import { eventually, tally, textsOf, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const site = await startSite();
const { database, mailbox, model, signUp, sql } = site;

const QUIZ_REQUEST = { artefactType: 'quiz', questionCount: 5 };
const QUIZ = JSON.stringify({ title: 'Tens', ...PAYLOADS.quiz });
const WHOLE_QUIZ = [...Array(5).fill('question'), 'done'];
const namesOf = (events) => events.map(({ event, data }) => data.code ?? event);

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

  it.each([
    { when: 'a reply ends', text: 'Ebb', events: ['delta', 'done'], replies: ['Ebb'] },
    {
      when: 'a quiz grows',
      request: QUIZ_REQUEST,
      text: QUIZ,
      events: WHOLE_QUIZ,
      replies: ['Quiz: Tens'],
    },
    {
      when: 'the model fails',
      text: 'Ebb',
      ending: 'unfinished',
      events: ['delta', 'model_unavailable'],
      replies: [],
    },
  ])('is waited for when $when', async ({ request, text, ending, events, replies }) => {
    const { relay, server } = await relayed('DATABASE_URL', database);
    const { learner, bot } = await site.learnerWithBot();
    const hold = new Hold();
    model.queue({ chunks: [hold, text], ending });
    const turn = await learner.at(server).stream(bot, 'Tides', randomUUID(), request);
    await hold.reached;

    relay.cut();
    hold.release();
    await model.requests[0].closed;
    for (const path of ['/health', '/me', '/usage']) {
      expect((await learner.at(server).get(path)).status).toBe(503);
    }
    relay.mend();

    expect(namesOf(await turn.rest())).toEqual(events);
    expect(textsOf(await learner.thread(bot))).toEqual(['Tides', ...replies]);
    expect(await learner.callsUsed()).toBe(replies.length);
  });

  it('just after it has committed the start of a quiz leaves one whole quiz', async () => {
    const { learner, bot } = await site.learnerWithBot();
    const hold = new Hold();
    model.queue({ chunks: [hold, QUIZ] });
    const turn = await learner.stream(bot, 'Tides', randomUUID(), QUIZ_REQUEST);

    const { query } = pg.Client.prototype;
    const spy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => spy.mockRestore());
    spy.mockImplementation(async function (text, values) {
      const result = await query.call(this, text, values);
      if (text !== 'COMMIT') return result;
      spy.mockRestore();
      throw new Error('Connection terminated unexpectedly');
    });
    hold.release();

    expect(namesOf(await turn.rest())).toEqual(WHOLE_QUIZ);
    const { items } = await learner.read(`/artefacts?botId=${bot.id}`);
    expect(items.map(({ payload }) => payload.questions.length)).toEqual([5]);
  });
});

describe('a mail server', () => {
  async function statusesOfResets(server, { email }) {
    const ask = (address) => site.visitor.at(server).post('/auth/reset', { email: address });
    return tally(await Promise.all([email, `not.${email}`].map(ask)));
  }

  it('that is down is a 503 for any address, and uses up no try', async () => {
    const { relay, server } = await relayed('SMTP_URL', mailbox);
    const account = await signUp();

    relay.cut();
    expect(await times(5, () => statusesOfResets(server, account))).toEqual(
      Array(5).fill({ 503: 2 }),
    );
    const { body } = await site.visitor.at(server).post('/auth/reset', { email: account.email });
    expect(body.code).toBe('mail_unavailable');
    relay.mend();

    expect(await statusesOfResets(server, account)).toEqual({ 204: 2 });
    expect((await mailbox.nextMail(account.email)).text).toMatch(/\d{6}/);
  });

  it('that is silent is not waited for until it fails', async () => {
    const { relay, server } = await relayed('SMTP_URL', mailbox);
    const failures = () => site.logs.filter(({ msg }) => msg === 'mailing a reset code failed');
    site.logs.length = 0;

    relay.freeze();
    expect(await statusesOfResets(server, await signUp())).toEqual({ 204: 2 });

    expect(failures()).toEqual([]);
    relay.cut();
    await eventually(failures).toHaveLength(1);
  });
});
