import type { SyncStatus } from '@field-service/sync';
import { useSyncExternalStore } from 'react';
import { useSession } from '@/context/SessionProvider';

/** Renders again only when the selected value changes, so `select` must not build an object. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  const session = useSession();
  return useSyncExternalStore(session.onStatus, () => select(session.getStatus()));
}

/** False until the first download has ended, so that what is missing may still be on its way. */
export const useHasDownloaded = () => useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null);
