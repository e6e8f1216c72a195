import {
  parseInput,
  PAYLOAD_SCHEMAS,
  questionSchema,
  type ChatAnswer,
  type ChatEvent,
  type ChatRequest,
} from '@lorefinch/core';
import { createParser } from 'eventsource-parser';
import type { Schema } from 'yup';
import { Failure } from '../failure';
import type { Http } from './http';

type Ending = Extract<ChatEvent, { event: 'done' | 'error' }>;
type TurnProgress = Exclude<ChatEvent, Ending>;

function requireValid(schema: Schema, received: unknown) {
  if (!parseInput(schema, received).ok) throw new Failure('artefact_failed');
}

export const chatApi = ({ stream }: Http) => ({
  async ask(
    botId: string,
    body: ChatRequest,
    stop: AbortSignal,
    onProgress: (progress: TurnProgress) => void,
  ): Promise<ChatAnswer> {
    const endings: Ending[] = [];
    const parser = createParser({
      onEvent: ({ event, data }) => {
        const received = { event, data: JSON.parse(data) as unknown } as ChatEvent;
        if (received.event === 'question') requireValid(questionSchema, received.data.question);
        if (received.event === 'done' || received.event === 'error') endings.push(received);
        else onProgress(received);
      },
    });
    await stream(`/bots/${botId}/chat`, body, stop, (text) => parser.feed(text));

    const [ending] = endings;
    if (!ending) throw new Failure('network');
    if (ending.event === 'error') throw new Failure(ending.data.code, ending.data);
    const artefact = 'reply' in ending.data && ending.data.artefact;
    if (artefact) requireValid(PAYLOAD_SCHEMAS[artefact.type], artefact.payload);
    return ending.data;
  },
});
