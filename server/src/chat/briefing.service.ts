import { Injectable } from '@nestjs/common';
import type { BotEntity } from '../entities/bot.entity.ts';
import type { ThreadEntity } from '../entities/thread.entity.ts';
import type { UserEntity } from '../entities/user.entity.ts';
import type { Utterance } from '../messages/transcript.service.ts';
import { WeakSpotsService } from '../progress/weak-spots.service.ts';
import type { TutorBrief } from '../prompts/tutor-prompt.ts';
import type { WeakSpots } from '../prompts/weak-spots.ts';
import { MaterialSearch, type Material } from '../sources/search/material-search.service.ts';

/** What is known of a turn only under its user's lock. */
interface Occasion {
  user: UserEntity;
  thread: ThreadEntity;
  asked: string;
  earlier: Utterance[];
}

export type FinishBrief = (occasion: Occasion) => Promise<TutorBrief>;

/** Only a teacher has the setting. It binds their class, and their own trials of the bot. */
const givesHintsFirst = ({ hintsFirst, ownerId }: BotEntity, user: UserEntity) =>
  hintsFirst && (user.role === 'teacher' || user.id !== ownerId);

/** A refused or replayed request never awaits its brief, whose failure must then go unnoticed. */
function awaitedLater<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
}

/** Gathers what the model is told of a bot, its learner and its material. */
@Injectable()
export class Briefing {
  constructor(
    private readonly weakSpots: WeakSpotsService,
    private readonly search: MaterialSearch,
  ) {}

  /** Starts the reads that need no lock, so that they run while the turn opens. */
  start(userId: string, botId: string, topic?: string): FinishBrief {
    const reads = awaitedLater(
      Promise.all([this.weakSpots.find(userId, botId, topic), this.search.materialOf(botId)]),
    );
    return (occasion) => awaitedLater(reads.then((found) => this.finish(occasion, ...found)));
  }

  private async finish(
    { user, thread, asked, earlier }: Occasion,
    weakSpots: WeakSpots,
    material: Material,
  ): Promise<TutorBrief> {
    return {
      bot: thread.bot,
      memorySummary: thread.memorySummary,
      learnerGoal: user.goal,
      hintsFirst: givesHintsFirst(thread.bot, user),
      weakSpots,
      passages: await this.search.find(material, asked, earlier),
    };
  }
}
