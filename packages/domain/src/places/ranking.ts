import type { Position, PositionsReply } from '../wire/locations';
import { metresBetween, type Place } from './distance';

/** A van can be anywhere after this long. */
export const RECENT_HOURS = 2;
const HOUR_MS = 3_600_000;

export interface RankedPosition extends Position {
  metres: number;
  isRecent: boolean;
}

/** Those seen lately come first; within each group the nearest, or with no place by name. */
export function rankPositions(seen: PositionsReply, from: Place | null): RankedPosition[] {
  const recentFromMs = Date.parse(seen.serverTime) - RECENT_HOURS * HOUR_MS;
  return seen.positions
    .map((position) => ({
      ...position,
      metres: from ? metresBetween(from, position) : 0,
      isRecent: Date.parse(position.at) >= recentFromMs,
    }))
    .sort(
      (a, b) =>
        Number(b.isRecent) - Number(a.isRecent) ||
        a.metres - b.metres ||
        a.displayName.localeCompare(b.displayName),
    );
}

/** A position that is over a day older than the newest would only mislead, and stretch the map. */
export function worthMapping<Each extends Position>(positions: readonly Each[]): Each[] {
  const newestMs = positions.reduce((newest, { at }) => Math.max(newest, Date.parse(at)), 0);
  return positions.filter(({ at }) => Date.parse(at) >= newestMs - 24 * HOUR_MS);
}
