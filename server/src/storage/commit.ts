import { toStoredRow, toStoredValues } from '@field-service/domain';
import type { Company, Row, RowSet, StoredRow } from '@field-service/domain';
import { instantOf, type Services } from '../services';
import { recordPlacements } from './jobPlacements';
import type { Db, WriteOptions } from './db';
import { newToken, type Mark } from './marks';
import { columnNames, requireCompany, selectValues } from './records';
import { laterJobsOnSameItems } from './repeatJobs';
import type { RecordTable } from './schema';

/** An arrival number is its commit's version times this, plus a count within the commit. */
export const ARRIVALS_PER_COMMIT = 2 ** 22;

/** Whether any of these rows is new, or has another value in a column than it had. */
const differsIn = (edits: readonly { row: Row; before: Row | null }[]) => (column: string) =>
  edits.some(
    ({ row, before }) => !before || row[column as keyof Row] !== before[column as keyof Row],
  );

/** One transaction on one company. Every row that it writes carries its version. */
export class Commit {
  private arrivals = 0;

  constructor(
    readonly db: Db,
    public company: Company,
    readonly mark: Mark,
    readonly now: string,
    /** How many restores have been noticed, and when the last was. */
    public restores: { count: number; lastAt: string | null },
  ) {}

  /** The first of `count` arrival numbers in a row. */
  nextArrival(count = 1): number {
    this.arrivals += count;
    return this.mark.version * ARRIVALS_PER_COMMIT + this.arrivals - count;
  }

  /**
   * `extra` gives the values of columns that only the server has. `mayDiffer` can spare a row that
   * is there already the writing of some columns, and so of their indexes.
   */
  putRows<Table extends RecordTable, Each extends Row<Table>>(
    table: Table,
    rows: readonly Each[],
    extra?: (row: Each) => StoredRow,
    mayDiffer: (column: string) => boolean = () => true,
  ): Promise<void> {
    const names = [...columnNames(table), 'version', 'arrival'];
    // A user's record names its company already.
    const lacksCompany = !names.includes('companyId');
    if (lacksCompany) names.push('companyId');
    if (extra && rows[0]) names.push(...Object.keys(extra(rows[0])));
    const stored = rows.map((row) => {
      const values = toStoredValues(table, row);
      values.push(this.mark.version, this.nextArrival());
      if (lacksCompany) values.push(this.company.id);
      if (extra) values.push(...Object.values(extra(row)));
      return values;
    });
    return this.db.upsertValues(table, names, stored, {
      key: ['companyId', 'id'],
      update: (name) => name === 'version' || (name !== 'arrival' && mayDiffer(name)),
    });
  }

  /** Stores what was written to a row set, and notes which jobs' phones have something to fetch. */
  async save(rows: RowSet): Promise<void> {
    const { db, mark } = this;
    const companyId = this.company.id;
    const jobIds = new Set<string>();
    const customerIds = new Set<string>();
    for (const table of rows.writtenTables()) {
      const edits = rows.written(table);
      const written = edits.map(({ row }) => row);
      if (table === 'company') await this.putCompany(written[0] as Company);
      else await this.putRows(table, written as Row<RecordTable>[], undefined, differsIn(edits));
      for (const row of written) {
        if (table === 'jobs') jobIds.add(row.id);
        else if (table === 'customers') customerIds.add(row.id);
        else if ('customerId' in row) customerIds.add(row.customerId);
        if ('jobId' in row && row.jobId !== null) jobIds.add(row.jobId);
      }
    }
    for (const id of await laterJobsOnSameItems(db, companyId, rows, jobIds)) jobIds.add(id);
    const ofCustomers = { by: 'customerId', values: customerIds } as const;
    for (const [id] of await selectValues(db, companyId, 'jobs', ofCustomers, ['id'])) {
      jobIds.add(id as string);
    }
    await recordPlacements(db, companyId, mark.version, rows.written('jobs'));
    await db.upsert(
      'jobTouches',
      Array.from(jobIds, (jobId) => ({ companyId, jobId, version: mark.version })),
      { key: ['companyId', 'jobId'], update: () => true },
    );
  }

  async putCompany(company: Company): Promise<void> {
    this.company = company;
    const stored = { ...toStoredRow('company', company), version: this.mark.version };
    await this.db.upsert('company', [stored], { key: ['id'], update: () => true });
  }
}

/**
 * Advancing the counter comes first. It locks the company until the commit, so versions follow
 * commit order, which timestamps and sequences do not.
 */
export async function beginCommit(services: Services, db: Db, companyId: string): Promise<Commit> {
  const { version, restores, restoredAt } = await db.query
    .updateTable('counters')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const mark = { version, token: newToken(services, restores ?? 0) };
  await db.query
    .insertInto('commits')
    .values({ companyId, ...mark })
    .execute();
  return new Commit(db, await requireCompany(db, companyId), mark, instantOf(services), {
    count: restores ?? 0,
    lastAt: restoredAt,
  });
}

export function inCommit<Result>(
  services: Services,
  companyId: string,
  work: (commit: Commit) => Promise<Result>,
  options: Omit<WriteOptions, 'companyId'> = {},
): Promise<Result> {
  return services.storage.write(async (db) => work(await beginCommit(services, db, companyId)), {
    kind: 'send',
    ...options,
    companyId,
  });
}

/** For work that may hold the company's lock for long, such as an import. */
export const inBulkCommit: typeof inCommit = (services, companyId, work) =>
  inCommit(services, companyId, work, { kind: 'bulk' });
