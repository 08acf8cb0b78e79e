import { write, type Write } from '../changes/rowSet';
import { entryIds, historyEntry, type Occasion } from '../history/entries';
import { derivedId } from '../ids';
import type { JobStatus } from '../records/choices';
import type { StatusSide } from '../records/historyFacts';
import type { Job } from '../records/tables';
import { hearStatus } from './contest';

export interface StatusMove {
  /** The id that its history entries follow from. */
  id: string;
  from: JobStatus;
  to: JobStatus;
  reason: string | null;
}

export function statusEntry({ id, from, to, reason }: StatusMove, occasion: Occasion): Write {
  const facts = { kind: 'status', detail: { from, to, reason } } as const;
  return write('history', historyEntry(entryIds.ofChange(id), occasion.jobId, occasion, facts));
}

/** Says what each side set, and whether the move or the job's earlier status stands. */
export function statusConflict(
  job: Job,
  move: StatusMove,
  occasion: Occasion,
  won: boolean,
): Write {
  const earlier: StatusSide = { status: job.status, userId: job.statusBy };
  const moved: StatusSide = { status: move.to, userId: occasion.authorId };
  const [stands, overruled] = won ? [moved, earlier] : [earlier, moved];
  const facts = { kind: 'conflict', detail: { about: 'status', stands, overruled } } as const;
  return write('history', historyEntry(entryIds.ofConflict(move.id), job.id, occasion, facts));
}

/** The office may set any status, but its time is weighed, so yesterday's file never undoes today's work. */
export function setStatusFromOffice(
  job: Job,
  { status, at }: { status: JobStatus; at: string },
  { currency, now }: { currency: string; now: string },
): Write[] {
  // Echoing the field's status back leaves it the field's, so a later reversal is still told.
  const isEcho = status === job.status;
  const heard = hearStatus(job, { status, at, by: isEcho ? job.statusBy : null }, now);
  if (heard.job === job) return [];
  const updated = write('jobs', heard.job);
  if (isEcho || !heard.stands) return [updated];

  const occasion = { jobId: job.id, authorId: null, at, currency };
  const move = { id: derivedId(job.id, status, at), from: job.status, to: status, reason: null };
  const writes = [updated, statusEntry(move, occasion)];
  const isDone = job.status === 'completed' || job.status === 'delivered';
  const undoesFieldWork = job.statusBy !== null && (isDone || at < (job.statusAt ?? ''));
  return undoesFieldWork ? [...writes, statusConflict(job, move, occasion, true)] : writes;
}
