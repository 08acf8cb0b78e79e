export interface Place {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** In a straight line over the globe, not by road. */
export function metresBetween(a: Place, b: Place): number {
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  // Rounding can take the sum just past 1 for opposite points.
  const sum = Math.min(1, haversine(b.lat - a.lat) + across);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(sum));
}

/** Null for a customer with no coordinates, who is never taken to be at 0, 0. */
export function placeOf({ lat, lng }: { lat: number | null; lng: number | null }): Place | null {
  return lat === null || lng === null ? null : { lat, lng };
}
