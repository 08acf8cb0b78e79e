import { isFinished, type DownloadReply, type Job } from '@field-service/domain';
import dayjs from 'dayjs';
import type { Transaction } from '../db/db';
import type { DeviceState } from '../db/state';
import type { Records } from '../db/rows';
import { tell, type NoticeFacts } from './notices';
import { ownJobs } from './ownJobs';

export type Removals = Pick<
  DownloadReply,
  'removedJobIds' | 'reassignedJobIds' | 'removedJobStarts'
>;

function isTodayOrTomorrow(state: DeviceState, { scheduledStart, scheduledEnd }: Job): boolean {
  const today = dayjs(state.lastServerMs).startOf('day');
  return scheduledEnd > today.toISOString() && scheduledStart < today.add(2, 'day').toISOString();
}

/** With a short download range, tomorrow's jobs arrive at midnight without anyone adding them. */
function cameIntoRange({ heldRange, lastSyncAt }: DeviceState, job: Job): boolean {
  if (!heldRange) return lastSyncAt === null;
  return (
    job.scheduledStart >=
    dayjs(heldRange.from)
      .add(heldRange.days + 1, 'day')
      .toISOString()
  );
}

function arrivalNews(state: DeviceState, was: Job | undefined, job: Job): NoticeFacts | null {
  const startsAt = job.scheduledStart;
  if (was && job.status === 'cancelled' && was.status !== 'cancelled') {
    return { kind: 'cancelled', cancelledAt: job.statusAt };
  }
  if (isFinished(job.status)) return null;
  if (was && isFinished(was.status)) return { kind: 'reopened', startsAt };
  if (!was) {
    return isTodayOrTomorrow(state, job) && !cameIntoRange(state, job)
      ? { kind: 'added', startsAt }
      : null;
  }
  const matters =
    startsAt !== was.scheduledStart && [was, job].some((it) => isTodayOrTomorrow(state, it));
  return matters ? { kind: 'moved', startsAt, wasAt: was.scheduledStart } : null;
}

function departureNews(removals: Removals, job: Job): NoticeFacts | null {
  if (removals.reassignedJobIds?.includes(job.id)) return { kind: 'reassigned' };
  const startsAt = removals.removedJobStarts?.[job.id];
  // With its start unchanged, it is the range that has moved.
  if (startsAt === job.scheduledStart) return null;
  if (startsAt) return { kind: 'moved', startsAt, wasAt: job.scheduledStart };
  return isFinished(job.status) ? null : { kind: 'removed' };
}

async function tellOf(
  tx: Transaction,
  ids: readonly string[],
  newsOf: (job: Job) => NoticeFacts | null,
) {
  const jobs = [...(await ownJobs(tx, ids)).values()];
  await tell(
    tx,
    jobs.flatMap((job) => {
      const facts = newsOf(job);
      return facts ? { ...facts, jobId: job.id } : [];
    }),
  );
}

/** Runs `store`, and tells of the user's jobs that it added, moved or cancelled. */
export async function noticingJobs(
  tx: Transaction,
  { jobs = [] }: Records,
  store: () => Promise<void>,
): Promise<void> {
  const ids = jobs.map(({ id }) => id);
  const { state } = tx;
  const shown = await ownJobs(tx, ids);
  await store();
  await tellOf(tx, ids, (job) => arrivalNews(state, shown.get(job.id), job));
}

/** Call it before the jobs are marked as gone. */
export function noticeDepartures(tx: Transaction, removals: Removals): Promise<void> {
  return tellOf(tx, removals.removedJobIds ?? [], (job) => departureNews(removals, job));
}

export async function noticeConflicts(tx: Transaction, { history = [] }: Records): Promise<void> {
  const entries = history.filter(({ kind }) => kind === 'conflict');
  const own = await ownJobs(
    tx,
    entries.map(({ jobId }) => jobId),
  );
  await tell(
    tx,
    entries
      .filter(({ jobId }) => own.has(jobId))
      .map((entry) => ({ kind: 'conflict', id: entry.id, jobId: entry.jobId, entry })),
  );
}
