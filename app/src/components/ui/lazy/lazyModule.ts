import { createContext, use, useSyncExternalStore } from 'react';

const FIRST_RETRY_MS = 1_000;
const SLOWEST_RETRY_MS = 15_000;

const subscribeToNothing = () => () => undefined;

/** True while a list lays its rows out unseen, which starting a large library would hold up. */
export const IsLayingOutContext = createContext(false);

/**
 * Makes a hook that gives a module once it has loaded. The first use starts the load, and one that
 * fails is tried again for as long as something on screen waits for it.
 */
export function lazyModule<Module>(load: () => Promise<Module>) {
  const listeners = new Set<() => void>();
  let outcome: { module?: Module; hasFailed?: boolean } = {};
  let isStarted = false;

  function settle(next: typeof outcome) {
    outcome = next;
    listeners.forEach((notify) => notify());
  }

  function attempt(retryMs: number) {
    isStarted = listeners.size > 0;
    if (!isStarted) return;
    load().then(
      (module) => settle({ module }),
      () => {
        if (!outcome.hasFailed) settle({ hasFailed: true });
        setTimeout(() => attempt(Math.min(retryMs * 2, SLOWEST_RETRY_MS)), retryMs);
      },
    );
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    if (!isStarted) attempt(FIRST_RETRY_MS);
    return () => listeners.delete(listener);
  }

  return function useModule(isNeeded = true) {
    const mayLoad = !use(IsLayingOutContext) && isNeeded;
    return useSyncExternalStore(mayLoad ? subscribe : subscribeToNothing, () => outcome);
  };
}
