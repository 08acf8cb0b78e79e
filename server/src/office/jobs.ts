import { jobBill, Refusal, type Job, type JobTable } from '@field-service/domain';
import type { Services } from '../services';
import type { Db } from '../storage/db';
import { officeIds, requireCompany, selectRecord, selectRecords } from '../storage/records';

async function jobsNumbered(db: Db, companyId: string, numbers: readonly string[]): Promise<Job[]> {
  const company = await requireCompany(db, companyId);
  const values = numbers.map((number) => officeIds.record(company, 'jobs', number.trim()));
  return selectRecords(db, companyId, 'jobs', { by: 'id', values });
}

export async function requireJob(db: Db, companyId: string, number: string): Promise<Job> {
  const [job] = await jobsNumbered(db, companyId, [number]);
  if (!job) throw new Refusal('not_found', `There is no job ${number}.`);
  return job;
}

export function knownJobNumbers(
  { storage }: Services,
  companyId: string,
  numbers: readonly string[],
): Promise<Set<string>> {
  return storage.read(
    async (db) => new Set((await jobsNumbered(db, companyId, numbers)).map(({ number }) => number)),
  );
}

/** The office's copy of a job, with everything on it. */
export function officeJob({ storage }: Services, companyId: string, number: string) {
  return storage.read(async (db) => {
    const job = await requireJob(db, companyId, number);
    const ofJob = <Table extends JobTable | 'orders'>(table: Table) =>
      selectRecords(db, companyId, table, { by: 'jobId', values: [job.id] });
    const money = {
      orderLines: await ofJob('orderLines'),
      chargeLines: await ofJob('chargeLines'),
      discounts: await ofJob('discounts'),
      payments: await ofJob('payments'),
    };
    const bill = jobBill(money);
    return {
      job,
      customer: await selectRecord(db, companyId, 'customers', job.customerId),
      ...money,
      // The sort is stable, so entries of the same moment stay in the order of their arrival.
      history: (await ofJob('history')).sort(
        (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
      ),
      partAssignments: await ofJob('partAssignments'),
      orders: await ofJob('orders'),
      attachments: await ofJob('attachments'),
      signatures: await ofJob('signatures'),
      estimateLines: await ofJob('estimateLines'),
      estimateAnswers: await ofJob('estimateAnswers'),
      visitTimes: await ofJob('visitTimes'),
      bill: bill.customer,
      totals: bill.totals,
    };
  });
}
