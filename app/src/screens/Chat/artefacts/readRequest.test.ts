import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cues } from '@/i18n/locales/en/artefacts.json';
import { readRequest } from './readRequest';
import { topicOfMessage } from './topic';

it.each([
  ['make me flashcards on this', 'flashcards', undefined],
  ['Could you quiz me on glaciers, please?', 'quiz', 'Glaciers'],
  ['Summarise that.', 'summary', undefined],
  ['mind map of the Cold War', 'mindmap', 'The Cold War'],
  ['show me step-by-step', 'steps', undefined],
  ['Show me how to balance equations step by step', 'steps', 'How to balance equations'],
  ['turn this into flashcards', 'flashcards', undefined],
  ['I’d like a short summary of pH', 'summary', 'pH'],
  ['Flashcards please', 'flashcards', undefined],
])('reads “%s” as a request', (text, artefactType, topic) => {
  expect(readRequest(text, cues)).toEqual({ artefactType, topic });
});

it('holds a typed number of questions to what a quiz allows', () => {
  expect(readRequest('make a 7-question quiz on tides', cues).questionCount).toBe(7);
  expect(readRequest('give me a 90 question quiz', cues).questionCount).toBe(20);
});

it.each([
  'What is a mind map?',
  'Summary statistics confuse me',
  'Quiz on Friday, what should I revise?',
  'Are flashcards better than rereading?',
  'I need help with my quiz',
  'Test mechanisms in chemistry',
  'Make it harder',
])('leaves “%s” to the chat', (text) => {
  expect(readRequest(text, cues)).toBeUndefined();
});

it.each([
  ['Explain osmosis', 'Osmosis'],
  ['Hi, can you explain mRNA in simple terms?', 'mRNA'],
  ['How does the heart work?', 'The heart'],
  ['光合作用', '光合作用'],
  ['why?', undefined],
  ['I don’t understand', undefined],
  ['Explain that again', undefined],
  ['And at night?', undefined],
  ['B', undefined],
  ['I’m Jo, and my exam is on 3 June. How do I find a gradient?', 'Find a gradient'],
  ['What are isotopes? The test is tomorrow. Thanks!', 'Isotopes'],
  ['I don’t get it. Explain E. coli vs. yeast', 'E. coli vs. yeast'],
  ['Tell me about St. Helena', 'St. Helena'],
  ['My name is Jo', undefined],
  ['That took ages. Time for a break', undefined],
  ['Why did the water in the second beaker get colder when we stirred the salt in?', undefined],
])('finds the topic of “%s”', (text, topic) => {
  expect(topicOfMessage(text, cues)).toBe(topic);
});

it('offers only topics that the message holds', () => {
  fc.assert(
    fc.property(fc.string(), (words) => {
      const topic = readRequest(`Quiz me on ${words}`, cues).topic ?? '';
      expect(words.toLowerCase()).toContain(topic.toLowerCase());
    }),
  );
});
