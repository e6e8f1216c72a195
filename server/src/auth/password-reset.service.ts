import { randomInt } from 'node:crypto';
import {
  problem,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type ResetConfirmInput,
  type ResetRequestInput,
} from '@lorefinch/core';
import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { EntityManager } from 'typeorm';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import { ResetCodeEntity } from '../entities/reset-code.entity.ts';
import { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { Mailer } from '../mail/mailer.ts';
import { Clock } from '../runtime/clock.ts';
import { LOGGER, type Logger } from '../runtime/logger.ts';
import { PendingWork } from '../runtime/pending-work.ts';
import { ThrottleService } from '../throttle/throttle.service.ts';
import { UsersService } from '../users/users.service.ts';
import { resetMail } from './reset-mail.ts';
import { hashSecret, matchesSecret } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';

const TRIES_PER_CODE = 5;

const wrongCode = () => ApiError.ofFields({ code: problem('wrong_reset_code') });

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly throttle: ThrottleService,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    private readonly work: PendingWork,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Returns before the address is looked up, so neither the answer nor its time can differ. */
  async request(input: ResetRequestInput): Promise<void> {
    await this.mailer.check().catch((error: unknown) => {
      this.logger.error({ error }, 'the mail server is out of reach');
      throw new ApiError('mail_unavailable', "Mail can't be sent right now. Try again shortly.");
    });
    await this.throttle.spend('resetMail', input.email);
    this.work.inBackground('mailing a reset code', this.mailCode(input));
  }

  async confirm({ email, code, password }: ResetConfirmInput): Promise<void> {
    await this.throttle.spend('resetCode', email);
    const stored = await this.spendTry(email);
    const isRight = await matchesSecret(stored?.codeHash, code);
    if (!stored || !isRight) throw wrongCode();

    const { userId, codeHash } = stored;
    const passwordHash = await hashSecret(password);
    await this.feed.write(userId, async ({ db }) => {
      // Of two requests with the right code, only one finds it here.
      const { affected } = await db.delete(ResetCodeEntity, { userId, codeHash });
      if (!affected) throw wrongCode();
      await db.update(UserEntity, { id: userId }, { passwordHash });
      await this.sessions.endAll(db, userId);
      await this.throttle.forgive(db, 'password', email);
    });
  }

  private async mailCode({ email, language }: ResetRequestInput): Promise<void> {
    const expiresAt = addMinutes(this.clock.now(), RESET_CODE_MINUTES);
    const user = await this.users.findByEmail(email);
    if (!user) return;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    await this.db.upsert(
      ResetCodeEntity,
      { userId: user.id, codeHash: await hashSecret(code), triesLeft: TRIES_PER_CODE, expiresAt },
      ['userId'],
    );
    await this.mailer.send(resetMail(email, code, language));
  }

  /** The address's code, if it is still good for a try. */
  private async spendTry(email: string): Promise<ResetCodeEntity | undefined> {
    const [[stored]] = await this.db.sql<[ResetCodeEntity[]]>`
      UPDATE reset_codes SET "triesLeft" = "triesLeft" - 1
      WHERE "userId" = (SELECT id FROM users WHERE email = ${email})
        AND "triesLeft" > 0 AND "expiresAt" > ${this.clock.now()}
      RETURNING *`;
    return stored;
  }
}
