import pLimit from 'p-limit';
import { expect, it } from 'vitest';
import { hashCheaply } from './support/cheap-hashing.ts';
import { tally, times } from './support/client.ts';
import { startLesson } from './support/lessons.ts';
import { startSite } from './support/site.ts';

hashCheaply();
const site = await startSite();

it('lets 500 students sign up and join from one address', { timeout: 120_000 }, async () => {
  const { join } = await startLesson(site, 0);
  const inTurn = pLimit(20);

  // The site's clock stands still, so all of them fall in one window of any throttle.
  const joins = await times(500, () => inTurn(async () => join(await site.signUp())));

  expect(tally(joins)).toEqual({ 200: 500 });
});
