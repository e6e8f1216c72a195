const LOCK_NAME = 'lorefinch-database';

let held: Promise<void> | undefined;

/** A browser lets one tab at a time open the database. The lock lasts until the tab closes. */
export function holdDatabaseLock(onWaiting: () => void): Promise<void> {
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
