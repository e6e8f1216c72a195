import type { Draft } from '../records';

const keyOf = (userId: string) => `lorefinch-drafts:${userId}`;

/** A page that closes can't wait for the database's worker, but it can write to local storage. */
export function rescueDrafts(userId: string, drafts: Draft[]): void {
  if (drafts.length === 0) localStorage.removeItem(keyOf(userId));
  else localStorage.setItem(keyOf(userId), JSON.stringify(drafts));
}

export const rescuedDrafts = (userId: string) =>
  JSON.parse(localStorage.getItem(keyOf(userId)) ?? '[]') as Draft[];
