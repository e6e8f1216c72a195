import { randomUUID } from 'node:crypto';
import { problem, streakOf, type ChatAnswer, type ChatRequest } from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ApiError } from '../http/api-error.ts';
import { Transcript, type Exchange } from '../messages/transcript.service.ts';
import { LanguageModel, type ModelResult } from '../model/language-model.ts';
import { chatPrompt } from '../prompts/chat-prompt.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { UsageService } from '../usage/usage.service.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { TurnsService, type OpenTurn } from './turns.service.ts';

const WORDLESS_REFUSAL = "The AI model can't help with that request.";

type Outcome = Exchange & { refusal?: string | null };

export interface ChatListener {
  /** Fires when the user stops the turn. */
  signal: AbortSignal;
  /** The message is stored, and the request can no longer be turned down. */
  onAccepted?: () => void;
  onText?: (text: string) => void;
}

@Injectable()
export class ChatService {
  constructor(
    private readonly turns: TurnsService,
    private readonly transcript: Transcript,
    private readonly usage: UsageService,
    private readonly model: LanguageModel,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Undefined if the turn was stopped before its first word. */
  async answer(
    user: UserEntity,
    botId: string,
    { messages, regenerate = false }: ChatRequest,
    listener: ChatListener,
  ): Promise<ChatAnswer | undefined> {
    const newest = messages.at(-1);
    if (!newest) throw ApiError.ofFields({ messages: problem('too_few', 1) });
    const message = { id: newest.id ?? randomUUID(), text: newest.text, request: null };

    const opened = await this.turns.open({
      userId: user.id,
      botId,
      message,
      regenerate,
      signal: listener.signal,
    });
    listener.onAccepted?.();
    if ('claim' in opened) return this.toAnswer(user, await this.reply(user, opened, listener));
    if (opened.reply) listener.onText?.(opened.reply.text);
    return this.toAnswer(user, opened);
  }

  private async reply(user: UserEntity, turn: OpenTurn, listener: ChatListener): Promise<Exchange> {
    const { bot, memorySummary } = turn.thread;
    const brief = { bot, memorySummary, learnerGoal: user.goal };
    const prompt = chatPrompt(brief, turn.context, this.settings.promptBudgetChars);
    const result = await this.turns.produce(turn, listener.signal, (signal) =>
      this.model.complete({ ...prompt, signal, onText: listener.onText }),
    );
    return this.turns.settle(turn, (write) => this.store(write, turn, result));
  }

  private async store(
    write: UserWrite,
    { userMessage: asked, oldReply }: OpenTurn,
    { text, ending }: ModelResult,
  ): Promise<Outcome> {
    const refusal = ending === 'refused' ? text.trim() || WORDLESS_REFUSAL : null;
    // A message that keeps its old reply stays in the conversation, so no refusal is put on it.
    const settled = { status: 'sent', refusal: oldReply ? null : refusal } as const;
    await this.transcript.mark(write, asked, settled);

    const userMessage = { ...asked, ...settled };
    const stopped = ending === 'stopped';
    if (refusal || (stopped && !text.trim())) return { userMessage, refusal };
    if (oldReply) await this.transcript.removeReply(write, oldReply);
    return {
      userMessage,
      reply: await this.transcript.addReply(write, asked, { text, stopped, artefactId: null }),
    };
  }

  private async toAnswer(
    user: UserEntity,
    { userMessage, reply, refusal = userMessage.refusal }: Outcome,
  ): Promise<ChatAnswer | undefined> {
    const [usage, studiedDays] = await Promise.all([
      this.usage.today(user),
      this.usage.studiedDays(user.id),
    ]);
    const turn = { userMessage, usage, streak: streakOf(studiedDays, usage.date) };
    if (refusal) return { refusal: true, text: refusal, ...turn };
    return reply && { reply, ...turn };
  }
}
