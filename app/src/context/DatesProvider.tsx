import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { datesAsOf, dayOf } from '@/utils/dates';

const CHECK_EVERY_MS = 30_000;

const Dates = createContext<ReturnType<typeof datesAsOf> | null>(null);

// Polled, since a timer set for midnight would miss a sleeping phone or a change of time zone.
function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

const currentDay = () => dayOf(Date.now());

export function DatesProvider({ children }: { children: ReactNode }) {
  const today = useSyncExternalStore(subscribe, currentDay);
  return <Dates value={datesAsOf(today)}>{children}</Dates>;
}

/** Today, and wordings such as "Yesterday". Whatever uses them is drawn again when the day turns. */
export function useDates() {
  const dates = useContext(Dates);
  if (!dates) throw new Error('useDates needs a DatesProvider above it');
  return dates;
}
