import { idParamsSchema } from '@lorefinch/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { SignedInRequest } from '../auth/access.decorators.ts';
import { BotsService } from '../bots/bots.service.ts';
import { requireValid } from '../http/validation.pipe.ts';

/** As a guard, it turns others away before their upload is read. */
@Injectable()
export class BotOwnerGuard implements CanActivate {
  constructor(
    private readonly db: EntityManager,
    private readonly bots: BotsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { params, session } = context.switchToHttp().getRequest<SignedInRequest>();
    const { id } = requireValid(idParamsSchema, params);
    await this.bots.requireOwned(this.db, session.user.id, id);
    return true;
  }
}
