import { MISHAPS } from '@lorefinch/dev-server/model';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { eventually, textsOf } from './support/client.ts';
import { manualClock, startSite } from './support/site.ts';

// Renewals and sweeps happen only when a test moves the timers on.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

const { learnerWithBot, halfAnswered, addServer, model, clock, sql } = await startSite();

/** A turn whose lease has run out, on a server for which time stands still. */
async function abandonedTurn(learner, bot) {
  const stalled = await addServer({ clock: manualClock() });
  onTestFinished(stalled.close);
  const turn = await halfAnswered(learner.at(stalled), bot);
  clock.advance({ seconds: 15 });
  return turn;
}

describe('a turn whose server stalls', () => {
  it('is refunded and marked failed by another server, unasked and once', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await abandonedTurn(learner, bot);
    vi.advanceTimersByTime(6_000);

    await eventually(() => learner.thread(bot)).toMatchObject([{ status: 'failed' }]);
    expect(await turn.finish()).toMatchObject({ event: 'error', data: { code: 'unavailable' } });
    expect(await learner.callsUsed()).toBe(0);
  });

  it('can be resent to another server, and the late reply is not stored', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await abandonedTurn(learner, bot);
    model.queue('Gravity.');
    await learner.chat(bot, 'Why tides?', turn.id);
    await turn.finish();

    expect(textsOf(await learner.thread(bot))).toEqual(['Why tides?', 'Gravity.']);
    expect(await learner.callsUsed()).toBe(1);
  });
});

describe('a long reply', () => {
  it('renews its lease', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);
    clock.advance({ seconds: 10 });
    vi.advanceTimersByTime(5_000);
    await eventually(() => sql('SELECT "expiresAt" FROM claims')).toEqual([
      { expiresAt: new Date('2031-03-10T12:00:25Z') },
    ]);
    clock.advance({ seconds: 10 });
    await learner.chat(await learner.makeBot(), 'A new turn fails lapsed claims');

    expect((await turn.finish()).event).toBe('done');
  });

  it('is called off once its bot is found to be gone', async () => {
    const { learner, bot } = await learnerWithBot();
    const turn = await halfAnswered(learner, bot);
    await learner.delete(`/bots/${bot.id}`);
    vi.advanceTimersByTime(5_000);
    await model.requests[0].closed;

    expect(await turn.rest()).toMatchObject([{ event: 'error', data: { code: 'not_found' } }]);
  });

  it('keeps a silent stream alive with comments', async () => {
    const { learner, bot } = await learnerWithBot();
    model.queue(MISHAPS.hang);
    const turn = await learner.stream(bot, 'Think hard');
    await model.waitForRequest(0);
    vi.advanceTimersByTime(15_000);
    const { value } = await turn.response.body.getReader().read();
    turn.stop();

    expect(Buffer.from(value).toString()).toBe(':\n\n');
  });
});

describe('a server that shuts down', () => {
  it('finishes a running reply first', async () => {
    const { learner, bot } = await learnerWithBot();
    const server = await addServer();
    const turn = await halfAnswered(learner.at(server), bot);
    const closed = server.close();
    await eventually(() =>
      learner
        .at(server)
        .get('/health')
        .catch(() => 'gone'),
    ).toBe('gone');

    expect((await turn.finish()).event).toBe('done');
    await closed;
    expect(textsOf(await learner.thread(bot))).toEqual(['Why tides?', 'The Moon pulls.']);
  });

  it('stores a reply that is stopped meanwhile', async () => {
    const { learner, bot } = await learnerWithBot();
    const server = await addServer();
    const turn = await halfAnswered(learner.at(server), bot);
    const closed = server.close();
    turn.stop();
    await closed;

    expect((await learner.thread(bot))[1]).toMatchObject({ text: 'The Moon ', stopped: true });
  });
});
