import { idParamsSchema } from '@lorefinch/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { requireOwned } from '../bots/access.ts';
import type { SignedInRequest } from '../http/access.decorators.ts';
import { requireValid } from '../http/validation.pipe.ts';

/** As a guard, it turns others away before their upload is read. */
@Injectable()
export class BotOwnerGuard implements CanActivate {
  constructor(private readonly db: EntityManager) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { params, session } = context.switchToHttp().getRequest<SignedInRequest>();
    const { id } = requireValid(idParamsSchema, params);
    await requireOwned(this.db, session.user.id, id);
    return true;
  }
}
