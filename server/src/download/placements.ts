import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../storage/db';
import type { Bookmark, View } from './cursor';
import { isSameWindow } from './window';

/*
 * Which jobs differ between two views. A placement says who had a job, for which customer and when,
 * from one version to another. Below, `p` is a job's placement in a view, `t` is its last touch,
 * and `o` is any placement of the same job.
 */

type Sql = RawBuilder<unknown>;

/** One user's move from one view of the jobs to another. */
export interface Move {
  db: Db;
  companyId: string;
  userId: string;
  since: View | null;
  until: View;
  /** The server's own version. Rights are judged at this one, whatever a cursor says. */
  newest: number;
  /** Set when no other job can differ between the two views. */
  onlyJobIds: readonly string[] | null;
  /** False when the window and the placements of those jobs have all stood still. */
  mayHaveDepartures: boolean;
}

export interface JobToSend {
  jobId: string;
  customerId: string;
  startsAt: string;
  endsAt: string;
  /** 1 when the phone has the job and its customer, and needs only what is newer. */
  held: number;
  /** 1 when it has gone to someone else since the pass began. */
  takenAway: number;
}

export interface Departure {
  jobId: string;
  reassigned: number;
  /** Its new start, if it is still the same person's. */
  movedTo: string | null;
}

/** Past this, going through the whole view once costs less than naming the jobs in every read. */
const MOST_JOBS_NAMED = 1000;
const NEVER = sql`(1 = 0)`;

/**
 * Whether the job of touch `t` was ever this user's. It is a value rather than an `exists`, so that
 * no planner starts from the user's placements. The order keeps it on the job's own, where SQLite
 * would read the company's for each job.
 */
export const wasEverTheirs = (userId: string | Sql) => sql`(select 1 from "jobPlacements" p
  where p."companyId" = t."companyId" and p."jobId" = t."jobId" and p."assigneeId" || '' = ${userId}
  order by p."fromVersion" limit 1) is not null`;

/** While the window stands still only touched jobs can differ, however large the company is. */
export async function planMove(
  move: Omit<Move, 'onlyJobIds' | 'mayHaveDepartures'>,
): Promise<Move> {
  const { db, companyId, userId, since, until } = move;
  const anyJobs = { ...move, onlyJobIds: null, mayHaveDepartures: true };
  if (!since || !isSameWindow(since.window, until.window)) return anyJobs;
  const isTheirs = until.window.all ? sql`1 = 1` : wasEverTheirs(userId);
  const hasMoved = sql`(select max(p."fromVersion") from "jobPlacements" p
    where p."companyId" = t."companyId" and p."jobId" = t."jobId") > ${since.version}`;
  const touched = await db.rows<{ jobId: string; isTheirs: number; hasMoved: number }>(
    ['jobId', 'isTheirs', 'hasMoved'],
    sql`select "jobId", ${asNumber(isTheirs)} as "isTheirs", ${asNumber(hasMoved)} as "hasMoved"
      from "jobTouches" t where "companyId" = ${companyId} and version > ${since.version}
      order by version limit ${sql.lit(MOST_JOBS_NAMED + 1)}`,
  );
  if (touched.length > MOST_JOBS_NAMED) return anyJobs;
  const theirs = touched.filter((job) => job.isTheirs);
  return {
    ...move,
    onlyJobIds: theirs.map(({ jobId }) => jobId),
    mayHaveDepartures: theirs.some((job) => job.hasMoved),
  };
}

const instant = (ms: number) => new Date(ms).toISOString();
const asNumber = (condition: Sql) => sql`case when ${condition} then 1 else 0 end`;

const holdsAt = (alias: 'p' | 'o', version: number) =>
  sql`+${sql.id(alias)}."fromVersion" <= ${version} and ${sql.id(alias)}."toVersion" > ${version}`;

function isInView({ userId }: Move, alias: 'p' | 'o', { version, window }: View): Sql {
  const it = sql.id(alias);
  return sql`${holdsAt(alias, version)} and ${it}."startsAt" < ${instant(window.startsBefore)}
    and (${it}.finished = 0 or ${it}."endsAt" >= ${instant(window.endsFrom)})
    ${window.all ? sql`` : sql`and ${it}."assigneeId" = ${userId}`}`;
}

const ofSameJob = (column: string, condition: Sql) => sql`(select o.${sql.id(column)}
  from "jobPlacements" o
  where o."companyId" = p."companyId" and o."jobId" = p."jobId" and ${condition})`;

