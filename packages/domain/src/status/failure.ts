import type { AttentionDraft } from '../changes/kind';
import { write, type Write } from '../changes/rowSet';
import type { Job } from '../records/tables';
import { isFinished } from './moves';

/** When the office gave a failed job its next slot, if it has: both came after the failure. */
export function rebookedSinceFailing({
  status,
  statusAt,
  rebookedAt,
  scheduledStart,
}: Job): string | null {
  if (status !== 'failed' || rebookedAt === null) return null;
  const isAfter = statusAt === null || (rebookedAt > statusAt && scheduledStart > statusAt);
  return isAfter ? rebookedAt : null;
}

/** Somebody has to decide what becomes of a job that failed, unless the office has already. */
export function failureAttention(job: Job, reason: string | null): AttentionDraft[] {
  const text = reason === null ? 'The job failed.' : `The job failed: ${reason}`;
  return rebookedSinceFailing(job) ? [] : [{ kind: 'job_failed', jobId: job.id, text }];
}

/** A failure that arrives after the office has reopened the job still ends its own attempt. */
export function overtakenFailure(job: Job, at: string, now: string): Write[] {
  const endsAttempt = !isFinished(job.status) && at > (job.reopenedAt ?? '');
  return endsAttempt ? [write('jobs', { ...job, reopenedAt: at, updatedAt: now })] : [];
}
