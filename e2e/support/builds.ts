import { inProject } from '@lorefinch/dev-server/env';

export const BUILDS = {
  web: inProject('app/dist/web'),
  phones: inProject('app/dist/phones'),
  server: inProject('server/dist'),
  core: inProject('core/dist'),
  /** The web app with the test store, which dev-app.setup.ts exports. */
  devApp: inProject('dev/app/dist/web'),
};
