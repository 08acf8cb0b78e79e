import { thousandths } from '../money/arithmetic';
import { isLive } from '../money/totals';
import type { ChargeLine, HistoryEntry, Job } from '../records/tables';

const QUARTER_HOUR_MS = 15 * 60_000;

/** Every visit counts. One that has not ended runs until `nowMs`. `history` is oldest first. */
export function timeOnSiteMs(
  job: Pick<Job, 'status'>,
  history: readonly HistoryEntry[],
  nowMs: number,
): number {
  let totalMs = 0;
  let arrivedMs: number | null = null;
  for (const entry of history) {
    if (entry.kind !== 'status') continue;
    const atMs = Date.parse(entry.createdAt);
    if (arrivedMs !== null) totalMs += atMs - arrivedMs;
    arrivedMs = entry.detail.to === 'onSite' ? atMs : null;
  }
  const isStillThere = arrivedMs !== null && job.status === 'onSite';
  return totalMs + (isStillThere ? Math.max(1, nowMs - (arrivedMs ?? nowMs)) : 0);
}

/** The time rounded up to a quarter of an hour, less the hours on the job's labour charges. */
export function unchargedHours(onSiteMs: number, lines: readonly ChargeLine[]): number {
  const charged = lines
    .filter((line) => isLive(line) && line.kind === 'charge' && line.category === 'labour')
    .reduce((sum, line) => sum + thousandths(line.quantity), 0);
  const worked = thousandths(Math.ceil(onSiteMs / QUARTER_HOUR_MS) / 4);
  return Math.max(0, worked - charged) / 1000;
}
