import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const MADE_IN_THE_PAGE = ['data:', 'blob:'];

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    // The defaults allow styles and fonts from anywhere, and upgrade requests to https, which
    // breaks a server on a plain LAN address.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // expo-sqlite runs WebAssembly in a worker.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, ...MADE_IN_THE_PAGE],
      fontSrc: [SELF, ...MADE_IN_THE_PAGE],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  // Browsers report these two as errors over plain http.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

/** Keeps a user's records out of the browser's cache, which outlives a sign-out. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
