import type { JobStatus } from '@field-service/domain';
import { LIST, list, type Reader } from './db';
import { packedRows } from './packed';

export interface JobLabel {
  jobId: string;
  jobNumber: string;
  customerName: string;
  assigneeId: string;
  status: JobStatus;
}

/** How people know a job, for those of the given jobs that the phone holds. */
export async function jobLabels(
  db: Reader,
  jobIds: readonly string[],
): Promise<Map<string, JobLabel>> {
  if (jobIds.length === 0) return new Map();
  const labels = await packedRows<JobLabel>(
    db,
    ['jobId', 'jobNumber', 'customerName', 'assigneeId', 'status'],
    `SELECT jobs.id AS jobId, number AS jobNumber, coalesce(name, '') AS customerName, assigneeId,
       status FROM jobs LEFT JOIN customers ON customers.id = customerId WHERE jobs.id IN ${LIST}`,
    [list(jobIds)],
  );
  return new Map(labels.map((label) => [label.jobId, label]));
}
