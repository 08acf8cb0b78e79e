const FIRST_WAITS_MS = [5_000, 30_000, 120_000];
const LONGEST_WAIT_MS = 600_000;

/** The wait after this many failures in a row. It never gives up. */
export function waitAfterMs(failures: number): number {
  return FIRST_WAITS_MS[failures - 1] ?? LONGEST_WAIT_MS;
}

/** A try that lies further off than any wait was timed on a clock that has since gone back. */
export function msUntil(nextTryMs: number | null, nowMs: number): number {
  const remainingMs = (nextTryMs ?? nowMs) - nowMs;
  return remainingMs > 0 && remainingMs <= LONGEST_WAIT_MS ? remainingMs : 0;
}

/** The shortest of some waits; null when there are none. */
export function soonest(waitsMs: readonly (number | null)[]): number | null {
  return waitsMs.reduce((a, b) => (a === null || b === null ? (a ?? b) : Math.min(a, b)), null);
}
