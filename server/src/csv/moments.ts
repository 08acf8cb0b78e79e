import { plainDigits } from '@field-service/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { CellReader, Conventions } from './cells';
import { CellProblem } from './fileProblems';

dayjs.extend(utc);
dayjs.extend(timezone);

const MAX_CHARS = 60;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
/** Hour, minute, second, fraction, am or pm, and zone. An hour alone must have its am or pm. */
const TIME =
  /(\d\d?)(?:[:.h](\d\d)(?::(\d\d)([.,]\d+)?)?|(?=\s*[ap]\.?m))\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?/;
const DATE_AND_TIME = new RegExp(`^(.+?)(?:(?:t|,?\\s+(?:at\\s+)?)${TIME.source})?$`);
export const TIME_ALONE = new RegExp(`^${TIME.source}$`, 'i');
const DATE = /^(\d+|[a-z]+)(?:st|nd|rd|th)?[-/.\s]+(\d+|[a-z]+)(?:st|nd|rd|th)?[-/.,\s]+(\d+)$/;

const unreadable = () => new CellProblem('is not a date and time, such as 2027-01-31 09:00');
const twoDigits = (value: number | string) => String(value).padStart(2, '0');
const monthOf = (part: string) => MONTHS.indexOf(part.slice(0, 3)) + 1 || Number(part);

function isDayFirst(first: string, second: string, dates: Conventions['dates']): boolean {
  if (/\D/.test(first + second)) return /\D/.test(second);
  if (dates) return dates === 'dmy';
  const [a, b] = [Number(first), Number(second)];
  if (a > 12 || b > 12 || a === b) return b <= 12;
  throw new CellProblem('could be day first or month first. Add --dates dmy or --dates mdy');
}

/** As YYYY-MM-DD. */
function readDay(written: string, dates: Conventions['dates']): string {
  const [, first = '', second = '', third = ''] = DATE.exec(written.replace(WEEKDAY, '')) ?? [];
  let [year, month, day] = [first, second, third];
  if (!/^\d{4}$/.test(first)) {
    if (!/^(\d\d){1,2}$/.test(third)) throw unreadable();
    year = third.padStart(4, '20');
    [day, month] = isDayFirst(first, second, dates) ? [first, second] : [second, first];
  }
  const iso = `${year}-${twoDigits(monthOf(month))}-${twoDigits(day)}`;
  if (dayjs.utc(iso).format('YYYY-MM-DD') === iso) return iso;
  throw new CellProblem(`is not a day in the calendar${dates ? ` when read as ${dates}` : ''}`);
}

const instants = new Map<string, string>();

/** Remembers its answers: a look-up in a zone is slow, and a file repeats a few slots many times. */
function instantIn(timeZone: string, local: string): string {
  const key = `${timeZone} ${local}`;
  const instant = instants.get(key) ?? dayjs.tz(local, timeZone).toISOString();
  instants.set(key, instant);
  return instant;
}

function readMoment(cell: string, conventions: Conventions, timeIfNone: string): string {
  const parts =
    cell.length > MAX_CHARS ? null : DATE_AND_TIME.exec(plainDigits(cell).toLowerCase());
  const [, date = '', hour, minute = '00', second = '00', fraction = '', half, zone] = parts ?? [];
  const day = readDay(date, conventions.dates);
  if (hour === undefined) return instantIn(conventions.timeZone, `${day} ${timeIfNone}`);

  if (+hour > (half ? 12 : 23) || +minute > 59 || +second > 59) throw unreadable();
  const hours = half ? (+hour % 12) + (half === 'p' ? 12 : 0) : +hour;
  const ms = fraction.slice(1, 4).padEnd(3, '0');
  const local = `${day}T${twoDigits(hours)}:${minute}:${second}.${ms}`;
  if (!zone) return instantIn(conventions.timeZone, local);

  const offset = /\d/.test(zone) ? zone.replace(':', '').padEnd(5, '0') : 'Z';
  const moment = new Date(local + offset);
  if (Number.isNaN(moment.getTime())) throw unreadable();
  return moment.toISOString();
}

/** A time without a zone is the company's, and a date without a time means the day's start. */
export const moment: CellReader<string> = (cell, conventions) =>
  readMoment(cell, conventions, '00:00');

/** As `moment`, but a date without a time means the day's end. */
export const endMoment: CellReader<string> = (cell, conventions) =>
  readMoment(cell, conventions, '23:59');

/** Puts a start or an end that has no date of its own on its row's `date`. */
export function onDate(field: string, cell: string, date: string | undefined): string {
  if (!date || (field !== 'scheduledStart' && field !== 'scheduledEnd')) return cell;
  const lacksDate = cell === '' || TIME_ALONE.test(plainDigits(cell));
  // Spreadsheets may write a date as its midnight.
  return lacksDate ? `${date.replace(/[ T]0?0:00(:00)?$/, '')} ${cell}`.trim() : cell;
}
