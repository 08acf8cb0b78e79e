import { describe, expect, test } from 'vitest';
import { amount, choice, code, count, degrees, flag } from './cells';
import { endMoment, moment } from './moments';

const LONDON = { currency: 'GBP', timeZone: 'Europe/London' };

describe('cells as people write them', () => {
  test.each([
    [count, '1,200', 1200],
    [count, '1.200.000', 1_200_000],
    [count, '1\u00a0200,00', 1200],
    [count, '12.00', 12],
    [count, '−3', -3],
    [degrees, '-1,5768', -1.5768],
    [amount, '£1,249.17', 124_917],
    [flag, 'WAHR', true],
    [flag, 'No', false],
    [code, '00417', '00417'],
    [code, '="00417"', '00417'],
    [choice(['serviceJob']), 'SERVICE  job', 'serviceJob'],
  ])('are understood: %#', (read, cell, value) => {
    expect(read(cell, LONDON)).toBe(value);
  });

  test.each([
    [count, '1.000', 'could mean two numbers'],
    [count, '2.5', 'not a whole number'],
    [count, '1,200,0', 'not a whole number'],
    [amount, '1,250', 'could mean two amounts'],
    [amount, '€5', 'not in GBP'],
    [code, '5.01235E+12', 'rounded by a spreadsheet'],
    [choice(['cash', 'card']), 'gold', 'not one of cash, card'],
  ])('are refused rather than guessed: %#', (read, cell, reason) => {
    expect(() => read(cell, LONDON)).toThrow(reason);
  });
});

describe('dates and times', () => {
  test.each([
    '2027-07-14 15:30',
    '2027-07-14T15:30:00',
    '2027-07-14T14:30:00.000Z',
    '2027-07-14 16:30+02:00',
    '2027-07-14 09:30:00-05',
    '2027/7/14 15:30',
    '14/07/2027 15:30',
    '14.07.27 15:30',
    '7/14/2027 3:30 PM',
    '14-Jul-27 15:30',
    'Wednesday, July 14th, 2027 at 3:30pm',
  ])('%s is half past three in a London summer', (cell) => {
    expect(moment(cell, LONDON)).toBe('2027-07-14T14:30:00.000Z');
  });

  test('a date that reads two ways needs --dates', () => {
    expect(() => moment('03/02/2027 09:00', LONDON)).toThrow('--dates');
    expect(moment('03/02/2027 09:00', { ...LONDON, dates: 'dmy' })).toMatch('2027-02-03');
    expect(moment('03/02/2027 09:00', { ...LONDON, dates: 'mdy' })).toMatch('2027-03-02');
    expect(moment('02/02/2027 12:05 am', LONDON)).toBe('2027-02-02T00:05:00.000Z');
  });

  test('a date alone is the whole day', () => {
    expect(moment('2027-07-14', LONDON)).toBe('2027-07-13T23:00:00.000Z');
    expect(endMoment('2027-07-14', LONDON)).toBe('2027-07-14T22:59:00.000Z');
  });

  test.each(['2027-02-30 09:00', '2027-07-14 25:00', '46582.5', '09:00', '14 Foo 2027', 'soon'])(
    '%s is refused',
    (cell) => expect(() => moment(cell, LONDON)).toThrow(/is not a da/),
  );
});
