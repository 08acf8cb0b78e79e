import type { Job } from '@field-service/domain';
import { LIST, list, type Reader } from '../db/db';
import { selectRows } from '../db/rows';

/** Those of some jobs that the phone shows on the user's own list. */
export async function ownJobs(db: Reader, jobIds: readonly string[]): Promise<Map<string, Job>> {
  if (jobIds.length === 0) return new Map();
  const jobs = await selectRows(
    db,
    'jobs',
    `WHERE id IN ${LIST} AND assigneeId = ? AND id NOT IN (SELECT jobId FROM departures)`,
    [list(jobIds), db.owner.userId],
  );
  return new Map(jobs.map((job) => [job.id, job]));
}
