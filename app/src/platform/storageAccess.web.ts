import { useSyncExternalStore } from 'react';

import type * as Phone from './storageAccess';

const LOCK_NAME = 'field-service-storage';
// After a reload the page before this one still holds the lock for a moment.
const HANDOVER_MS = 700;

let access: Phone.StorageAccess = window.isSecureContext ? 'claiming' : 'insecure';
const listeners = new Set<() => void>();

function announce(next: Phone.StorageAccess) {
  access = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const storageClaimed: typeof Phone.storageClaimed = new Promise((resolve) => {
  if (access === 'insecure') return;
  const waiting = setTimeout(async () => {
    const { held = [], pending = [] } = await navigator.locks.query();
    // On a busy page this timer can also run before the answer to a request that was granted.
    const queued = [held, pending].every((locks) => locks.some(({ name }) => name === LOCK_NAME));
    if (queued && access === 'claiming') announce('otherTab');
  }, HANDOVER_MS);
  void navigator.locks.request(LOCK_NAME, () => {
    clearTimeout(waiting);
    announce('ready');
    resolve();
    // Held until the page closes.
    return new Promise<never>(() => {});
  });
});

export const useStorageAccess: typeof Phone.useStorageAccess = () =>
  useSyncExternalStore(subscribe, () => access);
