import { QUIZ_OPTIONS, type Artefact, type Bot, type ChatReply } from '@lorefinch/core';
import { createAccount, turnOf, type AccountOptions } from '../client/account.ts';
import { questionBank } from '../model/artefacts.ts';
import { readLesson } from '../model/lessons.ts';
import type { Stack } from '../stack/index.ts';

const QUESTION_COUNT = 6;

/** For each student, the questions that they get wrong. */
const MISSES = [[1], [1, 2], [1, 2, 4], []];

/** Makes a teacher with a published lesson, and a class that has sat its shared quiz. */
export async function createAccountWithClass({ url, clock, model }: Stack, login: AccountOptions) {
  const teacher = await createAccount(url, login);
  const { id } = await teacher.createBot({
    name: 'Osmosis practical',
    subject: 'Biology',
    icon: 'flask',
    goals: 'Plan the potato practical and explain its results',
  });
  const bot = `/bots/${id}`;
  const text = readLesson('cell-biology/handout.txt');
  await teacher.call('POST', `${bot}/sources`, { name: 'Practical handout', text });
  const { joinCode } = await teacher.call<Bot>('POST', `${bot}/publish`);

  const questions = questionBank('cell-biology').slice(0, QUESTION_COUNT);
  model.queue({ chunks: [JSON.stringify({ title: 'Before the practical', questions })] });
  const { artefact } = await teacher.call<ChatReply>('POST', `${bot}/chat`, {
    ...turnOf('Quiz me on osmosis'),
    artefactType: 'quiz',
    topic: 'Osmosis',
    questionCount: QUESTION_COUNT,
  });
  const quiz = artefact as Artefact<'quiz'>;
  await teacher.call('POST', `/artefacts/${quiz.id}/share`);

  const enrol = async (missed: number[], index: number) => {
    const email = `student${index + 1}@lorefinch.test`;
    const student = await createAccount(url, { email, password: login.password });
    await student.call('POST', '/join', { code: joinCode });
    await student.call('POST', '/attempts', {
      artefactId: quiz.id,
      answers: quiz.payload.questions.map(({ correctIndex }, place) =>
        missed.includes(place) ? (correctIndex + 1) % QUIZ_OPTIONS : correctIndex,
      ),
      durationSec: 120,
      finishedAt: clock.now(),
    });
  };
  await Promise.all(MISSES.map(enrol));
}
