import type { Citation } from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { Transcript, type Exchange } from '../messages/transcript.service.ts';
import { LanguageModel, type ModelResult } from '../model/language-model.ts';
import { chatPrompt } from '../prompts/chat-prompt.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { citedIn, withoutInvented } from '../sources/citations.ts';
import { TurnRunner } from './turn-runner.service.ts';
import { refusalNotice, type ChatListener, type OpenTurn, type TurnOutcome } from './turn.ts';

/** Answers a message in words. */
@Injectable()
export class ReplyTurn {
  constructor(
    private readonly runner: TurnRunner,
    private readonly transcript: Transcript,
    private readonly model: LanguageModel,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async run(turn: OpenTurn, listener: ChatListener): Promise<TurnOutcome> {
    const result = await this.runner.produce(turn, listener.signal, async (brief, signal) => {
      const prompt = chatPrompt(brief, turn.context, this.settings.promptBudgetChars);
      const answer = await this.model.complete({ ...prompt, signal, onText: listener.onText });
      const text = withoutInvented(answer.text, brief.passages);
      return { ...answer, text, citations: citedIn(text, brief.passages) };
    });
    return this.runner.settle(turn, (write) => this.store(write, turn, result));
  }

  /** Answers a resent message with the reply that it got the first time. */
  replay(exchange: Exchange, listener: ChatListener): TurnOutcome {
    if (exchange.reply) listener.onText?.(exchange.reply.text);
    return exchange;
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
}
