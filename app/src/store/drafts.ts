import type { Drafts } from '@/services/cache/drafts';
import type { Thunk } from './context';

/** Drafts stay out of the store's state, so that a keystroke wakes no other component. */
export const accountDrafts =
  (): Thunk<Drafts | undefined> =>
  (_dispatch, _getState, { account }) =>
    account?.drafts;

export const messageDraftId = (botId: string) => `message:${botId}`;
