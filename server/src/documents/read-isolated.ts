import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import type { RefusalReason } from '@lorefinch/core';
import {
  UnreadableDocument,
  type ContentLimits,
  type DocumentFile,
  type ReadDocument,
} from './document.ts';

export interface ReadingLimits extends ContentLimits {
  milliseconds: number;
  megabytes: number;
}

export interface ReadingJob {
  file: DocumentFile;
  limits: ReadingLimits;
}

export type ReadingOutcome = ReadDocument | { reason: RefusalReason } | { fault: unknown };

// The entry is in the same form as this file: compiled, or TypeScript that needs a loader.
const EXTENSION = extname(import.meta.filename);
const ENTRY = new URL(`./reading-process${EXTENSION}`, import.meta.url);
const LOADER = EXTENSION === '.ts' ? ['--import=tsx'] : [];

/**
 * Reads a file in a process of its own. A worker thread would not do: its memory limit leaves out
 * buffers, and a small PDF can inflate to gigabytes of them.
 */
export async function readIsolated(job: ReadingJob, signal?: AbortSignal): Promise<ReadDocument> {
  signal?.throwIfAborted();
  const child = fork(ENTRY, {
    execArgv: LOADER,
    // A parser of strangers' files has no use for the server's secrets.
    env: {},
    stdio: 'ignore',
    serialization: 'advanced',
    timeout: job.limits.milliseconds,
    killSignal: 'SIGKILL',
  });
  const stop = () => child.kill('SIGKILL');
  let outcome: ReadingOutcome | undefined;
  child.once('message', (answer: ReadingOutcome) => {
    outcome = answer;
    stop();
  });
  // Sending fails only if the process has ended, which its exit explains.
  child.send(job, () => undefined);
  signal?.addEventListener('abort', stop);
  await once(child, 'exit').finally(() => signal?.removeEventListener('abort', stop));

  signal?.throwIfAborted();
  if (!outcome) {
    if (child.signalCode) throw new UnreadableDocument('too_complex');
    throw new Error(`The reading process ended with code ${String(child.exitCode)}`);
  }
  if ('fault' in outcome) throw outcome.fault;
  if ('reason' in outcome) throw new UnreadableDocument(outcome.reason);
  return outcome;
}
