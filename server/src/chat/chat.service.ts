import { randomUUID } from 'node:crypto';
import {
  problem,
  streakOf,
  type ChatAnswer,
  type ChatRequest,
  type Citation,
} from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ApiError } from '../http/api-error.ts';
import { Transcript, type Exchange } from '../messages/transcript.service.ts';
import { LanguageModel, type ModelResult } from '../model/language-model.ts';
import { chatPrompt } from '../prompts/chat-prompt.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { citedIn, withoutInvented } from '../sources/citations.ts';
import { UsageService } from '../usage/usage.service.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { artefactRequestOf } from './artefact-request.ts';
import { ArtefactTurn } from './artefact-turn.service.ts';
import { refusalNotice, type ChatListener, type TurnOutcome } from './turn.ts';
import { TurnsService, type OpenTurn } from './turns.service.ts';

@Injectable()
export class ChatService {
  constructor(
    private readonly turns: TurnsService,
    private readonly artefactTurn: ArtefactTurn,
    private readonly transcript: Transcript,
    private readonly usage: UsageService,
    private readonly model: LanguageModel,
    @Inject(SETTINGS) private readonly settings: Settings,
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

    const opened = await this.turns.open({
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
    if ('claim' in turn) {
      return request
        ? this.artefactTurn.build(turn, request, listener)
        : this.reply(turn, listener);
    }
    if (request) return this.artefactTurn.replay(turn, listener);
    if (turn.reply) listener.onText?.(turn.reply.text);
    return turn;
  }

  private async reply(turn: OpenTurn, listener: ChatListener): Promise<TurnOutcome> {
    const result = await this.turns.produce(turn, listener.signal, async (brief, signal) => {
      const prompt = chatPrompt(brief, turn.context, this.settings.promptBudgetChars);
      const answer = await this.model.complete({ ...prompt, signal, onText: listener.onText });
      const text = withoutInvented(answer.text, brief.passages);
      return { ...answer, text, citations: citedIn(text, brief.passages) };
    });
    return this.turns.settle(turn, (write) => this.store(write, turn, result));
  }

  private async store(
    write: UserWrite,
    { userMessage: asked, oldReply }: OpenTurn,
    { text, ending, citations }: ModelResult & { citations: Citation[] },
  ): Promise<TurnOutcome> {
    const refusal = ending === 'refused' ? refusalNotice(text) : null;
    // A message that keeps its old reply stays in the conversation, so no refusal is put on it.
    const settled = { status: 'sent', refusal: oldReply ? null : refusal } as const;
    await this.transcript.mark(write, asked, settled);

    const userMessage = { ...asked, ...settled };
    const stopped = ending === 'stopped';
    if (refusal || (stopped && !text.trim())) return { userMessage, refusal };
    if (oldReply) await this.transcript.removeReply(write, oldReply);
    return {
      userMessage,
      reply: await this.transcript.addReply(write, asked, {
        text,
        stopped,
        citations,
        artefactId: null,
      }),
    };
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