const wasEver = (condition: Sql) => sql`exists ${ofSameJob('jobId', condition)}`;
const wasInView = (move: Move, view: View | null) =>
  view ? wasEver(isInView(move, 'o', view)) : NEVER;
const isSomeoneElses = ({ userId }: Move, { window }: View) =>
  window.all ? NEVER : sql`o."assigneeId" <> ${userId}`;

/** A job that has been away, or with another customer, may have lost rows on the phone meanwhile. */
function isHeld(move: Move): Sql {
  const { since } = move;
  if (!since) return NEVER;
  const strayed = wasEver(sql`o."toVersion" > ${since.version}
    and (o."customerId" <> p."customerId" or ${isSomeoneElses(move, since)})`);
  return sql`${wasInView(move, since)} and not ${strayed}`;
}

function jobsInView(move: Move, view: View): Sql {
  const { db, companyId, onlyJobIds } = move;
  // The limit keeps the outer conditions out, which would lead the planner to an index by time.
  const placements = onlyJobIds
    ? sql`(select * from "jobPlacements" where "companyId" = ${companyId}
        and ${db.isIn('jobId', onlyJobIds)} limit ${sql.lit(Number.MAX_SAFE_INTEGER)})`
    : sql`"jobPlacements"`;
  return sql`${placements} p cross join "jobTouches" t where p."companyId" = ${companyId}
    and t."companyId" = ${companyId} and p."jobId" = t."jobId" and ${isInView(move, 'p', view)}`;
}

const jobsWithNews = (move: Move) => sql`${jobsInView(move, move.until)}
  and (t.version > ${move.since?.version ?? 0} or not ${wasInView(move, move.since)})`;

async function select<Row>(
  { db, onlyJobIds }: Move,
  columns: (keyof Row & string)[],
  query: () => Sql,
): Promise<Row[]> {
  return onlyJobIds?.length === 0 ? [] : db.rows<Row>(columns, query());
}

/** The next jobs by their end, going away from `after` into the future or the past. */
export function nextJobs(
  move: Move,
  direction: 'asc' | 'desc',
  [endsAt, jobId]: Bookmark,
  limit: number,
): Promise<JobToSend[]> {
  return select<JobToSend>(
    move,
    ['jobId', 'startsAt', 'endsAt', 'customerId', 'held', 'takenAway'],
    () => {
      const [order, beyond] = [sql.raw(direction), sql.raw(direction === 'asc' ? '>' : '<')];
      const now = holdsAt('o', move.newest);
      const isTakenAway = wasEver(sql`${now} and ${isSomeoneElses(move, move.until)}`);
      // Where it cannot bind it is left out, so that every small update is the same statement.
      const mayBind = (move.onlyJobIds?.length ?? Infinity) > limit;
      return sql`
      select p."jobId", p."startsAt", p."endsAt", ${ofSameJob('customerId', now)} as "customerId",
        ${asNumber(isHeld(move))} as held, ${asNumber(isTakenAway)} as "takenAway"
      from ${jobsWithNews(move)} and (p."endsAt", p."jobId") ${beyond} (${String(endsAt)}, ${jobId})
      order by p."endsAt" ${order}, p."jobId" ${order} ${mayBind ? sql`limit ${sql.lit(limit)}` : sql``}`;
    },
  );
}

export async function countJobs(move: Move): Promise<number> {
  const counted = () => sql`select count(*) as count from ${jobsWithNews(move)}`;
  return (await select<{ count: number }>(move, ['count'], counted))[0]?.count ?? 0;
}

/** The jobs that were in the earlier view and are not in the later. */
export async function departedJobs(move: Move): Promise<Departure[]> {
  const { since, until } = move;
  if (!since || !move.mayHaveDepartures) return [];
  return select<Departure>(move, ['jobId', 'reassigned', 'movedTo'], () => {
    const then = holdsAt('o', until.version);
    return sql`
      select p."jobId",
        ${asNumber(wasEver(sql`${then} and o."assigneeId" <> p."assigneeId"`))} as reassigned,
        ${ofSameJob('startsAt', sql`${then} and o."assigneeId" = p."assigneeId" || ''`)} as "movedTo"
      from ${jobsInView(move, since)} and not ${wasInView(move, until)}`;
  });
}
