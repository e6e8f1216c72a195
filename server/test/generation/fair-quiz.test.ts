import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasLengthCue } from '../../src/generation/quiz/length-cue.ts';
import { readQuestion } from '../../src/generation/quiz/read-question.ts';
import { isRepeat } from '../../src/generation/quiz/repeats.ts';
import { shuffleOptions } from '../../src/generation/quiz/shuffle.ts';

const RIVERS = ['Nile', 'Seine', 'Volga', 'Indus'];
const question = (more = {}) => ({
  prompt: 'Which river crosses Paris?',
  options: RIVERS,
  correctIndex: 1,
  explanation: 'It does.',
  ...more,
});
const read = (more) => readQuestion(question(more));
const withLast = (option) => ({ options: RIVERS.with(3, option) });

test.each([
  { correctIndex: undefined, answer: 1 },
  { correctIndex: null },
  { correctIndex: '' },
  { correctIndex: 4 },
  { correctIndex: 0.5 },
  { prompt: ' ' },
  { explanation: '' },
  { options: RIVERS.slice(1) },
  withLast(' Nile\u200b'),
  { options: ['$x+1$', '$x + 1$', '2', '3'] },
])('drops %j', (fault) => expect(read(fault)).toBeUndefined());

test.each(
  `All of the above.|All of the above flood|NONE OF THESE|both a and c|Neither A nor B|A, B, and C|Options 1 and 2|All answers are correct|Both B and C are correct|Todas las anteriores|Ninguna de las anteriores|A y B son correctas|Nenhuma das alternativas|Aucune de ces réponses|Toutes les réponses ci-dessus|Keine der oben genannten|Nessuna delle precedenti|Все вышеперечисленное|Верны А и Б|以上都不对|以上皆是|A和B都正确|上記のすべて|위의 모두|جميع ما سبق|उपरोक्त सभी|Yukarıdakilerin hepsi`.split(
    '|',
  ),
)('drops a question with the option %s', (option) =>
  expect(read(withLast(option))).toBeUndefined(),
);

test.each([
  ...[
    'Vitamins A and D',
    'All of the cells',
    'None',
    '1 and 2',
    'I and II',
    'Above the dam',
    'D. melanogaster',
  ].map(withLast),
  { options: ['mPa', 'MPa', '2³', '23'] },
  { options: ['A', 'B', 'AB', 'A and B'] },
  { options: ['A', 'B', 'C', 'D'], explanation: 'The answer is B.' },
  { options: ['1.5', '2.6', '3.7', '4.8'] },
  { options: ['A. Smith', 'B. Russell', 'J. Locke', 'D. Hume'] },
  { prompt: 'In triangle ABC, which angles are equal?', ...withLast('A and C') },
  ...[
    'Vitamin C is correct here.',
    'A river erodes. B cells do not.',
    'Types A and B are wrong.',
    'It is the first choice for barges.',
    'To answer a question, use `option B`.',
    'C is a language.',
  ].map((explanation) => ({ explanation })),
])('leaves %j alone', (more) => expect(read(more)).toEqual(question(more)));

test.each([
  'A. |B. |C. |D. ',
  '(a) |(b) |(c) |(d) ',
  '1) |2) |3) |4) ',
  'Ａ．|Ｂ．|Ｃ．|Ｄ．',
  'А) |Б) |В) |Г) ',
])('strips %s', (labels) => {
  const options = labels.split('|').map((label, place) => label + RIVERS[place]);
  expect(read({ options }).options).toEqual(RIVERS);
});

test.each([
  [
    'B is correct, while D flows east. A river bends.',
    '“Seine” is correct, while “Indus” flows east. A river bends.',
  ],
  ['Options A, C and D lie elsewhere.', 'Options “Nile”, “Volga” and “Indus” lie elsewhere.'],
  ['The answer is B) Seine.', 'The answer is “Seine”.'],
  ['The answer is **B**.', 'The answer is **“Seine”**.'],
  ['B is right and A is wrong.', '“Seine” is right and “Nile” is wrong.'],
  ['The last option is in Asia.', 'The option “Indus” is in Asia.'],
  [
    'La respuesta correcta es la B; la tercera opción no.',
    'La respuesta correcta es la “Seine”; la opción “Volga” no.',
  ],
  ['Antwort B ist richtig.', 'Antwort “Seine” ist richtig.'],
  ['Вариант Б верен.', 'Вариант “Seine” верен.'],
  ['答案是B，C选项在俄国。', '答案是“Seine”，“Volga”选项在俄国。'],
])('names the options in %s', (explanation, named) =>
  expect(read({ explanation }).explanation).toBe(named),
);

test.each([
  ['Which river crosses Paris?', 'which  river crosses Paris', true],
  ['Which river crosses Paris?', 'Paris is crossed by which river?', true],
  ['¿Qué río cruza París?', '¿París es cruzada por qué río?', true],
  ['哪条河流经巴黎？', '流经巴黎的是哪条河？', true],
  ['Which river crosses Paris?', 'Which river crosses Rouen?', false],
  ['Which river crosses Paris?', 'Which river is the shortest?', false],
  ['What is 2 + 2?', 'What is 2 × 2?', false],
  ['What is 3 × 8?', 'What is 4 × 6?', false],
])('%s then %s is a repeat: %s', (first, prompt, expected) => {
  const again = question({ prompt, options: RIVERS.toReversed(), correctIndex: 2 });
  expect(isRepeat(question({ prompt: first }), again)).toBe(expected);
});

test.each([
  ['x'.repeat(20), true],
  ['x'.repeat(19), false],
  ['流经法国首都巴黎的那条河', true],
  [String.raw`$\frac{\sqrt{\alpha}}{\lambda}$`, false],
])('the key %s stands out: %s', (key, expected) => {
  expect(hasLengthCue(question({ options: RIVERS.with(1, key) }))).toBe(expected);
});

test('no shuffle changes which text is right', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.string(), { minLength: 4, maxLength: 4 }),
      fc.nat(3),
      (options, correctIndex) => {
        const shuffled = shuffleOptions(question({ options, correctIndex }));
        expect(shuffled.options[shuffled.correctIndex]).toBe(options[correctIndex]);
        expect(shuffled.options.toSorted()).toEqual(options.toSorted());
      },
    ),
  );
});

test('shuffles into every order', () => {
  const orders = Array.from({ length: 2_000 }, () => shuffleOptions(question()).options.join());
  expect(new Set(orders).size).toBe(24);
});
