import { RowSet, type Company } from '@field-service/domain';
import { z } from 'zod';
import { setByOffice } from '../../changes/lastSet';
import type { Services } from '../../services';
import { inBulkCommit, type Commit } from '../../storage/commit';
import { officeIds, plainName } from '../../storage/records';
import { importPriceList, importProducts, importSpareParts } from './catalogues';
import { importCustomers, importOrders } from './customers';
import { Issues } from './issues';
import { importJobs } from './jobs';
import { hashNewPasswords, type NewPasswords } from './passwords';
import { companyRecord, recordSchemas, type ImportKey, type ImportRecord } from './schemas';
import { compare, type Chunk, type Entry, type ImportOptions, type Tally } from './step';
import { importUsers } from './users';

/**
 * Other requests get their turn between chunks, and a small one's garbage is collected early.
 * A job brings a dozen rows or so with it.
 */
const RECORDS_PER_CHUNK = 500;
const JOBS_PER_CHUNK = 200;
const KEYS = Object.keys(recordSchemas) as ImportKey[];
const list = z.custom<unknown[]>(Array.isArray, 'must be a list').optional();
const numbered = recordSchemas.jobs.pick({ number: true });
const outline = z.strictObject({
  company: companyRecord.optional(),
  ...(Object.fromEntries(KEYS.map((key) => [key, list])) as Record<ImportKey, typeof list>),
});

export type ImportCounts = Record<Tally, number>;
/** `notes` says what was passed over on purpose, if anything was. */
export type ImportResult = ImportCounts & { notes?: string[] };

interface Step<Key extends ImportKey> {
  field: keyof ImportRecord<Key> & string;
  run(chunk: Chunk<Key>, newPasswords: NewPasswords): Promise<void>;
}

const STEPS: { [Key in ImportKey]: Step<Key> } = {
  users: { field: 'username', run: importUsers },
  customers: { field: 'ref', run: importCustomers },
  products: { field: 'code', run: importProducts },
  spareParts: { field: 'code', run: importSpareParts },
  priceList: { field: 'code', run: importPriceList },
  orders: { field: 'number', run: importOrders },
  jobs: { field: 'number', run: importJobs },
};

/** Thrown to roll back a dry run. */
class DryRunOver extends Error {}

interface Run {
  commit: Commit;
  issues: Issues;
  counts: ImportCounts;
  options: ImportOptions;
  newPasswords: NewPasswords;
  afterChunk(records: number): Promise<void>;
}

/** Most indexes begin with the job's id, so in this order they are written from end to end. */
function inOrderOfIds(company: Company, jobs: [index: number, raw: unknown][]) {
  const numberOf = (raw: unknown) => numbered.safeParse(raw).data?.number ?? '';
  return jobs
    .map((job) => ({ job, id: officeIds.record(company, 'jobs', numberOf(job[1])) }))
    .sort((a, b) => Number(a.id > b.id) - Number(a.id < b.id))
    .map(({ job }) => job);
}

async function importAll<Key extends ImportKey>(run: Run, key: Key, records: readonly unknown[]) {
  const { commit, issues, counts, options } = run;
  const step = STEPS[key];
  const isFirst = issues.onceEach();
  const size = key === 'jobs' ? JOBS_PER_CHUNK : RECORDS_PER_CHUNK;
  const all = [...records.entries()];
  const ordered = key === 'jobs' && all.length > size ? inOrderOfIds(commit.company, all) : all;
  for (let start = 0; start < records.length; start += size) {
    const part = ordered.slice(start, start + size);
    const entries = part.flatMap(([index, raw]): Entry<Key>[] => {
      const path = [key, index];
      const record = issues.parse(recordSchemas[key], raw, path) as ImportRecord<Key> | null;
      if (!record) return [];
      const name = String(record[step.field]);
      return isFirst(key === 'users' ? plainName(name) : name, [...path, step.field])
        ? [{ record, path }]
        : [];
    });
    const rows = new RowSet();
    await step.run(
      { entries, commit, issues, options, rows, count: (tally) => void counts[tally]++ },
      run.newPasswords,
    );
    await commit.save(rows);
    await run.afterChunk(part.length);
  }
}

/** Adds or updates by the office's own keys, all or nothing. Throws an `ImportRefusal`. */
export async function importRecords(
  services: Services,
  companyId: string,
  input: unknown,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const issues = new Issues();
  const body = issues.parse(outline, input, []) ?? {};
  issues.throwIfAny();
  const { newPasswords, notes } = await hashNewPasswords(
    services,
    companyId,
    body.users ?? [],
    options,
  );
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const total = KEYS.reduce((sum, key) => sum + (body[key]?.length ?? 0), 0);
  let done = 0;
  const afterChunk = (records: number) => {
    options.onProgress?.((done += records), total);
    return services.pause();
  };
  await inBulkCommit(services, companyId, async (commit) => {
    if (body.company) {
      const company = { ...commit.company, ...body.company };
      const tally = compare('company', commit.company, company);
      if (tally !== 'unchanged') await commit.putCompany(company);
      if ('paymentsEnabled' in body.company) await setByOffice(commit, 'setPayments', [companyId]);
      counts[tally] += 1;
    }
    // In this order, each kind is stored before the kinds that name it.
    for (const key of KEYS)
      await importAll(
        { commit, issues, counts, options, newPasswords, afterChunk },
        key,
        body[key] ?? [],
      );
    issues.throwIfAny();
    if (options.dryRun) throw new DryRunOver();
  }).catch((error: unknown) => {
    if (!(error instanceof DryRunOver)) throw error;
  });
  return notes.length > 0 ? { ...counts, notes } : counts;
}
