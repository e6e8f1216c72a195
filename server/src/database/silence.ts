import assert from 'node:assert';
import { Socket } from 'node:net';
import pg, { type ClientBase } from 'pg';

function socketOf(client: ClientBase): Socket {
  assert(client instanceof pg.Client && client.connection.stream instanceof Socket);
  return client.connection.stream;
}

function hangUp(this: Socket) {
  this.destroy();
}

/**
 * Breaks the connection if it falls silent, which fails its query and frees its place in the pool.
 * The driver's `query_timeout` would hand it on to the next request, open transaction and all.
 */
export function limitSilence(client: ClientBase, timeoutMs: number): void {
  socketOf(client).setTimeout(timeoutMs, hangUp);
}

export function allowSilence(client: ClientBase): void {
  socketOf(client).setTimeout(0, hangUp);
}
