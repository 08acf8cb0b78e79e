import { oldestFirst } from '../records/order';
import type { HistoryEntry, Job, VisitTime } from '../records/tables';

export const MAX_VISIT_HOURS = 24;
/** The clock is not believed for longer than a working day: somebody forgot to tap. */
const LONGEST_LIKELY_MS = 8 * 3_600_000;

export interface Visit {
  id: string;
  userId: string;
  startedAt: string;
  /** Null while it goes on. */
  endedAt: string | null;
  /** So far, for one that goes on. */
  lengthMs: number;
  /** The record of what somebody last said of it; null while it is the clock's alone. */
  timeId: string | null;
  /** Too long to be true. No labour is offered until somebody says when it ended. */
  isDoubtful: boolean;
}

type Span = Pick<Visit, 'id' | 'userId' | 'startedAt' | 'endedAt'>;

export const lengthMs = (from: string, to: string): number => Date.parse(to) - Date.parse(from);

/** Of the records that nothing has replaced, the latest, whichever arrived first. */
export function standingTime(visitId: string, times: readonly VisitTime[]): VisitTime | undefined {
  const own = times.filter((time) => time.visitId === visitId);
  return own
    .filter(({ id }) => !own.some(({ replacesId }) => replacesId === id))
    .sort(oldestFirst)
    .pop();
}

/** From each On site to the next status. */
function clockSpans(
  job: Pick<Job, 'status' | 'assigneeId'>,
  history: readonly HistoryEntry[],
): Span[] {
  const moves = history.flatMap((entry) => (entry.kind === 'status' ? [entry] : []));
  return moves.flatMap(({ id, authorId, createdAt, detail }, index) => {
    const endedAt = moves[index + 1]?.createdAt ?? null;
    const wasOverruled = endedAt === null && job.status !== 'onSite';
    if (detail.to !== 'onSite' || wasOverruled) return [];
    return [{ id, userId: authorId ?? job.assigneeId, startedAt: createdAt, endedAt }];
  });
}

/** The clock's visits as people have corrected them, and those they added. `history` is oldest first. */
export function visitsOf(
  job: Pick<Job, 'status' | 'assigneeId'>,
  history: readonly HistoryEntry[],
  times: readonly VisitTime[],
  now: string,
): Visit[] {
  const clock = clockSpans(job, history);
  const ids = new Set([...clock.map(({ id }) => id), ...times.map(({ visitId }) => visitId)]);
  const visits = [...ids].flatMap((id) => {
    const clocked = clock.find((span) => span.id === id);
    const said = standingTime(id, times);
    const span = said ?? clocked;
    const endedAt = said?.endedAt ?? clocked?.endedAt;
    if (!span || said?.removed || endedAt === undefined) return [];
    const { userId, startedAt } = span;
    // A visit that has only just begun still counts as the first quarter of an hour.
    const ms = Math.max(1, lengthMs(startedAt, endedAt ?? now));
    const isDoubtful = !said?.endedAt && ms > LONGEST_LIKELY_MS;
    return [{ id, userId, startedAt, endedAt, lengthMs: ms, timeId: said?.id ?? null, isDoubtful }];
  });
  return visits.sort((a, b) => lengthMs(b.startedAt, a.startedAt));
}

/** Time that one person's visits share counts once, as when two people add the same visit. `visits` is oldest first. */
export function workedMs(visits: readonly Visit[]): number {
  const countedUntil = new Map<string, number>();
  let total = 0;
  for (const visit of visits) {
    const start = Date.parse(visit.startedAt);
    const from = Math.max(start, countedUntil.get(visit.userId) ?? start);
    const until = Math.max(from, start + visit.lengthMs);
    total += until - from;
    countedUntil.set(visit.userId, until);
  }
  return total;
}
