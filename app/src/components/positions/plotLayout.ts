import { metresBetween, type Place } from '@field-service/domain';

const METRES_PER_DEGREE = metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const LEAST_SPAN_M = 1000;
const LONGEST_SCALE_DP = 100;

export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Fits places into an area with north up, and a metre equally long in both directions. */
export function plotLayout(places: readonly Place[], area: Area) {
  const origin = places[0] ?? { lat: 0, lng: 0 };
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  // The short way round, for a fleet on both sides of the date line.
  const east = ({ lng }: Place) =>
    (((lng - origin.lng + 540) % 360) - 180) * squeeze * METRES_PER_DEGREE;
  const south = ({ lat }: Place) => (origin.lat - lat) * METRES_PER_DEGREE;
  const extent = (metres: number[]) => {
    const [least, most] = [Math.min(0, ...metres), Math.max(0, ...metres)];
    return { middle: (least + most) / 2, span: Math.max(most - least, LEAST_SPAN_M) };
  };
  const across = extent(places.map(east));
  const down = extent(places.map(south));
  const dpPerMetre = Math.min(
    Math.max(area.width, 1) / across.span,
    Math.max(area.height, 1) / down.span,
  );

  const longestM = LONGEST_SCALE_DP / dpPerMetre;
  const power = 10 ** Math.floor(Math.log10(longestM));
  const scaleM = power * ([5, 2].find((step) => step * power <= longestM) ?? 1);

  return {
    scale: { metres: scaleM, dp: scaleM * dpPerMetre },
    pointOf: (place: Place) => ({
      x: area.left + area.width / 2 + (east(place) - across.middle) * dpPerMetre,
      y: area.top + area.height / 2 + (south(place) - down.middle) * dpPerMetre,
    }),
  };
}
