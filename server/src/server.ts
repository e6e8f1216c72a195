import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { secondsInDay } from 'date-fns/constants';
import type { RequestHandler } from 'express';
import { AppModule } from './app.module.ts';
import { openDatabase } from './database/data-source.ts';
import { noStore, securityHeaders } from './http/headers.ts';
import { jsonBody } from './http/json-body.ts';
import { serveOpenApi } from './http/openapi.ts';
import { requestLog } from './http/request-log.ts';
import { dropStalledClients } from './http/stalled-clients.ts';
import { webApp } from './http/web-app.ts';
import { RuntimeModule, type ServerParts } from './runtime.module.ts';
import { PendingWork } from './runtime/pending-work.ts';
import { SettingsError } from './runtime/settings.ts';

const SHUTDOWN_GRACE_MS = 120_000;
// Longer than a proxy's usual minute, so that it never reuses a connection as we close it.
const KEEP_ALIVE_MS = 65_000;

const NEST_OPTIONS: Readonly<NestApplicationOptions> = {
  logger: false,
  abortOnError: false,
  bodyParser: false,
};

export interface ServerOptions extends ServerParts {
  /** Runs in front of every route, once the CORS headers are set. */
  middleware?: RequestHandler;
  /** The folder of the web build, to be served at /app/. */
  webRoot?: string;
}

export interface RunningServer {
  port: number;
  /** Stops listening, lets running replies finish, and then lets go of the database. */
  close: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = options;
  const database = await openDatabase(settings.database, logger);
  const work = new PendingWork(logger);
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [RuntimeModule.of(options, database, work)] },
    NEST_OPTIONS,
  );
  configureHttp(app, options, work);
  const httpServer = app.getHttpServer();

  async function close() {
    const closed = app.close();
    await Promise.race([work.finish(), delay(SHUTDOWN_GRACE_MS, undefined, { ref: false })]);
    // A reply that outlasts the grace ends as if stopped, so its text is still stored.
    httpServer.closeAllConnections();
    await Promise.all([closed, work.finish()]);
    await database.destroy();
  }

  try {
    await (settings.host ? app.listen(settings.port, settings.host) : app.listen(settings.port));
  } catch (error) {
    await close();
    throw SettingsError.unusable('PORT or HOST', error);
  }
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'listening');
  return { port, close };
}

function configureHttp(app: NestExpressApplication, options: ServerOptions, work: PendingWork) {
  const trackRequest: RequestHandler = (_request, response, next) => {
    void work.track(new Promise((resolve) => response.once('close', resolve)));
    next();
  };
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.disable('etag');
  app.use(trackRequest, requestLog(options.logger), securityHeaders);
  app.use(dropStalledClients(options.settings.clientTimeoutMs));
  // Any origin may call: a bearer token, unlike a cookie, is never sent on a page's behalf.
  app.enableCors({ maxAge: secondsInDay });
  if (options.middleware) app.use(options.middleware);
  app.use(compression());
  if (options.webRoot) app.use(webApp(options.webRoot));
  app.use(noStore, jsonBody);
  serveOpenApi(app);
}
