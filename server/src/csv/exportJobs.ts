import {
  jobTotals,
  MONEY_TABLES,
  RowSet,
  standingSignature,
  totalsOf,
} from '@field-service/domain';
import type { Company, Job, Totals } from '@field-service/domain';
import type { Services } from '../services';
import type { Db } from '../storage/db';
import { selectRecords, type RowFilter } from '../storage/records';
import type { RecordTable } from '../storage/schema';
import { csvHeading, csvLines, moneyIn, type Cell } from './exportCells';

const JOBS_PER_PAGE = 1000;

const customerOf = (job: Job, rows: RowSet) => rows.get('customers', job.customerId);
const signatureOf = (job: Job, rows: RowSet) =>
  standingSignature(job, rows.ofJob('signatures', job.id));

const DETAILS: Record<string, (job: Job, rows: RowSet) => Cell> = {
  id: (job) => job.id,
  jobNumber: (job) => job.number,
  type: (job) => job.type,
  scheduledStart: (job) => job.scheduledStart,
  status: (job) => job.status,
  statusAt: (job) => job.statusAt,
  assignee: (job, rows) => rows.get('users', job.assigneeId)?.username,
  customer: (job, rows) => customerOf(job, rows)?.ref,
  customerName: (job, rows) => customerOf(job, rows)?.name,
  product: (job) => job.productId,
  itemDescription: (job) => job.itemDescription,
  serial: (job, rows) =>
    [job.serial, ...rows.ofJob('orderLines', job.id).flatMap(({ serials }) => serials)]
      .filter(Boolean)
      .join(' '),
  billTo: (job) => job.billTo,
  claimRef: (job) => job.claimRef,
  signedBy: (job, rows) => signatureOf(job, rows)?.signerName,
  signedAt: (job, rows) => signatureOf(job, rows)?.signedAt,
};

const AMOUNTS: Record<string, keyof Totals> = {
  goods: 'orderLines',
  net: 'net',
  tax: 'tax',
  charges: 'charges',
  total: 'total',
  paid: 'paid',
  balance: 'balance',
  covered: 'covered',
  costs: 'costs',
};

async function pageOfJobs(db: Db, company: Company, jobIds: string[]): Promise<Cell[][]> {
  const rows = new RowSet();
  async function load<Table extends RecordTable>(
    table: Table,
    by: RowFilter['by'],
    values: string[],
  ) {
    for (const row of await selectRecords(db, company.id, table, { by, values }))
      rows.hold(table, row);
  }
  await load('jobs', 'id', jobIds);
  const jobs = jobIds.flatMap((id) => rows.get('jobs', id) ?? []);
  await load(
    'customers',
    'id',
    jobs.map(({ customerId }) => customerId),
  );
  await load(
    'users',
    'id',
    jobs.map(({ assigneeId }) => assigneeId),
  );
  for (const table of [...MONEY_TABLES, 'signatures'] as const) await load(table, 'jobId', jobIds);

  const money = moneyIn(company.currency);
  return jobs.map((job) => {
    const totals = totalsOf(rows, job.id);
    const ofOffice = jobTotals({
      orderLines: [],
      chargeLines: rows.ofJob('chargeLines', job.id).filter(({ authorId }) => authorId === null),
      payments: rows.ofJob('payments', job.id).filter(({ takenBy }) => takenBy === null),
    });
    return [
      ...Object.values(DETAILS).map((cellOf) => cellOf(job, rows)),
      ...[
        ...Object.values(AMOUNTS).map((name) => totals[name]),
        ofOffice.charges,
        ofOffice.paid,
      ].map(money),
    ];
  });
}

/** A row for each job whose start is wanted, all from one snapshot. */
export function exportJobs(
  { storage }: Services,
  company: Company,
  isWanted: (instant: string) => boolean,
  write: (text: string) => Promise<void>,
): Promise<void> {
  return storage.read(async (db) => {
    const all = await db.query
      .selectFrom('jobs')
      .select(['id', 'scheduledStart'])
      .where('companyId', '=', company.id)
      .orderBy('scheduledStart')
      .orderBy('number')
      .execute();
    const jobIds = all.filter(({ scheduledStart }) => isWanted(scheduledStart)).map(({ id }) => id);
    await write(
      csvHeading([
        ...Object.keys(DETAILS),
        ...Object.keys(AMOUNTS),
        'chargedByOffice',
        'paidAtOffice',
      ]),
    );
    for (let start = 0; start < jobIds.length; start += JOBS_PER_PAGE) {
      await write(
        csvLines(await pageOfJobs(db, company, jobIds.slice(start, start + JOBS_PER_PAGE))),
      );
    }
  });
}
