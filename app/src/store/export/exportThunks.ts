import { selectBots } from '../bots/botsSlice';
import { signedInAccount, type AsyncThunk } from '../context';
import { withWaitingChanges } from '../notes/notesSlice';
import { selectWaiting } from '../outbox/outboxSlice';
import { notesMarkdown } from './notesMarkdown';

/** All that the server holds of the user, as JSON. */
export const exportRecords = (): AsyncThunk<string> => async (_dispatch, _getState, context) =>
  JSON.stringify(await signedInAccount(context).api.account.exportRecords(), null, 2);

/** The notes on this device as Markdown, unsent ones included, or null if there are none. */
export const exportNotes = (): AsyncThunk<string | null> => async (_, getState, context) => {
  const synced = await signedInAccount(context).cache.all('notes');
  const notes = withWaitingChanges(synced, selectWaiting(getState()));
  return notes.length > 0 ? notesMarkdown(notes, selectBots(getState())) : null;
};
