import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../support/loopback.ts';

const POSTGRES_PORT = 5432;

/** A way to a database or a mail server that can be cut, frozen and mended. */
export async function startRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || POSTGRES_PORT), noDelay: true };
  const sockets: Socket[] = [];
  let state: 'open' | 'cut' | 'frozen' = 'open';

  async function* unlessFrozen(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) if (state !== 'frozen') yield chunk;
  }
  const relay = createServer({ noDelay: true }, (socket) => {
    if (state === 'cut') return void socket.resetAndDestroy();
    const onward = connect(target);
    sockets.push(socket, onward);
    pipeline(socket, unlessFrozen, onward, () => undefined);
    pipeline(onward, socket, () => undefined);
  });
  url.host = await listenOnLoopback(relay);

  function cut() {
    state = 'cut';
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  return {
    url: url.href,
    /** Breaks every connection and refuses new ones, as a restart does. */
    cut,
    /** Keeps connections open and passes nothing on, as a failed network does. */
    freeze: () => void (state = 'frozen'),
    mend: () => void (state = 'open'),
    close: () => {
      cut();
      relay.close();
    },
  };
}
