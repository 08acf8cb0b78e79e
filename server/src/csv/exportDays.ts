import { Refusal } from '@field-service/domain';
import { z } from 'zod';

/** The company's days, both included. Either end may be left open. */
export interface Days {
  from?: string | undefined;
  to?: string | undefined;
}

/** Returns whether an instant falls on one of the days. Throws if they are not a range of dates. */
export function withinDays({ from, to }: Days, timeZone: string): (instant: string) => boolean {
  for (const [name, day] of Object.entries({ from, to })) {
    if (day === undefined || z.regexes.date.test(day)) continue;
    throw new Refusal('invalid', `--${name} must be a date such as 2027-01-31.`);
  }
  if (from && to && from > to) throw new Refusal('invalid', '--from must not be after --to.');
  if (!from && !to) return () => true;
  // Sweden writes dates as ISO 8601 does.
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return (instant) => {
    const day = calendar.format(Date.parse(instant));
    return day >= (from ?? day) && day <= (to ?? day);
  };
}
