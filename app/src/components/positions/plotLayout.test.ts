import { metresBetween } from '@field-service/domain';
import { pinSpots } from './pinSpots';
import { plotLayout } from './plotLayout';

const area = { left: 20, top: 60, width: 300, height: 400 };

test.each([
  ['a town', { lat: 53.8, lng: -1.6 }, { lat: 53.85, lng: -1.45 }],
  ['both sides of the date line', { lat: -16.8, lng: 179.9 }, { lat: -16.7, lng: -179.9 }],
])('the scale bar measures true distance, with north up, across %s', (_, southWest, northEast) => {
  const { pointOf, scale } = plotLayout([southWest, northEast], area);
  const [from, to] = [pointOf(southWest), pointOf(northEast)];
  const measuredM = (Math.hypot(to.x - from.x, to.y - from.y) / scale.dp) * scale.metres;

  expect(measuredM / metresBetween(southWest, northEast)).toBeCloseTo(1, 2);
  expect([from.x, to.x].map(Math.round)).toEqual([20, 320]);
  expect(to.y).toBeLessThan(from.y);
});

test('a lone pin sits in the middle, at street scale', () => {
  const place = { lat: 53.8, lng: -1.6 };
  const { pointOf, scale } = plotLayout([place], area);
  expect(pointOf(place)).toEqual({ x: 170, y: 260 });
  expect(scale.metres).toBe(200);
});

test('a crowd at a depot in the corner stays on the plot, and moves nobody else', () => {
  const alone = { x: 100, y: 60 };
  const crowd = Array.from({ length: 12 }, () => ({ x: 20, y: 60 }));
  const spots = pinSpots([...crowd, alone], area);
  const onPlot = spots.filter(({ x, y }) => x >= 20 && x <= 320 && y >= 60 && y <= 460);

  expect([spots[0], spots[12]]).toEqual([crowd[0], alone]);
  expect(new Set(onPlot.map(({ x, y }) => `${x} ${y}`)).size).toBe(13);
});
