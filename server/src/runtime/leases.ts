import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { EntityManager, type EntityTarget } from 'typeorm';
import { Clock } from './clock.ts';
import { PendingWork } from './pending-work.ts';

const LEASE_MS = 15_000;
const RENEW_EVERY_MS = 5_000;

interface Lease {
  id: string;
  expiresAt: Date;
}

/** A lease is a row that gives one server a job, and lapses soon after that server dies. */
@Injectable()
export class Leases {
  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
    private readonly work: PendingWork,
  ) {}

  /** When a lease that is taken or renewed now will lapse. */
  end(): Date {
    return addMilliseconds(this.clock.now(), LEASE_MS);
  }

  /** Renews the lease while `task` runs. Its signal fires if the row turns out to be gone. */
  async hold<Result>(
    table: EntityTarget<Lease>,
    id: string,
    task: (lost: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const lost = new AbortController();
    const renew = async () => {
      const renewed = await this.db.update(table, { id }, { expiresAt: this.end() });
      if (!renewed.affected) lost.abort();
    };
    const timer = setInterval(
      () => this.work.inBackground('renewing a lease', renew()),
      RENEW_EVERY_MS,
    );
    try {
      return await task(lost.signal);
    } finally {
      clearInterval(timer);
    }
  }
}
