import { once } from 'node:events';

export default async function stopServer() {
  globalThis.server.disconnect();
  await once(globalThis.server, 'exit');
}
