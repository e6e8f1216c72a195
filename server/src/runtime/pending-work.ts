import type { Logger } from './logger.ts';

/** All that this server has under way, so that a shutdown can wait for it. */
export class PendingWork {
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly logger: Logger) {}

  async track<Result>(work: Promise<Result>): Promise<Result> {
    this.running.add(work);
    try {
      return await work;
    } finally {
      this.running.delete(work);
    }
  }

  /** For work that no request waits for. A failure is logged. */
  inBackground(name: string, work: Promise<unknown>): void {
    this.track(work).catch((error: unknown) => this.logger.error({ error }, `${name} failed`));
  }

  /** Repeats a task until the server shuts down. */
  every(intervalMs: number, name: string, task: () => Promise<unknown>): void {
    this.timers.push(setInterval(() => this.inBackground(name, task()), intervalMs));
  }

  async finish(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer);
    while (this.running.size > 0) await Promise.allSettled(this.running);
  }
}
