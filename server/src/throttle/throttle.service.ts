import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import { EntityManager, In, LessThan } from 'typeorm';
import { ThrottleEntity } from '../entities/throttle.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';
import { PendingWork } from '../runtime/pending-work.ts';

const RULES = {
  password: { tries: 10, minutes: 15 },
  resetMail: { tries: 5, minutes: 60 },
  resetCode: { tries: 15, minutes: 60 },
  joinCode: { tries: 10, minutes: 15 },
} as const;

type Rule = keyof typeof RULES;

const keyOf = (rule: Rule, account: string) => hash('sha256', `${rule} ${account}`);

/** Limits guessing by account and never by network address, which a whole school may share. */
@Injectable()
export class ThrottleService implements OnModuleInit {
  constructor(
    private readonly db: EntityManager,
    private readonly clock: Clock,
    private readonly work: PendingWork,
  ) {}

  onModuleInit(): void {
    this.work.every(millisecondsInHour, 'removing old throttles', () =>
      this.db.delete(ThrottleEntity, { resetsAt: LessThan(this.clock.now()) }),
    );
  }

  /** Call it before checking a guess, so that guesses sent together are all counted. */
  async spend(rule: Rule, account: string, db = this.db): Promise<void> {
    const now = this.clock.now();
    const [{ tries, resetsAt }] = await db.sql<[ThrottleEntity]>`
      INSERT INTO throttles AS held (key, tries, "resetsAt")
      VALUES (${keyOf(rule, account)}, 1, ${addMinutes(now, RULES[rule].minutes)})
      ON CONFLICT (key) DO UPDATE SET
        tries = CASE WHEN held."resetsAt" > ${now} THEN held.tries + 1 ELSE 1 END,
        "resetsAt" =
          CASE WHEN held."resetsAt" > ${now} THEN held."resetsAt" ELSE excluded."resetsAt" END
      RETURNING *`;
    if (tries > RULES[rule].tries) {
      throw new ApiError('throttled', 'Too many tries. Wait a while, then try again.', {
        resetsAt: resetsAt.toISOString(),
      });
    }
  }

  /**
   * Counts a guess only if it finds nothing. A right one leaves the count as it is, or anyone who
   * knew one answer could guess on for ever. An account's guesses take turns.
   */
  guess<Found>(
    rule: Rule,
    account: string,
    find: (db: EntityManager) => Promise<Found | null>,
  ): Promise<Found | null> {
    return this.db.transaction(async (db) => {
      await this.spend(rule, account, db);
      const found = await find(db);
      if (found) await db.decrement(ThrottleEntity, { key: keyOf(rule, account) }, 'tries', 1);
      return found;
    });
  }

  async forgive(db: EntityManager, rule: Rule, account: string): Promise<void> {
    await db.delete(ThrottleEntity, { key: keyOf(rule, account) });
  }

  /** Removes every count that is kept under any of an account's names. */
  async forget(db: EntityManager, names: string[]): Promise<void> {
    const rules = Object.keys(RULES) as Rule[];
    const keys = rules.flatMap((rule) => names.map((name) => keyOf(rule, name)));
    await db.delete(ThrottleEntity, { key: In(keys) });
  }
}
