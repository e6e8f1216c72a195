import type { ChatEvent } from '@lorefinch/core';
import type { Response } from 'express';

export const EVENT_STREAM = 'text/event-stream';

// Proxies drop a connection that is silent for long, as it is while a model reasons.
const HEARTBEAT_MS = 15_000;

export function formatEvent({ event, data }: ChatEvent): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

export function startEventStream(response: Response): void {
  if (response.closed) return;
  response.writeHead(200, {
    'Content-Type': `${EVENT_STREAM}; charset=utf-8`,
    // Compression, ours or a proxy's, and nginx's buffer would each hold words back.
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });
  response.flushHeaders();
  const heartbeat = setInterval(() => {
    if (!response.writableEnded) response.write(':\n\n');
  }, HEARTBEAT_MS);
  response.once('close', () => clearInterval(heartbeat));
}
