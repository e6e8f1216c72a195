import { randomUUID } from 'node:crypto';
import { reviewItemId } from '@lorefinch/core/schedule';
import { PAYLOADS, sit, storeArtefact } from './artefacts.ts';
import { PASSWORD } from './client.ts';
import { startLesson } from './lessons.ts';

/** The routes of the OpenAPI document, so that a new one is tried without an edit to any test. */
export const readOperations = async ({ visitor }) =>
  Object.entries((await visitor.read('/openapi.json')).paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters, requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      schema: requestBody?.content['application/json']?.schema,
    })),
  );

/** A user with one of everything, and the values by which a request reaches those records. */
export async function setScene(site) {
  const { teacher: user, bot, path } = await startLesson(site, 0);
  const quiz = await storeArtefact(user, bot, 'quiz');
  const { answers, durationSec, finishedAt } = await sit(user, quiz, [1, 1, 0, 0, 0]);
  const note = (await user.post('/notes', { botId: bot.id, text: 'Ebb' })).body;
  const source = (await user.post(`${path}/sources`, { name: 'Almanac', text: 'Neap' })).body;
  const ids = { bots: bot.id, artefacts: quiz.id, notes: note.id };
  const good = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    newPassword: PASSWORD,
    code: '123456',
    timeZone: 'Asia/Kathmandu',
    name: 'Tides',
    subject: 'Geography',
    style: 'simple',
    colour: bot.colour,
    botId: bot.id,
    sourceId: source.id,
    text: 'Hello',
    memorySummary: 'Exam in May.',
    messages: [{ role: 'user', text: 'Hello' }],
    type: 'quiz',
    title: 'Tides',
    payload: PAYLOADS.quiz,
    artefactId: quiz.id,
    index: '1',
    limit: '2',
    answers,
    durationSec,
    finishedAt,
    itemId: reviewItemId(quiz.id, 0),
    rating: 'knew',
    reviewedAt: finishedAt,
    studiedAt: finishedAt,
  };

  /** Each parameter has its `given` value or else, if it is required, a good one. */
  function urlOf(operation, given = {}) {
    let url = operation.path;
    const usual = { ...good, id: ids[url.split('/')[1]] };
    const query = new URLSearchParams();
    for (const { name, in: place, required } of operation.parameters) {
      const value = given[name] ?? (required ? usual[name] : undefined);
      if (place === 'path')
        url = url.replace(`{${name}}`, encodeURIComponent(value.toWellFormed()));
      else for (const each of [value ?? []].flat()) query.append(name, each);
    }
    return `${url}?${query}`;
  }

  return { user, bot, good, urlOf };
}
