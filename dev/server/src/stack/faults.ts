import { ERROR_STATUS, type ApiErrorBody, type ErrorCode } from '@lorefinch/core';
import type { Request, RequestHandler } from 'express';
import onHeaders from 'on-headers';

export interface Fault {
  /** Tested against a line such as `POST /bots`. By default, every call to the API. */
  route?: RegExp;
  /** How many requests meet it. By default, all until `clear`. */
  times?: number;
  delayMs?: number;
  /** Answers with this error instead. */
  error?: ErrorCode;
  /** Breaks the connection before the server sees the request, or as it begins to answer. */
  drop?: 'request' | 'answer';
}

const isForWebApp = ({ path }: Request) => /^\/app(\/|$)/.test(path);

/** Makes the API slow, failing or unreachable. */
export class Faults {
  private active: Fault[] = [];

  add(fault: Fault): void {
    this.active.push({ ...fault });
  }

  clear(): void {
    this.active = [];
  }

  readonly middleware: RequestHandler = (request, response, next) => {
    const { delayMs, error, drop } = this.take(request) ?? {};
    const hangUp = () => request.socket.destroy();
    const act = () => {
      if (error) {
        const statusCode = ERROR_STATUS[error];
        const message = 'The API was told to fail.';
        response
          .status(statusCode)
          .json({ statusCode, code: error, message } satisfies ApiErrorBody);
      } else if (drop === 'request') {
        hangUp();
      } else {
        if (drop === 'answer') onHeaders(response, hangUp);
        next();
      }
    };
    if (delayMs) setTimeout(act, delayMs);
    else act();
  };

  private take(request: Request): Fault | undefined {
    if (isForWebApp(request)) return undefined;
    const line = `${request.method} ${request.path}`;
    const fault = this.active.find(
      ({ route, times }) => times !== 0 && (route?.test(line) ?? true),
    );
    if (fault?.times) fault.times -= 1;
    return fault;
  }
}
