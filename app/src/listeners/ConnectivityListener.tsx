import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { retryFetches } from '@/api/queryClient';
import { useSession } from '@/context/SessionProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { watchNetwork } from '@/platform/network';

export function ConnectivityListener() {
  const session = useSession();
  const client = useQueryClient();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  useEffect(() => watchNetwork((connected) => session.hintNetwork(connected)), [session]);
  // A finished sync shows that the server can be reached again.
  useEffect(() => retryFetches(client), [client, lastSyncAt]);
  return null;
}
