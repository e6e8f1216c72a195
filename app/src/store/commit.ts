import type { Changes } from '@/services/records';
import type { Account, AsyncThunk } from './context';
import { changesApplied } from './events';

/** The one way in for a user's data: to the disk first, then to the screens. */
export const commit =
  (account: Account, changes: Changes): AsyncThunk =>
  async (dispatch, _, context) => {
    if (context.account !== account) return;
    await account.cache.apply(changes);
    if (context.account === account) dispatch(changesApplied(changes));
  };

/** Commits the server's answer to a write, which outdates any sync page that is on its way. */
export const commitAnswer =
  (account: Account, changes: Changes): AsyncThunk =>
  (dispatch) => {
    account.writesAnswered += 1;
    return dispatch(commit(account, changes));
  };

/** A full disk doesn't end a conversation: it goes on from memory, and the next sync says why. */
export const commitOrShow =
  (account: Account, changes: Changes): AsyncThunk =>
  (dispatch, _, context) =>
    dispatch(commitAnswer(account, changes)).catch(() => {
      if (context.account === account) dispatch(changesApplied(changes));
    });
