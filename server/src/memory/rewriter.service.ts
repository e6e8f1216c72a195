import { clipAtSentence, isBlank, MAX_LENGTH, MEMORY_EVERY_MESSAGES } from '@lorefinch/core';
import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { RewriteEntity } from '../entities/rewrite.entity.ts';
import type { ThreadEntity } from '../entities/thread.entity.ts';
import { LanguageModel, ModelUnavailableError } from '../model/language-model.ts';
import { memoryPrompt } from '../prompts/memory-prompt.ts';
import { Leases } from '../runtime/leases.ts';
import { PendingWork } from '../runtime/pending-work.ts';
import { SETTINGS, type Settings } from '../runtime/settings.ts';
import { MemoryService, type Rewrite } from './memory.service.ts';

/** Has the model rewrite a thread's memory, in the background and at no cost to the user. */
@Injectable()
export class MemoryRewriter implements OnModuleDestroy {
  private readonly shutdown = new AbortController();

  constructor(
    private readonly memory: MemoryService,
    private readonly leases: Leases,
    private readonly work: PendingWork,
    private readonly model: LanguageModel,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  /** Called after a turn that took the thread to `lastSeq`. Most turns need no query here. */
  rewriteIfDue({ userId, botId, memorySeq }: ThreadEntity, lastSeq: number): void {
    if (lastSeq - memorySeq < MEMORY_EVERY_MESSAGES) return;
    this.work.inBackground('rewriting a memory', this.rewrite(userId, botId));
  }

  private async rewrite(userId: string, botId: string): Promise<void> {
    const rewrite = await this.memory.begin(userId, botId);
    if (!rewrite) return;
    let summary: string | undefined;
    try {
      summary = await this.summarise(rewrite);
    } finally {
      await (summary ? this.memory.finish(rewrite, summary) : this.memory.abandon(rewrite));
    }
  }

  /** Undefined if it was called off. */
  private async summarise({ id, thread, messages }: Rewrite): Promise<string | undefined> {
    const prompt = memoryPrompt(thread, messages, this.settings.promptBudgetChars);
    const { ending, text } = await this.leases.hold(RewriteEntity, id, (lost) =>
      this.model.complete({ ...prompt, signal: AbortSignal.any([lost, this.shutdown.signal]) }),
    );
    if (ending === 'stopped') return undefined;
    if (ending === 'refused' || isBlank(text)) {
      throw new ModelUnavailableError('The model declined to write a memory.');
    }
    return clipAtSentence(text.trim(), MAX_LENGTH.memory);
  }
}
