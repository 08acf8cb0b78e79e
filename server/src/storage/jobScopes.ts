import { isFinished, type Job } from '@field-service/domain';
import type { Db } from './db';

/** The `toVersion` of a scope that still holds. */
const OPEN = Number.MAX_SAFE_INTEGER;

const scopeOf = (job: Job) => ({
  assigneeId: job.assigneeId,
  customerId: job.customerId,
  startsAt: job.scheduledStart,
  endsAt: job.scheduledEnd,
  finished: Number(isFinished(job.status)),
});

/** Keeps the past as well, so that a download can tell exactly which jobs a phone already has. */
export async function recordScopes(
  db: Db,
  companyId: string,
  version: number,
  jobs: readonly { row: Job; before: Job | null }[],
): Promise<void> {
  const moved = jobs.filter(
    ({ row, before }) =>
      !before || JSON.stringify(scopeOf(row)) !== JSON.stringify(scopeOf(before)),
  );
  if (moved.length === 0) return;
  await db.query
    .updateTable('jobScopes')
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
    'jobScopes',
    moved.map(({ row }) => ({
      companyId,
      jobId: row.id,
      fromVersion: version,
      toVersion: OPEN,
      ...scopeOf(row),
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
  const scopes = await db.query
    .selectFrom('jobScopes')
    .select(['jobId', 'assigneeId'])
    .where('companyId', '=', companyId)
    .where(db.isIn('jobId', jobIds))
    .execute();
  return new Set(
    scopes.filter(({ assigneeId }) => assigneeId === userId).map(({ jobId }) => jobId),
  );
}
