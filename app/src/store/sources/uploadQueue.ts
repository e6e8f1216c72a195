import { MAX_FILE_BYTES } from '@lorefinch/core';
import type { NewSource, Transfer } from '@/services/api/sourcesApi';
import { Failure, isPermanent, toFailure } from '@/services/failure';

export interface Upload {
  source: NewSource;
  /** `held`: its bot doesn't exist yet. `failed` may work on another try, and `refused` won't. */
  state: 'held' | 'queued' | 'sending' | 'failed' | 'refused';
  /** The share that has been sent. */
  sent?: number;
  failure?: Failure;
}

type Send = (botId: string, source: NewSource, transfer: Transfer) => Promise<unknown>;

/** Leaving would lose it. A refused file is still on the device, and of no use here. */
export const isAtStake = ({ state, source }: Upload) => state !== 'refused' || 'text' in source;

/** Sends material one piece at a time, and keeps each piece until it is taken or dropped. */
export function createUploadQueue(send: Send, onChange: (uploads: Upload[]) => void) {
  const entries = new Map<string, Upload & { stop: AbortController }>();
  const publish = () => onChange([...entries.values()]);
  let last = Promise.resolve();

  function update(id: string, change: Partial<Upload>) {
    const entry = entries.get(id);
    if (entry) entries.set(id, { ...entry, ...change });
    publish();
  }

  function drop(id: string) {
    entries.get(id)?.stop.abort();
    entries.delete(id);
    publish();
  }

  async function transfer(botId: string, id: string) {
    const entry = entries.get(id);
    if (!entry) return;
    update(id, { state: 'sending', sent: 0 });
    try {
      const onProgress = (sent: number) => update(id, { sent });
      await send(botId, entry.source, { signal: entry.stop.signal, onProgress });
      drop(id);
    } catch (error) {
      const failure = toFailure(error);
      update(id, { state: isPermanent(failure.code) ? 'refused' : 'failed', failure });
    }
  }

  function start(botId: string, id: string) {
    update(id, { state: 'queued', failure: undefined });
    last = last.then(() => transfer(botId, id));
  }

  function add(botId: string | undefined, source: NewSource) {
    entries.set(source.id, { source, state: 'held', stop: new AbortController() });
    if ('picked' in source && (source.picked.size ?? 0) > MAX_FILE_BYTES) {
      const failure = new Failure('too_large', { reason: 'file_too_large' });
      update(source.id, { state: 'refused', failure });
    } else if (botId) start(botId, source.id);
    else publish();
  }

  /** Sends all that can be sent. False if any of it failed, or anything is still at stake. */
  async function finish(botId: string): Promise<boolean> {
    const due = [...entries.values()].filter(({ state }) => state !== 'refused');
    for (const { state, source } of due) {
      if (state === 'held' || state === 'failed') start(botId, source.id);
    }
    // More may be added meanwhile.
    let awaited;
    while (awaited !== last) {
      awaited = last;
      await awaited;
    }
    return (
      !due.some(({ source }) => entries.has(source.id)) && ![...entries.values()].some(isAtStake)
    );
  }

  return { add, drop, finish, dropAll: () => [...entries.keys()].forEach(drop) };
}
