import type { Area } from './plotLayout';

/** A pin with its caption. */
const PIN = { width: 64, height: 62 };
const SEARCH_STEP_DP = 12;

interface Point {
  x: number;
  y: number;
}

const overlap = (a: Point, b: Point) =>
  Math.abs(a.x - b.x) < PIN.width && Math.abs(a.y - b.y) < PIN.height;

function lattice({ left, top, width, height }: Area): Point[] {
  const steps = (from: number, length: number) =>
    Array.from({ length: length / SEARCH_STEP_DP + 1 }, (_, step) => from + step * SEARCH_STEP_DP);
  return steps(left, width).flatMap((x) => steps(top, height).map((y) => ({ x, y })));
}

/**
 * Where to draw each point's pin: on the point itself, or else on the nearest free spot within the
 * area. Undefined when there is no room left. Earlier points choose first.
 */
export function pinSpots(points: readonly Point[], area: Area): (Point | undefined)[] {
  const inPlace: Point[] = [];
  for (const point of points)
    if (!inPlace.some((other) => overlap(point, other))) inPlace.push(point);
  let free = lattice(area).filter((spot) => !inPlace.some((other) => overlap(spot, other)));
  return points.map((point) => {
    if (inPlace.includes(point)) return point;
    const distance = ({ x, y }: Point) => Math.hypot(x - point.x, y - point.y);
    const [nearest] = free.sort((a, b) => distance(a) - distance(b));
    if (nearest) free = free.filter((spot) => !overlap(spot, nearest));
    return nearest;
  });
}
