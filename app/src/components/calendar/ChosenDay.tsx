import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { userActed } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { dayOf } from '@/utils/dates';

/** Long enough for the day's jobs to be drawn first. */
const ROUTE_DELAY_MS = 150;

export interface DayChoice {
  day: string;
  onPick: (day: string) => void;
}

const Chosen = createContext<DayChoice | null>(null);

interface Props {
  /** The route's day. Without one the Calendar follows today. */
  asked: string | undefined;
  onAsk: (day: string | undefined) => void;
  children: ReactNode;
}

/** The route follows a moment after a pick, because changing it draws every navigator again. */
export function ChosenDayProvider({ asked, onAsk, children }: Props) {
  const { today } = useDates();
  const [state, setState] = useState({ asked, picked: asked });
  if (state.asked !== asked) setState({ asked, picked: asked });
  const { picked } = state;
  const tellRoute = useDebouncedCallback(onAsk, ROUTE_DELAY_MS);
  // The next tap may leave the Calendar, and Back must then find this day in its address.
  useEffect(() => userActed.listen(tellRoute.flush), [tellRoute]);

  function onPick(day: string) {
    const next = day === today ? undefined : day;
    setState((now) => ({ ...now, picked: next }));
    tellRoute(next);
  }
  // An address can hold a day that does not exist.
  const day = picked && dayOf(picked) === picked ? picked : today;
  return <Chosen value={{ day, onPick }}>{children}</Chosen>;
}

export function useChosenDay(): DayChoice {
  const choice = useContext(Chosen);
  if (!choice) throw new Error('useChosenDay needs a ChosenDayProvider above it');
  return choice;
}
