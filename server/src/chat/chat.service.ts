import { randomUUID } from 'node:crypto';
import { problem, streakOf, type ChatAnswer, type ChatRequest } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import type { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import type { Exchange } from '../messages/transcript.service.ts';
import { UsageService } from '../usage/usage.service.ts';
import { artefactRequestOf } from './artefact-request.ts';
import { ArtefactTurn } from './artefact-turn.service.ts';
import { ReplyTurn } from './reply-turn.service.ts';
import { TurnOpener } from './turn-opener.service.ts';
import type { ChatListener, TurnOutcome, OpenTurn } from './turn.ts';

/** A turn from request to answer: opened, then run as a reply or as an artefact. */
@Injectable()
export class ChatService {
  constructor(
    private readonly opener: TurnOpener,
    private readonly replyTurn: ReplyTurn,
    private readonly artefactTurn: ArtefactTurn,
    private readonly usage: UsageService,
  ) {}

  /** Undefined if the turn was stopped before it had anything to keep. */
  async answer(
    user: UserEntity,
    botId: string,
    body: ChatRequest,
    listener: ChatListener,
  ): Promise<ChatAnswer | undefined> {
    const newest = body.messages.at(-1);
    if (!newest) throw ApiError.ofFields({ messages: problem('too_few', 1) });
    const request = artefactRequestOf(body, newest.text);
    const message = { id: newest.id ?? randomUUID(), text: newest.text, request };

    const opened = await this.opener.open({
      userId: user.id,
      botId,
      message,
      regenerate: body.regenerate ?? false,
      signal: listener.signal,
    });
    listener.onAccepted?.();
    return this.toAnswer(user, await this.outcomeOf(opened, listener));
  }

  private async outcomeOf(turn: OpenTurn | Exchange, listener: ChatListener): Promise<TurnOutcome> {
    const { request } = turn.userMessage;
    if (!('claim' in turn)) {
      return (request ? this.artefactTurn : this.replyTurn).replay(turn, listener);
    }
    return request
      ? this.artefactTurn.run(turn, request, listener)
      : this.replyTurn.run(turn, listener);
  }

  private async toAnswer(
    user: UserEntity,
    { userMessage, reply, artefact, refusal = userMessage.refusal }: TurnOutcome,
  ): Promise<ChatAnswer | undefined> {
    const [usage, studiedDays] = await Promise.all([
      this.usage.today(user),
      this.usage.studiedDays(user.id),
    ]);
    const turn = { userMessage, usage, streak: streakOf(studiedDays, usage.date) };
    if (refusal) return { refusal: true, text: refusal, ...turn };
    return reply && { reply, artefact, ...turn };
  }
}
