import type { Message } from '@lorefinch/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { Exchange } from '@/store/chat/exchanges';

export interface Row extends Exchange {
  kind: 'day' | 'question' | 'answer';
  isLast: boolean;
}

/** An answer goes by its question's id, so it keeps its row from the first word to the last. */
export const keyOfRow = ({ kind, id }: Pick<Row, 'kind' | 'id'>) => `${kind}:${id}`;

export const keyOfMessage = ({ id, replyToId }: Message) =>
  keyOfRow(replyToId ? { kind: 'answer', id: replyToId } : { kind: 'question', id });

const hasAnswer = ({ state, replyText, refusal, stopped }: Exchange) =>
  state === 'done'
    ? Boolean(replyText) || Boolean(stopped) || typeof refusal === 'string'
    : state !== 'failed';

/** An artefact is on its way, has come, or came and was deleted. */
export const hasArtefactCard = ({ request, artefactId, state, replyId }: Exchange) =>
  Boolean(artefactId) ||
  (Boolean(request) && (state === 'done' ? replyId !== undefined : state !== 'failed'));

export function rowsOf(exchanges: Exchange[], hasOlder: boolean): Row[] {
  const rows: Row[] = [];
  exchanges.forEach((exchange, index) => {
    const add = (kind: Row['kind']) =>
      rows.push({ ...exchange, kind, isLast: index === exchanges.length - 1 });
    const previous = exchanges[index - 1];
    // The first day gets its heading once it is known where that day begins.
    if (previous ? !isSameDay(previous.createdAt, exchange.createdAt) : !hasOlder) add('day');
    if (exchange.text) add('question');
    if (hasAnswer(exchange) || hasArtefactCard(exchange)) add('answer');
  });
  return rows;
}
