import { problem, type PasswordChangeInput } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { hashSecret, matchesSecret } from '../auth/secrets.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { deleteBot } from '../bots/delete-bot.ts';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { BotEntity } from '../entities/bot.entity.ts';
import { ResetCodeEntity } from '../entities/reset-code.entity.ts';
import type { SessionEntity } from '../entities/session.entity.ts';
import { UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { ThrottleService } from '../throttle/throttle.service.ts';

const wrongPassword = () =>
  ApiError.ofFields({ password: problem('wrong_password') }, 'wrong_credentials');

/** A password is checked outside the user's lock, so it may have been changed meanwhile. */
function requireSamePassword({ user }: UserWrite, checked: UserEntity): void {
  if (user.passwordHash !== checked.passwordHash) throw wrongPassword();
}

/** What a signed-in user must give their password for. */
@Injectable()
export class AccountService {
  constructor(
    private readonly feed: ChangeFeed,
    private readonly sessions: SessionsService,
    private readonly throttle: ThrottleService,
  ) {}

  async changePassword(session: SessionEntity, input: PasswordChangeInput): Promise<void> {
    const { user } = session;
    await this.checkPassword(user, input.password);
    const passwordHash = await hashSecret(input.newPassword);
    await this.feed.write(user.id, async (write) => {
      const { db } = write;
      requireSamePassword(write, user);
      await db.update(UserEntity, { id: user.id }, { passwordHash });
      await db.delete(ResetCodeEntity, { userId: user.id });
      await this.sessions.endOthers(db, session);
      await this.throttle.forgive(db, 'password', user.email);
    });
  }

  async remove(user: UserEntity, password: string): Promise<void> {
    await this.checkPassword(user, password);
    await this.feed.writeToAllClasses(user.id, async (write) => {
      const { db } = write;
      requireSamePassword(write, user);
      const bots = await db.find(BotEntity, { where: { ownerId: user.id }, select: { id: true } });
      for (const { id } of bots) await deleteBot(write, id);
      // Foreign keys take every other record along. Throttles alone have none.
      await db.delete(UserEntity, { id: user.id });
      await this.throttle.forget(db, [user.email, user.id]);
    });
  }

  /** Shares the count of signing in, so that a borrowed phone gives no extra guesses. */
  private async checkPassword({ email, passwordHash }: UserEntity, guess: string): Promise<void> {
    await this.throttle.spend('password', email);
    if (!(await matchesSecret(passwordHash, guess))) throw wrongPassword();
  }
}
