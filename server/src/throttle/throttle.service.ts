import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import { EntityManager, LessThan } from 'typeorm';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../runtime/clock.ts';
import { PendingWork } from '../runtime/pending-work.ts';
import { ThrottleEntity } from './throttle.entity.ts';

const RULES = {
  password: { tries: 10, minutes: 15 },
  resetMail: { tries: 5, minutes: 60 },
  resetCode: { tries: 15, minutes: 60 },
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
  async spend(rule: Rule, account: string): Promise<void> {
    const now = this.clock.now();
    const [{ tries, resetsAt }] = await this.db.sql<[ThrottleEntity]>`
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

  async forgive(db: EntityManager, rule: Rule, account: string): Promise<void> {
    await db.delete(ThrottleEntity, { key: keyOf(rule, account) });
  }
}
