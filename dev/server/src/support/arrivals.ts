import { EventEmitter, once } from 'node:events';

const PATIENCE_MS = 20_000;

/** Keeps what a stand-in has received, and lets a test wait for more. */
export class Arrivals<Item> {
  readonly items: Item[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);

  add(item: Item): void {
    this.items.push(item);
    this.events.emit('arrival');
  }

  /** Resolves with what `pick` finds, now or after a later arrival. */
  async waitFor(description: string, pick: (items: Item[]) => Item | undefined): Promise<Item> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const item = pick(this.items);
      if (item !== undefined) return item;
      await once(this.events, 'arrival', { signal }).catch(() => {
        throw new Error(`Gave up waiting for ${description}.`);
      });
    }
  }
}
