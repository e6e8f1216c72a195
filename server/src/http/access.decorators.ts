import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';
import type { SessionEntity } from '../entities/session.entity.ts';

export const IS_PUBLIC = Symbol('IsPublic');

export interface SignedInRequest extends Request {
  session: SessionEntity;
}

/** Opens one route to callers who aren't signed in. Every other route needs a session. */
export const Public = (): MethodDecorator =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiOperation({ security: [] }));

export const CallerSession = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().session,
);

/** The signed-in user. */
export const Caller = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().session.user,
);
