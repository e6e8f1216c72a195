import type { Draft } from '../records';
import type { CancelTimer, StartTimer } from '../timer';
import { rescueDrafts, rescuedDrafts } from './draftRescue';
import type { UserCache } from './userCache';

const WRITE_DELAY_MS = 2_000;

/** What the user has typed and not yet sent or saved. It is read from memory and kept on disk. */
export class Drafts {
  private readonly cache: UserCache;
  private readonly texts: Map<string, string>;
  private readonly unwritten = new Map<string, Draft>();
  private readonly listeners = new Set<(draft: Draft) => void>();
  private readonly startTimer: StartTimer;
  private cancelWrite: CancelTimer | undefined;

  constructor(cache: UserCache, saved: Draft[], startTimer: StartTimer) {
    this.cache = cache;
    this.startTimer = startTimer;
    this.texts = new Map(saved.map(({ id, text }) => [id, text]));
    for (const draft of rescuedDrafts(cache.userId)) this.set(draft);
  }

  get(id: string): string {
    return this.texts.get(id) ?? '';
  }

  /** Keystrokes share a write. A removal waits for none, so that no crash brings a sent text back. */
  set(draft: Draft): void {
    this.texts.set(draft.id, draft.text);
    this.unwritten.set(draft.id, draft);
    for (const listener of this.listeners) listener(draft);
    if (draft.text && this.cancelWrite) return;
    this.cancelWrite?.();
    this.cancelWrite = this.startTimer(() => void this.write(), draft.text ? WRITE_DELAY_MS : 0);
  }

  /** Adds text after whatever is typed, and writes it at once, since its source may be deleted. */
  append(added: Draft): void {
    this.set({ ...added, text: `${this.get(added.id).trim()}\n\n${added.text}`.trim() });
    void this.write();
  }

  onChange(listener: (draft: Draft) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Writes without the delay, for when the app or the account may be about to close. */
  flush(): void {
    if (this.unwritten.size === 0) return;
    void this.write();
    this.rescue();
  }

  /** Forgets what is unwritten, once the account has been wiped from the device. */
  discard(): void {
    this.cancelWrite?.();
    this.unwritten.clear();
    this.rescue();
  }

  private async write() {
    this.cancelWrite?.();
    this.cancelWrite = undefined;
    const drafts = [...this.unwritten.values()];
    try {
      await this.cache.apply({
        changed: { drafts: drafts.filter(({ text }) => text) },
        deleted: drafts.flatMap(({ id, text }) => (text ? [] : [{ kind: 'drafts', id }])),
      });
      for (const draft of drafts) {
        if (this.unwritten.get(draft.id) === draft) this.unwritten.delete(draft.id);
      }
    } catch {
      // The next write takes these too. Sending or saving the text reports the disk's failure.
    }
    this.rescue();
  }

  private rescue() {
    rescueDrafts(this.cache.userId, [...this.unwritten.values()]);
  }
}
