import { settingsFor } from '@lorefinch/dev-server/stack';
import { describe, expect, it, vi } from 'vitest';
import { runPlanCommand } from '../src/plans/plan-command.ts';
import { startServer } from '../src/server.ts';
import { eventually } from './support/client.ts';
import { startSite } from './support/site.ts';

// The real function runs. Watching it tells which port the production entry was given.
vi.mock('../src/server.ts', { spy: true });

const site = await startSite();

describe('PATCH /me with a plan', () => {
  it('is refused by the production entry', async ({ onTestFinished }) => {
    const env = { ...settingsFor(site), HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'silent' };
    for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
    startServer.mockClear();
    const stopped = import('../src/main.ts');
    onTestFinished(async () => {
      process.emit('SIGINT');
      await stopped;
      vi.unstubAllEnvs();
    });
    await eventually(() => startServer).toHaveResolved();
    const { port } = startServer.mock.settledResults[0].value;
    const user = (await site.signUp()).at({ origin: `http://127.0.0.1:${port}` });

    expect((await user.patch('/me', { plan: 'paid' })).status).toBe(403);
    expect((await user.read('/me')).plan).toBe('free');
  });

  it('goes through only if the verifier confirms it', async () => {
    const [buyer, chancer] = [await site.signUp(), await site.signUp()];
    const confirms = async (userId, plan) => userId === buyer.id && plan === 'paid';
    const shop = await site.addServer({ purchaseVerifier: { confirms } });

    expect((await buyer.at(shop).patch('/me', { plan: 'paid' })).body.plan).toBe('paid');
    expect((await chancer.at(shop).patch('/me', { plan: 'paid' })).status).toBe(403);
    expect((await buyer.read('/usage')).limit).toBe(500);
    expect((await chancer.read('/usage')).limit).toBe(30);
  });
});

describe("the operator's command", () => {
  const env = { DATABASE_URL: site.database.url };

  it("sets one user's plan, with no setting but the database", async () => {
    const [user, other] = [await site.signUp(), await site.signUp()];

    for (const plan of ['paid', 'free']) {
      expect(await runPlanCommand([user.email.toUpperCase(), plan], env)).toEqual({
        done: true,
        message: `${user.email} is on the ${plan} plan.`,
      });
      expect((await user.read('/sync')).user.plan).toBe(plan);
      expect((await other.read('/me')).plan).toBe('free');
    }
  });

  it.each([
    [['nobody@example.org', 'paid'], env, 'No account has'],
    [['nobody@example.org', 'gold'], env, 'Usage:'],
    [[], env, 'Usage:'],
    [['nobody@example.org', 'free'], {}, 'DATABASE_URL is not set'],
  ])('says why it refuses %j', async (words, environment, reason) => {
    expect(await runPlanCommand(words, environment)).toEqual({
      done: false,
      message: expect.stringContaining(reason),
    });
  });
});
