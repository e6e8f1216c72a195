import { randomUUID } from 'node:crypto';
import { problem, type Plan, type User, type UserPatch } from '@lorefinch/core';
import { Injectable, Optional } from '@nestjs/common';
import { EntityManager, IsNull, Not } from 'typeorm';
import { ChangeFeed, type UserWrite } from '../changes/change-feed.service.ts';
import { insertIfNew } from '../database/insert-if-new.ts';
import { BotEntity } from '../entities/bot.entity.ts';
import { toUser, UserEntity } from '../entities/user.entity.ts';
import { ApiError } from '../http/api-error.ts';
import { PurchaseVerifier } from '../plans/purchase-verifier.ts';
import { Clock } from '../runtime/clock.ts';
import { countedDay } from './counted-day.ts';

interface NewUser {
  email: string;
  passwordHash: string;
  timeZone?: string;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly db: EntityManager,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
    @Optional() private readonly purchases?: PurchaseVerifier,
  ) {}

  findByEmail(email: string): Promise<UserEntity | null> {
    return this.db.findOneBy(UserEntity, { email });
  }

  async create(db: EntityManager, { timeZone = 'UTC', ...login }: NewUser): Promise<UserEntity> {
    const user = db.create(UserEntity, {
      ...login,
      id: randomUUID(),
      role: 'learner',
      onboarded: false,
      goal: '',
      theme: 'system',
      plan: 'free',
      timeZone,
      dayAtZoneChange: null,
      lastChangeSeq: 0,
      createdAt: this.clock.now(),
    });
    if (await insertIfNew(db, UserEntity, user)) return user;
    throw ApiError.ofFields({ email: problem('email_taken') }, 'conflict');
  }

  async update(userId: string, patch: UserPatch): Promise<User> {
    if (patch.plan) await this.requirePurchase(userId, patch.plan);
    return this.feed.write(userId, (write) => this.applyPatch(write, patch));
  }

  async applyPatch({ db, user }: UserWrite, patch: UserPatch): Promise<User> {
    const published = { ownerId: user.id, joinCode: Not(IsNull()) };
    if (patch.role === 'learner' && (await db.existsBy(BotEntity, published))) {
      throw new ApiError('conflict', 'Unpublish your lessons before you become a learner.');
    }
    const changes: Partial<UserEntity> = { ...patch, onboarded: user.onboarded || !!patch.role };
    if (patch.timeZone && patch.timeZone !== user.timeZone) {
      changes.dayAtZoneChange = countedDay(user, this.clock.now());
    }
    await db.update(UserEntity, { id: user.id }, changes);
    return toUser(db.merge<UserEntity>(UserEntity, user, changes));
  }

  private async requirePurchase(userId: string, plan: Plan): Promise<void> {
    if (!this.purchases) {
      throw new ApiError('forbidden', "Only this server's operator can change a plan.");
    }
    if (!(await this.purchases.confirms(userId, plan))) {
      throw new ApiError('forbidden', "That purchase couldn't be confirmed.");
    }
  }
}
