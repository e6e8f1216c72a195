import { endOfLocalDay, localDay, type Day } from '@lorefinch/core';
import type { EntityManager } from 'typeorm';
import type { ModelDayEntity } from '../entities/model-day.entity.ts';
import { ModelUnavailableError } from '../model/language-model.ts';
import type { Clock } from '../runtime/clock.ts';

const BATCHES_A_DAY = 1_000;

export class CeilingReachedError extends ModelUnavailableError {
  constructor(readonly resetsAt: Date) {
    super("Today's model calls have reached MODEL_CALLS_PER_DAY.");
  }
}

interface Stock {
  date: Day;
  calls: number;
  refill?: Promise<boolean>;
}

/**
 * Bounds a day's model calls across all servers. Each reserves a batch ahead of need, so that a call
 * seldom waits for the database. A server that stops takes its stock along, which errs on the cheap
 * side.
 */
export class CallCeiling {
  private readonly batch: number;
  private stock?: Stock;

  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
    private readonly callsPerDay: number,
  ) {
    this.batch = Math.ceil(callsPerDay / BATCHES_A_DAY);
  }

  /** @throws CeilingReachedError */
  async spend(): Promise<void> {
    const date = localDay(this.clock.now(), 'UTC');
    if (this.stock?.date !== date) this.stock = { date, calls: 0 };
    const { stock } = this;
    while (stock.calls === 0) {
      if (!(await this.refill(stock))) throw new CeilingReachedError(endOfLocalDay(date, 'UTC'));
    }
    stock.calls -= 1;
    // If this fails, the call that finds the stock empty tries again and reports it.
    if (stock.calls < Math.floor(this.batch / 2)) this.refill(stock).catch(() => undefined);
  }

  /** False if the day has nothing left. Callers share a refill that is under way. */
  private refill(stock: Stock): Promise<boolean> {
    stock.refill ??= this.reserve(stock).finally(() => (stock.refill = undefined));
    return stock.refill;
  }

  private async reserve(stock: Stock): Promise<boolean> {
    const [day] = await this.db.sql<Pick<ModelDayEntity, 'reservedCalls'>[]>`
      INSERT INTO model_days AS held (date, "reservedCalls") VALUES (${stock.date}, ${this.batch})
      ON CONFLICT (date) DO UPDATE
        SET "reservedCalls" = held."reservedCalls" + excluded."reservedCalls"
        WHERE held."reservedCalls" < ${this.callsPerDay}
      RETURNING "reservedCalls"`;
    if (!day) return false;
    stock.calls += this.batch - Math.max(0, day.reservedCalls - this.callsPerDay);
    return true;
  }
}
