import dayjs from 'dayjs';
import { datesAsOf, mondayOf } from './dates';

const local = (text) => dayjs(text).toISOString();
const { formatDay, formatSlot } = datesAsOf('2027-01-01');

test('a week runs from Monday to Sunday', () => {
  expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual(['2026-12-28', '2027-01-04']);
});

test('near days have names, and only other years show theirs', () => {
  const days = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03'];
  expect(days.map(formatDay)).toEqual([
    'Wed 30 Dec 2026',
    'Yesterday',
    'Today',
    'Tomorrow',
    'Sun 3 Jan',
  ]);
});

test('a slot names the day of whichever end is not on the day that it is listed under', () => {
  const slot = [local('2027-01-01 23:00'), local('2027-01-02 01:00')];
  expect(formatSlot(...slot, '2027-01-01')).toBe('23:00 – Tomorrow, 01:00');
  expect(formatSlot(...slot, '2027-01-02')).toBe('Today, 23:00 – 01:00');
  expect(formatSlot(...slot)).toBe('Today, 23:00 – Tomorrow, 01:00');
});
