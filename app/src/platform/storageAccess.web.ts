import { useSyncExternalStore } from 'react';

import type * as Phone from './storageAccess';
import { watched } from './watched';

const LOCK_NAME = 'field-service-storage';
// After a reload the page before this one still holds the lock for a moment.
const HANDOVER_MS = 700;

const access = watched<Phone.StorageAccess>('claiming');
const evictable = watched(false);

function takeLock(): Promise<void> {
  const waiting = setTimeout(async () => {
    const { held = [], pending = [] } = await navigator.locks.query();
    // On a busy page this timer can also run before the answer to a request that was granted.
    const queued = [held, pending].every((locks) => locks.some(({ name }) => name === LOCK_NAME));
    if (queued && access.get() === 'claiming') access.set('otherTab');
  }, HANDOVER_MS);
  return new Promise<void>((resolve, reject) => {
    const holdUntilThePageCloses = () => new Promise<never>(() => resolve());
    navigator.locks.request(LOCK_NAME, holdUntilThePageCloses).catch(reject);
  }).finally(() => clearTimeout(waiting));
}

async function claim(): Promise<Phone.StorageAccess> {
  if (!window.isSecureContext) return 'insecure';
  try {
    // The database's folder. Some private windows refuse it, as does a ban on the site's data.
    await Promise.all([navigator.storage.getDirectory(), takeLock()]);
    return 'ready';
  } catch {
    return 'noStorage';
  }
}

export const storageClaimed: typeof Phone.storageClaimed = claim().then((outcome) => {
  access.set(outcome);
  if (outcome !== 'ready') return new Promise<never>(() => {});
});

export const useStorageAccess: typeof Phone.useStorageAccess = () =>
  useSyncExternalStore(access.subscribe, access.get);

export const askToKeepStorage: typeof Phone.askToKeepStorage = async () => {
  // Firefox puts the question to the user, who may never answer.
  evictable.set(!(await navigator.storage.persisted()));
  evictable.set(!(await navigator.storage.persist()));
};

export const useStorageIsEvictable: typeof Phone.useStorageIsEvictable = () =>
  useSyncExternalStore(evictable.subscribe, evictable.get);
