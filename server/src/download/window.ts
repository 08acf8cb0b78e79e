import { HISTORY_DAYS } from '@field-service/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const CACHED_MIDNIGHTS = 1000;

/** Which jobs a phone is to hold. Times are in ms. */
export interface Window {
  /** Everybody's jobs rather than the caller's own. */
  all: boolean;
  startsBefore: number;
  /** A job that ended before this is held only while it is unfinished. */
  endsFrom: number;
}

const midnights = new Map<string, number>();

/** Days are added to the date and not to the time, since a local day may have 23 or 25 hours. */
export function midnight(date: string, addedDays: number, timeZone: string): number {
  const key = `${date} ${addedDays} ${timeZone}`;
  let ms = midnights.get(key);
  if (ms === undefined) {
    // Each look-up builds several Intl formats, which costs more than a whole empty download.
    if (midnights.size === CACHED_MIDNIGHTS) midnights.clear();
    ms = dayjs.tz(dayjs.utc(date).add(addedDays, 'day').format('YYYY-MM-DD'), timeZone).valueOf();
    midnights.set(key, ms);
  }
  return ms;
}

export function windowOf(
  range: { from: string; days: number },
  timeZone: string,
  all: boolean,
): Window {
  return {
    all,
    startsBefore: midnight(range.from, range.days + 1, timeZone),
    endsFrom: midnight(range.from, -HISTORY_DAYS, timeZone),
  };
}

export const isSameWindow = (a: Window, b: Window): boolean =>
  a.all === b.all && a.startsBefore === b.startsBefore && a.endsFrom === b.endsFrom;
