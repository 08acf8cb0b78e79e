import { isFinished, type Job } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from './db';

/** The `toVersion` of a placement that still holds. */
const OPEN = Number.MAX_SAFE_INTEGER;

const placementOf = (job: Job) => ({
  assigneeId: job.assigneeId,
  customerId: job.customerId,
  startsAt: job.scheduledStart,
  endsAt: job.scheduledEnd,
  finished: Number(isFinished(job.status)),
});

function isSamePlacement(one: Job, other: Job): boolean {
  const others = Object.values(placementOf(other));
  return Object.values(placementOf(one)).every((value, index) => value === others[index]);
}

/** Keeps the past as well, so that a download can tell exactly which jobs a phone already has. */
export async function recordPlacements(
  db: Db,
  companyId: string,
  version: number,
  jobs: readonly { row: Job; before: Job | null }[],
): Promise<void> {
  const moved = jobs.filter(({ row, before }) => !before || !isSamePlacement(row, before));
  if (moved.length === 0) return;
  await db.query
    .updateTable('jobPlacements')
    .set({ toVersion: version })
    .where('companyId', '=', companyId)
    .where(
      db.isIn(
        'jobId',
        moved.map(({ row }) => row.id),
      ),
    )
    .where('toVersion', '=', OPEN)
    .execute();
  await db.upsert(
    'jobPlacements',
    moved.map(({ row }) => ({
      companyId,
      jobId: row.id,
      fromVersion: version,
      toVersion: OPEN,
      ...placementOf(row),
    })),
    { key: ['companyId', 'jobId', 'fromVersion'], update: () => true },
  );
}

/** Which of these jobs are or ever were assigned to the user. */
export async function everAssigned(
  db: Db,
  { companyId, userId }: { companyId: string; userId: string },
  jobIds: Iterable<string>,
): Promise<Set<string>> {
  // The order keeps SQLite on the index by job, where it would read all of the company's.
  const placements = await db.values(
    ['jobId', 'assigneeId'],
    sql`${db.rowsWith('jobPlacements', companyId, 'jobId', jobIds)} order by "jobId", "fromVersion"`,
  );
  return new Set(
    placements.filter(([, assigneeId]) => assigneeId === userId).map(([jobId]) => jobId as string),
  );
}
