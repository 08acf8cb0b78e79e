import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { engine } from '@/api/engine';
import { removeHandedOver } from '@/platform/handOver';
import { watchNetwork } from '@/platform/network';

/** Those who have used this device and are not signed in. */
export function useLeftAccounts() {
  return useQuery({ queryKey: ['leftAccounts'], queryFn: () => engine.leftAccounts() }).data ?? [];
}

/** While nobody is signed in: removes the files that were shared, and ends tokens on reconnect. */
export function useFinishSignOuts(): void {
  useEffect(() => {
    removeHandedOver();
    return watchNetwork((connected) => connected && engine.finishSignOuts());
  }, []);
}
