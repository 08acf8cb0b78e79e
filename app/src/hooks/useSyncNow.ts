import { useState } from 'react';
import { useSession } from '@/context/SessionProvider';

/** `syncing` covers only the user's own request, so that timed syncs set no spinner going. */
export function useSyncNow() {
  const session = useSession();
  const [syncing, setSyncing] = useState(false);
  async function syncNow() {
    setSyncing(true);
    await session.syncNow();
    setSyncing(false);
  }
  return { syncNow, syncing };
}
