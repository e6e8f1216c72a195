import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 100;

/** Waits for a server that is starting up to answer `url` with success. */
export async function untilAnswering(url: string, signal: AbortSignal): Promise<void> {
  const ask = () => fetch(url, { signal }).catch(() => undefined);
  while (!(await ask())?.ok) await sleep(POLL_MS, undefined, { signal });
}
