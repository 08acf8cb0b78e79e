import { useSyncExternalStore } from 'react';

import type * as Phone from './appCopy';
import { watched } from './watched';

const LOOK_EVERY_MS = 30 * 60_000;

const copy = watched<Phone.AppCopy>('current');

/** A new build's worker takes over only when it holds the whole build, which then opens offline. */
async function keepCopy(workers: ServiceWorkerContainer) {
  let isKept = Boolean((await workers.getRegistration())?.active);
  workers.addEventListener('controllerchange', () => {
    copy.set(isKept ? 'outdated' : 'current');
    isKept = true;
  });

  // A browser looks for a new build only as a page loads, and this one stays open for days.
  const look = () =>
    void workers
      .register('/service-worker.js')
      .then((registration) => registration.active && registration.update())
      .catch(() => isKept || copy.set('notKept'));
  look();
  setInterval(look, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}

// Some browsers offer no service workers, in a private window above all.
if (!__DEV__) keepCopy(navigator.serviceWorker).catch(() => copy.set('notKept'));

export const useAppCopy: typeof Phone.useAppCopy = () =>
  useSyncExternalStore(copy.subscribe, copy.get);

export const openNewestCopy: typeof Phone.openNewestCopy = () => location.reload();
