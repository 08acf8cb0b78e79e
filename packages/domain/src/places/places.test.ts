import { expect, test } from 'vitest';
import { metresBetween, placeOf } from './distance';
import { isPingDue } from './pingRule';

test("distance matches Rosetta Code's haversine example", () => {
  const metres = metresBetween({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 });
  expect(metres / 1000).toBeCloseTo(2886.444, 3);
});

test('distance takes the short way across the date line', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test('a missing coordinate is no place, and zero is one', () => {
  expect(placeOf({ lat: 51.5, lng: null })).toBeNull();
  expect(placeOf({ lat: 51.5, lng: 0 })).toEqual({ lat: 51.5, lng: 0 });
});

const after = (seconds, metresNorth, accuracyM = 10) => ({
  lat: 53 + metresNorth / 111_195,
  lng: -1,
  accuracyM,
  time: 1e12 + seconds * 1000,
});

test.each([
  ['still, just inside the interval', after(119, 0), false],
  ['still, at the interval', after(120, 0), true],
  ['99 m on', after(10, 99), false],
  ['101 m on', after(10, 101), true],
  ['a vague fix 300 m off', after(10, 300, 800), false],
  ['the clock set back an hour', after(-3600, 0), true],
])('a ping every two minutes or 100 m: %s', (_, fix, due) => {
  expect(isPingDue(after(0, 0), fix, 2)).toBe(due);
});
