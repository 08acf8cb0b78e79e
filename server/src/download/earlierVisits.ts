import { groupBy, isLive, type EarlierVisit } from '@field-service/domain';
import dayjs from 'dayjs';
import type { Db } from '../storage/db';
import { rowSource } from '../storage/records';
import { itemKeys, selectJobsOnItems, type JobOnItem } from '../storage/repeatJobs';

const MOST_VISITS = 5;
const YEARS_BACK = 2;
/** A job travels whole, so a visit brings only its latest notes. */
const MOST_NOTES = 20;

/** `ofCustomer` comes latest first. */
function lastVisitIds(job: JobOnItem, ofCustomer: readonly JobOnItem[]): string[] {
  const keys = itemKeys(job);
  const oldest = dayjs(job.scheduledStart).subtract(YEARS_BACK, 'year').toISOString();
  const ids: string[] = [];
  for (const other of ofCustomer) {
    if (ids.length === MOST_VISITS || other.scheduledStart < oldest) break;
    const cameBefore = other.scheduledStart < job.scheduledStart && other.status !== 'cancelled';
    if (cameBefore && itemKeys(other).some((key) => keys.includes(key))) ids.push(other.id);
  }
  return ids;
}

/** These are other people's jobs, so each field is named: no price or cost can slip in. */
async function describeVisits(db: Db, companyId: string, ids: string[]) {
  const source = rowSource(db, companyId);
  const notes = (await source.byJobs('history', ids)).filter(({ kind }) => kind === 'note');
  const assignments = await source.byJobs('partAssignments', ids);
  const parts = await source.byIds(
    'spareParts',
    assignments.map(({ partId }) => partId),
  );
  const notesOf = groupBy(
    notes.filter(isLive).sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    'jobId',
  );
  const assignmentsOf = groupBy(assignments.filter(isLive), 'jobId');
  const partsById = groupBy(parts, 'id');
  return (await source.byIds('jobs', ids)).map((job): EarlierVisit => ({
    id: job.id,
    number: job.number,
    startsAt: job.scheduledStart,
    status: job.status,
    assigneeId: job.assigneeId,
    fault: job.faultDescription,
    notes: notesOf(job.id)
      .slice(-MOST_NOTES)
      .map(({ text, authorId }) => ({ text, authorId })),
    parts: assignmentsOf(job.id).flatMap(({ partId, qty }) =>
      partsById(partId).map(({ code, description }) => ({ code, description, qty })),
    ),
  }));
}

/** For each of the jobs that names a serial or a product, the last visits to the same item. */
export async function earlierVisitsOf(
  db: Db,
  companyId: string,
  jobIds: readonly string[],
): Promise<Map<string, EarlierVisit[]>> {
  const jobs = await selectJobsOnItems(db, companyId, 'id', jobIds);
  const customerIds = jobs.map(({ customerId }) => customerId);
  const others = await selectJobsOnItems(db, companyId, 'customerId', customerIds);
  const jobsOf = groupBy(others, 'customerId');
  const chosen = jobs.map((job) => [job.id, lastVisitIds(job, jobsOf(job.customerId))] as const);
  const visits = await describeVisits(
    db,
    companyId,
    chosen.flatMap(([, ids]) => ids),
  );
  const visitsById = groupBy(visits, 'id');
  return new Map(chosen.map(([jobId, ids]) => [jobId, ids.flatMap(visitsById)]));
}
