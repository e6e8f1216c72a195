import { yieldWhenAsked } from '../otherTabs';
import type { OpenAlone } from './databaseLock';

const LOCK_NAME = 'lorefinch-database';
const RELOADS_KEY = 'lorefinch-reloads';
const RELOAD_DELAYS_MS = [250, 750, 2_000];

let held: Promise<void> | undefined;

/** A browser lets one tab at a time open the database. The lock lasts until the tab closes. */
function holdDatabaseLock(onWaiting: () => void): Promise<void> {
  held ??= new Promise((granted, failed) => {
    const keep = () => new Promise<never>(() => granted());
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWaiting();
        return navigator.locks.request(LOCK_NAME, keep);
      })
      .catch(failed);
  });
  return held;
}

/**
 * The previous page's worker can hold the files for a moment after its lock has gone. A worker
 * that has failed to open them stays broken, so each further try takes a reload.
 */
export const openAlone: OpenAlone = async (open, onWaiting) => {
  yieldWhenAsked();
  await holdDatabaseLock(onWaiting);
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  sessionStorage.removeItem(RELOADS_KEY);
  try {
    return await open();
  } catch (error) {
    const delay = RELOAD_DELAYS_MS[reloads];
    if (delay === undefined) throw error;
    sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
    return new Promise<never>(() => setTimeout(() => window.location.reload(), delay));
  }
};
