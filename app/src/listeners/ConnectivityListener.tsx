import { useEffect } from 'react';
import { useSession } from '@/context/SessionProvider';
import { watchNetwork } from '@/platform/network';

export function ConnectivityListener() {
  const session = useSession();
  useEffect(() => watchNetwork((connected) => session.hintNetwork(connected)), [session]);
  return null;
}
