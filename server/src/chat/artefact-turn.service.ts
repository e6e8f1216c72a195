import { randomUUID } from 'node:crypto';
import {
  artefactLine,
  QUESTION_COUNT,
  type Artefact,
  type ArtefactRequest,
  type Message,
  type Question,
} from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { findArtefact } from '../artefacts/access.ts';
import { ArtefactsService, type NewArtefact } from '../artefacts/artefacts.service.ts';
import { finishQuiz, storeQuestions } from '../artefacts/growing-quiz.ts';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { generateArtefact } from '../generation/generate-artefact.ts';
import { ApiError } from '../http/api-error.ts';
import { Transcript, type Exchange } from '../messages/transcript.service.ts';
import { LanguageModel } from '../model/language-model.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { UsageService } from '../usage/usage.service.ts';
import { isWorthItsCall } from './artefact-request.ts';
import { TurnRunner } from './turn-runner.service.ts';
import { refusalNotice, type ChatListener, type OpenTurn, type TurnOutcome } from './turn.ts';

interface Delivery {
  artefact: Artefact;
  reply: Message;
}

/** Answers a message that asks for an artefact. */
@Injectable()
export class ArtefactTurn {
  constructor(
    private readonly db: EntityManager,
    private readonly runner: TurnRunner,
    private readonly artefacts: ArtefactsService,
    private readonly transcript: Transcript,
    private readonly usage: UsageService,
    private readonly model: LanguageModel,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async run(
    turn: OpenTurn,
    request: ArtefactRequest,
    listener: ChatListener,
  ): Promise<TurnOutcome> {
    const { userId, botId } = turn.thread;
    const { artefactType: type, topic, questionCount = QUESTION_COUNT.usual } = request;
    const deleted = new AbortController();
    const stop = AbortSignal.any([listener.signal, deleted.signal]);
    const questions: Question[] = [];
    const id = randomUUID();
    let quizReply: Message | undefined;

    const onQuestion = async (question: Question, index: number, title: string) => {
      questions.push(question);
      const quiz = {
        id,
        botId,
        title,
        topic,
        questionCount,
        building: true,
        payload: { questions },
      };
      quizReply = await this.runner.advance(turn, async (write) => {
        // If this is a repeat after a lost commit, the first question may be stored already.
        const reply =
          quizReply ?? (await this.transcript.find(write, botId, turn.userMessage.id))?.reply;
        if (!reply) return (await this.deliver(write, turn, { ...quiz, type: 'quiz' })).reply;
        if (!(await storeQuestions(write, quiz, questions))) deleted.abort();
        return reply;
      });
      if (!stop.aborted) listener.onQuestion?.({ artefactId: id, index, question });
    };

    const result = await this.runner.produce(turn, stop, async (brief, signal) => {
      const generated = await generateArtefact(this.model, {
        type,
        topic,
        questionCount,
        brief,
        context: turn.context,
        recentPrompts: type === 'quiz' ? await this.artefacts.recentPrompts(userId, botId) : [],
        budgetChars: this.settings.promptBudgetChars,
        signal,
        onQuestion,
      });
      if (generated.ending !== 'failed') return generated;
      throw new ApiError('artefact_failed', "Couldn't build that, try again.");
    });

    return this.runner.settle(turn, async (write) => {
      const refusal = result.ending === 'refused' ? refusalNotice(result.text) : null;
      const settled = { status: 'sent', refusal } as const;
      await this.transcript.mark(write, turn.userMessage, settled);
      const delivery = quizReply
        ? await this.endQuiz(write, turn, { ...quizReply, stopped: result.ending === 'stopped' })
        : result.built && (await this.deliver(write, turn, { ...result.built, botId, topic }));
      return { userMessage: { ...turn.userMessage, ...settled }, ...delivery };
    });
  }

  /** Answers a resent request with what it brought the first time. */
  async replay(exchange: Exchange, listener: ChatListener): Promise<TurnOutcome> {
    const artefactId = exchange.reply?.artefactId;
    if (!artefactId) return exchange;
    const artefact = await findArtefact(this.db, exchange.userMessage.userId, artefactId);
    if (artefact?.type === 'quiz') {
      for (const [index, question] of artefact.payload.questions.entries()) {
        listener.onQuestion?.({ artefactId, index, question });
      }
    }
    return { ...exchange, artefact };
  }

  /** The reply names the artefact for the model's sake. The app shows a card in its place. */
  private async deliver(write: UserWrite, turn: OpenTurn, fields: NewArtefact): Promise<Delivery> {
    const artefact = await this.artefacts.add(write, fields);
    const reply = await this.transcript.addReply(write, turn.userMessage, {
      text: artefactLine(artefact.type, artefact.title),
      artefactId: artefact.id,
      stopped: false,
      citations: [],
    });
    return { artefact, reply };
  }

  private async endQuiz(write: UserWrite, { claim }: OpenTurn, reply: Message) {
    const quiz = await finishQuiz(write, claim.messageId);
    if (reply.stopped) await this.transcript.mark(write, reply, { stopped: true });
    else if (quiz && !isWorthItsCall(quiz)) await this.usage.refundCall(write, claim.chargedDay);
    return { artefact: quiz, reply: { ...reply, artefactId: quiz?.id ?? null } };
  }
}
