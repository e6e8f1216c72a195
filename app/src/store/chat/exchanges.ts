import type { ArtefactRequest, Message } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import type { FailureCode } from '@/services/failure';
import type { Turn } from '@/services/records';
import type { RootState } from '../rootReducer';
import { selectLiveTurn, type LiveTurn } from './repliesSlice';
import { selectThread } from './threadsSlice';
import { turns } from './turnsSlice';

/** A user's message with whatever answered it. */
export interface Exchange {
  /** The id of the user's message. */
  id: string;
  /** Empty while the user's message lies beyond the loaded pages. */
  text: string;
  createdAt: string;
  /** `live`: this device is receiving the reply. `waiting`: the server is making it for another. */
  state: 'live' | 'waiting' | 'failed' | 'done';
  failure?: FailureCode | undefined;
  /** The server has no record of the message, so it can be taken back. */
  isLocal?: boolean;
  refusal?: string | null;
  replyId?: string | undefined;
  replyText?: string | undefined;
  stopped?: boolean | undefined;
  request?: ArtefactRequest | null;
  artefactId?: string | null;
}

const STATE_OF_MESSAGE = { sending: 'waiting', failed: 'failed', sent: 'done' } as const;

function ofMessage(
  { id, text, createdAt, status, refusal, request }: Message,
  reply: Message | undefined,
  isLast = false,
): Exchange {
  // In the app, only Stop leaves a message with neither a reply nor a refusal. The API can also
  // store a plain one without asking, so that is marked only where a reply would be awaited.
  const isUnanswered = status === 'sent' && refusal === null && (isLast || request !== null);
  return {
    id,
    text,
    createdAt,
    refusal,
    request,
    artefactId: reply?.artefactId,
    state: STATE_OF_MESSAGE[status],
    replyId: reply?.id,
    replyText: reply?.text,
    stopped: reply ? reply.stopped : isUnanswered,
  };
}

function ofTurn(turn: Turn): Exchange {
  const { id, text, createdAt, request, artefactId, state, failure, replyText } = turn;
  const asked = { id, text, createdAt, request, artefactId };
  return state === 'stopped'
    ? { ...asked, state: 'done', replyText, stopped: true }
    : { ...asked, state: 'failed', failure };
}

/** Oldest first. Where this device knows more of a turn than the server's record, it goes by that. */
function exchangesOf(messages: Message[], unsettled: Turn[]): Exchange[] {
  // A replaced reply lingers until the next sync, so the latest made is put in last.
  const byAge = [...messages].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const replies = new Map(byAge.map((message) => [message.replyToId, message]));
  const placed = new Map<string, { place: number; exchange: Exchange }>();
  for (const message of messages) {
    if (message.role !== 'user') continue;
    placed.set(message.id, {
      place: message.seq,
      exchange: ofMessage(message, replies.get(message.id), message === messages[0]),
    });
  }
  for (const [id, reply] of replies) {
    if (!id || placed.has(id)) continue;
    placed.set(id, { place: reply.seq, exchange: ofMessage({ ...reply, id, text: '' }, reply) });
  }
  for (const turn of unsettled) {
    placed.set(turn.id, {
      place: placed.get(turn.id)?.place ?? turn.afterSeq + 0.5,
      exchange: { ...ofTurn(turn), isLocal: !placed.has(turn.id) },
    });
  }
  return [...placed.values()].sort((a, b) => a.place - b.place).map(({ exchange }) => exchange);
}

const ofLive =
  <Field extends keyof LiveTurn>(field: Field) =>
  (state: RootState, botId: string) =>
    selectLiveTurn(state, botId)?.[field];

/** A live exchange comes without its reply, so that the list stands still while that grows. */
export const selectExchanges = createSelector(
  [
    (state: RootState, botId: string) => selectThread(state, botId).messages,
    (state: RootState) => turns.selectAll(state),
    (_: RootState, botId: string) => botId,
    ofLive('id'),
    ofLive('text'),
    ofLive('createdAt'),
    ofLive('replaces'),
    ofLive('request'),
    ofLive('artefactId'),
  ],
  (
    messages,
    allTurns,
    botId,
    id,
    text = '',
    createdAt = '',
    replaces,
    request,
    artefactId,
  ): Exchange[] => {
    const exchanges = exchangesOf(
      messages,
      allTurns.filter((turn) => turn.botId === botId),
    );
    if (id === undefined) return exchanges;
    if (replaces) {
      return exchanges.map((held) =>
        held.id === id ? { id, text, createdAt: held.createdAt, state: 'live' } : held,
      );
    }
    return [
      ...exchanges.filter((exchange) => exchange.id !== id),
      { id, text, createdAt, request, artefactId, state: 'live' },
    ];
  },
);
