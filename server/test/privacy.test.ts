import { randomUUID } from 'node:crypto';
import { reviewItemId } from '@lorefinch/core/schedule';
import { expect, it } from 'vitest';
import { PAYLOADS, sit, storeArtefact } from './support/artefacts.ts';
import { eventually, PASSWORD } from './support/client.ts';
import { startLesson } from './support/lessons.ts';
import { OPEN_ON_PURPOSE, routeFinder } from './support/routes.ts';
import { startSite } from './support/site.ts';

const { middleware, listRoutes } = routeFinder();
const site = await startSite({ middleware });

/** In everything that the student writes or is told. */
const SECRET = 'barnacle';
const INSTRUCTIONS = 'Start from the harbour wall.';
const ROLES = ['owner', 'member', 'stranger', 'nobody'];

const forAll = (status) => [status, status, status];
const forClass = (status) => [status, status, 404];
const forOwner = (status) => [status, 403, 404];
const HIDDEN = forAll(404);

/** A lesson in which one student has left a record of every kind. */
async function setScene() {
  const lesson = await startLesson(site, 3, { instructions: INSTRUCTIONS });
  const { teacher, student, students, bot, path } = lesson;
  const source = (await teacher.post(`${path}/sources`, { name: 'Almanac', text: 'Ebb.' })).body;
  const draft = await storeArtefact(teacher, bot, 'quiz');
  const quiz = await lesson.share('quiz');
  const [attempt] = await Promise.all(students.map((one) => sit(one, quiz, [1, 1, 0, 0, 0])));

  await student.patch('/me', { goal: SECRET });
  await student.request('PUT', `/artefacts/${quiz.id}/reports/1`);
  await student.request('PUT', `${path}/memory`, { memorySummary: SECRET });
  const payload = { questions: [{ ...quiz.payload.questions[0], prompt: SECRET }] };
  const own = await storeArtefact(student, bot, 'quiz', { title: SECRET, payload });
  await sit(student, own, [1]);
  site.model.queue(SECRET);
  const message = (await student.chat(bot, SECRET)).body.userMessage;
  const note = (await student.post('/notes', { botId: bot.id, text: SECRET })).body;
  return { ...lesson, source, draft, quiz, own, attempt, message, note };
}

/** Each is a route, its status for owner, member and stranger, its path's values and its input. */
function triesOn({ bot, source, draft, quiz, own, attempt, message, note }) {
  const { id: botId, joinCode: code, createdAt: now } = bot;
  const text = 'Why tides?';
  const newBot = { name: 'Winds', subject: 'Weather', style: 'simple' };
  const summary = { botId, type: 'summary', title: 'Tides', payload: PAYLOADS.summary };
  const sitting = {
    artefactId: quiz.id,
    answers: attempt.answers,
    durationSec: 9,
    finishedAt: now,
  };
  const rating = ({ id }) => ({ itemId: reviewItemId(id, 0), rating: 'knew', reviewedAt: now });
  const turn = (id = randomUUID()) => ({ messages: [{ id, role: 'user', text }] });
  const onArtefacts = (route, statuses, input?) => [
    [route, HIDDEN, [own.id, 0], input],
    [route, [statuses[0], 404, 404], [draft.id, 0], input],
    [route, statuses, [quiz.id, 0], input],
  ];
  return [
    ...[
      'me',
      'usage',
      'progress',
      'sync',
      'bots',
      'notes',
      'artefacts',
      'attempts',
      'reviews/due',
    ].map((list) => [`GET /${list}`, forAll(200)]),
    ...['messages', 'notes', 'artefacts', 'attempts'].map((list) => [
      `GET /${list}`,
      forClass(200),
      [],
      { botId },
    ]),
    ['GET /attempts', forClass(200), [], { artefactId: quiz.id }],
    ['GET /attempts', HIDDEN, [], { artefactId: own.id }],
    ['GET /notes', forAll(200), [], { q: SECRET }],
    ['PATCH /me', forAll(200), [], { goal: 'Sail' }],
    ['POST /bots', forAll(201), [], newBot],
    ['POST /bots', forClass(201), [], { ...newBot, id: botId }],
    ['GET /bots/:id', forClass(200), [botId]],
    ['PATCH /bots/:id', forOwner(200), [botId], { name: 'Currents' }],
    ['GET /bots/:id/stats', forOwner(200), [botId]],
    ['POST /bots/:id/publish', forOwner(200), [botId]],
    ['POST /bots/:id/chat', forClass(200), [botId], turn()],
    ['POST /bots/:id/chat', forClass(200), [botId], { ...turn(), artefactType: 'quiz' }],
    ['POST /bots/:id/chat', HIDDEN, [botId], turn(message.id)],
    ['POST /bots/:id/chat', HIDDEN, [botId], { ...turn(message.id), regenerate: true }],
    ['PUT /bots/:id/memory', forClass(200), [botId], { memorySummary: 'Keen.' }],
    ['GET /bots/:id/sources', forOwner(200), [botId]],
    ['POST /bots/:id/sources', forOwner(201), [botId], { name: 'Log', text }],
    ['DELETE /bots/:id/sources/:sourceId', forOwner(204), [botId, source.id]],
    ['POST /messages', forClass(201), [], { botId, text }],
    ['POST /messages', HIDDEN, [], { botId, text, id: message.id }],
    ['POST /notes', forClass(201), [], { botId, text }],
    ['POST /notes', HIDDEN, [], { botId, text, id: note.id }],
    ['POST /notes', HIDDEN, [], { botId, text, messageId: message.id }],
    ['PATCH /notes/:id', HIDDEN, [note.id], { text }],
    ['DELETE /notes/:id', HIDDEN, [note.id]],
    ['POST /attempts', forClass(201), [], sitting],
    ['POST /attempts', HIDDEN, [], { ...sitting, id: attempt.id }],
    ['POST /attempts', HIDDEN, [], { ...sitting, artefactId: own.id }],
    ['POST /progress/days', [201, 201, 201], [], { studiedAt: now }],
    ['POST /reviews', forClass(201), [], rating(quiz)],
    ['POST /reviews', HIDDEN, [], rating(own)],
    ['POST /artefacts', forClass(201), [], summary],
    ['POST /artefacts', HIDDEN, [], { ...summary, id: own.id }],
    ...onArtefacts('GET /artefacts/:id', forClass(200)),
    ...onArtefacts('PUT /artefacts/:id/reports/:index', forClass(200)),
    ...onArtefacts('DELETE /artefacts/:id/reports/:index', forClass(200)),
    ...onArtefacts('PATCH /artefacts/:id', forOwner(200), { title: 'Tens' }),
    ...onArtefacts('POST /artefacts/:id/share', forOwner(200)),
    // From here on, the order matters: each takes away something that those above need.
    ...onArtefacts('DELETE /artefacts/:id/share', forOwner(200)),
    ...onArtefacts('DELETE /artefacts/:id', forOwner(204)),
    ['POST /join/preview', forAll(200), [], { code }],
    ['DELETE /bots/:id/membership', [403, 204, 404], [botId]],
    ['DELETE /bots/:id/publish', [200, 404, 404], [botId]],
    ['DELETE /bots/:id', [204, 404, 404], [botId]],
    ['POST /join', [404, 200, 200], [], { code }],
    ['DELETE /bots/:id/publish', [404, 403, 403], [botId]],
    ['DELETE /bots/:id', [404, 403, 403], [botId]],
    ['GET /sync', forAll(200)],
    ['GET /me/export', forAll(200)],
    ['POST /me/password', forAll(204), [], { password: PASSWORD, newPassword: text }],
    ['DELETE /me', forAll(401), [], { password: PASSWORD }],
    ['POST /auth/logout', forAll(204)],
  ];
}

