import dayjs from 'dayjs';
import { midnight } from '../download/window';

export const localTime = (instant: string, timeZone: string) => dayjs(instant).tz(timeZone);

/** The start of the company's day that an instant is in, or of one some days from it. */
export function dayStart(instant: string, addedDays: number, timeZone: string): string {
  const date = localTime(instant, timeZone).format('YYYY-MM-DD');
  return new Date(midnight(date, addedDays, timeZone)).toISOString();
}
