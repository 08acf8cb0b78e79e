import {
  MAX_PAGE_ROWS,
  TABLES_TAG,
  type DownloadQuery,
  type DownloadReply,
} from '@field-service/domain';
import { seesAllJobs, type UserCaller } from '../accounts/callers';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import {
  formatMark,
  newestMark,
  parseMarks,
  requireMarks,
  restored,
  type Mark,
} from '../storage/marks';
import { requireCompany } from '../storage/records';
import { decodeCursor, encodeCursor, type Cursor, type Pass } from './cursor';
import type { Filling } from './filling';
import { Page } from './page';
import { advancePass, newPass } from './pass';
import { planMove } from './placements';
import { progressAfter } from './progress';
import { newestIfQuiet } from './quietPoll';
import { addCatalogues } from './sharedRows';
import { isSameWindow, midnight, windowOf } from './window';

const USER_TAG_CHARS = 8;
/** Small, so that the Calendar opens at once. */
const FIRST_PAGE_ROWS = 400;
/** A phone stores the first page of a pass in one transaction, which its screens wait for. */
const FIRST_UPDATE_ROWS = 3000;

/** A cursor with a pass to make. */
type Start = Cursor & { pass: Pass };

const isSameView = (a: Cursor, b: Cursor) =>
  a.version === b.version && isSameWindow(a.window, b.window);

function cursorAt(
  at: Mark & { timeZone: string },
  caller: UserCaller,
  query: DownloadQuery,
): Cursor {
  return {
    user: caller.userId.slice(0, USER_TAG_CHARS),
    version: at.version,
    token: at.token,
    window: windowOf(query, at.timeZone, seesAllJobs(caller)),
    tables: query.tables && query.tables + TABLES_TAG,
  };
}

/** Where the server stands, and the cursor of a phone that has all of it. */
async function readLatest(db: Db, caller: UserCaller, query: DownloadQuery) {
  const newest = await newestMark(db, caller.companyId);
  const company = await db.query
    .selectFrom('company')
    .select(['timeZone', 'version'])
    .where('id', '=', caller.companyId)
    .executeTakeFirstOrThrow();
  return {
    latest: cursorAt({ ...newest, timeZone: company.timeZone }, caller, query),
    today: midnight(query.from, 0, company.timeZone),
    companyVersion: company.version,
  };
}

/** Null when the phone must start from nothing. */
function usableCursor(query: DownloadQuery, latest: Cursor): Cursor | null {
  if (!query.cursor) return null;
  const given = decodeCursor(query.cursor);
  const isOwn = given?.user === latest.user && given.tables === latest.tables;
  const claimsAllJobs = given?.window.all || given?.pass?.since?.window.all;
  if (isOwn && (latest.window.all || !claimsAllJobs)) return given;
  // In the base protocol, only this makes a phone drop the rows that are not sent again.
  if (!query.tables) throw restored();
  return null;
}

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
  if (next.pass || next.catalogues) return true;
  return chained ? !isSameWindow(next.window, latest.window) : !isSameView(next, latest);
}

async function readPage(
  services: Services,
  db: Db,
  caller: UserCaller,
  query: DownloadQuery,
): Promise<DownloadReply> {
  const { companyId, userId } = caller;
  const { latest, today, companyVersion } = await readLatest(db, caller, query);
  const given = usableCursor(query, latest);
  const mark = formatMark(latest);
  const carried = [...parseMarks(query.mark), ...(given ? [given] : [])];
  await requireMarks(
    db,
    companyId,
    carried.filter((each) => formatMark(each) !== mark),
  );
  const head = { serverTime: instantOf(services), mark };

  // A pass keeps the view that it set out for, so all its pages agree on which jobs are in it.
  const start: Start = given?.pass
    ? { ...given, pass: given.pass }
    : { ...given, ...latest, pass: newPass(given, today) };
  const { since, reached } = start.pass;
  const page = new Page({ rows: rowLimit(start.pass, query), bytes: query.bytes ?? Infinity });
  if (!reached && companyVersion > (since?.version ?? 0))
    page.company = await requireCompany(db, companyId);
  const move = await planMove({
    db,
    companyId,
    userId,
    since,
    until: start,
    newest: latest.version,
  });
  const filling = { move, page, pause: services.pause };
  const next = await fillPage(filling, start, query);

  const passEnded = !next.pass;
  const more = hasMore(next, latest, start.pass);
  next.progress = more ? await progressAfter(filling, start) : undefined;
  // A base caller stores later pages bit by bit, so one asked for again must bring the same jobs.
  const isPinned = more && passEnded && !query.tables;
  return {
    ...head,
    cursor: encodeCursor(
      isPinned ? { ...next, ...latest, pass: newPass(next, today, true) } : next,
    ),
    more,
    ...(more && { passEnded, progress: next.progress }),
    ...(!given && { fresh: true }),
    ...(await page.contents(services.pause)),
  };
}

/** The phone's next cursor, when there is nothing to send it. */
async function cursorIfQuiet({ storage }: Services, caller: UserCaller, query: DownloadQuery) {
  const given = query.cursor && decodeCursor(query.cursor);
  if (!given || given.pass || given.catalogues) return null;
  if (query.mark && query.mark !== formatMark(given)) return null;
  const newest = await storage.glance((db) => newestIfQuiet(db, caller, given));
  const latest = newest && cursorAt(newest, caller, query);
  return latest && usableCursor(query, latest) && isSameWindow(given.window, latest.window)
    ? latest
    : null;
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
