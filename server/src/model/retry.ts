import { setTimeout as sleep } from 'node:timers/promises';
import { TransientModelError } from './provider-error.ts';

const RETRY_PAUSE_MS = 150;
const LONGEST_RETRY_AFTER_MS = 5_000;

export const isWorthRetrying = (error: unknown): error is TransientModelError =>
  error instanceof TransientModelError && error.retryAfterMs <= LONGEST_RETRY_AFTER_MS;

/**
 * Spread out, so that a class whose calls failed together doesn't retry together. The signal ends
 * the pause early.
 */
export async function pauseAfter({ retryAfterMs }: TransientModelError, signal: AbortSignal) {
  const ms = retryAfterMs + RETRY_PAUSE_MS * (1 + Math.random());
  await sleep(ms, undefined, { signal }).catch(() => undefined);
}
