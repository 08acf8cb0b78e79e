import { z } from 'zod';
import { Refusal } from '../../errors';
import { JOB_STATUSES, type JobStatus } from '../../records/choices';
import { fields } from '../../records/fields';
import { hearStatus } from '../../status/contest';
import { deliveryGaps } from '../../status/deliveryGaps';
import { failureAttention, overtakenFailure } from '../../status/failure';
import { nextStatuses } from '../../status/moves';
import { statusConflict, statusEntry } from '../../status/statusWrites';
import { jobChange } from '../kind';
import { write } from '../rowSet';
import { notUnderstood } from '../understanding';

export const setStatus = jobChange({
  entity: 'job',
  op: 'update',
  table: 'jobs',
  isOrderFree: true,
  payload: z.object({
    // A later release may have given the job a status that this one does not know.
    from: fields.label as z.ZodType<JobStatus, JobStatus>,
    status: z.enum(JOB_STATUSES),
    reason: fields.blankableLabel.nullish(),
    serial: z.null('must be sent in a change of its own').optional(),
  }),
  entryTables: ['orderLines', 'signatures'],
  checkEntry({ job, rows, payload }) {
    if (payload.from !== job.status) return { kind: 'statusChanged', status: job.status };
    if (payload.status !== 'delivered') return null;
    const gaps = deliveryGaps(
      job,
      rows.ofJob('orderLines', job.id),
      rows.ofJob('signatures', job.id),
    );
    return gaps && { kind: 'deliveryIncomplete', gaps };
  },
  apply({ id, at, now, job, actor, occasion, payload, isEntry, onServer, wasUndisputed }) {
    const { from, status: to, reason } = payload;
    if (from !== job.status && !JOB_STATUSES.includes(from)) throw notUnderstood(from);
    if (to === 'cancelled') throw new Refusal('forbidden', 'Only the office can cancel a job.');
    if (!nextStatuses(job.type, from).includes(to)) {
      throw new Refusal('invalid', `status: this job cannot go from ${from} to ${to}`);
    }
    const move = { id, from, to, reason: reason || null };
    // A replay runs at its change's own time, after which a status can truly have been set.
    const heard = hearStatus(
      job,
      { status: to, at, by: actor.id },
      isEntry || onServer ? now : null,
    );
    const won = heard.stands;
    const clashes = job.status !== to && !(won && job.status === from) && !wasUndisputed;
    const writes = [
      ...(heard.job === job ? [] : [write('jobs', { ...heard.job, updatedAt: now })]),
      ...(to === 'failed' && !won ? overtakenFailure(heard.job, at, now) : []),
      statusEntry(move, occasion),
      ...(clashes ? [statusConflict(job, move, occasion, won)] : []),
    ];
    const attention = to === 'failed' && won ? failureAttention(heard.job, move.reason) : [];
    return clashes && !won ? { writes, conflict: true, server: job } : { writes, attention };
  },
});
