import { ARTEFACT_TYPES } from '@lorefinch/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateFrom, promptsOf, quizOf, sum } from './scripted.ts';

const r = String.raw;
const FENCE = '```';
const deckOf = (back) => `{"title":"T","cards":[{"front":"Q","back":"${back}"}]}`;
const backsOf = async (reply, more) =>
  (await generateFrom('flashcards', reply, more)).built?.payload.cards.map(({ back }) => back);

test.each([
  r`$\nu \ne \tau \to \frac{\beta}{\rho}$`,
  r`\(\underline{x} \times \nabla f\)`,
  r`\[\left( a \right) \not= \text{b}\]`,
  r`$ \nu = c/\lambda $`,
  r`3 \times 4 \rightarrow 12, \text{so}`,
  r`$\begin{matrix} a \\ b \end{matrix}$`,
  r`$\{1\,2\}$ costs \$5`,
  r`Open C:\temp\new\report.txt or D:\Program Files\node`,
  'Call `print("a\\nb")` or match `\\bcat\\d`',
  'She said "no", then left {for good}',
])('keeps %s as written', async (text) => {
  expect(await backsOf(deckOf(text))).toEqual([text]);
});

test.each([
  'Given:\nu = 3\ne.g. this\tand that',
  'It costs $5\nor $6\ne.g. today',
  'Prix : 5 $ ici\nni 6 $ ailleurs',
  'Let\nu(x) be\ne^x',
  'Vitamin C:\nfound in fruit',
  '$$\nu = \\frac{s}{t}\n$$',
  '$a$\nu is speed, $b$\ni is current',
  `${FENCE}sh\ni=$a\ne=$b\n\ttext="\\n"\n${FENCE}`,
  '`a`\nnext `b`',
  r`C:\new\table and \\host\share, $\pi \\ \nu$, \$4`,
])('reads well-escaped %j as JSON does', async (text) => {
  expect(await backsOf(deckOf(JSON.stringify(text).slice(1, -1)))).toEqual([text]);
});

test('tells commands from breaks in one text', async () => {
  expect(await backsOf(deckOf(r`$\theta \neq \\pi$\nPorqu\u00e9\u0000`))).toEqual([
    '$\\theta \\neq \\pi$\nPorqué',
  ]);
});

const SURROUNDINGS = [
  (real) => `Sure {see [1]}: ${real} Bye :}`,
  (real, draft) => `Perhaps ${draft}? No.\n${FENCE}json\n${real}\n${FENCE}\nOr try ${draft}`,
  (real, draft) => `Hm.\n${draft}\nBetter:\n${real}`,
  (real, draft) => `So <thinking>${FENCE}json\n${draft}\n${FENCE}</thinking>${real}`,
  (real, draft) => `I could say\n${draft}</think>Here: ${real}`,
  (real, draft) =>
    `Let me draft it.\n${FENCE}json\n${draft}\n${FENCE}\nFinal:\n${FENCE}json\n${real}\n${FENCE}`,
  (real) => `Start with {"title": "and so on\n${FENCE}json\n${real}\n${FENCE}`,
  (real) => real.slice(real.indexOf('['), -1),
  (real) => `{"result": ${real}}`,
  (real) => real.replace('}]}', ',}, // last\n],}').replaceAll(/"(\w+)":/g, '$1:'),
  (real) => real.replaceAll('"', "'"),
];

test.each(SURROUNDINGS)('finds the answer however it is chunked: form %#', async (surround) => {
  const deck = surround(deckOf(`real ${FENCE}x${FENCE}`), deckOf('draft'));
  const quiz = surround(quizOf(sum(1)), quizOf(sum(2)));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(quiz.length)), async (cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b)];
      const chunked = (text) => edges.map((edge, index) => text.slice(edge, edges[index + 1]));
      expect(await backsOf(chunked(deck))).toEqual([`real ${FENCE}x${FENCE}`]);
      expect(promptsOf(await generateFrom('quiz', chunked(quiz)))).toEqual([sum(1).prompt]);
    }),
    { numRuns: 15 },
  );
});

test.each(['Here is your quiz.\n\n', 'Voici le quiz : ', `Sure!\n${FENCE}json\n`])(
  'takes the first question as it streams after %j',
  async (introduction) => {
    const unfinished = introduction + quizOf(sum(1)).slice(0, -2);
    const generation = await generateFrom('quiz', unfinished, { ending: 'stopped' });
    expect(promptsOf(generation)).toEqual([sum(1).prompt]);
  },
);

test('leaves out blank, broken and unfinished cards, and titles the deck by its topic', async () => {
  const reply =
    '{"cards":[{"front":"a","back":" "},{"front"::},{"front":"b","back":1066},{"front":"c","back":"Hal';
  expect((await generateFrom('flashcards', reply, { ending: 'cut' })).built).toMatchObject({
    title: 'Rivers',
    payload: { cards: [{ front: 'b', back: '1066' }] },
  });
});

test.each([
  ['flashcards', deckOf('')],
  ['flashcards', deckOf('…')],
  ['summary', '{"title":"T","text":"Rivers ero'],
  ['steps', '{"steps":[{"title":"a","text":"b"},{"title":"c","text":"d'],
  ['mindmap', '{"root":{"label":"Alone"}}'],
])('builds no %s from %s', async (type, reply) => {
  expect(await generateFrom(type, reply)).toEqual({ ending: 'failed' });
});

const chain = (depth) => ({ label: 'x', children: depth > 0 ? [chain(depth - 1)] : [] });

test.each([
  ['summary', '{"text":"One\nTwo"', { text: 'One\nTwo' }],
  [
    'steps',
    '{"steps":[{"title":"a"},{"title":"b","text":"c"}]}',
    { steps: [{ title: 'b', text: 'c' }] },
  ],
  ['mindmap', JSON.stringify({ root: chain(6) }), { root: chain(3) }],
])('mends a %s', async (type, reply, payload) => {
  expect((await generateFrom(type, reply)).built).toEqual({ type, title: 'Rivers', payload });
});

test('no reply throws', async () => {
  const scrap = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.constantFrom(
      ...'{}[]",:\\$`',
      '"label":',
      '{"text":',
      '</think>',
      quizOf(sum(1)),
      deckOf('\\ud800'),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...ARTEFACT_TYPES), fc.array(scrap), async (type, pieces) => {
      expect(['complete', 'failed']).toContain((await generateFrom(type, pieces)).ending);
    }),
  );
});

const gasQuestion = async (last, explanation = 'It is inert.') =>
  (
    await generateFrom(
      'quiz',
      quizOf(sum(1, { options: ['Neon', 'Argon', 'Xenon', last], explanation })),
    )
  ).built?.payload.questions[0];

test.each([
  ['Argon (B) is common; neon (A) is rare.', '“Argon” is common; “Neon” is rare.'],
  ['B) Argon is common.', '“Argon” is common.'],
  ['Correct: B. It is inert.', 'Correct: “Argon”. It is inert.'],
  ['The last two options are rare.', 'The options “Xenon”, “Radon” are rare.'],
  ['Boron (B) is a solid.'],
  ['For welding, argon is the first choice.'],
])('explains %j whatever the order of the options', async (written, mended = written) => {
  expect((await gasQuestion('Radon', written)).explanation).toBe(mended);
});

test.each([
  ['All of these gases', false],
  ['More than one of the above', false],
  ['**None of the above gases**', false],
  ['Both of these lamps hold radon', true],
])('keeps a question with the option %j: %s', async (option, isKept) => {
  expect(Boolean(await gasQuestion(option))).toBe(isKept);
});
