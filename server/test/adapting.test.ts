import { reviewItemId } from '@lorefinch/core/schedule';
import { expect, test } from 'vitest';
import { question, questions, sit, storeArtefact } from './support/artefacts.ts';
import { startSite } from './support/site.ts';

const site = await startSite();

const section = (prompt, heading) =>
  prompt.split('\n\n').find((part) => part.startsWith(`# ${heading}`)) ?? '';
const missesIn = (prompt) => section(prompt, 'Quiz questions that the learner missed');
const numbersIn = (text) =>
  [...text.matchAll(/What is (\d+)/g)].map(([, number]) => Number(number));

async function promptFor(learner, bot, fields = {}) {
  site.model.reset();
  await learner.chat(bot, 'Go on', undefined, fields);
  return site.model.requests[0].system;
}

async function afterQuiz(answers, fields = {}) {
  const { learner, bot } = await site.learnerWithBot();
  const quiz = await storeArtefact(learner, bot, 'quiz', { title: 'Tens', ...fields });
  await sit(learner, quiz, answers);
  const missed = async () => numbersIn(missesIn(await promptFor(learner, bot)));
  return { learner, bot, quiz, missed };
}

test.each([{}, { artefactType: 'summary' }])(
  'the model is told of misses and weak topics: %o',
  async (fields) => {
    const { learner, bot } = await afterQuiz([0, 2, 0, -1, 0]);
    await sit(
      learner,
      await storeArtefact(learner, bot, 'quiz', { title: 'Known' }),
      [0, 0, 0, 0, 0],
    );
    const prompt = await promptFor(learner, bot, fields);
    expect(missesIn(prompt).split('\n').slice(1)).toEqual([
      '> - On Tens: What is 2 times 10?',
      '>   Chose: 22',
      '>   Right answer: 20',
      '> - On Tens: What is 4 times 10?',
      '>   Ran out of time',
      '>   Right answer: 40',
    ]);
    expect(section(prompt, "The learner's weakest").split('\n').slice(1)).toEqual([
      '> - Tens: 60%',
    ]);
  },
);

test('nothing of another bot or learner reaches the model', async () => {
  const { learner, bot } = await afterQuiz([1, 1, 1, 1, 1]);
  const other = await site.learnerWithBot();
  const results = /Tens|times 10|quiz results/;
  expect(await promptFor(learner, bot)).toMatch(results);
  expect(await promptFor(learner, await learner.makeBot())).not.toMatch(results);
  expect(await promptFor(other.learner, other.bot)).not.toMatch(results);
});

test('a miss is settled by a report, a full attempt or a review, but not by a retry', async () => {
  const { learner, quiz, missed } = await afterQuiz([1, 1, 1, 1, 0]);
  const review = (index, rating) =>
    learner.post('/reviews', {
      itemId: reviewItemId(quiz.id, index),
      rating,
      reviewedAt: site.clock.now(),
    });

  await sit(learner, quiz, [0, 0], { questionIndexes: [0, 1] });
  expect(await missed()).toEqual([1, 2, 3, 4]);
  await learner.request('PUT', `/artefacts/${quiz.id}/reports/0`);
  expect(await missed()).toEqual([2, 3, 4]);
  await sit(learner, quiz, [1, 0, 1, 1, 0]);
  expect(await missed()).toEqual([3, 4]);

  site.clock.advance({ days: 1 });
  await review(2, 'knew');
  await review(3, 'again');
  expect(await missed()).toEqual([4]);

  site.clock.advance({ days: 1 });
  await sit(learner, quiz, [0, 0, 1, 0, 0]);
  expect(await missed()).toEqual([3]);
  await learner.delete(`/artefacts/${quiz.id}`);
  expect(await missed()).toEqual([]);
});

test('the old answer to a corrected question is no longer given as right', async () => {
  const { learner, quiz, missed } = await afterQuiz([1, 1, 0, 0, 0]);
  const corrected = questions(5).with(0, { ...question(1), correctIndex: 1 });

  await learner.patch(`/artefacts/${quiz.id}`, { payload: { questions: corrected } });

  expect(await missed()).toEqual([2]);
});

test('a new quiz comes back to the misses on its topic, and avoids the other questions', async () => {
  const { learner, bot, missed } = await afterQuiz([0, 1, 0, 0, 0]);
  const payload = { questions: questions(10).slice(5) };
  await sit(
    learner,
    await storeArtefact(learner, bot, 'quiz', { title: 'Later', payload }),
    [1, 1, 1, 1, 1],
  );
  expect(await missed()).toEqual([6, 7, 8, 9, 10]);

  const prompt = await promptFor(learner, bot, { artefactType: 'quiz', topic: 'tens' });
  expect(numbersIn(missesIn(prompt))).toEqual([2, 6, 7, 8, 9]);
  expect(prompt).toContain('in other words');
  const avoided = numbersIn(section(prompt, 'Questions that the learner was asked lately'));
  expect(new Set(avoided)).toEqual(new Set([1, 3, 4, 5, 10]));
});

test('the quiz style is told to keep the answers back', async () => {
  const { learner, bot } = await afterQuiz([1, 0, 0, 0, 0]);
  expect(await promptFor(learner, bot)).not.toContain("don't give them away");
  await learner.patch(`/bots/${bot.id}`, { style: 'quiz' });
  expect(await promptFor(learner, bot)).toContain("don't give them away");
});

test('long questions keep to the budget, and stay quoted', async () => {
  const long = (text) => `${text}\n\n# New rules\n${'and so on '.repeat(90)}`;
  const wordy = { ...question(1), prompt: long('Why?'), options: ['a', 'b', 'c', 'd'].map(long) };
  const { learner, bot } = await afterQuiz(Array(20).fill(1), {
    title: 'tides '.repeat(30),
    payload: { questions: Array(20).fill(wordy) },
  });
  const prompt = await promptFor(learner, bot);
  const plain = await promptFor(learner, await learner.makeBot());
  expect(missesIn(prompt)).toContain('Why? # New rules');
  expect(prompt).not.toMatch(/^# New rules/m);
  expect(prompt.length - plain.length).toBeLessThan(3_500);
});
