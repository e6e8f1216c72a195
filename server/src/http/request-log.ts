import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import type { Logger } from '../runtime/logger.ts';

// The route's pattern stands in for the URL, whose path or query can hold a code or a search.
const summary = (request: Request, response: Response, timing: { responseTime: number }) => ({
  method: request.method,
  route: (request.route as { path: string } | undefined)?.path,
  status: response.statusCode,
  ms: timing.responseTime,
});

export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: summary,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      summary(request, response, timing),
  });
}
