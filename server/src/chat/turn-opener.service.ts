import { setTimeout as delay } from 'node:timers/promises';
import type { Message } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { requireThread } from '../bots/access.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { together } from '../database/together.ts';
import type { ThreadEntity } from '../entities/thread.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { isLastAsked, Transcript, type Exchange } from '../messages/transcript.service.ts';
import { UsageService } from '../usage/usage.service.ts';
import { Briefing, type FinishBrief } from './briefing.service.ts';
import { ClaimsService } from './claims.service.ts';
import type { OpenTurn } from './turn.ts';

// After "Stop, then send", the stopped reply is stored within moments. A reply that takes longer
// is still running on another device, and the new turn goes ahead without it.
const THREAD_WAIT_MS = 1_000;
const FIRST_PAUSE_MS = 15;
const LONGEST_PAUSE_MS = 250;

interface TurnRequest {
  userId: string;
  botId: string;
  message: Pick<Message, 'id' | 'text' | 'request'>;
  /** Asks for a new reply, even if the message has one. */
  regenerate: boolean;
  /** Fires when the user stops the turn. */
  signal: AbortSignal;
}

// A stopped quiz stands as it is, since the learner may have answered its questions.
const isAnswered = ({ userMessage, reply }: Exchange) =>
  reply ? !reply.stopped || userMessage.request !== null : userMessage.refusal !== null;

function requireRegenerable(
  stored: Exchange | undefined,
  thread: ThreadEntity,
  { request }: TurnRequest['message'],
): void {
  if (!stored) throw ApiError.notFound('message');
  if (stored.userMessage.request ?? request) {
    throw new ApiError('conflict', "An artefact can't be regenerated. Ask for a new one.");
  }
  if (isLastAsked(stored.userMessage, thread)) return;
  throw new ApiError('conflict', 'Only the reply to the last message can be regenerated.');
}

/** Stores a message, counts its call and claims its turn, in one short transaction. */
@Injectable()
export class TurnOpener {
  constructor(
    private readonly feed: ChangeFeed,
    private readonly transcript: Transcript,
    private readonly claims: ClaimsService,
    private readonly usage: UsageService,
    private readonly briefing: Briefing,
  ) {}

  /** A message that was answered before opens no turn: its exchange comes back at no cost. */
  async open(request: TurnRequest): Promise<OpenTurn | Exchange> {
    const { userId, botId, message, signal } = request;
    const finishBrief = this.briefing.start(userId, botId, message.request?.topic);
    let waited = 0;
    for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
      const isStopped = signal.aborted;
      const waitsForThread = waited < THREAD_WAIT_MS && !isStopped;
      const opened = await this.feed.write(userId, (write) =>
        this.tryOpen(write, request, finishBrief, waitsForThread),
      );
      if (opened) return opened;
      if (isStopped) throw new ApiError('conflict', 'This message is being answered already.');
      await delay(pause);
      waited += pause;
    }
  }

  /** Undefined while another turn stands in the way. */
  private async tryOpen(
    write: UserWrite,
    { userId, botId, message, regenerate }: TurnRequest,
    finishBrief: FinishBrief,
    waitsForThread: boolean,
  ): Promise<OpenTurn | Exchange | undefined> {
    const [thread, running, stored, earlier] = await together(
      requireThread(write.db, userId, botId),
      this.claims.allOf(write),
      this.transcript.find(write, botId, message.id),
      this.transcript.earlier(write, botId, message.id),
    );
    // Failing a lapsed turn changes messages, so they must be read again.
    if (await this.claims.prune(write, running)) return undefined;
    const isRunning = running.some((claim) => claim.messageId === message.id);
    if (regenerate) requireRegenerable(stored, thread, message);
    else if (stored && isAnswered(stored)) {
      // A quiz has its reply from its first question on, while its turn is still running.
      return isRunning && stored.userMessage.request ? undefined : stored;
    }
    const isThreadBusy = running.some((claim) => claim.botId === botId);
    if (isRunning || (waitsForThread && isThreadBusy)) return undefined;

    const { text } = stored?.userMessage ?? message;
    const request = stored?.userMessage.request ?? message.request;
    const brief = finishBrief({ user: write.user, thread, asked: request?.topic ?? text, earlier });

    const oldReply = regenerate ? stored?.reply : undefined;
    if (stored?.reply && !regenerate) await this.transcript.removeReply(write, stored.reply);
    const [userMessage, chargedDay] = await together(
      stored
        ? this.transcript.reopen(write, thread, { ...stored.userMessage, request })
        : this.transcript.append(write, thread, { ...message, status: 'sending' }),
      this.usage.recordStudy(write, 1),
    );
    const claim = await this.claims.take(write, userMessage, chargedDay);
    return { claim, thread, brief, userMessage, oldReply, context: [...earlier, userMessage] };
  }
}
