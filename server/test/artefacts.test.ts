import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { PAYLOADS, question, questions, sit, storeArtefact } from './support/artefacts.ts';
import { times } from './support/client.ts';
import { startSite } from './support/site.ts';

const { learnerWithBot, clock } = await startSite();

const tree = (levels, width) => ({
  label: 'Node',
  children: levels === 0 ? [] : Array.from({ length: width }, () => tree(levels - 1, width)),
});

describe('storing an artefact', () => {
  it.each(Object.keys(PAYLOADS))('keeps a %s as given, and syncs it', async (type) => {
    const { learner, bot } = await learnerWithBot();
    const artefact = await storeArtefact(learner, bot, type);

    expect(artefact).toMatchObject({
      type,
      payload: PAYLOADS[type],
      topic: 'Tides',
      building: false,
    });
    expect(await learner.read(`/artefacts/${artefact.id}`)).toEqual(artefact);
    expect((await learner.read(`/artefacts?botId=${bot.id}`)).items).toEqual([artefact]);
    expect((await learner.read('/sync')).changed.artefacts).toEqual([artefact]);
  });

  it('happens once however often it is sent, and it stays deleted', async () => {
    const { learner, bot } = await learnerWithBot();
    const id = randomUUID();
    const send = () => storeArtefact(learner, bot, 'flashcards', { id });
    const [first, second] = await times(2, send);

    expect(second).toEqual({ ...first, id });
    await learner.delete(`/artefacts/${id}`);
    expect(await send()).toMatchObject({ statusCode: 404 });
  });

  it.each([
    ['type', 'poem', {}],
    ['payload', 'quiz', undefined],
    ['payload', 'quiz', 'text'],
    ['payload.questions', 'quiz', PAYLOADS.summary],
    ['payload.questions', 'quiz', { questions: questions(21) }],
    [
      'payload.questions[0].correctIndex',
      'quiz',
      { questions: [{ ...question(1), correctIndex: 4 }] },
    ],
    ['payload.cards[0].back', 'flashcards', { cards: [{ front: 'Ebb', back: ' ' }] }],
    ['payload.text', 'summary', { text: 'a\0b' }],
    ['payload.steps[0]', 'steps', { steps: [null] }],
    ['payload.root', 'mindmap', {}],
    ['payload.root', 'mindmap', { root: tree(3, 30) }],
    [`payload.root${'.children[0]'.repeat(3)}.children`, 'mindmap', { root: tree(500, 1) }],
  ])('names %s as the fault in a bad %s', async (field, type, payload) => {
    const { learner, bot } = await learnerWithBot();
    const { code, fields } = await storeArtefact(learner, bot, type, { payload });

    expect([code, ...Object.keys(fields)]).toEqual(['invalid_input', field]);
  });
});

describe('editing an artefact', () => {
  it("keeps its cards' ids, and gives new cards their own", async () => {
    const { learner, bot } = await learnerWithBot();
    const deck = await storeArtefact(learner, bot, 'flashcards');
    const edited = { ...deck.payload.cards[0], back: 'Going out' };
    const cards = [edited, edited, { front: 'Flood', back: 'Coming in' }];
    const { body } = await learner.patch(`/artefacts/${deck.id}`, { payload: { cards } });

    expect(body.payload.cards[0]).toEqual(edited);
    expect(new Set(body.payload.cards.flatMap(({ id }) => id ?? [])).size).toBe(3);
  });

  it('renames a quiz and its attempts, and refuses a payload that is no quiz', async () => {
    const { learner, bot } = await learnerWithBot();
    const quiz = await storeArtefact(learner, bot, 'quiz');
    await sit(learner, quiz, [0, 0, 0, 0, 0]);
    const patch = (fields) => learner.patch(`/artefacts/${quiz.id}`, fields);

    for (const payload of [{ questions: [] }, PAYLOADS.flashcards, null, 7]) {
      expect((await patch({ payload })).status).toBe(400);
    }
    expect((await patch({ title: 'Tens' })).body).toEqual({ ...quiz, title: 'Tens' });
    expect((await learner.read('/attempts')).items).toMatchObject([
      { title: 'Tens', topic: 'Tides' },
    ]);
  });
});

it("hides a user's artefacts and attempts from everyone else", async () => {
  const { learner, bot } = await learnerWithBot();
  const { learner: stranger, bot: ownBot } = await learnerWithBot();
  const quiz = await storeArtefact(learner, bot, 'quiz');
  const ownQuiz = await storeArtefact(stranger, ownBot, 'quiz');
  const { id, answers } = await sit(learner, quiz, [0, 0, 0, 0, 0]);
  const path = `/artefacts/${quiz.id}`;

  const refusals = await Promise.all([
    stranger.get(path),
    stranger.patch(path, { title: 'Mine' }),
    stranger.delete(path),
    stranger.request('PUT', `${path}/reports/0`),
    stranger.get(`/artefacts?botId=${bot.id}`),
    stranger.get(`/attempts?botId=${bot.id}`),
    stranger.get(`/attempts?artefactId=${quiz.id}`),
    storeArtefact(stranger, bot, 'quiz'),
    storeArtefact(stranger, ownBot, 'quiz', { id: quiz.id }),
    sit(stranger, quiz, answers),
    sit(stranger, ownQuiz, answers, { id }),
  ]);
  expect(refusals.map((answer) => answer.status ?? answer.statusCode)).toEqual(
    refusals.map(() => 404),
  );
  expect((await stranger.read('/artefacts')).items).toEqual([ownQuiz]);
  expect((await stranger.read('/attempts')).items).toEqual([]);
});

it('spreads large payloads over several pages, and leaves none out', async () => {
  const { learner, bot } = await learnerWithBot();
  const { cursor: before } = await learner.read('/sync');
  const payload = { cards: Array(100).fill({ front: 'Ebb', back: 'x'.repeat(8_000) }) };
  const ids = [];
  for (let made = 0; made < 5; made++) {
    clock.advance({ seconds: 1 });
    ids.push((await storeArtefact(learner, bot, 'flashcards', { payload })).id);
  }
  async function pagesOf(path, cursor = '') {
    const page = await learner.read(`${path}?cursor=${cursor}`);
    const next = page.hasMore ? page.cursor : page.nextCursor;
    const places = (page.items ?? page.changed.artefacts).map(({ id }) => ids.indexOf(id));
    return [places.join(), ...(next ? await pagesOf(path, next) : [])];
  }

  expect(await pagesOf('/artefacts')).toEqual(['4,3,2', '1,0']);
  expect(await pagesOf('/sync')).toEqual(['4,3,2', '1,0']);
  expect(await pagesOf('/sync', before)).toEqual(['0,1,2', '3,4']);
});
