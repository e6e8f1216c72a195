import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens on a free port that only this machine can reach, and gives `host:port`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen({ port: 0, host: LOOPBACK, backlog: 2048 }), 'listening');
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
