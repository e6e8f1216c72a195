import { problem } from '@lorefinch/core';
import {
  Catch,
  HttpException,
  Inject,
  NotFoundException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Response } from 'express';
import { CeilingReachedError } from '../ceiling/call-ceiling.ts';
import { isDatabaseOutage } from '../database/outage.ts';
import { ModelUnavailableError } from '../model/language-model.ts';
import { Clock } from '../runtime/clock.ts';
import { LOGGER, type Logger } from '../runtime/logger.ts';
import { ApiError } from './api-error.ts';
import { formatEvent } from './event-stream.ts';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { body } = this.explain(error);
    // Only an event stream sends its headers before its outcome is known.
    if (response.headersSent) {
      response.end(formatEvent({ event: 'error', data: body }));
      return;
    }
    if (body.code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
    if (body.resetsAt) {
      const wait = differenceInSeconds(body.resetsAt, this.clock.now(), { roundingMethod: 'ceil' });
      response.set('Retry-After', String(wait));
    }
    response.status(body.statusCode).json(body);
  }

  private explain(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    // The router raises these two, for an unknown path and for one that it can't decode.
    if (error instanceof NotFoundException) return ApiError.notFound('route');
    if (error instanceof HttpException) {
      return ApiError.ofFields({ path: problem('wrong_type', 'a well-formed URL path') });
    }

    this.logger.error({ error }, 'request failed');
    if (error instanceof CeilingReachedError) {
      return new ApiError('server_limit', 'Lorefinch has reached its AI limit for today.', {
        resetsAt: error.resetsAt.toISOString(),
      });
    }
    if (error instanceof ModelUnavailableError) {
      return new ApiError('model_unavailable', "The AI model didn't answer. Try again shortly.");
    }
    if (isDatabaseOutage(error)) {
      return new ApiError('unavailable', 'Lorefinch is unavailable. Try again shortly.');
    }
    return new ApiError('internal', 'Something went wrong on the server.');
  }
}
