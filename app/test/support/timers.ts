/** Timers that fire only when the test moves them on. */
export class Timers {
  #nowMs = 0;
  #waiting = new Set<{ dueMs: number; work: () => void }>();

  start = (work, delayMs) => {
    const timer = { dueMs: this.#nowMs + delayMs, work };
    this.#waiting.add(timer);
    return () => this.#waiting.delete(timer);
  };

  get count() {
    return this.#waiting.size;
  }

  advance(ms) {
    this.#nowMs += ms;
    for (const timer of this.#waiting) {
      if (timer.dueMs > this.#nowMs) continue;
      this.#waiting.delete(timer);
      timer.work();
    }
  }
}
