import { EventEmitter, once } from 'node:events';

/** Put among a reply's `chunks`, it stops the stream there until it is released. */
export class Hold {
  private readonly events = new EventEmitter();
  private readonly released = once(this.events, 'released');
  /** Resolves once all before the hold has been sent. */
  readonly reached = once(this.events, 'reached');

  release(): void {
    this.events.emit('released');
  }

  async pass(): Promise<void> {
    this.events.emit('reached');
    await this.released;
  }
}

/** A piece of the answer, a `delta` such as `{reasoning_content}`, bytes for the wire, or a hold. */
export type Chunk = string | { delta: object } | { raw: string | Uint8Array } | Hold;

export interface Pace {
  /** The wait before the first chunk. */
  firstTokenMs?: number;
  /** The wait before each later chunk. */
  chunkMs?: number;
}

export interface StreamedReply extends Pace {
  /** Sent word by word, ahead of any `chunks`. */
  text?: string;
  chunks?: Chunk[];
  /**
   * What follows the last chunk: a finish reason (`stop` by default), a clean end without one
   * (`unfinished`), a broken connection (`drop`), silence (`hang`), or the same for ever (`repeat`).
   */
  ending?: 'stop' | 'length' | 'content_filter' | 'unfinished' | 'drop' | 'hang' | 'repeat';
}

export interface HttpReply {
  status: number;
  headers?: Record<string, string>;
  /** Sent as JSON. By default, an error as OpenAI words it. */
  body?: unknown;
}

export type ScriptedReply = StreamedReply | HttpReply;

/** The usual ways in which a provider lets a caller down. */
export const MISHAPS = {
  refuse: { chunks: [{ delta: { refusal: "I can't help with that request." } }] },
  drop: { text: 'The connection breaks in the middle of this ', ending: 'drop' },
  hang: { ending: 'hang' },
  invalidJson: { text: '{"title": "This object is broken", "questions": [{"prompt": ]]}{' },
  garbled: { chunks: [{ raw: 'data: {"choices": [{"delta"\n\n' }] },
  empty: { text: '' },
  rateLimited: { status: 429 },
  serverError: { status: 500 },
} satisfies Record<string, ScriptedReply>;
