import { createAccount } from '@lorefinch/dev-server/client';
import { expect, it } from 'vitest';
import { selectArtefactsOfBot } from '@/store/artefacts/artefactsSlice';
import { saveQuiz } from '@/store/artefacts/artefactsThunks';
import { recordAttempt } from '@/store/attempts/attemptsThunks';
import { selectBots } from '@/store/bots/botsSlice';
import { sendMessage } from '@/store/chat/turnThunks';
import { joinLesson, leaveLesson } from '@/store/lessons/lessonsThunks';
import { saveNote } from '@/store/notes/notesThunks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { sync } from '@/store/sync/syncThunks';
import { deviceOf, stack } from './support/device.ts';

const questions = [2, 3, 4, 5, 6].map((n) => ({
  prompt: `What is ${n} cubed?`,
  options: [0, 1, 2, 3].map((off) => String(n ** 3 + off)),
  correctIndex: 0,
  explanation: `Multiply ${n * n} by ${n}.`,
}));

const HISTORY = ['bots', 'messages', 'artefacts', 'attempts', 'reviewItems'];
const cached = (device, kind) => device.account.cache.all(kind);

async function syncedCounts(device) {
  await device.run(sync());
  const counts = await Promise.all(
    HISTORY.map(async (kind) => [kind, (await cached(device, kind)).length]),
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

async function studentInLesson() {
  const teacher = await createAccount(stack.url, { role: 'teacher' });
  const { id: botId } = await teacher.createBot({ instructions: 'Only for the bot' });
  const { joinCode } = await teacher.call('POST', `/bots/${botId}/publish`);
  const quiz = await teacher.call('POST', '/artefacts', {
    botId,
    type: 'quiz',
    title: 'Cubes',
    payload: { questions },
  });
  await teacher.call('POST', `/artefacts/${quiz.id}/share`);
  const student = await createAccount(stack.url);
  const device = await deviceOf(student);
  await device.run(joinLesson(joinCode));

  const study = async () => {
    await device.run(saveNote({ botId, text: 'Six cubed is 216' }));
    const finishedAt = new Date().toISOString();
    await device.run(
      recordAttempt({ artefactId: quiz.id, answers: [0, 0, 0, 0, 1], durationSec: 30, finishedAt }),
    );
  };
  return { teacher, student, device, botId, joinCode, quiz, study };
}

/** Lets the teacher act while the student's work waits on the device. */
async function studyUnsent({ study }, meanwhile?) {
  stack.faults.add({ route: /POST .(notes|attempts)/, drop: 'request' });
  await study();
  await meanwhile?.();
  stack.faults.clear();
}

it('hides a lesson that was left and brings its history back, on every device', async () => {
  const lesson = await studentInLesson();
  const { device, student, botId, joinCode } = lesson;
  await device.run(sendMessage(botId, 'What is a cube?'));
  const [tablet, idleTablet] = [await deviceOf(student), await deviceOf(student)];
  await studyUnsent(lesson);

  await device.run(leaveLesson(botId));
  for (const each of [device, tablet]) {
    expect(await syncedCounts(each)).toEqual({});
    expect(await cached(each, 'notes')).toMatchObject([{ botId }]);
  }
  expect(await cached(device, 'outbox')).toEqual([]);

  await device.run(joinLesson(joinCode));
  for (const each of [device, tablet, idleTablet]) {
    expect(await syncedCounts(each)).toEqual({
      bots: 1,
      messages: 2,
      artefacts: 1,
      attempts: 1,
      reviewItems: 1,
    });
  }
});

it('shows a teacher’s edit, and keeps the lesson once it is unpublished', async () => {
  const { teacher, device, botId } = await studentInLesson();
  await teacher.call('PATCH', `/bots/${botId}`, { name: 'Powers' });
  await teacher.call('DELETE', `/bots/${botId}/publish`);
  await device.run(sync());
  await device.restart();
  expect(device.select(selectBots)).toMatchObject([
    { name: 'Powers', isLesson: true, readOnly: true, instructions: '', joinCode: null },
  ]);
});

it('lists only the new version of a corrected quiz, and keeps the score on the old', async () => {
  const { teacher, device, botId, quiz, study } = await studentInLesson();
  await study();
  const desk = await deviceOf(teacher);
  const corrected = await desk.run(
    saveQuiz(quiz.id, questions.with(0, { ...questions[0], prompt: 'What is 2 × 2 × 2?' })),
  );
  expect(corrected.id).not.toBe(quiz.id);
  for (const each of [desk, device]) {
    await each.run(sync());
    expect(each.select(selectArtefactsOfBot, botId)).toMatchObject([{ id: corrected.id }]);
  }
  expect(await cached(device, 'attempts')).toMatchObject([{ artefactId: quiz.id, score: 80 }]);
});

it('keeps the scores of an unshared quiz, sent or not', async () => {
  const lesson = await studentInLesson();
  const { teacher, device, quiz, study } = lesson;
  await study();
  await studyUnsent(lesson, () => teacher.call('DELETE', `/artefacts/${quiz.id}/share`));
  expect(await syncedCounts(device)).toEqual({ bots: 1, attempts: 2 });
  expect(await cached(device, 'outbox')).toEqual([]);

  await teacher.call('POST', `/artefacts/${quiz.id}/share`);
  expect(await syncedCounts(device)).toEqual({ bots: 1, artefacts: 1, attempts: 2 });
});

it('keeps a student’s notes, sent or not, and their streak when the lesson is deleted', async () => {
  const lesson = await studentInLesson();
  const { teacher, device, botId, study } = lesson;
  await study();
  await studyUnsent(lesson, () => teacher.call('DELETE', `/bots/${botId}`));
  expect(await syncedCounts(device)).toEqual({});
  expect(await cached(device, 'notes')).toMatchObject([{ botId: null }, { botId: null }]);
  expect(device.select(selectStreak).current).toBe(1);
  expect(await cached(device, 'outbox')).toMatchObject([
    { change: { type: 'recordAttempt' }, refusal: 'not_found' },
  ]);
});
