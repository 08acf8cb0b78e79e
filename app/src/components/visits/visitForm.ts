import { plainDigits, type Visit } from '@field-service/domain';
import dayjs from 'dayjs';
import { i18n } from '@/i18n';
import { dayOf } from '@/utils/dates';

/** An end that is before its start is on the next day, if that is no longer than a night's work. */
const LONGEST_NIGHT_HOURS = 8;
const TYPED_TIME = /^(\d{1,2}?)(?:[:., ]?([0-5]\d))?\s*(am|pm)?$/i;

export interface VisitForm {
  userId: string;
  day: string;
  start: string;
  end: string;
}

const typed = (instant: string) => dayjs(instant).format('HH:mm');

/** An end that is doubted is not offered, so that it cannot be accepted unread. */
export const visitForm = ({ userId, startedAt, endedAt, isDoubtful }: Visit): VisitForm => ({
  userId,
  day: dayOf(startedAt),
  start: typed(startedAt),
  end: endedAt && !isDoubtful ? typed(endedAt) : '',
});

/** Reads 9, 930, 09:30, 9.30 and 2:15pm. */
function timeOn(day: string, text: string) {
  const [, hourText, minutes = '0', half] = TYPED_TIME.exec(plainDigits(text).trim()) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (half ? 12 : 23)) return null;
  const sinceNoon = half?.toLowerCase() === 'pm' ? 12 : 0;
  return dayjs(day)
    .hour(half ? (hour % 12) + sinceNoon : hour)
    .minute(Number(minutes));
}

interface ReadVisit {
  times?: { startedAt: string; endedAt: string | null };
  startError?: string;
  endError?: string;
}

/** With `mayGoOn`, an end that is left blank is left to the clock. */
export function readVisitForm(form: VisitForm, mayGoOn: boolean): ReadVisit {
  const badTime = i18n.t('money:visits.badTime');
  const [start, end] = [timeOn(form.day, form.start), timeOn(form.day, form.end)];
  if (!start) return { startError: badTime };
  const startedAt = start.toISOString();
  if (mayGoOn && !form.end.trim()) return { times: { startedAt, endedAt: null } };
  if (!end) return { endError: badTime };
  if (end.isAfter(start)) return { times: { startedAt, endedAt: end.toISOString() } };

  const nextDay = end.add(1, 'day');
  return nextDay.diff(start, 'hour', true) <= LONGEST_NIGHT_HOURS
    ? { times: { startedAt, endedAt: nextDay.toISOString() } }
    : { endError: i18n.t('money:visits.endsTooSoon') };
}
