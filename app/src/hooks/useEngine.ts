import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { engine, startEngine } from '@/api/engine';
import { causeOf } from '@/utils/causeOf';

/** Starts the engine, and follows who is signed in. */
export function useEngine() {
  const { status, error, refetch } = useQuery({
    queryKey: ['engine'],
    queryFn: () => startEngine().then(() => true),
    staleTime: Infinity,
  });
  const session = useSyncExternalStore(engine.onSession, engine.getSession);
  return { status, session, cause: causeOf(error), restart: refetch };
}
