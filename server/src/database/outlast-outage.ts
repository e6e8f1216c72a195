import { setTimeout as delay } from 'node:timers/promises';
import { isDatabaseOutage } from './outage.ts';

// A restart takes a few seconds, and a turn's lease has at least this long to run.
const PATIENCE_MS = 10_000;
const PAUSE_MS = 250;

/** Repeats a write while the database is away. It must be safe to repeat after a lost commit. */
export async function outlastOutage<Result>(write: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!isDatabaseOutage(error) || performance.now() > deadline) throw error;
      await delay(PAUSE_MS);
    }
  }
}
