import { expect, it } from 'vitest';
import { tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { visitor, signUp, signIn, mailedCode, mailbox, sql, clock, addServer, logs } =
  await startSite();

const NEW_PASSWORD = 'spring tide at dusk';
const WRONG_CODE = { statusCode: 400, problems: { code: 'wrong_reset_code' } };

const confirm = (email, code) =>
  visitor.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

it('sets the new password, ends every session and lifts the throttle on signing in', async () => {
  const learner = await signUp();
  await times(11, () => signIn(learner.email, 'forgotten'));

  expect((await confirm(learner.email, await mailedCode(learner.email))).status).toBe(204);
  expect((await learner.get('/me')).status).toBe(401);
  expect((await signIn(learner.email)).status).toBe(401);
  expect((await signIn(learner.email, NEW_PASSWORD)).status).toBe(200);
});

it('stores the code hashed, and takes it once and only for its own account', async () => {
  const [{ id, email }, other] = await times(2, () => signUp());
  const code = await mailedCode(email);
  const [{ codeHash }] = await sql('SELECT * FROM reset_codes WHERE "userId" = $1', [id]);

  expect(codeHash).toMatch(/^\$argon2id\$/);
  expect((await confirm(other.email, code)).body).toMatchObject(WRONG_CODE);
  expect(tally(await times(3, () => confirm(email, code)))).toEqual({ 204: 1, 400: 2 });
});

it.each([
  [599, 204],
  [600, 400],
])('answers a code that is %i seconds old with %i', async (seconds, status) => {
  const { email } = await signUp();
  const code = await mailedCode(email);
  clock.advance({ seconds });

  expect((await confirm(email, code)).status).toBe(status);
});

it.each([
  [4, 204],
  [5, 400],
])(
  'answers the right code after %i wrong ones with %i, and a new code works',
  async (wrong, status) => {
    const { email } = await signUp();
    const code = await mailedCode(email);
    await times(wrong, () => confirm(email, otherThan(code)));

    expect((await confirm(email, code)).status).toBe(status);
    expect((await confirm(email, await mailedCode(email))).status).toBe(204);
  },
);

it('treats known and unknown addresses alike, and mails only the known one', async () => {
  const server = await addServer();
  const addresses = [(await signUp()).email, 'unknown@example.org'];
  for (const email of addresses) {
    const answers = await times(6, () => visitor.at(server).post('/auth/reset', { email }));
    expect(tally(answers)).toEqual({ 204: 5, 429: 1 });
  }
  await server.close();

  expect(addresses.map((email) => mailbox.mails.filter(({ to }) => to === email).length)).toEqual([
    5, 0,
  ]);
});

it.each([
  [undefined, /^Your Lorefinch code is (\d{6})/],
  ['pt', /^Seu código do Lorefinch é (\d{6})/],
])('words the mail for the language %s', async (language, wording) => {
  const { email } = await signUp();
  await visitor.post('/auth/reset', { email, language });

  const [, code] = wording.exec((await mailbox.nextMail(email)).text);

  expect((await confirm(email, code)).status).toBe(204);
});

it('throttles guesses at a code', async () => {
  const guesses = await times(16, () => confirm('guessed@example.org', '123456'));

  expect(tally(guesses)).toEqual({ 400: 15, 429: 1 });
});

it('logs a mail that could not be sent, and answers as ever', async () => {
  const server = await addServer({
    mailer: {
      check: () => Promise.resolve(),
      send: () => Promise.reject(new Error('Mailbox full')),
    },
  });
  const { status } = await visitor
    .at(server)
    .post('/auth/reset', { email: (await signUp()).email });
  await server.close();

  expect(status).toBe(204);
  expect(logs.find(({ msg }) => msg === 'mailing a reset code failed').error.message).toBe(
    'Mailbox full',
  );
});
