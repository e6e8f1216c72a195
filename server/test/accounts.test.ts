import { sessionSchema } from '@lorefinch/core';
import { describe, expect, it } from 'vitest';
import { clientOf, PASSWORD, tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { origin, visitor, signUp, signIn, sql, clock, addServer } = await startSite();

describe('signing up', () => {
  it('starts a session for a free learner who has yet to choose a role', async () => {
    const account = { email: ' New@Example.ORG ', password: PASSWORD, plan: 'paid' };
    const { status, body } = await visitor.post('/auth/signup', account);

    expect(status).toBe(201);
    expect(sessionSchema.validateSync(body, { stripUnknown: true })).toEqual(body);
    expect(body.user).toMatchObject({ email: 'new@example.org', plan: 'free', onboarded: false });
    expect(await clientOf(origin, body.token).read('/me')).toEqual(body.user);
  });

  it('gives an address one account, whatever its case and however many ask at once', async () => {
    const spellings = ['twice@example.org', 'TWICE@example.org', ' twice@Example.org'];
    const answers = await Promise.all(
      spellings.map((email) => visitor.post('/auth/signup', { email, password: PASSWORD })),
    );

    expect(tally(answers)).toEqual({ 201: 1, 409: 2 });
    expect(answers.find(({ status }) => status === 409).body).toMatchObject({
      code: 'conflict',
      problems: { email: 'email_taken' },
    });
  });

  it.each([
    ['7 letters', 'x'.repeat(7), 400],
    ['7 emoji', '🌊'.repeat(7), 400],
    ['8 spaces', ' '.repeat(8), 201],
    ['a NUL', 'before\0after', 201],
    ['128 emoji', '🌊'.repeat(128), 201],
    ['129 letters', 'x'.repeat(129), 400],
  ])('takes 8 to 128 characters of any kind: %s', async (name, password, status) => {
    const email = `${name.replace(' ', '.')}@example.org`;

    expect((await visitor.post('/auth/signup', { email, password })).status).toBe(status);
    expect((await signIn(email, password)).status === 200).toBe(status === 201);
    expect((await signIn(email, password.slice(0, -2))).status).toBe(401);
  });

  it('stores an argon2id hash and no token', async () => {
    const { id, token } = await signUp();
    const [row] = await sql('SELECT * FROM users JOIN sessions ON "userId" = id WHERE id = $1', [
      id,
    ]);

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(row.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    expect(JSON.stringify(row)).not.toContain(token);
  });
});

describe('signing in', () => {
  it('ignores the case of the address and how an accent was typed, and takes the time zone', async () => {
    const { id, email } = await signUp({ password: 'mar\u00e9e haute' });
    const { body } = await visitor.post('/auth/login', {
      email: ` ${email.toUpperCase()}`,
      password: 'mare\u0301e haute',
      timeZone: 'Africa/Lagos',
    });

    expect(body.user).toMatchObject({ id, timeZone: 'Africa/Lagos', onboarded: false });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const wrong = await signIn((await signUp()).email, 'not the password');

    expect(wrong.body).toMatchObject({ statusCode: 401, code: 'wrong_credentials' });
    expect((await signIn('nobody@example.org')).body).toEqual(wrong.body);
  });

  it('throttles guesses at one account for a while, and nobody else at that address', async () => {
    const [target, neighbour] = await times(2, () => signUp());

    const guesses = await times(13, (index) => signIn(target.email, `guess ${index}`));
    const held = await signIn(target.email);

    expect(tally(guesses)).toEqual({ 401: 10, 429: 3 });
    expect(held.body).toMatchObject({ code: 'throttled', resetsAt: '2031-03-10T12:15:00.000Z' });
    expect(held.headers.get('Retry-After')).toBe('900');
    expect((await signIn(neighbour.email)).status).toBe(200);
    clock.advance({ minutes: 15 });
    expect((await signIn(target.email)).status).toBe(200);
  });

  it('keeps one count of guesses for all servers', async () => {
    const { email } = await signUp();
    await times(10, () => signIn(email, 'a guess'));
    const elsewhere = visitor.at(await addServer());

    expect((await elsewhere.post('/auth/login', { email, password: PASSWORD })).status).toBe(429);
  });

  it('forgets earlier slips once the password is right', async () => {
    const { email } = await signUp();
    await times(9, () => signIn(email, 'a slip'));
    await signIn(email);

    expect(tally(await times(3, () => signIn(email, 'a slip')))).toEqual({ 401: 3 });
  });
});

describe('a session', () => {
  it('ends at sign-out, on that device alone', async () => {
    const phone = await signUp();
    const laptop = clientOf(origin, (await signIn(phone.email)).body.token);

    expect((await phone.post('/auth/logout')).status).toBe(204);
    expect(await phone.read('/me')).toMatchObject({ statusCode: 401, code: 'unauthorized' });
    expect((await laptop.get('/me')).status).toBe(200);
  });

  it('lasts while it is used, and ends after 90 days unused', async () => {
    const learner = await signUp();
    const statusAfter = async (days) => {
      clock.advance({ days });
      return (await learner.get('/me')).status;
    };

    expect([await statusAfter(89), await statusAfter(89), await statusAfter(90)]).toEqual([
      200, 200, 401,
    ]);
  });

  it('is written to at most once a day', async () => {
    const learner = await signUp();
    const lastUsedAt = clock.now();
    clock.advance({ minutes: 23 * 60 });
    await learner.get('/me');

    const rows = await sql('SELECT "lastUsedAt" FROM sessions WHERE "userId" = $1', [learner.id]);
    expect(rows).toEqual([{ lastUsedAt }]);
  });
});

describe('PATCH /me', () => {
  it('changes only what it is given, and the first role completes onboarding', async () => {
    const learner = await signUp();

    expect((await learner.patch('/me', { goal: ' Pass ' })).body).toMatchObject({
      goal: 'Pass',
      onboarded: false,
    });
    await learner.patch('/me', { role: 'learner' });
    await learner.patch('/me', { theme: 'dark' });
    expect((await learner.patch('/me', {})).body).toMatchObject({
      goal: 'Pass',
      theme: 'dark',
      onboarded: true,
    });
  });

  it('lets nobody grant themselves a plan', async () => {
    const learner = await signUp();

    expect((await learner.patch('/me', { plan: 'paid', goal: 'More' })).status).toBe(403);
    expect(await learner.read('/me')).toMatchObject({ plan: 'free', goal: '' });
  });
});
