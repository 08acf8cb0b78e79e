import { isFinished, type Job } from '@field-service/domain';
import { LIST, list, type Transaction } from '../db/db';
import { undismissedNotices, type Notice } from './notices';
import { ownJobs } from './ownJobs';

const movedSince = (notice: Notice, job: Job) => (job.statusAt ?? '') > notice.at;

/** `job` is undefined when it is not on the user's list. */
function isStillTrue(notice: Notice, job: Job | undefined): boolean {
  switch (notice.kind) {
    case 'reassigned':
    case 'removed':
      return !job;
    case 'cancelled':
      return !job || job.status === 'cancelled';
    case 'added':
    case 'reopened':
      return (
        job?.scheduledStart === notice.startsAt &&
        !isFinished(job.status) &&
        !movedSince(notice, job)
      );
    case 'moved':
      return !job || (job.scheduledStart === notice.startsAt && !isFinished(job.status));
    case 'bill':
      return job !== undefined;
    case 'conflict': {
      const facts = notice.entry?.kind === 'conflict' ? notice.entry.detail : null;
      if (!job || facts?.about !== 'status') return true;
      // Moves that the user made before they could know of it do not settle it.
      const movedUnawares = job.statusBy === job.assigneeId && !movedSince(notice, job);
      return facts.stands.status === job.status || movedUnawares;
    }
  }
}

export async function dropUntrueNotices(tx: Transaction): Promise<void> {
  const notices = await undismissedNotices(tx);
  const jobs = await ownJobs(
    tx,
    notices.map(({ jobId }) => jobId),
  );
  const untrue = notices.filter((notice) => !isStillTrue(notice, jobs.get(notice.jobId)));
  if (untrue.length === 0) return;
  await tx.run(`UPDATE notices SET dismissed = 1 WHERE id IN ${LIST}`, [
    list(untrue.map(({ id }) => id)),
  ]);
  tx.touch('notices');
}
