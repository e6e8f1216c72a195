import { Arrivals } from '../support/arrivals.ts';
import type { ReceivedRequest } from './received-request.ts';
import type { ScriptedReply } from './script.ts';

/** What a test sees and controls of one kind of request. */
export interface Lane {
  /** Oldest first. */
  requests: ReceivedRequest[];
  /**
   * Sets the replies to the next requests, one each. The server retries a passing failure that
   * comes before any text, so it takes two of those to fail a turn.
   */
  queue: (...replies: (string | ScriptedReply)[]) => void;
  /** Resolves with `requests[index]` once it has come. */
  waitForRequest: (index: number) => Promise<ReceivedRequest>;
}

export function openLane(name: string, improvise: (request: ReceivedRequest) => ScriptedReply) {
  const arrivals = new Arrivals<ReceivedRequest>();
  const queued: ScriptedReply[] = [];
  const lane: Lane = {
    requests: arrivals.items,
    queue: (...replies) => {
      queued.push(...replies.map((text) => (typeof text === 'string' ? { text } : text)));
    },
    waitForRequest: (index) =>
      arrivals.waitFor(`${name} ${index} to the model`, (requests) => requests[index]),
  };

  return {
    lane,
    replyTo(request: ReceivedRequest): ScriptedReply {
      const reply = queued.shift() ?? improvise(request);
      arrivals.add(request);
      return reply;
    },
    reset() {
      queued.length = 0;
      arrivals.items.length = 0;
    },
  };
}
