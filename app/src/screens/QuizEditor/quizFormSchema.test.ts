import { expect, test } from 'vitest';
import { quizFormSchema, TWIN_OPTION } from './quizFormSchema';

async function twinsIn(options: string[]) {
  const questions = [{ prompt: 'Which?', options, correctIndex: 0, explanation: 'That one.' }];
  const problems = await quizFormSchema.validate({ questions }, { abortEarly: false }).then(
    () => [],
    (error: { inner: { type: string; path: string }[] }) => error.inner,
  );
  return problems.filter(({ type }) => type === TWIN_OPTION).map(({ path }) => path);
}

test.each([
  [['CO', 'Co', '$x^2$', '$x_2$'], []],
  [
    ['1 mol', '2 mol', ' 1  mol ', '1 mol'],
    [2, 3],
  ],
  [['caf\u00e9', 'cafe\u0301', 'cafe', 'tea'], [1]],
  [['', ' ', 'iron', 'iron'], [3]],
])('among %j, the twins are at %j', async (options, places) => {
  expect(await twinsIn(options)).toEqual(places.map((place) => `questions[0].options[${place}]`));
});
