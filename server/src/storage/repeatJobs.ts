import type { Job, RowSet } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from './db';

const COLUMNS = ['id', 'customerId', 'serial', 'productId', 'scheduledStart', 'status'] as const;
export type JobOnItem = Pick<Job, (typeof COLUMNS)[number]>;

/** Two jobs are on the same item if they share a key: one customer, and one serial or product. */
export function itemKeys({ customerId, serial, productId }: JobOnItem): string[] {
  return [
    ...(serial ? [`${customerId} serial ${serial.toUpperCase()}`] : []),
    ...(productId ? [`${customerId} product ${productId}`] : []),
  ];
}

/** Those of some jobs that name a serial or a product, latest first. */
export async function selectJobsOnItems(
  db: Db,
  companyId: string,
  by: 'id' | 'customerId',
  values: readonly string[],
): Promise<JobOnItem[]> {
  if (values.length === 0) return [];
  return db.rows<JobOnItem>(
    COLUMNS,
    sql`${db.rowsWith('jobs', companyId, by, new Set(values))}
      and coalesce(serial, "productId") is not null order by "scheduledStart" desc, number`,
  );
}

/** The jobs that list one of the given jobs as an earlier visit, or did until it was written. */
export async function laterJobsOnSameItems(
  db: Db,
  companyId: string,
  rows: RowSet,
  jobIds: Iterable<string>,
): Promise<string[]> {
  const written = [
    ...Array.from(jobIds, (id) => rows.get('jobs', id)),
    ...rows.written('jobs').map(({ before }) => before),
  ].filter((job): job is Job => Boolean(job?.serial || job?.productId));
  const earliest = new Map<string, string>();
  const isLater = (job: JobOnItem, key: string) =>
    job.scheduledStart > (earliest.get(key) ?? job.scheduledStart);
  for (const job of written) {
    for (const key of itemKeys(job)) if (!isLater(job, key)) earliest.set(key, job.scheduledStart);
  }
  const customerIds = written.map(({ customerId }) => customerId);
  const others = await selectJobsOnItems(db, companyId, 'customerId', customerIds);
  return others.filter((job) => itemKeys(job).some((key) => isLater(job, key))).map(({ id }) => id);
}
