import {
  chatRefusalSchema,
  chatReplySchema,
  chatRequestSchema,
  idParamsSchema,
  type ChatRequest,
  type IdParams,
} from '@lorefinch/core';
import { Body, Controller, HttpCode, HttpStatus, Param, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { UserEntity } from '../entities/user.entity.ts';
import { Caller } from '../http/access.decorators.ts';
import { Disconnect } from '../http/disconnect.decorator.ts';
import { EVENT_STREAM, formatEvent, startEventStream } from '../http/event-stream.ts';
import { jsonSchemaOf } from '../http/openapi.ts';
import { PendingWork } from '../runtime/pending-work.ts';
import { ChatService } from './chat.service.ts';
import { TextBatcher } from './text-batcher.ts';
import type { ChatListener } from './turn.ts';

@Controller('bots/:id/chat')
export class ChatController {
  constructor(
    private readonly chat: ChatService,
    private readonly work: PendingWork,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description:
      'The answer. A stream has `delta` or `question` events, then `done` with the answer or `error`.',
    content: {
      'application/json': {
        schema: { oneOf: [chatReplySchema, chatRefusalSchema].map(jsonSchemaOf) },
      },
      [EVENT_STREAM]: { schema: { type: 'string' } },
    },
  })
  async send(
    @Caller() user: UserEntity,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: chatRequestSchema }) request: ChatRequest,
    @Disconnect() signal: AbortSignal,
    @Res() response: Response,
  ): Promise<void> {
    // A stopped turn outlives its connection, and a shutdown must wait until it is stored.
    const answer = (listener: ChatListener) =>
      this.work.track(this.chat.answer(user, id, request, listener));

    if (!response.req.accepts().includes(EVENT_STREAM)) {
      response.json(await answer({ signal }));
      return;
    }
    const deltas = new TextBatcher((text) =>
      response.write(formatEvent({ event: 'delta', data: { text } })),
    );
    const data = await answer({
      signal,
      onAccepted: () => startEventStream(response),
      onText: (text) => deltas.add(text),
      onQuestion: (arrival) => response.write(formatEvent({ event: 'question', data: arrival })),
    }).finally(() => deltas.flush());
    response.end(data && formatEvent({ event: 'done', data }));
  }
}
