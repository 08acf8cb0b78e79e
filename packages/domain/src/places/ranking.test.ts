import { expect, it } from 'vitest';
import { rankPositions, worthMapping } from './ranking';

const seen = (displayName, lat, at) => ({
  userId: displayName,
  displayName,
  lat,
  lng: 0,
  accuracyM: 5,
  at,
});

it('never ranks an old position as nearest, and leaves a very old one off the map', () => {
  const positions = [
    seen('On the spot 25 days ago', 53, '2027-01-01T12:00:00Z'),
    seen('Close this morning', 53.01, '2027-01-26T08:00:00Z'),
    seen('Far', 53.5, '2027-01-26T11:59:00Z'),
    seen('Near', 53.1, '2027-01-26T11:00:00Z'),
  ];
  const ranked = rankPositions(
    { serverTime: '2027-01-26T12:00:00Z', positions },
    { lat: 53, lng: 0 },
  );
  expect(ranked.map(({ userId, isRecent }) => [userId, isRecent])).toEqual([
    ['Near', true],
    ['Far', true],
    ['On the spot 25 days ago', false],
    ['Close this morning', false],
  ]);
  expect(worthMapping(ranked).map(({ userId }) => userId)).toEqual([
    'Near',
    'Far',
    'Close this morning',
  ]);
});
