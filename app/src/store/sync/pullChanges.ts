import type { Message } from '@lorefinch/core';
import { selectIsStreaming } from '../chat/chatSelectors';
import { settleTurns } from '../chat/settleTurns';
import { turns } from '../chat/turnsSlice';
import { commit } from '../commit';
import type { Account, AsyncThunk } from '../context';
import { finishFreshSync, lostEdits, marksSettledBy, nextPage } from './freshSync';

/** If a turn ends while a page is being read, the page can have its message but not its reply. */
function mayLackReply(messages: Message[] = []): boolean {
  const answered = new Set(messages.map(({ replyToId }) => replyToId));
  return messages.some(
    ({ id, role, status }) => role === 'user' && status === 'sent' && !answered.has(id),
  );
}

/** Commits the server's pages until there are no more. */
export const pullChanges =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    const turnsBefore = turns.selectAll(getState());
    let hasMore = true;
    while (hasMore && context.account === account) {
      const { writesAnswered } = account;
      const page = await nextPage(account);
      const outbox = account.sync.isAfresh ? await lostEdits(account, page) : undefined;
      // The page may have been read before a write whose answer is already on the screen.
      if (writesAnswered !== account.writesAnswered) continue;
      const artefacts = page.changed.artefacts?.filter(
        (artefact) => !selectIsStreaming(getState(), artefact),
      );
      const changed = { ...page.changed, artefacts, outbox };
      const marks = account.sync.isAfresh ? marksSettledBy(page) : [];
      const deleted = [...page.deleted, ...marks];
      await dispatch(commit(account, { ...page, changed, deleted }));
      account.cursor = page.cursor;
      hasMore = page.hasMore || mayLackReply(page.changed.messages);
    }
    if (account.sync.isAfresh) await dispatch(finishFreshSync(account));
    await dispatch(settleTurns(account, turnsBefore));
  };
