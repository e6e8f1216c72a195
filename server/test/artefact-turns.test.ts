import { randomUUID } from 'node:crypto';
import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PAYLOADS, question, questions, sit, storeArtefact } from './support/artefacts.ts';
import { eventually } from './support/client.ts';
import { manualClock, startSite } from './support/site.ts';

const { learnerWithBot, model, clock, addServer } = await startSite();

const QUIZ = { artefactType: 'quiz', topic: 'Tens', questionCount: 6 };
const outputOf = (payload) => JSON.stringify({ title: 'Tides', ...payload });
const ask = async (learner, bot, request, id = randomUUID()) =>
  (await learner.chat(bot, 'Spring tides', id, request)).body;

/** A quiz of six whose model pauses after `count` questions. */
async function partBuilt(learner, bot, count, { isDropped = false } = {}) {
  const hold = new Hold();
  const output = outputOf({ questions: questions(6) });
  const pause = output.indexOf(JSON.stringify(question(count + 1)));
  const chunks = [output.slice(0, pause), hold];
  if (isDropped) model.queue({ chunks, ending: 'drop' }, MISHAPS.invalidJson);
  else model.queue({ chunks: [...chunks, output.slice(pause)] });
  const turn = await learner.stream(bot, 'Quiz me', randomUUID(), QUIZ);
  const arrivals = [];
  while (arrivals.length < count) arrivals.push((await turn.next()).data);
  return {
    ...turn,
    path: `/artefacts/${arrivals[0].artefactId}`,
    payload: { questions: arrivals.map((arrival) => arrival.question) },
    finish() {
      hold.release();
      return turn.rest();
    },
  };
}

describe('a request for an artefact', () => {
  it.each(['summary', 'flashcards', 'mindmap', 'steps'])(
    'brings a %s for one call, however often it is sent',
    async (artefactType) => {
      const { learner, bot } = await learnerWithBot();
      model.queue(outputOf(PAYLOADS[artefactType]));
      const answer = await ask(learner, bot, { artefactType });

      expect(answer).toMatchObject({
        userMessage: { status: 'sent', request: { artefactType, topic: 'Spring tides' } },
        artefact: { title: 'Tides', topic: 'Spring tides', payload: PAYLOADS[artefactType] },
        reply: { artefactId: answer.artefact.id, text: expect.stringMatching(/: Tides$/) },
        usage: { aiCalls: 1 },
      });
      expect(await learner.thread(bot)).toEqual([answer.userMessage, answer.reply]);
      expect(await ask(learner, bot, { artefactType }, answer.userMessage.id)).toEqual(answer);
      expect((await learner.regenerate(answer.userMessage)).status).toBe(409);
      expect(model.requests).toHaveLength(1);
    },
  );

  it('is refunded after two bad outputs, and can be resent by its id alone', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(MISHAPS.invalidJson, MISHAPS.invalidJson, outputOf({ questions: questions(6) }));

    expect(await ask(learner, bot, QUIZ)).toMatchObject({
      statusCode: 422,
      code: 'artefact_failed',
    });
    const thread = await learner.thread(bot);
    expect(thread).toMatchObject([{ status: 'failed', request: QUIZ }]);
    expect(await ask(learner, bot, {}, thread[0].id)).toMatchObject({
      artefact: { type: 'quiz', questionCount: 6 },
      usage: { aiCalls: 1 },
    });
  });

  it('counts when the provider refuses it', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(MISHAPS.refuse);

    expect(await ask(learner, bot, QUIZ)).toMatchObject({ refusal: true, usage: { aiCalls: 1 } });
  });

  it("tells the model this bot's recent questions, and no other's", async () => {
    const { learner, bot } = await learnerWithBot();
    await storeArtefact(learner, bot, 'quiz', { payload: { questions: [question(71)] } });
    await storeArtefact(learner, await learner.makeBot(), 'quiz', {
      payload: { questions: [question(72)] },
    });
    model.queue(outputOf({ questions: questions(6) }));
    await ask(learner, bot, QUIZ);

    expect(JSON.stringify(model.requests[0])).toContain(question(71).prompt);
    expect(JSON.stringify(model.requests[0])).not.toContain(question(72).prompt);
  });
});

describe('a quiz that is building', () => {
  it('is stored question by question, and takes attempts once it is done', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await partBuilt(learner, bot, 2);
    const quiz = await learner.read(turn.path);
    const resent = ask(learner, bot, QUIZ, turn.id);

    expect(quiz).toMatchObject({ building: true, payload: turn.payload });
    expect((await learner.thread(bot))[1].artefactId).toBe(quiz.id);
    expect(await sit(learner, quiz, [0, 0])).toMatchObject({ statusCode: 409 });

    const events = await turn.finish();
    const { artefact } = events.at(-1).data;
    const keys = artefact.payload.questions.map(({ correctIndex }) => correctIndex);
    expect(events.map(({ event, data }) => data.index ?? event)).toEqual([2, 3, 4, 5, 'done']);
    expect(await resent).toMatchObject({ artefact, usage: { aiCalls: 1 } });
    expect(await sit(learner, quiz, keys)).toMatchObject({ total: 6, score: 100 });
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('keeps %i questions when the model fails, at a cost of %i', async (count, aiCalls) => {
    const { learner, bot } = await learnerWithBot();
    const turn = await partBuilt(learner, bot, count, { isDropped: true });

    expect(await turn.finish()).toMatchObject([
      { data: { artefact: { building: false, payload: turn.payload }, usage: { aiCalls } } },
    ]);
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('keeps %i questions when its server stalls, at a cost of %i', async (count, aiCalls) => {
    const { learner, bot } = await learnerWithBot();
    const stalled = await addServer({ clock: manualClock() });
    onTestFinished(stalled.close);
    const turn = await partBuilt(learner.at(stalled), bot, count);
    clock.advance({ seconds: 15 });
    const { artefact, userMessage } = await ask(learner, bot, QUIZ, turn.id);

    expect(await turn.finish()).toMatchObject([{ data: { code: 'unavailable' } }]);
    expect(userMessage.status).toBe('sent');
    expect(artefact).toMatchObject({ building: false, payload: turn.payload });
    expect(await learner.read(turn.path)).toEqual(artefact);
    expect(await learner.callsUsed()).toBe(aiCalls);
  });

  it('costs its call when stopped, and a resend replays it unchanged', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await partBuilt(learner, bot, 1);
    turn.stop();
    await eventually(() => learner.read(turn.path)).toMatchObject({ building: false });

    expect(await (await learner.stream(bot, 'Quiz me', turn.id, QUIZ)).rest()).toMatchObject([
      { event: 'question', data: { index: 0 } },
      {
        data: {
          artefact: { payload: turn.payload },
          reply: { stopped: true },
          usage: { aiCalls: 1 },
        },
      },
    ]);
    expect(model.requests).toHaveLength(1);
  });

  it('stays deleted, and its reply syncs without it', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await partBuilt(learner, bot, 1);
    const { cursor } = await learner.read('/sync');
    await learner.delete(turn.path);

    expect((await learner.read(`/sync?cursor=${cursor}`)).changed.messages).toMatchObject([
      { role: 'bot', artefactId: null },
    ]);
    expect(await turn.finish()).toMatchObject([
      { data: { reply: { artefactId: null }, usage: { aiCalls: 1 } } },
    ]);
    expect((await learner.read('/artefacts')).items).toEqual([]);
  });
});
