import { Hold, MISHAPS, startStandInModel } from '@lorefinch/dev-server/model';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { generateArtefact } from '../../src/generation/generate-artefact.ts';
import { ModelUnavailableError } from '../../src/model/language-model.ts';
import { OpenAiCompatibleModel } from '../../src/model/openai-compatible-model.ts';
import { GROUND_RULES } from '../../src/prompts/ground-rules.ts';
import { promptsOf, quizOf, requestFor, sum } from './scripted.ts';

const provider = await startStandInModel();
let model;
beforeEach(() => {
  provider.reset();
  model = new OpenAiCompatibleModel({
    baseUrl: provider.url,
    name: 'tutor',
    firstTokenTimeoutMs: 60_000,
    idleTimeoutMs: 60_000,
    totalTimeoutMs: 60_000,
    maxOutputTokens: 4_096,
  });
});
afterAll(() => provider.close());

const generate = (type, more) => generateArtefact(model, requestFor(type, more));
const DECK = '{"cards":[{"front":"a","back":"b"}]}';
const telling = (n) => sum(n, { options: ['1', 'The number that is ten more than it', '2', '3'] });
const prompts = (...numbers) => numbers.map((n) => sum(n).prompt);

test('asks with all that it knows, and hangs up once it has enough', async () => {
  provider.queue({ chunks: [quizOf(sum(1), sum(2), sum(3)).slice(0, -2)], ending: 'hang' });
  const result = await generate('quiz', { questionCount: 2, recentPrompts: ['What is silt?'] });
  expect(promptsOf(result)).toEqual(prompts(1, 2));
  const [request] = provider.requests;
  await request.closed;
  expect(request.aborted).toBe(true);
  expect(request.system.startsWith(GROUND_RULES)).toBe(true);
  expect(request.system).toMatch(/GCSE[^]*Topic: Rivers\nQuestions: 5[^]*meanders[^]*What is silt/);
  expect(request.messages).toEqual([{ role: 'user', content: 'How do deltas form?' }]);
});

test('has held questions rewritten, and fills up with the rest', async () => {
  provider.queue(quizOf(telling(1), telling(2), telling(3), sum(4)), quizOf(sum(3), sum(4)));
  const delivered = [];
  const result = await generate('quiz', {
    questionCount: 4,
    onQuestion: async (question) => void delivered.push(question),
  });
  expect(promptsOf(result)).toEqual(prompts(1, 4, 3, 2));
  expect(result).toMatchObject({
    ending: 'complete',
    built: { title: 'Sums', payload: { questions: delivered } },
  });
  expect(provider.requests[1].system).toContain(JSON.stringify(telling(3)));
});

test('asks each time for what is missing and three spares, in the prompt and the schema', async () => {
  provider.queue(quizOf(sum(1)), quizOf(sum(1), sum(2), sum(3), sum(4)));
  expect(promptsOf(await generate('quiz', { questionCount: 3 }))).toEqual(prompts(1, 2, 3));
  const counts = provider.requests.map(({ system, body }) => [
    Number(/^Questions: (\d+)$/m.exec(system)[1]),
    body.response_format.json_schema.schema.properties.questions.minItems,
  ]);
  expect(counts).toEqual([
    [6, 6],
    [5, 5],
  ]);
});

test('asks for the explanation before the options and the key, in the prompt and the schema', async () => {
  provider.queue(quizOf(sum(1)));
  await generate('quiz');
  const [{ system, body }] = provider.requests;
  const order = ['prompt', 'explanation', 'options', 'correctText', 'correctIndex'];
  expect(Object.keys(JSON.parse(/^\{.*/m.exec(system)[0]).questions[0])).toEqual(order);
  const { items } = body.response_format.json_schema.schema.properties.questions;
  expect(Object.keys(items.properties)).toEqual(order);
});

test.each([
  ['Delta', 'Delta'],
  [' Delta ', 'Delta'],
  ['A', 'Gorge'],
  [undefined, 'Gorge'],
])('takes the option quoted as right (%j) over the place given', async (correctText, key) => {
  const options = ['Delta', 'Gorge', 'Spring', 'Oxbow'];
  provider.queue(quizOf(sum(1, { options, correctText, correctIndex: 1 })));
  const [question] = (await generate('quiz')).built.payload.questions;
  expect(question.options[question.correctIndex]).toBe(key);
  expect(question).not.toHaveProperty('correctText');
});

test.each([
  ['complete', MISHAPS.invalidJson, quizOf(sum(1), sum(2))],
  ['complete', MISHAPS.serverError, quizOf(sum(1), sum(2))],
  ['failed', MISHAPS.serverError, MISHAPS.invalidJson],
  ['short', quizOf(sum(1)), MISHAPS.serverError],
  ['short', quizOf(sum(1)), MISHAPS.refuse],
  ['refused', MISHAPS.refuse],
])('ends %s within two calls: case %#', async (ending, ...replies) => {
  provider.queue(...replies);
  expect(await generate('quiz', { questionCount: 2 })).toMatchObject({ ending });
  expect(provider.requests).toHaveLength(replies.length);
});

test('throws if the provider fails with nothing built', async () => {
  provider.queue(MISHAPS.invalidJson, MISHAPS.serverError);
  await expect(generate('steps')).rejects.toThrow(ModelUnavailableError);
  expect(provider.requests).toHaveLength(2);
});

test('hands over a question mid-stream, and keeps it after Stop', async () => {
  provider.queue({ chunks: [quizOf(sum(1)).slice(0, -2), new Hold()] });
  const stop = new AbortController();
  const result = await generate('quiz', {
    questionCount: 5,
    signal: stop.signal,
    onQuestion: () => stop.abort(),
  });
  expect([result.ending, promptsOf(result), provider.requests.length]).toEqual([
    'stopped',
    prompts(1),
    1,
  ]);
});

test('hangs up if a question cannot be delivered', async () => {
  provider.queue({ text: quizOf(sum(1)), ending: 'hang' });
  const onQuestion = () => Promise.reject(new Error('Gone'));
  await expect(generate('quiz', { questionCount: 5, onQuestion })).rejects.toThrow('Gone');
});

test('gives up a refused response format for good, and still has its retry', async () => {
  provider.queue({ status: 400 }, MISHAPS.invalidJson, DECK);
  expect(await generate('flashcards')).toMatchObject({ ending: 'complete' });
  const [first, ...later] = provider.requests.map(({ body }) => body.response_format);
  expect(first.json_schema.schema.required).toEqual(['title', 'cards']);
  expect(first.json_schema.schema.properties.cards.items).toEqual({
    type: 'object',
    properties: { front: { type: 'string' }, back: { type: 'string' } },
    required: ['front', 'back'],
    additionalProperties: false,
  });
  expect(later).toEqual([undefined, undefined]);
});

test('keeps the response format if it was not the trouble', async () => {
  provider.queue({ status: 400 }, { status: 400 }, DECK);
  await expect(generate('flashcards')).rejects.toThrow(ModelUnavailableError);
  await generate('flashcards');
  expect(provider.requests[2].body).toHaveProperty('response_format');
});
