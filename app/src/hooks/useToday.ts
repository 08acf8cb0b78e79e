import { useSyncExternalStore } from 'react';
import { today } from '@/utils/dates';

const CHECK_EVERY_MS = 30_000;

// Polled, since a timer set for midnight would miss a sleeping phone or a change of time zone.
function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export function useToday(): string {
  return useSyncExternalStore(subscribe, today);
}
