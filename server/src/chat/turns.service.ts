import { setTimeout as delay } from 'node:timers/promises';
import type { Message } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { givesHintsFirst } from '../bots/bot.entity.ts';
import { BotsService } from '../bots/bots.service.ts';
import type { ThreadEntity } from '../bots/thread.entity.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { outlastOutage } from '../database/outlast-outage.ts';
import { together } from '../database/together.ts';
import { ApiError } from '../http/api-error.ts';
import { WeakSpotsService } from '../learner/weak-spots.service.ts';
import { MemoryRewriter } from '../memory/rewriter.service.ts';
import {
  isLastAsked,
  replySeq,
  Transcript,
  type Exchange,
  type Utterance,
} from '../messages/transcript.service.ts';
import type { TutorBrief } from '../prompts/tutor-prompt.ts';
import type { WeakSpots } from '../prompts/weak-spots.ts';
import { Leases } from '../runtime/leases.ts';
import { MaterialSearch, type Material } from '../sources/search/material-search.service.ts';
import { UsageService } from '../usage/usage.service.ts';
import type { UserEntity } from '../users/user.entity.ts';
import { ClaimEntity } from './claim.entity.ts';
import { ClaimsService } from './claims.service.ts';

// After "Stop, then send", the stopped reply is stored within moments. A reply that takes longer
// is still running on another device, and the new turn goes ahead without it.
const THREAD_WAIT_MS = 1_000;
const FIRST_PAUSE_MS = 15;
const LONGEST_PAUSE_MS = 250;

export interface TurnRequest {
  userId: string;
  botId: string;
  message: Pick<Message, 'id' | 'text' | 'request'>;
  /** Asks for a new reply, even if the message has one. */
  regenerate: boolean;
  /** Fires when the user stops the turn. */
  signal: AbortSignal;
}

/** A stored message, paid for, which this server alone may answer. */
export interface OpenTurn {
  claim: ClaimEntity;
  thread: ThreadEntity;
  /** Gathered while the turn opens, so that the first word waits for less of it. */
  brief: Promise<TutorBrief>;
  userMessage: Message;
  /** The reply that is being regenerated, which stays until a new one takes its place. */
  oldReply?: Message;
  /** Ends with the user's message. */
  context: Utterance[];
}

type Background = Promise<[WeakSpots, Material]>;

/** A failure counts in `produce`, which a refused or replayed request never reaches. */
function awaitedLater<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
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

/**
 * The three steps of a turn, whatever it makes: `open` and `settle` are a short transaction each,
 * and `produce`, between them, holds no connection.
 */
@Injectable()
export class TurnsService {
  constructor(
    private readonly feed: ChangeFeed,
    private readonly bots: BotsService,
    private readonly transcript: Transcript,
    private readonly claims: ClaimsService,
    private readonly usage: UsageService,
    private readonly leases: Leases,
    private readonly memory: MemoryRewriter,
    private readonly weakSpots: WeakSpotsService,
    private readonly search: MaterialSearch,
  ) {}

  /** A message that was answered before opens no turn: its exchange comes back at no cost. */
  async open(request: TurnRequest): Promise<OpenTurn | Exchange> {
    const { userId, botId, message, signal } = request;
    const background = awaitedLater(
      Promise.all([
        this.weakSpots.find(userId, botId, message.request?.topic),
        this.search.materialOf(botId),
      ]),
    );
    let waited = 0;
    for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
      const isStopped = signal.aborted;
      const waitsForThread = waited < THREAD_WAIT_MS && !isStopped;
      const opened = await this.feed.write(userId, (write) =>
        this.tryOpen(write, request, background, waitsForThread),
      );
      if (opened) return opened;
      if (isStopped) throw new ApiError('conflict', 'This message is being answered already.');
      await delay(pause);
      waited += pause;
    }
  }

  /** Runs the slow part. If it throws, the call is refunded and the message marked failed. */
  async produce<Product>(
    { claim, brief }: OpenTurn,
    stop: AbortSignal,
    make: (brief: TutorBrief, signal: AbortSignal) => Promise<Product>,
  ): Promise<Product> {
    try {
      return await this.leases.hold(ClaimEntity, claim.id, async (lost) =>
        make(await brief, AbortSignal.any([stop, lost])),
      );
    } catch (error) {
      await this.writeFor(claim, (write) => this.claims.fail(write, claim));
      throw error;
    }
  }

  /**
   * Stores a part of what is being produced, provided that the turn is still this server's. `store`
   * runs again if the answer to its commit is lost.
   */
  advance<Stored>(
    { claim }: OpenTurn,
    store: (write: UserWrite) => Promise<Stored>,
  ): Promise<Stored> {
    return this.writeFor(claim, async (write) =>
      (await this.claims.isHeld(write, claim)) ? store(write) : this.reportLost(write, claim),
    );
  }

  /** Stores what was produced, provided that the turn is still this server's. */
  async settle<Stored>(
    { claim, thread, userMessage }: OpenTurn,
    store: (write: UserWrite) => Promise<Stored>,
  ): Promise<Stored> {
    const stored = await this.writeFor(claim, async (write) =>
      (await this.claims.release(write, claim)) ? store(write) : this.reportLost(write, claim),
    );
    this.memory.rewriteIfDue(thread, replySeq(userMessage.seq));
    return stored;
  }

  /** Once the model has been asked, a restart of the database is worth waiting for. */
  private writeFor<Result>({ userId }: ClaimEntity, work: (write: UserWrite) => Promise<Result>) {
    return outlastOutage(() => this.feed.write(userId, work));
  }

  /** The claim went with its bot, which is a 404, or else it lapsed. */
  private async reportLost({ db }: UserWrite, { userId, botId }: ClaimEntity): Promise<never> {
    await this.bots.requireThread(db, userId, botId);
    throw new ApiError('unavailable', 'The reply was interrupted. Send the message again.');
  }

  /** Undefined while another turn stands in the way. */
  private async tryOpen(
    write: UserWrite,
    { userId, botId, message, regenerate }: TurnRequest,
    background: Background,
    waitsForThread: boolean,
  ): Promise<OpenTurn | Exchange | undefined> {
    const [thread, running, stored, earlier] = await together(
      this.bots.requireThread(write.db, userId, botId),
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
    const brief = awaitedLater(
      this.briefFor(write.user, thread, { asked: request?.topic ?? text, earlier }, background),
    );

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

  private async briefFor(
    { goal }: UserEntity,
    thread: ThreadEntity,
    { asked, earlier }: { asked: string; earlier: Utterance[] },
    background: Background,
  ): Promise<TutorBrief> {
    const [weakSpots, material] = await background;
    return {
      bot: thread.bot,
      memorySummary: thread.memorySummary,
      learnerGoal: goal,
      hintsFirst: givesHintsFirst(thread.bot),
      weakSpots,
      passages: await this.search.find(material, asked, earlier),
    };
  }
}
