import type { UserPatch } from '@lorefinch/core';
import { commitAnswer } from '../commit';
import type { Account, AsyncThunk } from '../context';

export const patchUser =
  (account: Account, patch: UserPatch): AsyncThunk =>
  async (dispatch) =>
    dispatch(commitAnswer(account, { user: await account.api.account.update(patch) }));
