import { ARTEFACT_TYPES, PAYLOAD_SCHEMAS, questionSchema } from '@lorefinch/core';
import { expect, it } from 'vitest';
import { MISHAPS } from './script.ts';
import { improvise } from './tutor.ts';

const TOPICS = ['Osmosis', 'Quadratics', 'Price elasticity'];

const ask = (type, topic, count = 5, rest = '') =>
  improvise({
    system: `Task: build ${type}\nTopic: ${topic}\nQuestions: ${count}\n${rest}`,
    messages: [],
  });
const quiz = (...request) => JSON.parse(ask('quiz', ...request).text).questions;

it.each([...TOPICS, 'The Tudors'])('builds every artefact on %s', (topic) => {
  for (const type of ARTEFACT_TYPES) {
    const { text } = ask(type, topic);
    const { title, ...payload } = JSON.parse(text);
    expect(title).toBeTruthy();
    expect(() => PAYLOAD_SCHEMAS[type].validateSync(payload)).not.toThrow();
    expect(text.includes('stand-in')).toBe(!TOPICS.includes(topic));
  }
});

it.each(TOPICS)('has 22 questions on %s that length does not give away', (topic) => {
  const questions = quiz(topic, 30);
  const givenAway = questions.filter(({ options: [right, ...wrong] }) =>
    wrong.every(({ length }) => length < right.length),
  );
  expect(questions.filter((each) => questionSchema.isValidSync(each))).toHaveLength(22);
  expect(givenAway.length / questions.length).toBeLessThan(0.25);
});

it('prefers questions that were not asked recently', () => {
  const recent = quiz('Osmosis').map(({ prompt }) => prompt);
  const next = quiz('Osmosis', 5, recent.join('\n'));
  expect(next.filter(({ prompt }) => !recent.includes(prompt))).toHaveLength(5);
});

it('obeys a word in the topic', () => {
  expect(ask('mindmap', 'Osmosis /invalid')).toBe(MISHAPS.invalidJson);
});
