import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

interface WireMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ReceivedRequest {
  headers: IncomingHttpHeaders;
  /** The JSON as it came. */
  body: { messages: WireMessage[] } & Record<string, unknown>;
  system: string;
  /** The conversation, without the system prompt. */
  messages: WireMessage[];
  /** Whether the caller hung up before the reply's end. It is final once `closed` has resolved. */
  aborted: boolean;
  closed: Promise<void>;
}

export async function readRequest(request: IncomingMessage, response: ServerResponse) {
  const closing = new Promise((resolve) => response.once('close', resolve));
  const body = (await json(request)) as ReceivedRequest['body'];
  const received: ReceivedRequest = {
    headers: request.headers,
    body,
    system: body.messages.find(({ role }) => role === 'system')?.content ?? '',
    messages: body.messages.filter(({ role }) => role !== 'system'),
    aborted: false,
    closed: closing.then(() => {
      received.aborted = !response.writableEnded && !response.errored;
    }),
  };
  return received;
}

export const promptLine = (system: string, label: string) =>
  new RegExp(`^${label}: (.*)$`, 'm').exec(system)?.[1] ?? '';
