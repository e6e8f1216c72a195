import type { Message } from '@lorefinch/core';
import type { Turn } from '@/services/records';
import { mirrorRecords } from '../mirrorRecords';

export const turns = mirrorRecords('turns', {
  sortComparer: (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
});

function settles(message: Message, turn: Turn): boolean {
  if (turn.state === 'stopped') {
    return message.id === turn.id ? message.status !== 'sending' : message.replyToId === turn.id;
  }
  if (turn.state === 'sending') return false;
  // To the server a broken connection looks like Stop, but here it remains a failure to retry,
  // unless it left a quiz that the learner may be answering.
  return message.id === turn.id
    ? message.refusal !== null
    : message.replyToId === turn.id && (!message.stopped || Boolean(message.artefactId));
}

/** The deletions of those turns whose outcome these messages from the server now tell. */
export function turnsSettledBy(messages: Message[], open: Turn[]) {
  return open
    .filter((turn) => messages.some((message) => settles(message, turn)))
    .map(({ id }) => ({ kind: 'turns' as const, id }));
}
