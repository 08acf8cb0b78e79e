import { formatMoney } from '../../money/currency';
import { rebookedSinceFailing } from '../../status/failure';
import { isFinished } from '../../status/moves';
import { setStatusFromOffice } from '../../status/statusWrites';
import { write } from '../rowSet';
import type { JobRule } from '../rule';

/**
 * A failed job that is given a later slot is scheduled again. A driver with no signal may ring in,
 * so the slot can reach the server before the failure does.
 */
export const rebooking: JobRule = {
  watches: ['jobs'],
  follow({ job, before, company: { currency }, now }) {
    const earlier = before.get('jobs', job.id) ?? job;
    const hasMoved = earlier.scheduledStart !== job.scheduledStart;
    const booked = hasMoved ? { ...job, rebookedAt: now } : job;
    const at = rebookedSinceFailing(booked);
    if (at === null) return { writes: hasMoved ? [write('jobs', booked)] : [] };
    const writes = setStatusFromOffice(
      { ...booked, reopenedAt: at },
      { status: 'scheduled', at },
      { currency, now },
    );
    return { writes, settled: ['job_failed'] };
  },
};

/** Reopening a failed job starts a new attempt, which needs its own signature and serials. */
export const reopening: JobRule = {
  watches: ['jobs'],
  follow({ job, before }) {
    if (before.get('jobs', job.id)?.status !== 'failed' || job.status === 'failed') return {};
    return {
      writes: isFinished(job.status) ? [] : [write('jobs', { ...job, reopenedAt: job.statusAt })],
      settled: ['job_failed'],
    };
  },
};

/** Money or a signature on a failed job suggests that it went ahead after all. */
export const workAfterFailure: JobRule = {
  watches: ['payments', 'signatures'],
  follow({ job, rows, before, occasion }) {
    if (job.status !== 'failed' || occasion.authorId === null) return {};
    const payments = rows
      .ofJob('payments', job.id)
      .filter(({ amount, voidedAt }) => amount > 0 && voidedAt === null)
      .map(({ id, amount, takenAt }) => ({
        what: `A payment of ${formatMoney(amount, occasion.currency)}`,
        at: takenAt,
        isNew: !before.get('payments', id),
      }));
    const signatures = rows.ofJob('signatures', job.id).map(({ id, signerName, signedAt }) => ({
      what: `A signature from ${signerName}`,
      at: signedAt,
      isNew: !before.get('signatures', id),
    }));
    // A job has one open item of a kind, so it tells of all that has followed the failure.
    const work = [...payments, ...signatures].filter(
      ({ at, isNew }) => isNew || at > (job.statusAt ?? ''),
    );
    if (!work.some(({ isNew }) => isNew)) return {};
    const taken = work.map(({ what }) => `${what} was taken.`).join(' ');
    const text = `${taken} This job is marked as failed.`;
    return { attention: [{ kind: 'work_after_failure', jobId: job.id, text }] };
  },
};
