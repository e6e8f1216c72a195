import type { Message } from '@lorefinch/core';
import { pageOfMessages, searchMessages } from '@/services/cache/messageQueries';
import { selectBots } from '../bots/botsSlice';
import { signedInAccount, withAccount, type AsyncThunk } from '../context';
import { readFromCache } from '../readings/readFromCache';
import { pageLoaded, selectThread } from './threadsSlice';

const PAGE_SIZE = 40;
// As many as Home shows on a phone without scrolling.
const CHATS_READ_AHEAD = 8;

/** Reads a chat's newest page from the cache or, once that is in, the next older one. */
export const loadMessages =
  (botId: string, size = PAGE_SIZE): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    const thread = selectThread(getState(), botId);
    if (!thread.hasOlder) return;
    const oldest = thread.isOpen ? thread.messages.at(-1) : undefined;
    const messages = await pageOfMessages(account.cache, botId, size, oldest?.seq);
    if (context.account !== account) return;
    dispatch(pageLoaded({ botId, messages, hasOlder: messages.length === size }));
  };

/** Reads the chats that were used last, so that opening one of them doesn't wait for the disk. */
export const readChatsAhead = (): AsyncThunk => async (dispatch, getState) => {
  for (const { id } of selectBots(getState()).slice(0, CHATS_READ_AHEAD)) {
    await dispatch(readFromCache('notes', id));
    if (!selectThread(getState(), id).isOpen) await dispatch(loadMessages(id));
  }
};

/** Loads a chat back to a page before this message. Gives nothing if the chat doesn't have it. */
export const loadBackTo =
  (botId: string, messageId: string): AsyncThunk<Message | undefined> =>
  async (dispatch, getState, context) => {
    const message = await signedInAccount(context).cache.find('messages', messageId);
    if (message?.botId !== botId) return undefined;
    const oldest = selectThread(getState(), botId).messages.at(-1) ?? message;
    if (oldest.seq >= message.seq)
      await dispatch(loadMessages(botId, oldest.seq - message.seq + PAGE_SIZE));
    return message;
  };

export const searchChat = (botId: string, query: string, limit: number) =>
  withAccount(({ cache }) => searchMessages(cache, botId, query, limit));
