import type { KeepAlive } from './keepAlive';

const READ_EVERY_MS = 60_000;

/** In a private window, Chromium drops a page's files once none has been read for ten minutes. */
export const keepAlive: KeepAlive = (connection) => {
  const read = () => connection.execAsync('PRAGMA user_version').catch(() => undefined);
  setInterval(() => void read(), READ_EVERY_MS);
};