function send(caller, route, values = [], input?) {
  const unused = [...values];
  const [method, path] = route.replace(/:\w+/g, () => unused.shift()).split(' ');
  return method === 'GET'
    ? caller.get(`${path}?${new URLSearchParams(input)}`)
    : caller.request(method, path, input);
}

async function haveMemoryRewritten(caller, bot) {
  site.model.memory.queue('Knows the tides.');
  for (let sent = 0; sent < 18; sent++)
    await caller.post('/messages', { botId: bot.id, text: 'Hm' });
  await caller.chat(bot, 'And then?');
  await eventually(() => caller.read(`/bots/${bot.id}`)).toMatchObject({
    memorySummary: 'Knows the tides.',
  });
}

const prompts = () => [...site.model.requests, ...site.model.memory.requests];

it.each(ROLES)("gives %s their due on every route, and nothing of a student's", async (role) => {
  const scene = await setScene();
  const { teacher, student, students, bot } = scene;
  const inClass = { owner: teacher, member: students[1] }[role];
  const caller = inClass ?? (role === 'stranger' ? await site.signUp() : site.visitor);
  const studentsOwn = prompts();
  if (inClass) await haveMemoryRewritten(caller, bot);

  const tries = triesOn(scene);
  const tried = new Set([...OPEN_ON_PURPOSE, ...tries.map(([route]) => route)]);
  expect(tried).toEqual(new Set(listRoutes().map(({ name }) => name)));

  const identity = [student.id, student.email];
  const teachers =
    role === 'owner'
      ? []
      : [INSTRUCTIONS, `"${bot.joinCode}"`, scene.source.name, scene.draft.id, teacher.email];
  for (const [route, statuses, values, input] of tries) {
    const { status, body } = await send(caller, route, values, input);
    const label = `${route} ${JSON.stringify(input)}`;
    expect.soft(status, label).toBe([...statuses, 401][ROLES.indexOf(role)]);
    for (const secret of [SECRET, ...identity, ...teachers]) {
      expect.soft(JSON.stringify(body), label).not.toContain(secret);
    }
  }

  expect(JSON.stringify(studentsOwn)).toContain(SECRET);
  expect(JSON.stringify(prompts().slice(studentsOwn.length))).not.toContain(SECRET);
  for (const secret of identity) expect(JSON.stringify(prompts())).not.toContain(secret);
  for (const secret of [SECRET, student.email, student.token]) {
    expect(JSON.stringify(site.logs)).not.toContain(secret);
  }
});
