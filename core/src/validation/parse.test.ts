import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as core from '../index.ts';

const { botInputSchema, botPatchSchema, chatRequestSchema, parseInput, readProblem, signUpSchema } =
  core;

const inputSchemas = Object.entries(core).filter(([name]) =>
  /^(sign\w+|reset\w+|\w+(Input|Patch|Query|Request))Schema$/.test(name),
);
const bot = { name: 'Cell Biology', subject: 'Biology', style: 'simple' };

describe('parseInput', () => {
  it.each(inputSchemas)('%s answers any JSON with a value or with problem codes', (_, schema) => {
    const keys = fc.constantFrom(
      ...Object.keys(schema.fields),
      'role',
      'text',
      'constructor',
      'toString',
      '__proto__',
    );
    const { value } = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 3 },
        fc.jsonValue({ maxDepth: 0 }),
        fc.constant('user'),
        fc.array(tie('value'), { maxLength: 3 }),
        fc.dictionary(keys, tie('value')),
      ),
    }));
    fc.assert(
      fc.property(fc.oneof(value, fc.dictionary(keys, value)), (input) => {
        const parsed = parseInput(schema, JSON.parse(JSON.stringify(input)));
        for (const code of Object.values(parsed.problems ?? {})) {
          expect(readProblem(code), code).toBeDefined();
        }
      }),
      { numRuns: 300 },
    );
  });

  it('trims, fills in defaults and drops unknown keys', () => {
    expect(
      parseInput(botInputSchema, { ...bot, name: ' Cells ', ownerId: 'x', constructor: 1 }).value,
    ).toEqual({
      ...bot,
      name: 'Cells',
      level: '',
      goals: '',
      instructions: '',
      colour: '#0B7F5B',
      icon: 'school',
    });
  });

  it('names every wrong field and casts none', () => {
    expect(
      parseInput(botInputSchema, { name: 7, subject: '  ', level: 'x'.repeat(41) }).problems,
    ).toEqual({
      name: 'wrong_type:text',
      subject: 'required',
      style: 'required',
      level: 'too_long:40',
    });
  });

  it('leaves out of a patch what was not sent', () => {
    expect(parseInput(botPatchSchema, { level: '' }).value).toEqual({ level: '' });
    expect(parseInput(botPatchSchema, { name: ' ' }).problems).toEqual({ name: 'required' });
  });

  it.each(['a\0b', 'a\ud83d'])('refuses %j, which the database could not store', (name) => {
    expect(parseInput(botInputSchema, { ...bot, name }).problems).toEqual({
      name: 'bad_characters',
    });
  });

  it('tidies an e-mail address and leaves a password as typed', () => {
    expect(
      parseInput(signUpSchema, { email: ' Learner@Example.COM ', password: ' eight ch' }).value,
    ).toEqual({
      email: 'learner@example.com',
      password: ' eight ch',
    });
  });

  it.each(['ana@gmail', 'ana..b@gmail.com', '.ana@gmail.com', 'ana.@gmail.com'])(
    'refuses %s, which mail could not reach',
    (email) => {
      expect(parseInput(signUpSchema, { email, password: 'eight ch' }).problems).toEqual({
        email: 'bad_email',
      });
    },
  );

  it.each(['\u200b', ' \u2060\u00ad ', '\u3164', '\u0007'])(
    'takes the invisible name %j as missing',
    (name) => {
      expect(parseInput(botInputSchema, { ...bot, name }).problems).toEqual({ name: 'required' });
    },
  );

  it('refuses an oversized list as a whole', () => {
    expect(parseInput(chatRequestSchema, { messages: Array(30_000).fill(0) }).problems).toEqual({
      messages: 'too_many:20',
    });
  });

  it("limits a user's message but not a reply sent back", () => {
    const long = 'x'.repeat(16_001);
    const messages = [
      { role: 'bot', text: long },
      { role: 'user', text: ' Why? ' },
    ];
    expect(parseInput(chatRequestSchema, { messages }).value.messages[1].text).toBe('Why?');
    expect(
      parseInput(chatRequestSchema, { messages: [{ role: 'user', text: long }] }).problems,
    ).toEqual({
      'messages[0].text': 'too_long:16000',
    });
  });
});
