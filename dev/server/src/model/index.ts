import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { Arrivals } from '../arrivals.ts';
import { listenOnLoopback } from '../loopback.ts';
import { playHttp, playStream } from './play.ts';
import { readRequest, type ReceivedRequest } from './received-request.ts';
import type { Pace, ScriptedReply } from './script.ts';
import { improvise } from './tutor.ts';

export { COMMANDS } from './commands.ts';
export { Hold, MISHAPS } from './script.ts';

export interface StandInModel {
  /** The value for MODEL_BASE_URL. */
  url: string;
  /** Oldest first. */
  requests: ReceivedRequest[];
  /**
   * Sets the replies to the next requests, one each. The server retries a passing failure that
   * comes before any text, so it takes two of those to fail a turn.
   */
  queue: (...replies: (string | ScriptedReply)[]) => void;
  /** Resolves with `requests[index]` once it has come. */
  waitForRequest: (index: number) => Promise<ReceivedRequest>;
  /** Forgets the queue and the requests. */
  reset: () => void;
  close: () => Promise<void>;
}

/** Starts a scripted OpenAI-compatible server. `pace` holds for replies that set none. */
export async function startStandInModel(pace: Pace = {}): Promise<StandInModel> {
  const arrivals = new Arrivals<ReceivedRequest>();
  const queued: ScriptedReply[] = [];

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const received = await readRequest(request, response);
    const reply = queued.shift() ?? improvise(received);
    arrivals.add(received);
    if ('status' in reply) playHttp(response, reply);
    else await playStream(response, { ...pace, ...reply });
  }

  const server = createServer((request, response) => {
    if (request.method === 'POST' && request.url === '/v1/chat/completions') {
      answer(request, response).catch(() => playHttp(response, { status: 400 }));
    } else {
      playHttp(response, { status: 404 });
    }
  });

  return {
    url: `http://${await listenOnLoopback(server)}/v1`,
    requests: arrivals.items,
    queue: (...replies) => {
      queued.push(...replies.map((text) => (typeof text === 'string' ? { text } : text)));
    },
    waitForRequest: (index) =>
      arrivals.waitFor(`request ${index} to the model`, (requests) => requests[index]),
    reset: () => {
      queued.length = 0;
      arrivals.items.length = 0;
    },
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
