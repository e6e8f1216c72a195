import { createParamDecorator } from '@nestjs/common';
import type { Response } from 'express';

/** An AbortSignal that fires when the client goes away before its answer is complete. */
export const Disconnect = createParamDecorator((_data: unknown, context) => {
  const response = context.switchToHttp().getResponse<Response>();
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
});
