import type { Commit } from '../../storage/commit';
import type { ImportRecord } from './schemas';

/** A claim reference that the field has typed over is old news, and must not come back. */
export async function dropReplacedClaimRefs(
  { db, company }: Commit,
  jobs: readonly { id: string; record: ImportRecord<'jobs'> }[],
): Promise<void> {
  const records = new Map(
    jobs.flatMap(({ id, record }) => (record.claimRef === undefined ? [] : [[id, record]])),
  );
  if (records.size === 0) return;
  const typed = await db.query
    .selectFrom('history')
    .select(['jobId', 'detail'])
    .where('companyId', '=', company.id)
    .where(db.isIn('jobId', records.keys()))
    .where('kind', '=', 'claim')
    .execute();
  for (const { jobId, detail } of typed) {
    const { from } = JSON.parse(detail ?? '{}') as { from?: string | null };
    const record = records.get(jobId);
    if (record && (record.claimRef || null) === from) delete record.claimRef;
  }
}
