import { signedInAccount, type AsyncThunk } from '../context';
import { pageLoaded, selectThread } from './threadsSlice';

const PAGE_SIZE = 40;
const BEYOND_NEWEST = 2 ** 31 - 1;

/** Reads a chat's newest page from the cache or, once that is in, the next older one. */
export const loadMessages =
  (botId: string): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    const thread = selectThread(getState(), botId);
    if (!thread.hasOlder) return;
    const oldest = thread.isOpen ? thread.messages.at(-1) : undefined;
    const messages = await account.cache.messagesBefore(
      botId,
      oldest?.seq ?? BEYOND_NEWEST,
      PAGE_SIZE,
    );
    if (context.account !== account) return;
    dispatch(pageLoaded({ botId, messages, hasOlder: messages.length === PAGE_SIZE }));
  };
