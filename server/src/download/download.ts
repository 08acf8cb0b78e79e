import { fromStoredRow, MAX_PAGE_ROWS } from '@field-service/domain';
import type { DownloadQuery, DownloadReply } from '@field-service/domain';
import { sql } from 'kysely';
import type { UserCaller } from '../accounts/callers';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { formatMark, newestMark, requireMarks } from '../storage/marks';
import { columnNames } from '../storage/records';
import type { Schema } from '../storage/schema';
import { encodeCursor, type Cursor, type Pass } from './cursor';
import type { Filling } from './filling';
import { Page } from './page';
import { advancePass, newPass } from './pass';
import { planMove } from './placements';
import { progressAfter } from './progress';
import { recordsFor } from './sendPage';
import { addCatalogues, tablesWithoutNews } from './sharedRows';
import { cursorIfQuiet, settledCursor, startOf, type Start } from './start';
import { isSameWindow } from './window';

/** Small, so that the Calendar opens at once. */
const FIRST_PAGE_ROWS = 150;
/** A phone stores the first page of a pass in one transaction, which its screens wait for. */
const FIRST_UPDATE_ROWS = 3000;

function rowLimit({ reached, since }: Pass, query: DownloadQuery): number {
  if (reached) return query.rows ?? MAX_PAGE_ROWS;
  return since ? FIRST_UPDATE_ROWS : FIRST_PAGE_ROWS;
}

/** Jobs, and once their pass has ended, catalogues. Returns where that leaves the phone. */
async function fillPage(filling: Filling, start: Start, query: DownloadQuery): Promise<Cursor> {
  const pass = await advancePass(filling, start.pass);
  if (pass) return { ...start, pass };
  filling.page.limit.rows =
    query.rows ?? (start.progress ? MAX_PAGE_ROWS : filling.page.limit.rows);
  const { bookmarks, isDone } = await addCatalogues(filling, start.catalogues);
  return { ...start, pass, catalogues: isDone ? undefined : bookmarks };
}

/** What was written during a pass follows at once, but only once, or a busy server would never let go. */
function hasMore(next: Cursor, latest: Cursor, { chained }: Pass): boolean {
  if (next.pass || next.catalogues || !isSameWindow(next.window, latest.window)) return true;
  return !chained && next.version !== latest.version;
}

/** How a page ends when more are to come. */
async function toBeContinued(
  filling: Filling,
  { start, next, latest }: { start: Start; next: Cursor; latest: Cursor },
  query: DownloadQuery,
) {
  const progress = await progressAfter(filling, start);
  const passEnded = !next.pass;
  // A base caller stores later pages bit by bit, so one asked for again must bring the same jobs.
  const nextPass = passEnded &&
    !query.tables && { ...latest, pass: newPass(next, start.pass.today, true) };
  return {
    cursor: encodeCursor({ ...next, ...nextPass, progress }),
    more: true,
    passEnded,
    progress,
  };
}

async function readCompany(db: Db, id: string) {
  const columns = [...columnNames('company'), 'version'] as (keyof Schema['company'])[];
  const [company] = await db.rows<Schema['company']>(
    columns,
    sql`select * from company where id = ${id}`,
  );
  if (!company) throw new Error('A caller has no company');
  return company;
}

async function readPage(
  services: Services,
  db: Db,
  caller: UserCaller,
  query: DownloadQuery,
  isRoutine: boolean,
): Promise<DownloadReply> {
  const { companyId, userId } = caller;
  const [company, newest] = await Promise.all([
    readCompany(db, companyId),
    newestMark(db, companyId),
  ]);
  const { start, latest, isFresh, unchecked } = startOf(
    { ...newest, timeZone: company.timeZone },
    caller,
    query,
  );
  const { since, reached } = start.pass;
  const views = { since, until: start, newest: latest.version };
  const [move, quietTables] = await Promise.all([
    planMove({ db, companyId, userId, ...views }),
    tablesWithoutNews({ db, companyId, since }),
    requireMarks(db, companyId, unchecked),
  ]);
  if (isRoutine && !move.onlyJobIds) await db.leaveRoutine();
  const page = new Page({ rows: rowLimit(start.pass, query), bytes: query.bytes ?? Infinity });
  const filling = { move, page, quietTables, pause: services.pause };

  const next = await fillPage(filling, start, query);

  const ending = hasMore(next, latest, start.pass)
    ? await toBeContinued(filling, { start, next, latest }, query)
    : { cursor: encodeCursor({ ...next, progress: undefined }), more: false };
  const isCompanyNews = !reached && company.version > (since?.version ?? 0);
  return {
    serverTime: instantOf(services),
    mark: formatMark(latest),
    ...ending,
    ...(isFresh && { fresh: true }),
    ...(isCompanyNews && { company: fromStoredRow('company', company) }),
    ...page.jobNews(),
    records: await recordsFor(query, filling, company.code),
  };
}

/** One page, from one snapshot. It writes nothing, so any instance can serve the next. */
export async function download(
  services: Services,
  caller: UserCaller,
  query: DownloadQuery,
): Promise<DownloadReply> {
  const settled = settledCursor(query);
  const quiet = settled && (await cursorIfQuiet(services, caller, query, settled));
  const isRoutine = settled !== null;
  if (!quiet)
    return services.storage.read((db) => readPage(services, db, caller, query, isRoutine), {
      isRoutine,
    });
  const head = { serverTime: instantOf(services), mark: formatMark(quiet) };
  return { ...head, cursor: encodeCursor(quiet), more: false, records: {} };
}
