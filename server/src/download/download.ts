import { fromStoredRow, MAX_PAGE_ROWS, type DownloadReply } from '@field-service/domain';
import { seesAllJobs, type UserCaller } from '../accounts/callers';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { formatMark, newestMark, parseMarks, requireMarks, restored } from '../storage/marks';
import { decodeCursor, encodeCursor, type Cursor, type Pass, type View } from './cursor';
import { Page } from './page';
import { departedJobs, touchedJobs, type Move } from './scope';
import { fillPage, measurePass } from './stages';
import { isSameWindow, midnight, windowOf } from './window';

/** Small, so that the Calendar opens at once. */
const FIRST_PAGE_ROWS = 400;
/** A phone stores the first page of an update in one transaction, which its screens wait for. */
const FIRST_UPDATE_ROWS = 3000;

export interface DownloadRequest {
  from: string;
  days: number;
  rows?: number | undefined;
  cursor?: string | undefined;
  mark?: string | undefined;
}

function newPass(since: View | null, today: number, chained: boolean): Pass {
  const from = since && { version: since.version, window: since.window };
  return { since: from, today, stage: 0, after: null, done: 0, total: null, chained };
}

async function departures(
  move: Move,
): Promise<Pick<DownloadReply, 'removedJobIds' | 'reassignedJobIds'>> {
  const departed = await departedJobs(move);
  if (departed.length === 0) return {};
  return {
    removedJobIds: departed.map(({ jobId }) => jobId),
    reassignedJobIds: departed.filter(({ reassigned }) => reassigned).map(({ jobId }) => jobId),
  };
}

async function readPage(services: Services, db: Db, caller: UserCaller, request: DownloadRequest) {
  const { companyId, userId } = caller;
  const given = request.cursor ? decodeCursor(request.cursor, userId) : null;
  const newest = await newestMark(db, companyId);
  const older = [...parseMarks(request.mark), ...(given ? [given] : [])].filter(
    (mark) => formatMark(mark) !== formatMark(newest),
  );
  await requireMarks(db, companyId, older);
  const company = await db.query
    .selectFrom('company')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const latest: Cursor = {
    ...newest,
    window: windowOf(request, company.timeZone, seesAllJobs(caller)),
  };
  const reply = (cursor: Cursor): DownloadReply => ({
    serverTime: instantOf(services),
    mark: formatMark(newest),
    cursor: encodeCursor(cursor, userId),
    more: cursor.pass !== undefined,
    records: {},
  });
  const isCurrent = (view: View) =>
    view.version === latest.version && isSameWindow(view.window, latest.window);
  if (given && !given.pass && isCurrent(given)) return reply(latest);
  if (given?.pass && given.window.all !== latest.window.all) throw restored();

  // A pass keeps the view that it set out for, so all its pages agree on which jobs are in it.
  const until = given?.pass ? given : latest;
  const today = midnight(request.from, 0, company.timeZone);
  const pass = given?.pass ?? newPass(given, today, false);
  const views = { db, companyId, userId, since: pass.since, until };
  const move = { ...views, onlyJobIds: await touchedJobs(views) };
  const isOpening = pass.stage === 0 && pass.after === null;
  const page = new Page();
  const rowLimit = given?.pass
    ? (request.rows ?? MAX_PAGE_ROWS)
    : given
      ? FIRST_UPDATE_ROWS
      : FIRST_PAGE_ROWS;
  const isComplete = await fillPage({ move, pass, page, rowLimit, pause: services.pause });
  const contents = {
    ...(isOpening &&
      company.version > (pass.since?.version ?? 0) && {
        company: fromStoredRow('company', company),
      }),
    ...(isOpening && (await departures(move))),
    records: await page.records(services.pause),
  };
  if (!isComplete) {
    const total = (pass.total = Math.max(pass.total ?? (await measurePass(move)), pass.done + 1));
    return { ...reply({ ...until, pass }), progress: { done: pass.done, total }, ...contents };
  }

  // What was written meanwhile follows at once, but only once, or a busy server would never let go.
  const goesOn = !isSameWindow(until.window, latest.window) || (!isCurrent(until) && !pass.chained);
  const total = Math.max(pass.total ?? 0, pass.done);
  const next = goesOn
    ? { ...latest, pass: { ...newPass(until, today, true), done: total } }
    : { ...until, pass: undefined };
  return {
    ...reply(next),
    ...(pass.total !== null && { progress: { done: total, total } }),
    ...contents,
  };
}

/** One page, from one snapshot. It writes nothing, so any instance can serve the next. */
export function download(
  services: Services,
  caller: UserCaller,
  request: DownloadRequest,
): Promise<DownloadReply> {
  return services.storage.read((db) => readPage(services, db, caller, request));
}
