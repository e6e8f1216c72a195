import { isPermanent, toFailure } from '@/services/failure';
import type { Changes } from '@/services/records';
import type { OutboxEntry } from '@/services/records/outbox';
import { sendAttempt } from '../attempts/sendAttempt';
import { sendReport } from '../attempts/sendReport';
import { commitAnswer } from '../commit';
import type { Account, AsyncThunk } from '../context';
import { sendNewNote, sendNoteDeletion, sendNoteEdit } from '../notes/sendNote';
import { sendReview } from '../reviews/sendReview';
import { selectSendable } from './outboxSlice';

/** Each of these must be safe to repeat, since its answer can be lost. */
function send(
  account: Account,
  { id, change }: OutboxEntry,
  entriesBehind: () => OutboxEntry[],
): Promise<Changes> {
  const { api } = account;
  switch (change.type) {
    case 'createNote':
      return sendNewNote(api, change.note);
    case 'editNote':
      return sendNoteEdit(account, change, entriesBehind);
    case 'deleteNote':
      return sendNoteDeletion(account, change.note);
    case 'recordAttempt':
      return sendAttempt(account, change);
    case 'recordReview':
      return sendReview(api, change);
    case 'addReport':
    case 'removeReport':
      return sendReport(api, change, id);
  }
}

async function outcomeOf(entry: OutboxEntry, sending: Promise<Changes>): Promise<Changes> {
  try {
    const { deleted = [], ...answer } = await sending;
    return { ...answer, deleted: [...deleted, { kind: 'outbox', id: entry.id }] };
  } catch (error) {
    const { code } = toFailure(error);
    if (!isPermanent(code)) throw error;
    return { changed: { outbox: [{ ...entry, refusal: code }] } };
  }
}

/** Sends what waits, in order, and rejects at the first failure that may pass. */
export const flushOutbox =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    while (context.account === account) {
      const [entry] = selectSendable(getState());
      if (!entry) return;
      const sending = send(account, entry, () => selectSendable(getState()).slice(1));
      await dispatch(commitAnswer(account, await outcomeOf(entry, sending)));
    }
  };
