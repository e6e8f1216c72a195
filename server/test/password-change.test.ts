import { expect, it } from 'vitest';
import { clientOf, PASSWORD, tally, times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { origin, visitor, signUp, signIn, mailedCode } = await startSite();

const NEW_PASSWORD = 'spring tide at dusk';
const change = (user, password, newPassword = NEW_PASSWORD) =>
  user.post('/me/password', { password, newPassword });
const remove = (user, password) => user.request('DELETE', '/me', { password });

it('sets the password, and ends the other sessions and any reset code', async () => {
  const phone = await signUp();
  const { email } = phone;
  const laptop = clientOf(origin, (await signIn(email)).body.token);
  const reset = { email, code: await mailedCode(email), password: PASSWORD };

  expect((await change(phone, PASSWORD)).status).toBe(204);

  expect((await phone.get('/me')).status).toBe(200);
  expect((await laptop.get('/me')).status).toBe(401);
  expect((await visitor.post('/auth/reset/confirm', reset)).status).toBe(400);
  expect((await signIn(email)).status).toBe(401);
  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
});

it('refuses a short new password', async () => {
  const { body } = await change(await signUp(), PASSWORD, 'ebb');

  expect(body.problems).toEqual({ newPassword: 'too_short:8' });
});

it('lets one of two changes at once through', async () => {
  const user = await signUp();

  expect(tally(await times(2, () => change(user, PASSWORD)))).toEqual({ 204: 1, 401: 1 });
});

it.each([
  ['changing it', change],
  ['deleting the account', remove],
])('counts a wrong password for %s with those for signing in', async (_name, send) => {
  const user = await signUp();

  expect((await send(user, 'a guess')).body).toMatchObject({
    statusCode: 401,
    code: 'wrong_credentials',
    problems: { password: 'wrong_password' },
  });
  await times(9, () => signIn(user.email, 'a guess'));

  expect((await send(user, PASSWORD)).body.code).toBe('throttled');
  expect((await user.get('/me')).status).toBe(200);
});
