import dayjs from 'dayjs';
import { wordsOf } from '@/i18n';

const t = wordsOf('common');

// A "day" is YYYY-MM-DD in the device's time zone. An "instant" is ISO 8601, or ms since 1970.
type Instant = string | number;

export const dayOf = (instant: Instant): string => dayjs(instant).format('YYYY-MM-DD');

/** By the calendar, so a 23-hour or 25-hour day counts as one. */
export const addDays = (day: string, count: number): string =>
  dayjs(day).add(count, 'day').format('YYYY-MM-DD');

export const daysFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const mondayOf = (day: string): string => addDays(day, -((dayjs(day).day() + 6) % 7));

export const startOfDay = (day: string): string => dayjs(day).toISOString();

export const formatTime = (instant: Instant): string => dayjs(instant).format(t('date.timeFormat'));

/** The wordings that depend on which day it is now. Screens get them from `useDates`. */
export function datesAsOf(today: string) {
  const names = {
    [addDays(today, -1)]: t('date.yesterday'),
    [today]: t('date.today'),
    [addDays(today, 1)]: t('date.tomorrow'),
  };

  /** "Wed 6 Jan", with the year when it is not this one. */
  function formatDate(day: string): string {
    const date = dayjs(day);
    const thisYear = date.year() === dayjs(today).year();
    return date.format(t(thisYear ? 'date.dayFormat' : 'date.dayWithYearFormat'));
  }

  /** "Today", "Yesterday", "Tomorrow", or the date. */
  const formatDay = (day: string): string => names[day] ?? formatDate(day);

  /** "Today, 09:30". */
  const formatMoment = (instant: Instant): string =>
    t('date.moment', { day: formatDay(dayOf(instant)), time: formatTime(instant) });

  /** The time alone if it is on `day`, and otherwise with its own day. */
  const formatWhen = (instant: Instant, day = today): string =>
    dayOf(instant) === day ? formatTime(instant) : formatMoment(instant);

  /** "09:00 – 11:00" as seen on `day`. Without one, the slot starts with its own day. */
  const formatSlot = (start: string, end: string, day?: string): string =>
    t('date.range', {
      from: day ? formatWhen(start, day) : formatMoment(start),
      to: formatWhen(end, day ?? dayOf(start)),
    });

  return { today, formatDate, formatDay, formatMoment, formatWhen, formatSlot };
}
