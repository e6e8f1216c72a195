import { createAccount } from '@lorefinch/dev-server/client';
import { recordAttempt, setReported } from '@/store/attempts/attemptsThunks';
import { sendMessage } from '@/store/chat/turnThunks';
import { commit } from '@/store/commit';
import { rateCard } from '@/store/decks/deckThunks';
import { messageDraftId } from '@/store/drafts';
import { joinLesson } from '@/store/lessons/lessonsThunks';
import { deleteNote, editNote, saveNote } from '@/store/notes/notesThunks';
import { releaseHeld } from '@/store/outbox/outboxThunks';
import {
  languageChosen,
  quizSetUp,
  reminderTimeChosen,
} from '@/store/preferences/preferencesSlice';
import { chooseTheme } from '@/store/preferences/preferencesThunks';
import { advanceRun, openRun } from '@/store/quiz/runThunks';
import { finishTask, openReview } from '@/store/reviews/reviewThunks';
import { sync } from '@/store/sync/syncThunks';
import { setDate } from '../support/calendar.ts';
import { learnerOnDevice, stack } from '../support/device.ts';
import { createQuiz } from '../support/studyAids.ts';

const FIRST_DAY = '2027-01-04T12:00:00Z';
const SECOND_DAY = '2027-01-05T12:00:00Z';
export const LAST_DAY = '2027-01-06T12:00:00Z';

const PAYLOADS = {
  flashcards: { cards: [2, 4, 6, 8, 10].map((n) => ({ front: `Half of ${n}`, back: `${n / 2}` })) },
  summary: { text: 'A half is one of **two** equal parts.' },
  mindmap: { root: { label: 'Fractions', children: [{ label: 'Halves', children: [] }] } },
  steps: { steps: [{ title: 'Divide', text: 'Divide by two.' }] },
};

/** Someone else's session ran out in the middle of a fresh sync, with a note unsent. */
async function deviceOfEarlierUser() {
  const { bot, device } = await learnerOnDevice();
  stack.faults.add({ route: /notes/, error: 'internal' });
  await device.run(saveNote({ botId: bot.id, text: 'Of the earlier user' }));
  await device.run(commit(device.account, { cursor: 'unknown' }));
  // The first request passes, for the server to refuse its cursor.
  stack.faults.add({ route: /sync/, times: 1 });
  stack.faults.add({ error: 'unauthorized' });
  await device.restart();
  stack.faults.clear();
  return device;
}

async function publishLesson() {
  const teacher = await createAccount(stack.url, { role: 'teacher' });
  const { id } = await teacher.createBot({ name: 'Rivers' });
  const source = { name: 'Handout', text: 'A delta forms where a river slows.' };
  await teacher.call('POST', `/bots/${id}/sources`, source);
  return teacher.call('POST', `/bots/${id}/publish`);
}

/** Three days of study that leave every kind of record on a device, which is then switched off. */
export async function fillDevice() {
  setDate(FIRST_DAY);
  const device = await deviceOfEarlierUser();
  const account = await createAccount(stack.url, { goal: 'Pass in June' });
  const bot = await account.createBot({ name: 'Fractions' });
  const botId = bot.id;
  const quiz = await createQuiz(account, bot);
  const aids = {};
  for (const [type, payload] of Object.entries(PAYLOADS)) {
    aids[type] = await account.call('POST', '/artefacts', { botId, type, title: type, payload });
  }
  const sitQuiz = (answers) => {
    const finishedAt = new Date().toISOString();
    return device.run(recordAttempt({ artefactId: quiz.id, answers, durationSec: 9, finishedAt }));
  };

  await device.signIn(account);
  const lesson = await device.run(joinLesson((await publishLesson()).joinCode));
  stack.model.queue('Where a river slows. [1]');
  await device.run(sendMessage(lesson.id, 'Where does a delta form?'));
  await device.run(saveNote({ botId, text: 'Metade é ½ 🍕' }));
  const edited = await device.run(saveNote({ botId, text: 'To be edited' }));
  const deleted = await device.run(saveNote({ botId, text: 'To be deleted' }));
  for (const turn of [0, 1]) await device.run(rateCard(aids.flashcards, turn, 'again'));
  await device.run(releaseHeld());

  setDate(SECOND_DAY);
  await sitQuiz([0, 0]);
  await device.run(setReported(quiz.id, 1, true));

  setDate(LAST_DAY);
  await device.run(sync());
  await device.run(openReview());
  await device.run(finishTask(0, 'knew'));

  const changeEveryKind = async (label, turn) => {
    await device.run(saveNote({ botId, text: `${label} note` }));
    await device.run(editNote(edited, `${label} edit`));
    await device.run(deleteNote(deleted));
    await sitQuiz([0, 1]);
    await device.run(rateCard(aids.flashcards, turn, 'knew'));
    await device.run(releaseHeld());
    await device.run(setReported(quiz.id, 0, true));
    await device.run(setReported(quiz.id, 1, false));
  };
  stack.faults.add({ error: 'forbidden' });
  await changeEveryKind('Refused', 2);
  stack.faults.clear();
  stack.faults.add({ drop: 'request' });
  await changeEveryKind('Waiting', 3);

  await device.run(sendMessage(lesson.id, 'And an estuary?'));
  await device.run(openRun({ id: quiz.id, botId, timerSec: 60, questionIndexes: null }));
  await device.run(advanceRun(quiz.id, { type: 'shown', place: 0 }));
  await device.run(advanceRun(quiz.id, { type: 'answered', place: 0, answer: 2 }));
  device.account.drafts.set({ id: messageDraftId(botId), botId, text: 'What is a thi' });
  await device.run(chooseTheme('dark'));
  await device.run(languageChosen('pt'));
  await device.run(reminderTimeChosen('18:30'));
  await device.run(quizSetUp({ questionCount: 15, isTimed: true, timerSec: 60 }));
  await device.switchOff();
  stack.reset();
  return device;
}
