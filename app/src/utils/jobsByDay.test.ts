import dayjs from 'dayjs';
import { daysFrom } from './dates';
import { jobsByDay } from './jobsByDay';

const local = (text) => dayjs(text).toISOString();
const listing = (number, start, end) => ({
  job: { number, scheduledStart: local(start), scheduledEnd: local(end) },
});

test('a job is on every local day that it touches, and midnight belongs to the day it starts', () => {
  const listings = [
    listing('overnight', '2027-03-27 23:30', '2027-03-28 00:30'),
    listing('until midnight', '2027-03-28 23:00', '2027-03-29 00:00'),
    listing('no length', '2027-03-29 00:00', '2027-03-29 00:00'),
  ];
  const numbers = jobsByDay(listings, daysFrom('2027-03-27', 4)).map(({ day, listings: found }) => [
    day,
    found.map(({ job }) => job.number),
  ]);
  expect(numbers).toEqual([
    ['2027-03-27', ['overnight']],
    ['2027-03-28', ['overnight', 'until midnight']],
    ['2027-03-29', ['no length']],
    ['2027-03-30', []],
  ]);
});
