import { JOB_STATUSES, type JobStatus, type JobType } from '../records/choices';

type Moves = Partial<Record<JobStatus, readonly JobStatus[]>>;

const TRAVEL: Moves = { scheduled: ['enRoute'], enRoute: ['onSite'], awaitingParts: ['onSite'] };
const SERVICE: Moves = { ...TRAVEL, onSite: ['completed', 'awaitingParts', 'failed'] };
const DELIVERY: Moves = { ...TRAVEL, onSite: ['delivered', 'failed'] };

/** Where the field may take a job next, the usual move first. */
export function nextStatuses(type: JobType, from: JobStatus): readonly JobStatus[] {
  // A job with a later release's status can still be worked on.
  if (!JOB_STATUSES.includes(from)) return ['enRoute', 'onSite'];
  return (type === 'delivery' ? DELIVERY : SERVICE)[from] ?? [];
}

const FINISHED_STATUSES: readonly JobStatus[] = ['completed', 'delivered', 'failed', 'cancelled'];

export function isFinished(status: JobStatus): boolean {
  return FINISHED_STATUSES.includes(status);
}

/** The usual moves from here to the job's end, in order; none when it is finished. */
export function movesToFinish(
  type: JobType,
  from: JobStatus,
): { from: JobStatus; status: JobStatus }[] {
  const [status] = nextStatuses(type, from);
  return status ? [{ from, status }, ...movesToFinish(type, status)] : [];
}
