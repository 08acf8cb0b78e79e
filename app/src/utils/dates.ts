import dayjs from 'dayjs';
import { i18n } from '@/i18n';

// A "day" is YYYY-MM-DD in the device's time zone. An "instant" is ISO 8601, or ms since 1970.
type Instant = string | number;

export const dayOf = (instant: Instant): string => dayjs(instant).format('YYYY-MM-DD');

export const today = (): string => dayOf(Date.now());

/** By the calendar, so a 23-hour or 25-hour day counts as one. */
export const addDays = (day: string, count: number): string =>
  dayjs(day).add(count, 'day').format('YYYY-MM-DD');

export const daysFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const mondayOf = (day: string): string => addDays(day, -((dayjs(day).day() + 6) % 7));

export const startOfDay = (day: string): string => dayjs(day).toISOString();

export const formatTime = (instant: Instant): string =>
  dayjs(instant).format(i18n.t('date.timeFormat'));

/** "Wed 6 Jan", with the year when it is not this one. */
export function formatDate(day: string): string {
  const date = dayjs(day);
  const thisYear = date.year() === dayjs().year();
  return date.format(i18n.t(thisYear ? 'date.dayFormat' : 'date.dayWithYearFormat'));
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(day: string): string {
  const now = today();
  if (day === now) return i18n.t('date.today');
  if (day === addDays(now, -1)) return i18n.t('date.yesterday');
  if (day === addDays(now, 1)) return i18n.t('date.tomorrow');
  return formatDate(day);
}

/** "Today, 09:30". */
export const formatMoment = (instant: Instant): string =>
  i18n.t('date.moment', { day: formatDay(dayOf(instant)), time: formatTime(instant) });

/** The time alone if it is on `day`, and otherwise with its own day. */
export const formatTimeFrom = (day: string, instant: Instant): string =>
  dayOf(instant) === day ? formatTime(instant) : formatMoment(instant);

/** "09:00 – 11:00" as seen on `day`. Without one, the slot starts with its own day. */
export function formatSlot(start: string, end: string, day?: string): string {
  return i18n.t('date.range', {
    from: day ? formatTimeFrom(day, start) : formatMoment(start),
    to: formatTimeFrom(day ?? dayOf(start), end),
  });
}
