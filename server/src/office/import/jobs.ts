import {
  conflictAttention,
  MONEY_TABLES,
  setStatusFromOffice,
  totalsOf,
  write,
} from '@field-service/domain';
import type { AttentionDraft, Job } from '@field-service/domain';
import { z } from 'zod';
import { recogniseBookedBack } from '../../changes/bookedBack';
import { followImport } from '../../changes/followImport';
import { officeIds } from '../../storage/records';
import { raiseAttention } from '../attention';
import { dropReplacedClaimRefs } from './claimRefs';
import { refuseDoubtfulJob } from './jobDoubts';
import { importParts, JOB_PARTS, partId, type PartKey } from './jobParts';
import { compare, given, load, type Chunk, type Entry } from './step';

const PART_KEYS = Object.keys(JOB_PARTS) as PartKey[];

function idsOf({ commit: { company } }: Chunk<'jobs'>, { record }: Entry<'jobs'>) {
  return {
    id: officeIds.record(company, 'jobs', record.number),
    customerId: record.customer && officeIds.record(company, 'customers', record.customer),
    assigneeId: record.assignee && officeIds.user(company, record.assignee),
  };
}
type Identified = Entry<'jobs'> & ReturnType<typeof idsOf>;

/** Returns the jobs whose serial was set in the field. */
async function loadJobs(
  chunk: Chunk<'jobs'>,
  entries: readonly Identified[],
): Promise<Set<string>> {
  const { db, company } = chunk.commit;
  const known = (
    await load(
      chunk,
      'jobs',
      'id',
      entries.map(({ id }) => id),
    )
  ).map(({ id }) => id);
  await load(
    chunk,
    'customers',
    'id',
    entries.map(({ customerId }) => customerId),
  );
  await load(
    chunk,
    'users',
    'id',
    entries.map(({ assigneeId }) => assigneeId),
  );
  for (const table of MONEY_TABLES) await load(chunk, table, 'jobId', known);
  for (const key of PART_KEYS) {
    const ids = entries.flatMap(({ id, record }) =>
      (record[key] ?? [])
        // Any other id follows from the number of a job that is new, so it cannot be stored yet.
        .filter(({ ref }) => chunk.rows.get('jobs', id) || z.regexes.guid.test(ref))
        .map(({ ref }) => partId(company, key, record.number, ref)),
    );
    await load(chunk, JOB_PARTS[key], 'id', ids);
  }
  const codes = entries.flatMap(({ id, record }) => [
    record.product,
    ...(record.lines ?? []).map((line) => line.product),
    ...chunk.rows.ofJob('orderLines', id).map((line) => line.productId),
  ]);
  await load(chunk, 'products', 'id', codes);
  const serials = await db.query
    .selectFrom('history')
    .select(['jobId', 'subjectId'])
    .where('companyId', '=', company.id)
    .where(db.isIn('jobId', known))
    .where('kind', '=', 'serial')
    .execute();
  return new Set(serials.flatMap(({ subjectId }) => subjectId ?? []));
}

function buildJob(
  chunk: Chunk<'jobs'>,
  entry: Identified,
  known: Job | undefined,
  keepsSerial: boolean,
): Job | null {
  const { rows, issues, commit } = chunk;
  const { id, record, path, customerId, assigneeId } = entry;
  const refuse = (field: string, message: string) => issues.add([...path, field], message);
  if (customerId && !rows.get('customers', customerId))
    refuse('customer', `there is no customer ${record.customer}`);
  if (assigneeId && !rows.get('users', assigneeId))
    refuse('assignee', `there is no user ${record.assignee}`);
  if (record.product && !rows.get('products', record.product))
    refuse('product', `there is no product ${record.product}`);
  if (record.statusAt && record.statusAt > commit.now)
    refuse('statusAt', 'must not be in the future');
  const needed = issues.complete(path, {
    type: record.type ?? known?.type,
    customer: customerId ?? known?.customerId,
    assignee: assigneeId ?? known?.assigneeId,
    scheduledStart: record.scheduledStart ?? known?.scheduledStart,
    scheduledEnd: record.scheduledEnd ?? known?.scheduledEnd,
    itemDescription: record.itemDescription ?? known?.itemDescription,
  });
  if (!needed) return null;
  const { customer, assignee, ...rest } = needed;
  if (rest.scheduledEnd < rest.scheduledStart)
    refuse('scheduledEnd', 'must not be before the start');
  const status = {
    status: record.status ?? 'scheduled',
    statusAt: record.statusAt ?? null,
    statusBy: null,
    statusAside: null,
  };
  return {
    id,
    ...(known ?? {
      number: record.number,
      ...status,
      outstandingBalance: 0,
      rebookedAt: null,
      reopenedAt: null,
      updatedAt: commit.now,
    }),
    ...rest,
    customerId: customer,
    assigneeId: assignee,
    productId: given(record.product, known?.productId ?? null),
    serial: given(keepsSerial ? undefined : record.serial, known?.serial) || null,
    faultDescription: given(record.faultDescription, known?.faultDescription) || null,
    billTo: record.billTo ?? known?.billTo ?? 'customer',
    claimRef: given(record.claimRef, known?.claimRef) || null,
  };
}

export async function importJobs(chunk: Chunk<'jobs'>): Promise<void> {
  const { commit, rows, issues } = chunk;
  const { company, now } = commit;
  await recogniseBookedBack(chunk);
  const entries = chunk.entries.map((entry) => Object.assign(idsOf(chunk, entry), entry));
  const fieldSerials = await loadJobs(chunk, entries);
  await dropReplacedClaimRefs(commit, entries);
  const attention: AttentionDraft[] = [];
  for (const entry of entries) {
    const { id, record, path } = entry;
    const known = rows.get('jobs', id);
    let job = buildJob(chunk, entry, known, fieldSerials.has(id));
    if (!job) continue;
    if (known && chunk.options.isFromFile) refuseDoubtfulJob(chunk, entry, known);
    const context = { job, company, now, rows, issues };
    const changedParts = PART_KEYS.filter((key) =>
      importParts(context, key, record[key] ?? [], path),
    );
    if (known && record.status && record.statusAt) {
      const move = { status: record.status, at: record.statusAt };
      const writes = setStatusFromOffice(job, move, { currency: company.currency, now });
      attention.push(...conflictAttention(writes));
      for (const each of writes) {
        if (each.table === 'jobs') job = each.row;
        else rows.put(each);
      }
    }
    // A known job's balance is settled with what follows the import, which reports a new credit.
    if (!known) job = { ...job, outstandingBalance: totalsOf(rows, id).balance };
    const tally = compare('jobs', known, job);
    if (tally !== 'unchanged') rows.put(write('jobs', { ...job, updatedAt: now }));
    chunk.count(tally === 'unchanged' && changedParts.length > 0 ? 'updated' : tally);
  }
  await raiseAttention(commit, attention, null);
  await followImport(chunk);
}
