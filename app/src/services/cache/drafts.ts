import type { Draft } from '../records';
import type { UserCache } from './userCache';

/** What the user has typed and not yet sent or saved. It is read from memory and kept on disk. */
export class Drafts {
  private readonly cache: UserCache;
  private readonly texts: Map<string, string>;
  private readonly unwritten = new Map<string, Draft>();
  private readonly listeners = new Set<(draft: Draft) => void>();
  private isWriting = false;

  constructor(cache: UserCache, saved: Draft[]) {
    this.cache = cache;
    this.texts = new Map(saved.map(({ id, text }) => [id, text]));
  }

  get(id: string): string {
    return this.texts.get(id) ?? '';
  }

  set(draft: Draft): void {
    this.texts.set(draft.id, draft.text);
    this.unwritten.set(draft.id, draft);
    if (!this.isWriting) void this.write();
  }

  /** Adds text after whatever is typed, from outside the draft's field. */
  append(added: Draft): void {
    const draft = { ...added, text: `${this.get(added.id).trim()}\n\n${added.text}`.trim() };
    this.set(draft);
    this.listeners.forEach((listener) => listener(draft));
  }

  onAppend(listener: (draft: Draft) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  // No timer stands between a keystroke and the disk. Those that come during a write share the next.
  private async write() {
    this.isWriting = true;
    for (const [id, draft] of this.unwritten) {
      this.unwritten.delete(id);
      await this.cache
        .apply(
          draft.text ? { changed: { drafts: [draft] } } : { deleted: [{ kind: 'drafts', id }] },
        )
        // The text is still in its field, and sending or saving it reports the disk's failure.
        .catch(() => undefined);
    }
    this.isWriting = false;
  }
}
