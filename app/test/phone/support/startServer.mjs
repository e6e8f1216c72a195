import { fork } from 'node:child_process';
import { join } from 'node:path';

/** Starts the real server in a process of its own, and gives the app its address. */
export default async function startServer({ rootDir }) {
  const entry = join(rootDir, 'test/phone/support/server.mjs');
  const server = fork(entry, { execArgv: ['--import', 'tsx'] });
  globalThis.server = server;
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server could not start.')));
  });
}
