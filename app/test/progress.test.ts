import { expect, it } from 'vitest';
import { recordAttempt, setReported } from '@/store/attempts/attemptsThunks';
import { sendMessage } from '@/store/chat/turnThunks';
import { selectWaiting } from '@/store/outbox/outboxSlice';
import {
  readAverageBefore,
  readBotProgress,
  readPastAttempts,
  readProgress,
} from '@/store/progress/progressThunks';
import { watchStreakGrowth } from '@/store/progress/streakGrowth';
import { sync } from '@/store/sync/syncThunks';
import { deviceOf, learnerOnDevice, stack } from './support/device.ts';

const HOUR_MS = 3_600_000;
const questions = [2, 3, 4].map((n) => ({
  prompt: `What is twice ${n}?`,
  options: [0, 1, 2, 3].map((off) => String(2 * n + off)),
  correctIndex: 0,
  explanation: `Add ${n} to itself.`,
}));

it('shows, with unsent work, the figures that the server gives once it has that work', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const start = Date.now() - 40 * 24 * HOUR_MS;
  stack.clock.set(new Date(start));
  const quizzes = [];
  for (const { id: botId } of [bot, await account.createBot()]) {
    const quiz = { botId, type: 'quiz', title: 'Doubles', payload: { questions } };
    quizzes.push(await account.call('POST', '/artefacts', quiz));
  }
  stack.clock.reset();
  const sitting = (n) => ({
    artefactId: quizzes[n % 2].id,
    answers: [n % 3, n > 15 ? 0 : 1, n % 4],
    durationSec: 9,
    finishedAt: new Date(start + n * 35 * HOUR_MS).toISOString(),
  });
  for (let n = 1; n <= 23; n += 1) await account.call('POST', '/attempts', sitting(n));
  await account.call('POST', '/attempts', { ...sitting(24), answers: [0], questionIndexes: [1] });
  await device.run(sync());

  stack.faults.add({ drop: 'request' });
  const unsent = await device.run(recordAttempt(sitting(26)));
  await device.run(setReported(quizzes[1].id, 2, true));
  await device.restart();
  const shown = await device.run(readProgress());
  const ofBot = await device.run(readBotProgress(bot.id));
  const past = await device.run(readPastAttempts(bot.id, 2));
  expect(device.select(selectWaiting)).toHaveLength(2);
  expect(past).toMatchObject([{ id: unsent.id }, { questionIndexes: [1] }]);
  for (const { botId } of quizzes) {
    const all = await device.run(readPastAttempts(botId, 30));
    for (const [place, { finishedAt }] of all.entries()) {
      const earlier = all.slice(place + 1).filter(({ questionIndexes }) => !questionIndexes);
      const mean = earlier.reduce((sum, { score }) => sum + score, 0) / earlier.length;
      const average = await device.run(readAverageBefore(botId, finishedAt));
      expect(average).toBe(earlier.length > 0 ? Math.round(mean) : null);
    }
  }

  stack.reset();
  await device.run(sync());
  expect(device.select(selectWaiting)).toEqual([]);
  const { scoresNeeded, ...figures } = shown;
  const served = await account.call('GET', '/progress');
  expect([figures.quizzesTaken, scoresNeeded]).toEqual([24, 0]);
  expect(served).toMatchObject(figures);
  expect({ ...ofBot, botId: bot.id }).toMatchObject(served.bots[0]);
  expect(await device.run(readProgress())).toEqual(shown);
});

it('celebrates once, and only on the device that did the studying', async () => {
  const { account, bot, device } = await learnerOnDevice();
  const other = await deviceOf(account);
  const cheers = [];
  watchStreakGrowth(device.store, (days) => cheers.push(['own', days]));
  watchStreakGrowth(other.store, (days) => cheers.push(['other', days]));

  await device.run(sendMessage(bot.id, 'What is a cell?'));
  await device.run(sendMessage(bot.id, 'And a tissue?'));
  await other.run(sync());
  expect(cheers).toEqual([['own', 1]]);
});
