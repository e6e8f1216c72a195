import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import pLimit from 'p-limit';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { ApiError } from '../http/api-error.ts';

const SMALL_UPLOAD_BYTES = 2 * 1024 * 1024;
const AT_ONCE = { small: 16, large: 3 };
const MAX_WAITING = 200;

/**
 * An upload is in memory from its first byte until it is stored, so only a few are let in at once.
 * The others wait unread. Small ones have a queue of their own, and never wait behind a textbook.
 */
@Injectable()
export class UploadQueue implements NestInterceptor {
  private readonly small = pLimit(AT_ONCE.small);
  private readonly large = pLimit(AT_ONCE.large);

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<Request>();
    if (!request.is('multipart')) return next.handle();

    const isSmall = Number(request.get('Content-Length')) <= SMALL_UPLOAD_BYTES;
    const inTurn = isSmall ? this.small : this.large;
    if (inTurn.pendingCount >= MAX_WAITING) {
      throw new ApiError('unavailable', 'Too many files are being read. Try again shortly.');
    }
    return from(inTurn(() => (request.destroyed ? undefined : lastValueFrom(next.handle()))));
  }
}
