import { toInstant } from './correctedClock';
import type { Reader } from './db';

/** Holds for jobs with any part in `[from, to)`. It reads one short stretch of the start index. */
export function overlapping(db: Reader, from: string, to: string): [string, string[]] {
  const earliestStart = toInstant(Date.parse(from) - db.state.longestJobMs);
  return [
    'scheduledStart >= ? AND scheduledStart < ? AND (scheduledEnd > ? OR scheduledStart >= ?)',
    [earliestStart, to, from, from],
  ];
}
