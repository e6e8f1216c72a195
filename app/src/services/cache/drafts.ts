import type { Draft } from '../records';
import type { UserCache } from './userCache';

/** What the user has typed and not yet sent or saved. It is read from memory and kept on disk. */
export class Drafts {
  private readonly cache: UserCache;
  private readonly texts: Map<string, string>;
  private readonly unwritten = new Map<string, Draft>();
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
