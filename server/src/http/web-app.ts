import { basename, extname, resolve } from 'node:path';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const BASE_PATH = '/app/';
const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;
const ASSET_FOLDER = /^\/(_expo|assets)\//;

/** Serves the web build. Any path that names no file is one of the app's own screens. */
export function webApp(root: string): Router {
  const files: RequestHandler = expressStaticGzip(resolve(root), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) => {
        const isHashed = CONTENT_HASH.test(basename(path));
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });

  const deepLinks: RequestHandler = (request, _response, next) => {
    const { path } = request;
    if (path !== '/' && !extname(path) && !ASSET_FOLDER.test(path)) request.url = '/index.html';
    next();
  };

  return Router()
    .get('/', (_request, response) => response.redirect(BASE_PATH))
    .use(BASE_PATH, deepLinks, files);
}
