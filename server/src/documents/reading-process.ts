import { Worker } from 'node:worker_threads';
import { UnreadableDocument } from './document.ts';
import { readDocument } from './read-document.ts';
import type { ReadingJob, ReadingOutcome } from './read-isolated.ts';

// Ends this process when it outgrows its memory or outlives the server. It runs in a thread,
// since a busy parser never yields to a timer.
const WATCHDOG = `
  const { workerData: { bytes, parent } } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > bytes || process.ppid !== parent) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, 20);
`;

async function outcomeOf({ file, limits }: ReadingJob): Promise<ReadingOutcome> {
  try {
    return await readDocument(file, limits);
  } catch (error) {
    return error instanceof UnreadableDocument ? { reason: error.reason } : { fault: error };
  }
}

// PDF.js reads ahead, and in a damaged file leaves some of those promises rejected.
process.on('unhandledRejection', () => undefined);

process.on('message', (job: ReadingJob) => {
  const workerData = { bytes: job.limits.megabytes * 2 ** 20, parent: process.ppid };
  new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();
  void outcomeOf(job).then((outcome) => process.send?.(outcome));
});
