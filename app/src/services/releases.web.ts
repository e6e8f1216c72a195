import { Workbox } from 'workbox-window';
import type { Releases } from './releases';

const WORKER_URL = '/app/service-worker.js';

const watch: Releases['watch'] = async (onReady) => {
  const workbox = new Workbox(WORKER_URL);
  let hasNewRelease = false;

  // While the new worker waits, the old one goes on serving this page the files of its release.
  workbox.addEventListener('waiting', () => {
    hasNewRelease = true;
    onReady({ open: () => workbox.messageSkipWaiting() });
  });
  // Only the tab in use can accept a release, so any other that reloads here has nothing to lose.
  workbox.addEventListener('controlling', () => {
    if (hasNewRelease) window.location.reload();
  });

  // Registering again also makes up for a first download that a lost connection cut short.
  const lookForRelease = () => {
    if (document.hidden) return;
    navigator.serviceWorker
      .register(WORKER_URL)
      .then((registration) => registration.update())
      .catch(() => undefined);
  };
  document.addEventListener('visibilitychange', lookForRelease);
  window.addEventListener('online', lookForRelease);
  await workbox.register();
};

export const releases: Releases | undefined =
  'serviceWorker' in navigator
    ? { isKept: navigator.serviceWorker.controller !== null, watch }
    : undefined;
