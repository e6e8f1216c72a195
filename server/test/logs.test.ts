import { expect, it } from 'vitest';
import { PASSWORD } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, visitor, mailedCode, model, logs, sql } = await startSite();

const SECRET = 'whisperedwords';

it('logs each request by its route, and nothing that a user wrote or was sent', async () => {
  const { learner, bot } = await learnerWithBot();
  model.queue(`About ${SECRET}`, { status: 400, body: { error: { message: `Bad: ${SECRET}` } } });
  await learner.chat(bot, SECRET);
  await learner.chat(bot, SECRET);
  await learner.get(`/bots?q=${SECRET}`);
  await learner.get(`/${SECRET}`);
  await learner.request('POST', '/messages', undefined, { body: `{"text": ${SECRET}` });
  const code = await mailedCode(learner.email);
  await visitor.post('/auth/reset/confirm', { email: learner.email, code, password: SECRET });
  const written = JSON.stringify(logs.map(({ time, pid, hostname, ...entry }) => entry));

  expect(logs).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/bots/:id/chat', status: 502 }),
  );
  for (const secret of [SECRET, PASSWORD, code, learner.token, learner.email]) {
    expect(written).not.toContain(secret);
  }
});

it('logs a database error without the values that it quotes', async () => {
  const { learner, bot } = await learnerWithBot();
  // PostgreSQL puts the text into its message when it fails to read it as a number.
  await sql('ALTER TABLE messages ADD CONSTRAINT numeric_text CHECK (text::int > 0) NOT VALID');
  const { body } = await learner.chat(bot, `${SECRET}\n    at ${SECRET}`);
  await sql('ALTER TABLE messages DROP CONSTRAINT numeric_text');

  expect(body).toMatchObject({ statusCode: 500, code: 'internal' });
  expect(logs.findLast(({ error }) => error).error).toMatchObject({
    code: '22P02',
    message: expect.stringContaining('INSERT INTO "messages"'),
  });
  expect(JSON.stringify([logs, body])).not.toContain(SECRET);
});
