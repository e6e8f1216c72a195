import type { RequestHandler } from 'express';

/** Hangs up on a client that has stopped reading or sending. One that waits for us may stay. */
export const dropStalledClients =
  (timeoutMs: number): RequestHandler =>
  (request, response, next) => {
    response.setTimeout(timeoutMs, () => {
      const stoppedReading = response.writableLength > 0;
      const stoppedSending = request.readableFlowing === true && !request.complete;
      if (stoppedReading || stoppedSending) response.destroy();
      else response.setTimeout(timeoutMs);
    });
    next();
  };
