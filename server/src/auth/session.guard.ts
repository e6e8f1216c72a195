import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { IS_PUBLIC, type SignedInRequest } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import { SessionsService } from './sessions.service.ts';

const BEARER = /^Bearer +(\S+)$/i;

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<true | undefined>(IS_PUBLIC, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = request.headers.authorization?.match(BEARER)?.[1];
    const session = token && (await this.sessions.resume(token));
    if (!session) throw ApiError.unauthorized();
    request.session = session;
    return true;
  }
}
