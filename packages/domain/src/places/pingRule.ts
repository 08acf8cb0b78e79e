import { metresBetween, type Place } from './distance';

export const PING_MINUTES = { least: 1, usual: 2, most: 15 };
const PING_MOVE_M = 100;

interface Sighting extends Place {
  accuracyM: number;
  /** In ms since 1970. */
  time: number;
}

/** A ping is due when the interval has passed or the phone has moved 100 m, whichever is first. */
export function isPingDue(last: Sighting | null, next: Sighting, intervalMinutes: number): boolean {
  if (!last) return true;
  // Either way, so that a clock that was set back does not silence the phone until it catches up.
  if (Math.abs(next.time - last.time) >= intervalMinutes * 60_000) return true;
  // Indoors a still phone's fixes jump about; a jump within a fix's own error is no move.
  return metresBetween(last, next) >= Math.max(PING_MOVE_M, next.accuracyM);
}
