import { randomUUID } from 'node:crypto';
import { readProblem } from '@lorefinch/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hashCheaply } from './support/cheap-hashing.ts';
import { readOperations, setScene } from './support/operations.ts';
import { startSite } from './support/site.ts';

hashCheaply();
const site = await startSite();
const operations = await readOperations(site);
const { user: learner, bot, good, urlOf } = await setScene(site);

const AWKWARD_TEXT = ['', ' ', 'a\0b', '\ud83c', '-1', '1e3', '9'.repeat(30), '${path}', "'; --"];
const AWKWARD_JSON = [
  null,
  true,
  7,
  [],
  [[]],
  {},
  { toString: 1 },
  JSON.parse('{"__proto__":{"a":1},"constructor":1}'),
];
const TEXTS = [...AWKWARD_TEXT, ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), 1)];
const URL_TEXTS = [...TEXTS, 'null', '{"toString":1}'];
const VALUES = [...TEXTS, ...AWKWARD_JSON, ...fc.sample(fc.object({ maxDepth: 2 }), 1)];

const MOST_HARMFUL = [null, 'a\0b', '\ud83c'];
const triedRules = new Set();

/** Fields share their rules, so the first with each rule gets every value and the others a few. */
function valuesFor(name, { description, ...rule }, values = VALUES) {
  // The document says nothing of some strings' rules, so those go by the field's name.
  const isBare = Object.keys(rule).length === 1;
  const key = JSON.stringify([rule, description ? 'limited text' : isBare && name, values.length]);
  if (triedRules.has(key)) return values.filter((value) => MOST_HARMFUL.includes(value));
  triedRules.add(key);
  return values;
}

let days = 0;

/** Each round gets a day of its own, so that no throttle or limit turns a value away unread. */
async function forAnyValue(check, values = VALUES) {
  site.clock.set(new Date(2031, 3, ++days).toISOString());
  await Promise.all(
    values.map((value) => expect(check(value), JSON.stringify(value)).resolves.toBeUndefined()),
  );
}

function expectTakenOrNamed({ status, body }, field = '') {
  expect(status).toBeLessThan(500);
  expect(['unauthorized', 'throttled', 'daily_limit']).not.toContain(body.code);
  if (status !== 400 || body.problems.code === 'wrong_reset_code') return;
  expect(Object.keys(body.fields)).toContainEqual(expect.stringContaining(field));
  expect(body.message).toContain(field);
  for (const code of Object.values(body.problems)) expect(readProblem(code), code).toBeDefined();
}

describe.each(operations.filter(({ schema }) => schema))(
  'the body of $method $path',
  (operation) => {
    const { method, schema } = operation;
    const send = (body, init?) => learner.request(method, urlOf(operation), body, init);
    // With these, a fault can only be in the field under test.
    const others = Object.fromEntries(
      Object.keys(schema.properties).map((field) => [field, good[field]]),
    );

    it('can be any JSON', () => forAnyValue(async (body) => expectTakenOrNamed(await send(body))));

    it.each(Object.keys(schema.properties))('can have anything as %s', async (field) => {
      expect((await send({ ...others, [field]: { toString: 1 } })).status).toBe(400);
      await forAnyValue(
        async (value) => expectTakenOrNamed(await send({ ...others, [field]: value }), field),
        valuesFor(field, schema.properties[field]),
      );
    });

    it.each([
      ['malformed', { body: '{"name": ' }],
      ['a form', { body: 'a=1', headers: { 'Content-Type': 'application/x-www-form-urlencoded' } }],
      [
        'in another charset',
        { body: '{}', headers: { 'Content-Type': 'application/json; charset=latin1' } },
      ],
      ['falsely said to be gzip', { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
    ])('is named when it is %s', async (_name, init) => {
      expect((await send(undefined, init)).body).toMatchObject({
        statusCode: 400,
        fields: { body: expect.any(String) },
      });
    });
  },
);

describe.each(operations.filter(({ parameters }) => parameters.length))(
  'the URL of $method $path',
  (operation) => {
    it.each(operation.parameters)(
      'can have anything as $name',
      async ({ name, in: place, schema }) => {
        const send = (value) => {
          const url = urlOf(operation, { [name]: place === 'path' ? `x${value}` : value });
          return learner.request(operation.method, url, operation.schema && good);
        };

        expect((await send(['1', '2'])).body.fields).toHaveProperty(name);
        await forAnyValue(
          async (text) => expectTakenOrNamed(await send(text), name),
          valuesFor(name, schema, URL_TEXTS),
        );
      },
    );
  },
);

it.each(['id', 'role', 'text'])('takes or names anything as the %s of a chat message', (field) =>
  forAnyValue(async (value) => {
    const messages = [{ ...good.messages[0], [field]: value }];
    expectTakenOrNamed(
      await learner.post(`/bots/${bot.id}/chat`, { messages }),
      `messages[0].${field}`,
    );
  }),
);

it.each([
  ['/bots?', (value) => ({ id: value, time: 0 })],
  ['/bots?', (value) => ({ id: randomUUID(), time: value })],
  ['/messages?botId={id}&', (value) => value],
  ['/sync?', (value) => ({ restores: 0, seen: value, backfill: null })],
  ['/sync?', (value) => ({ restores: 0, seen: 0, backfill: value })],
  [
    '/sync?',
    (value) => ({ restores: 0, seen: 0, backfill: { head: value, kind: 'bots', upTo: value } }),
  ],
])('takes or names a cursor for %s with anything inside', async (path, positionWith) => {
  const check = async (value) => {
    const cursor = Buffer.from(JSON.stringify(positionWith(value))).toString('base64url');
    expectTakenOrNamed(
      await learner.get(`${path.replace('{id}', bot.id)}cursor=${cursor}`),
      'cursor',
    );
  };
  for (const number of [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 8.7e15, 1e300]) await check(number);
  await forAnyValue(check);
});

it("names a path that can't be decoded", async () => {
  expect((await learner.read('/bots/%E0%A4%A')).fields).toHaveProperty('path');
});

describe('limits', () => {
  it('count characters as people see them', async () => {
    const family = '👨‍👩‍👧';

    expect((await learner.makeBot({ name: family.repeat(60) })).name).toBe(family.repeat(60));
    expect(await learner.makeBot({ name: family.repeat(61), subject: '' })).toEqual({
      statusCode: 400,
      code: 'invalid_input',
      message: 'name must be at most 60 characters; subject is required',
      fields: { name: 'name must be at most 60 characters', subject: 'subject is required' },
      problems: { name: 'too_long:60', subject: 'required' },
    });
  });

  it('refuse a long message, a long list and a large page', async () => {
    const messages = Array(100_000).fill({});

    expect((await learner.chat(bot, 'x'.repeat(16_001))).body.problems).toEqual({
      'messages[0].text': 'too_long:16000',
    });
    expect((await learner.post(`/bots/${bot.id}/chat`, { messages })).body.problems).toEqual({
      messages: 'too_many:20',
    });
    expect((await learner.read('/bots?limit=201')).problems).toEqual({ limit: 'too_high:200' });
  });

  it('refuse a body over 2 MB', async () => {
    expect(await learner.makeBot({ name: 'x'.repeat(2 * 1024 * 1024) })).toMatchObject({
      statusCode: 413,
      code: 'too_large',
      fields: { body: expect.any(String) },
    });
  });

  it('refuse a value nested deeper than the call stack', async () => {
    const body = `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;

    expect(
      (await learner.request('POST', '/bots', undefined, { body })).body.fields,
    ).toHaveProperty('name');
  });
});
