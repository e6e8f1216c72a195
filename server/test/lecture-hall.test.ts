import pLimit from 'p-limit';
import { expect, it, vi } from 'vitest';
import { tally, times } from './support/client.ts';
import { startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

// Hashing 500 passwords at full cost would take seconds, and shows nothing about throttles.
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original();
  return { ...argon2, hash: (secret) => argon2.hash(secret, { memoryCost: 8, timeCost: 1 }) };
});

const site = await startSite();

it('lets 500 students sign up and join from one address', { timeout: 120_000 }, async () => {
  const { join } = await startLesson(site, 0);
  const inTurn = pLimit(20);

  // The site's clock stands still, so all of them fall in one window of any throttle.
  const joins = await times(500, () => inTurn(async () => join(await site.signUp())));

  expect(tally(joins)).toEqual({ 200: 500 });
});
