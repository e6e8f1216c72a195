import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { expect, it } from 'vitest';
import {
  selectArtefact,
  selectArtefactsOfBot,
  selectQuizRun,
} from '@/store/artefacts/artefactsSlice';
import { deleteArtefact } from '@/store/artefacts/artefactsThunks';
import { selectAttempts, selectLastAttempt, selectReported } from '@/store/attempts/attemptsSlice';
import { recordAttempt, setReported } from '@/store/attempts/attemptsThunks';
import { selectLiveTurn } from '@/store/chat/repliesSlice';
import { sendMessage, sendTurn, stopReply } from '@/store/chat/turnThunks';
import { selectWaiting } from '@/store/outbox/outboxSlice';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { openRun } from '@/store/quiz/runThunks';
import { readFromCache } from '@/store/readings/readFromCache';
import { sync } from '@/store/sync/syncThunks';
import { deviceOf, learnerOnDevice, stack } from './support/device.ts';

const REQUEST = { artefactType: 'quiz', topic: 'Squares', questionCount: 5 };
const questions = [4, 5, 6, 7, 8].map((n) => ({
  prompt: `What is ${n} squared?`,
  options: [0, 1, 2, 3].map((off) => String(n * n + off)),
  correctIndex: 0,
  explanation: `Multiply ${n} by itself.`,
}));

async function learnerInQuiz() {
  const { account, bot, device } = await learnerOnDevice();
  await account.call('POST', '/artefacts', {
    botId: bot.id,
    type: 'quiz',
    title: 'Squares',
    payload: { questions },
  });
  await device.run(sync());
  const [{ id }] = device.select(selectArtefactsOfBot, bot.id);
  await device.run(openRun({ id, botId: bot.id, timerSec: null, questionIndexes: null }));
  return { account, bot, device, id };
}

const fourOfFive = (artefactId) =>
  recordAttempt({
    artefactId,
    answers: [0, 0, 0, 0, 1],
    durationSec: 40,
    finishedAt: new Date().toISOString(),
  });

/** Resolves while the model is held after the second question. */
async function learnerInBuild() {
  const { bot, device } = await learnerOnDevice();
  const hold = new Hold();
  const json = JSON.stringify({ title: 'Squares', questions });
  const cut = json.indexOf('What is 6');
  stack.model.queue({ chunks: [json.slice(0, cut), hold, json.slice(cut)] });
  const sent = device.start(sendMessage(bot.id, 'Quiz me', REQUEST));
  const liveId = () => device.select(selectLiveTurn, bot.id)?.artefactId;
  await device.until((state) => selectArtefact(state, liveId())?.payload.questions.length === 2);
  return { bot, device, hold, sent, id: liveId() };
}

it('reads an artefact and its run only when they are asked for', async () => {
  const { device, id } = await learnerInQuiz();
  await device.restart();
  expect(device.select(selectArtefact, id)).toBeUndefined();
  await device.run(readFromCache('artefact', id));
  expect(device.select(selectArtefact, id).payload).toEqual({ questions });
  expect(device.select(selectQuizRun, id)).toMatchObject({ id });
});

it('grades an attempt and a report offline as the server then does, once', async () => {
  const { account, device, id } = await learnerInQuiz();
  stack.faults.add({ drop: 'answer' });
  expect(await device.run(fourOfFive(id))).toMatchObject({ score: 80 });
  await device.run(setReported(id, 4, true));
  await device.restart();
  await device.run(readFromCache('artefact', id));
  const offline = device.select(selectLastAttempt, id);
  expect(offline).toMatchObject({ correct: 4, total: 4, score: 100 });
  expect(device.select(selectQuizRun, id)).toBeUndefined();
  expect(device.select(selectStreak).current).toBe(1);

  stack.faults.clear();
  await device.run(sync());
  expect(device.select(selectWaiting)).toEqual([]);
  expect((await deviceOf(account)).select(selectAttempts)).toEqual([offline]);

  await device.run(setReported(id, 4, false));
  await device.run(sync());
  expect(device.select(selectReported, id)).toEqual([]);
  expect(device.select(selectLastAttempt, id).score).toBe(80);
});

it('deletes a quiz with its run and reports', async () => {
  const { bot, device, id } = await learnerInQuiz();
  await device.run(setReported(id, 0, true));
  await device.run(deleteArtefact(id));
  const left = () =>
    [selectArtefact, selectQuizRun, selectReported].map((of) => device.select(of, id));
  expect(left()).toEqual([undefined, undefined, []]);
  await device.restart();
  await device.run(readFromCache('library', bot.id));
  expect(left()).toEqual([undefined, undefined, []]);
});

it('keeps the score of a deleted quiz, even one that had yet to be sent', async () => {
  const { device, id } = await learnerInQuiz();
  stack.faults.add({ drop: 'request', times: 1 });
  await device.run(fourOfFive(id));
  await device.run(deleteArtefact(id));
  expect(device.select(selectAttempts)).toMatchObject([{ artefactId: null, score: 80 }]);
});

it('grows a quiz as its questions come, through a sync', async () => {
  const { device, hold, sent, id } = await learnerInBuild();
  const early = device.select(selectArtefact, id);
  await device.run(sync());
  expect(device.select(selectArtefact, id)).toEqual({ ...early, building: true });
  hold.release();
  await sent;
  const { building, payload } = device.select(selectArtefact, id);
  expect([building, payload.questions.length]).toEqual([false, 5]);
  expect(payload.questions.slice(0, 2)).toEqual(early.payload.questions);
});

it.each([
  ['Stop', (device, bot) => device.run(stopReply(bot.id))],
  ['a restart', (device) => device.restart()],
])('ends a quiz with the questions it has after %s', async (_, interrupt) => {
  const { bot, device, sent, id } = await learnerInBuild();
  await interrupt(device, bot);
  await sent;
  await device.run(readFromCache('artefact', id));
  await device.untilSettled();
  expect(device.select(selectArtefact, id).building).toBe(false);
  expect(device.select(selectArtefact, id).payload.questions).toHaveLength(2);
  expect(await device.chat(bot)).toMatchObject([{ state: 'done', artefactId: id }]);
});

it('asks for the same artefact when a failed request is retried on another device', async () => {
  const { account, bot, device } = await learnerOnDevice();
  stack.model.queue(MISHAPS.invalidJson, MISHAPS.invalidJson);
  await device.run(sendMessage(bot.id, 'Quiz me', REQUEST));
  expect(await device.chat(bot)).toMatchObject([{ state: 'failed', failure: 'artefact_failed' }]);

  const other = await deviceOf(account);
  const [failed] = await other.chat(bot);
  await other.run(sendTurn({ ...failed, botId: bot.id }));
  expect(other.select(selectArtefactsOfBot, bot.id)).toMatchObject([
    { type: 'quiz', topic: 'Squares', questionCount: 5 },
  ]);
});
