import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiClient, createAccount, turnOf } from '../src/client/index.ts';
import { seed } from '../src/seed/index.ts';
import { startStack } from '../src/stack/index.ts';

const LOCAL_NOON = '2031-06-18T12:00';

const stack = await startStack();
stack.clock.set(LOCAL_NOON);
const logins = await seed(stack);
beforeEach(() => {
  stack.reset();
  stack.clock.set(LOCAL_NOON);
});
afterAll(stack.close);

async function chatWith(fields = {}) {
  const account = await createAccount(stack.url);
  const bot = await account.createBot(fields);
  return (text) => account.chat(bot, text);
}

describe('the stand-in model', () => {
  test.each([
    ['Algebra', 'quadratic'],
    ['Cell Biology', 'osmosis'],
    ['Microeconomics', 'elasticity'],
  ])('leads each opening of %s to its lesson', async (subject, topic) => {
    const say = await chatWith({ subject });
    const replyTo = async (text) => (await say(text)).reply.text;
    expect(await replyTo('Find out what I already know')).toContain('Three quick questions');
    expect(await replyTo('Not sure')).toContain(topic);
    expect(await replyTo('Map out the main topics')).toContain(topic);
    expect(await replyTo('Help me with a homework question')).toContain(topic);
    expect(await replyTo(`Teach me: ${topic}`)).toContain('Your turn');
    expect(await replyTo('Who built the pyramids?')).toContain("I'm a **stand-in**");
  });

  test('obeys a typed command for that message alone', async () => {
    const say = await chatWith();
    expect(await say('/refuse')).toMatchObject({ refusal: true });
    await expect(say('Explain osmosis /500')).rejects.toThrow('model_unavailable');
    expect((await say('Explain osmosis')).reply.text).toContain('**Osmosis**');
  });
});

test.each([
  [{ error: 'unavailable' }, 0],
  [{ drop: 'request' }, 0],
  [{ drop: 'answer' }, 1],
])('the fault %j fails a call that stores %i bots', async (fault, stored) => {
  const account = await createAccount(stack.url);
  stack.faults.add({ ...fault, route: /\/bots$/, times: 1 });
  await account.call('GET', '/me');
  await expect(account.createBot()).rejects.toThrow();
  expect((await account.call('GET', '/bots')).items).toHaveLength(stored);
});

test('the mailbox gets what the server sends', async () => {
  const account = await createAccount(stack.url);
  await account.call('POST', '/auth/reset', { email: account.email });
  expect((await stack.mailbox.nextMail(account.email)).text).toMatch(/\d{6}/);
});

test('the server follows the clock', async () => {
  stack.clock.set('2031-03-04T12:00:00Z');
  const account = await createAccount(stack.url);
  stack.clock.advance(24 * 60 * 60 * 1000);
  expect(await account.call('GET', '/usage')).toMatchObject({ date: '2031-03-05' });
});

describe('seeding', () => {
  async function signInAs({ email, password }) {
    const { token } = await new ApiClient(stack.url).call('POST', '/auth/login', {
      email,
      password,
    });
    return new ApiClient(stack.url, token);
  }

  test('can be repeated', async () => {
    expect(logins.map(({ role }) => role)).toEqual(['learner', 'teacher']);
    expect(await seed(stack)).toEqual(logins);
  });

  test('gives the learner a month of study, and leaves today to them', async () => {
    const learner = await signInAs(logins[0]);
    const read = (path) => learner.call('GET', path);
    const list = async (path) => (await read(path)).items;

    expect(new Set((await list('/bots')).map(({ style }) => style)).size).toBe(3);
    expect(new Set((await list('/artefacts')).map(({ type }) => type)).size).toBe(5);
    expect(await list('/attempts')).toHaveLength(25);
    expect(await list('/notes')).toHaveLength(4);
    expect(await read('/usage')).toMatchObject({ aiCalls: 0 });
    const { streak, improvement } = await read('/progress');
    expect(streak).toMatchObject({ current: 5, longest: 10 });
    expect(improvement).toBeGreaterThan(0);
    const due = await list('/reviews/due');
    expect(due.length).toBeGreaterThanOrEqual(8);
    expect(due.length).toBeLessThanOrEqual(25);
  });

  test('gives the teacher a class, and a lesson that cites its handout', async () => {
    const teacher = await signInAs(logins[1]);
    const [{ id }] = (await teacher.call('GET', '/bots')).items;
    const { reply } = await teacher.call(
      'POST',
      `/bots/${id}/chat`,
      turnOf('What is plasmolysis?'),
    );

    expect(await teacher.call('GET', `/bots/${id}/stats`)).toMatchObject({
      students: 4,
      averageScore: 75,
    });
    expect(reply.text).toMatch(/called plasmolysis[^]*stand-in/);
    expect(reply.citations).toMatchObject([{ sourceName: 'Practical handout' }]);
  });

  test("leaves a database of other people's accounts alone", async ({ onTestFinished }) => {
    const foreign = await startStack();
    onTestFinished(foreign.close);
    await createAccount(foreign.url);
    expect(await seed(foreign)).toEqual([]);
  });
});
