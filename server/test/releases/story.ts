import { MEMORY_EVERY_MESSAGES } from '@lorefinch/core';
import { reviewItemId } from '@lorefinch/core/schedule';
import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { millisecondsInDay } from 'date-fns/constants';
import { draw, pdf, picture } from '../documents/files.ts';
import { PAYLOADS, question, questions, sit } from '../support/artefacts.ts';
import { clientOf, PASSWORD } from '../support/client.ts';
import { study } from '../support/full-account.ts';
import { startLesson } from '../support/lessons.ts';

const HANDOUT = pdf([
  draw('A bore is a wave that runs up a funnel-shaped estuary.'),
  picture(600),
  draw('Dunes are built by the wind, grain by grain.'),
]);

async function teach(site) {
  const lesson = await startLesson(site, 3, { name: 'Coasts', instructions: 'Use metres.' });
  const { teacher, students, bot, path } = lesson;
  await teacher.upload(`${path}/sources`, 'Handout.pdf', HANDOUT);
  await teacher.post(`${path}/sources`, { name: 'Glossário', text: 'Maré viva: 大潮 🌊' });

  const draft = await lesson.share('quiz');
  await sit(students[1], draft, [1, 1, 0, 0, 0]);
  const payload = { questions: questions(5).with(0, question(9)) };
  const quiz = (await teacher.patch(`/artefacts/${draft.id}`, { payload })).body;
  for (const student of students) await sit(student, quiz, [0, -1, 0, 0, 0], { timerSec: 30 });

  site.model.queue('It runs upriver [1].');
  await lesson.student.chat(bot, 'What is a bore?');
  return lesson;
}

async function buildEveryArtefact({ model, clock }, learner, bot) {
  const built = {};
  for (const [artefactType, payload] of Object.entries(PAYLOADS)) {
    model.queue(JSON.stringify({ title: 'Tides', ...payload }));
    const request = { artefactType, questionCount: 5 };
    built[artefactType] = (await learner.chat(bot, 'Tides', undefined, request)).body.artefact;
  }
  const { quiz, flashcards: deck } = built;
  await sit(learner, quiz, [-1], { questionIndexes: [2] });
  await learner.post('/reviews', {
    artefactId: deck.id,
    itemId: reviewItemId(deck.id, deck.payload.cards[0].id),
    rating: 'again',
    reviewedAt: clock.now(),
  });
}

async function meetMishaps({ model }, learner, bot) {
  model.queue(MISHAPS.refuse, MISHAPS.drop);
  await learner.chat(bot, 'Sit my exam');
  await learner.chat(bot, 'Why waves?');

  const doomed = await learner.makeBot();
  const note = (await learner.post('/notes', { botId: doomed.id, text: 'Ebb' })).body;
  await learner.patch(`/notes/${note.id}`, { text: "It's the ebb.\nThen the flood." });
  await learner.delete(`/bots/${doomed.id}`);
}

/** Leaves a rewrite of the memory and a reply under way, as a server that is killed does. */
async function leaveWorkUnfinished({ model }, user, bot) {
  const [rewrite, reply] = [new Hold(), new Hold()];
  model.memory.queue({ chunks: [rewrite] });
  for (let turn = 1; turn <= MEMORY_EVERY_MESSAGES / 2; turn++) {
    model.queue(`Answer ${turn}`);
    await user.chat(bot, `Question ${turn}`);
  }
  await rewrite.reached;
  model.queue({ chunks: [reply] });
  await user.stream(bot, 'And then?');
  await reply.reached;
}

/**
 * Two days of a teacher and their student, which end now and leave a row in every table. Gives each
 * with the sync cursor of a device that missed the second day.
 */
export async function playStory(stack) {
  const visitor = clientOf(stack.url);
  const site = { ...stack, signUp: () => visitor.signUp({ timeZone: 'Europe/Lisbon' }) };

  stack.clock.advance(-millisecondsInDay);
  const lesson = await teach(site);
  const { teacher, student } = lesson;
  await student.patch('/me', { role: 'learner', goal: 'Pass geography', theme: 'dark' });
  const bot = await student.makeBot();
  await study(site, student, bot, 'Marés "vivas" 🌊');
  await buildEveryArtefact(site, student, bot);
  const people = {};
  for (const [role, user] of Object.entries({ teacher, student })) {
    people[role] = { ...user, password: PASSWORD, cursor: (await user.read('/sync')).cursor };
  }

  stack.clock.reset();
  await meetMishaps(site, student, bot);
  await visitor.post('/auth/reset', { email: student.email });
  await stack.mailbox.nextMail(student.email);
  await leaveWorkUnfinished(site, teacher, lesson.bot);
  return people;
}
