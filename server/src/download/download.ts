import { fromStoredRow, MAX_PAGE_ROWS } from '@field-service/domain';
import type { DownloadQuery, DownloadReply } from '@field-service/domain';
import type { UserCaller } from '../accounts/callers';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { formatMark } from '../storage/marks';
import { encodeCursor, type Cursor, type Pass } from './cursor';
import type { Filling } from './filling';
import { Page } from './page';
import { advancePass, newPass } from './pass';
import { planMove } from './placements';
import { progressAfter } from './progress';
import { recordsFor } from './sendPage';
import { addCatalogues } from './sharedRows';
import { cursorIfQuiet, readStart, type Start } from './start';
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

async function readPage(
  services: Services,
  db: Db,
  caller: UserCaller,
  query: DownloadQuery,
): Promise<DownloadReply> {
  const { companyId, userId } = caller;
  const company = await db.query
    .selectFrom('company')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const { start, latest, isFresh } = await readStart(db, caller, query, company.timeZone);
  const { since, reached } = start.pass;
  const views = { since, until: start, newest: latest.version };
  const move = await planMove({ db, companyId, userId, ...views });
  const page = new Page({ rows: rowLimit(start.pass, query), bytes: query.bytes ?? Infinity });
  const filling = { move, page, pause: services.pause };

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
  const quiet = await cursorIfQuiet(services, caller, query);
  if (!quiet) return services.storage.read((db) => readPage(services, db, caller, query));
  const head = { serverTime: instantOf(services), mark: formatMark(quiet) };
  return { ...head, cursor: encodeCursor(quiet), more: false, records: {} };
}
