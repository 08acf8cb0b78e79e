import { MAX_PAGE_ROWS } from '@field-service/domain';
import { sql } from 'kysely';
import { columnNames } from '../storage/records';
import type { Pass } from './cursor';
import { rowsOfJobs } from './jobRows';
import type { Page } from './page';
import { countJobs, nextJobs, type Move } from './scope';

/** For the progress bar and for sizing reads, before a job's rows are known. */
const USUAL_ROWS_PER_JOB = 15;
/** No read is larger, so that other requests get their turn between reads. */
const ROWS_PER_READ = 1000;
const MIN_JOBS_PER_READ = 20;
/** A small first page grows up to this to hold all of today. */
const TODAY_ROWS = 5000;
const DAY_MS = 24 * 3_600_000;
const SHARED_TABLES = ['users', 'priceList', 'products', 'spareParts'] as const;
type SharedTable = (typeof SHARED_TABLES)[number];

export interface Filling {
  move: Move;
  /** Advanced as rows are added. */
  pass: Pass;
  page: Page;
  rowLimit: number;
  pause(): Promise<void>;
}

/** Adds rows until it has none left, and returns true, or until the page is full. */
type Stage = (filling: Filling) => Promise<boolean>;

const changedRows = ({ companyId, since }: Move, table: SharedTable) =>
  sql`${sql.id(table)} where "companyId" = ${companyId} and version > ${since?.version ?? 0}`;

function sharedStage(table: SharedTable): Stage {
  return async ({ move, pass, page, rowLimit, pause }) => {
    while (page.size < rowLimit) {
      const limit = Math.min(ROWS_PER_READ, rowLimit - page.size);
      const [version, id] = pass.after ?? [(move.since?.version ?? 0) + 1, ''];
      const rows = await move.db.values(
        [...columnNames(table), 'version'],
        sql`
        select * from ${sql.id(table)} where "companyId" = ${move.companyId}
        and (version, id) > (${Number(version) || 0}, ${id})
        order by version, id limit ${limit}`,
      );
      for (const row of rows) page.add(table, row);
      pass.done += rows.length;
      const last = rows.at(-1);
      if (!last || rows.length < limit) return true;
      pass.after = [Number(last.at(-1)), String(last[0])];
      await pause();
    }
    return false;
  };
}

function jobStage(direction: 'asc' | 'desc'): Stage {
  return async ({ move, pass, page, rowLimit, pause }) => {
    const tomorrow = new Date(pass.today + DAY_MS).toISOString();
    let rowsPerJob = USUAL_ROWS_PER_JOB;
    for (;;) {
      const room = Math.min(ROWS_PER_READ, rowLimit - page.size);
      const limit = Math.max(MIN_JOBS_PER_READ, Math.ceil(room / rowsPerJob));
      const after = pass.after ?? [new Date(pass.today).toISOString(), ''];
      const jobs = await nextJobs(move, direction, after, limit);
      const rowsOf = await rowsOfJobs(move, jobs);
      const sizeBefore = page.size;
      for (const job of jobs) {
        const rows = rowsOf(job);
        const isToday = direction === 'asc' && job.startsAt < tomorrow;
        const most = isToday ? Math.max(rowLimit, TODAY_ROWS) : rowLimit;
        if (page.size > 0 && page.size + rows.length > Math.min(most, MAX_PAGE_ROWS)) return false;
        for (const [table, row] of rows) page.add(table, row);
        pass.after = [job.endsAt, job.jobId];
        pass.done += USUAL_ROWS_PER_JOB;
      }
      if (jobs.length < limit) return true;
      rowsPerJob = Math.max(1, (page.size - sizeBefore) / jobs.length);
      await pause();
    }
  };
}

/** What a phone needs soonest comes first. */
const STAGES: readonly Stage[] = [
  sharedStage('users'),
  jobStage('asc'),
  sharedStage('priceList'),
  jobStage('desc'),
  sharedStage('products'),
  sharedStage('spareParts'),
];

/** Returns whether the pass is complete. */
export async function fillPage(filling: Filling): Promise<boolean> {
  const { pass } = filling;
  for (const stage of STAGES.slice(pass.stage)) {
    if (!(await stage(filling))) return false;
    pass.stage += 1;
    pass.after = null;
  }
  return true;
}

/** The whole pass, in the units that `pass.done` counts. */
export async function measurePass(move: Move): Promise<number> {
  let total = (await countJobs(move)) * USUAL_ROWS_PER_JOB;
  for (const table of SHARED_TABLES) {
    const counted = sql<{
      count: number;
    }>`select count(*) as count from ${changedRows(move, table)}`;
    total += (await counted.execute(move.db.query)).rows[0]?.count ?? 0;
  }
  return total;
}
