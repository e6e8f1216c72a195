/** A phone runs one copy of the app, so its database is never contested. */
export const holdDatabaseLock: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
