import { metresBetween } from '@field-service/domain';
import { plotLayout, spreadOut } from './plotLayout';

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

test('people at one depot stand side by side, and nobody else is moved', () => {
  const depot = { x: 100, y: 100 };
  const spread = spreadOut([depot, depot, depot, { x: 100, y: 200 }]);
  expect(spread.map(({ x }) => x)).toEqual([100, 148, 52, 100]);
});
