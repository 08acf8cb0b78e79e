import { useQuery } from '@tanstack/react-query';
import { engine } from '@/api/engine';

/** Those who have used this device and are not signed in. */
export function useLeftAccounts() {
  return useQuery({ queryKey: ['leftAccounts'], queryFn: () => engine.leftAccounts() }).data ?? [];
}
