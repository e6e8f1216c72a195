import type { Session, SignInInput, SignUpInput } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ChangeFeed } from '../changes/change-feed.service.ts';
import { toUser } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { ThrottleService } from '../throttle/throttle.service.ts';
import { UsersService } from '../users/users.service.ts';
import { hashSecret, matchesSecret } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';

const wrongCredentials = () =>
  new ApiError('wrong_credentials', 'The e-mail address or the password is wrong.');

@Injectable()
export class AuthService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly throttle: ThrottleService,
  ) {}

  async signUp({ password, ...account }: SignUpInput): Promise<Session> {
    const passwordHash = await hashSecret(password);
    return this.db.transaction(async (db) => {
      const user = await this.users.create(db, { ...account, passwordHash });
      return { token: await this.sessions.start(db, user.id), user: toUser(user) };
    });
  }

  async signIn({ email, password, timeZone }: SignInInput): Promise<Session> {
    await this.throttle.spend('password', email);
    const user = await this.users.findByEmail(email);
    const isRight = await matchesSecret(user?.passwordHash, password);
    if (!user || !isRight) throw wrongCredentials();

    return this.feed.write(user.id, async (write) => {
      // A reset may have gone through while the old password was being checked.
      if (write.user.passwordHash !== user.passwordHash) throw wrongCredentials();
      await this.throttle.forgive(write.db, 'password', email);
      return {
        token: await this.sessions.start(write.db, user.id),
        user: await this.users.applyPatch(write, { timeZone }),
      };
    });
  }
}
