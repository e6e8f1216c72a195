import { STATUS_CODES, type ServerResponse } from 'node:http';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Hold, type Chunk, type HttpReply, type StreamedReply } from './script.ts';

const DONE = 'data: [DONE]\n\n';

function event(delta: object, finishReason: string | null = null): string {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices })}\n\n`;
}

function encode(chunk: Exclude<Chunk, Hold>): string | Uint8Array {
  if (typeof chunk === 'string') return event({ content: chunk });
  return 'raw' in chunk ? chunk.raw : event(chunk.delta);
}

/** Yields once the bytes have left, so that a reader in this process gets each chunk by itself. */
async function send(response: ServerResponse, bytes: string | Uint8Array): Promise<void> {
  await new Promise((resolve) => response.write(bytes, resolve));
  await nextTurn();
}

export function playHttp(response: ServerResponse, { status, headers, body }: HttpReply): void {
  response
    .writeHead(status, { 'content-type': 'application/json', ...headers })
    .end(JSON.stringify(body ?? { error: { message: STATUS_CODES[status], type: 'stand_in' } }));
}

export async function playStream(response: ServerResponse, reply: StreamedReply): Promise<void> {
  const { text = '', ending = 'stop', firstTokenMs = 0, chunkMs = 0 } = reply;
  const chunks: Chunk[] = [...(text.match(/\S+\s*|\s+/g) ?? []), ...(reply.chunks ?? [])];
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  await send(response, event({ role: 'assistant', content: null }));

  // Each chunk has its time, since a chain of timers would fall behind the pace.
  let due = performance.now() + firstTokenMs;
  do {
    for (const chunk of chunks) {
      const waitMs = Math.ceil(due - performance.now());
      if (waitMs > 0) await sleep(waitMs, undefined, { ref: false });
      if (response.destroyed) return;
      await (chunk instanceof Hold ? chunk.pass() : send(response, encode(chunk)));
      due = (chunk instanceof Hold ? performance.now() : due) + chunkMs;
    }
  } while (ending === 'repeat' && chunks.length > 0);

  if (ending === 'drop') response.destroy(new Error('Dropped as scripted'));
  else if (ending === 'unfinished') response.end();
  else if (ending !== 'hang') response.end(event({}, ending) + DONE);
}
