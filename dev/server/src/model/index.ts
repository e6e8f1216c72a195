import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '../support/loopback.ts';
import { openLane, type Lane } from './lane.ts';
import { asksForMemory, remember } from './memory.ts';
import { playHttp, playStream } from './play.ts';
import { readRequest } from './received-request.ts';
import type { Pace } from './script.ts';
import { improvise } from './tutor.ts';

export { COMMANDS } from './commands.ts';
export { Hold, MISHAPS } from './script.ts';

export interface StandInModel extends Lane {
  /** The value for MODEL_BASE_URL. */
  url: string;
  /** Memory is rewritten in the background, so its requests are kept apart from the others. */
  memory: Lane;
  /** Forgets the queues and the requests. */
  reset: () => void;
  close: () => Promise<void>;
}

/** Starts a scripted OpenAI-compatible server. `pace` holds for replies that set none. */
export async function startStandInModel(pace: Pace = {}): Promise<StandInModel> {
  const chat = openLane('request', improvise);
  const memory = openLane('memory request', remember);

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const received = await readRequest(request, response);
    const reply = (asksForMemory(received) ? memory : chat).replyTo(received);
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
    ...chat.lane,
    memory: memory.lane,
    reset: () => {
      chat.reset();
      memory.reset();
    },
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
