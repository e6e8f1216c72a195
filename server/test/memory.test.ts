import { Hold, MISHAPS } from '@lorefinch/dev-server/model';
import { describe, expect, it, onTestFinished } from 'vitest';
import { memoryPrompt } from '../src/prompts/memory-prompt.ts';
import { eventually } from './support/client.ts';
import { manualClock, startSite } from './support/site.ts';

const { learnerWithBot, signUp, fillThread, addServer, model, clock, sql } = await startSite();

/** By default, a thread that is one turn short of its first rewrite. */
async function threadOf(messages = 18) {
  const { learner, bot } = await learnerWithBot();
  await fillThread(learner, bot, messages);
  return {
    learner,
    bot,
    memory: async () => (await learner.read(`/bots/${bot.id}`)).memorySummary,
    edit: (memorySummary, caller = learner) =>
      caller.request('PUT', `/bots/${bot.id}/memory`, { memorySummary }),
    rewriteEnded: () =>
      eventually(() => sql('SELECT FROM memory_rewrites WHERE "botId" = $1', [bot.id])).toEqual([]),
  };
}

/** A rewrite that says "Late." once it is released. */
async function heldRewrite(learner, bot) {
  const hold = new Hold();
  model.memory.queue({ chunks: [hold, 'Late.'] });
  await learner.chat(bot, 'Why tides?');
  await hold.reached;
  return hold;
}

const promptOf = async (index) => (await model.memory.waitForRequest(index)).messages[0].content;
const askedIn = (prompt) => Array.from(prompt.matchAll(/^Learner: "(.*)"$/gm), (match) => match[1]);
const numbered = (name, count) => Array.from({ length: count }, (_, index) => `${name} ${index}`);

describe('a rewrite', () => {
  it('comes free after every 20 messages, and reaches the next reply', async () => {
    const { learner, bot, memory } = await threadOf(0);
    for (const [round, summary] of ['Shaky on neap tides.', 'Secure on tides.'].entries()) {
      const questions = numbered(`Round ${round}`, 10);
      model.memory.queue(summary);
      model.queue(...numbered('Answer', 10));
      for (const question of questions) await learner.chat(bot, question);
      await eventually(memory).toBe(summary);
      expect(askedIn(await promptOf(round))).toEqual(questions);
    }

    expect(await promptOf(1)).toContain('Shaky on neap tides.');
    expect(model.requests[10].system).toContain('Shaky on neap tides.');
    expect(await learner.callsUsed()).toBe(20);
  });

  it('leaves out a refused turn, is cut at a sentence, and syncs', async () => {
    const { learner, bot } = await threadOf();
    const hold = new Hold();
    model.queue(MISHAPS.refuse);
    model.memory.queue({ chunks: [hold, 'Knows the tides. '.repeat(100)] });
    await learner.chat(bot, 'Sit my exam');
    await learner.chat(bot, 'Why tides?');
    const { cursor } = await learner.read('/sync');
    hold.release();

    expect(await promptOf(0)).not.toContain('Sit my exam');
    await eventually(() => learner.read(`/sync?cursor=${cursor}`)).toMatchObject({
      changed: { bots: [{ memorySummary: 'Knows the tides. '.repeat(88).trim() }] },
    });
  });

  it.each(['drop', 'refuse'])('keeps the old text after a %s, and is made up', async (mishap) => {
    const { learner, bot, memory, edit, rewriteEnded } = await threadOf();
    await edit('Exam in May.');
    model.memory.queue(MISHAPS[mishap], 'Made up.');
    await learner.chat(bot, 'Why tides?');
    const missed = askedIn(await promptOf(0));
    await rewriteEnded();
    expect(await memory()).toBe('Exam in May.');
    await learner.chat(bot, 'And neaps?');

    await eventually(memory).toBe('Made up.');
    expect(askedIn(await promptOf(1))).toEqual([...missed, 'And neaps?']);
  });

  it('is called off by a shutdown, and made up by another server', async () => {
    const { learner, bot, memory } = await threadOf();
    const leaving = await addServer();
    await heldRewrite(learner.at(leaving), bot);
    await leaving.close();
    model.memory.queue('Made up.');
    await learner.chat(bot, 'And neaps?');

    await eventually(memory).toBe('Made up.');
  });

  it('belongs to one server, until its lease lapses', async () => {
    const { learner, bot, memory } = await threadOf();
    const [stalled, second] = await Promise.all([addServer({ clock: manualClock() }), addServer()]);
    onTestFinished(stalled.close);
    const hold = await heldRewrite(learner.at(stalled), bot);
    await learner.at(second).chat(bot, 'While it is held');
    await second.close();
    expect(model.memory.requests).toHaveLength(1);

    clock.advance({ seconds: 15 });
    model.memory.queue('Taken over.');
    await learner.chat(bot, 'After it lapsed');
    await eventually(memory).toBe('Taken over.');
    hold.release();
    await model.memory.requests[0].closed;
    await stalled.close();
    expect(await memory()).toBe('Taken over.');
  });

  it('fits every message into the budget by shortening the longest', () => {
    const texts = [
      'I mix up ebb and flow',
      ...numbered('Essay', 19).map((text) => text.padEnd(9_000, 'कि')),
    ];
    const conversation = texts.map((text) => ({ role: 'user', text }));
    const brief = { bot: { subject: 'Geography' }, memorySummary: '' };
    const { system, messages } = memoryPrompt(brief, conversation, 6_000);

    expect(system.length + messages[0].text.length).toBeLessThanOrEqual(6_000);
    for (const text of texts) expect(messages[0].text).toContain(text.slice(0, 200));
  });
});

describe("the learner's edit", () => {
  it('wins over a rewrite under way', async () => {
    const { learner, bot, memory, edit } = await threadOf();
    const server = await addServer();
    const hold = await heldRewrite(learner.at(server), bot);
    expect((await edit('My words.')).body).toMatchObject({
      id: bot.id,
      memorySummary: 'My words.',
    });
    hold.release();
    await learner.at(server).chat(bot, 'And neaps?');
    await server.close();

    expect(await memory()).toBe('My words.');
  });

  it('keeps what was cleared out of the next rewrite', async () => {
    const { learner, bot, edit } = await threadOf();
    await edit('');
    const questions = numbered('Fresh', 10);
    model.queue(...numbered('Answer', 10));
    for (const question of questions) await learner.chat(bot, question);

    expect(askedIn(await promptOf(0))).toEqual(questions);
  });

  it("is refused when it is too long, missing or a stranger's", async () => {
    const { edit } = await threadOf(0);

    expect((await edit('🌊'.repeat(1_500))).status).toBe(200);
    expect((await edit('x'.repeat(1_501))).status).toBe(400);
    expect((await edit(undefined)).status).toBe(400);
    expect((await edit('Theirs', await signUp())).status).toBe(404);
  });
});
