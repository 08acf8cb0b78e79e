import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../storage/db';
import type { View } from './cursor';
import { isSameWindow } from './window';

/** One user's move from one view of the jobs to another. */
export interface Move {
  db: Db;
  companyId: string;
  userId: string;
  since: View | null;
  until: View;
  /** Set when no other job can differ between the two views. See `touchedJobs`. */
  onlyJobIds: readonly string[] | null;
}

export interface JobToSend {
  jobId: string;
  customerId: string;
  startsAt: string;
  endsAt: string;
  /** 1 when the phone has the job, with this customer, and needs only what is newer. */
  held: number;
}

/** Past this, going through the whole view once costs less than naming the jobs in every read. */
const MOST_JOBS_NAMED = 1000;

const instant = (ms: number) => new Date(ms).toISOString();

function holdsAt(alias: string, version: number): RawBuilder<unknown> {
  const scope = sql.id(alias);
  return sql`+${scope}."fromVersion" <= ${version} and ${scope}."toVersion" > ${version}`;
}

function inView({ userId }: Move, alias: string, { version, window }: View): RawBuilder<unknown> {
  const scope = sql.id(alias);
  return sql`${holdsAt(alias, version)} and ${scope}."startsAt" < ${instant(window.startsBefore)}
    and (${scope}.finished = 0 or ${scope}."endsAt" >= ${instant(window.endsFrom)})
    ${window.all ? sql`` : sql`and ${scope}."assigneeId" = ${userId}`}`;
}

/** Whether the job of scope `s` has another scope `o` that meets a condition. */
const hasScope = (condition: RawBuilder<unknown>) => sql`exists (select 1 from "jobPlacements" o
  where o."companyId" = s."companyId" and o."jobId" = s."jobId" and ${condition})`;

/**
 * While the window stands still only touched jobs can differ, and starting from those keeps the cost
 * apart from the company's size. Null when any job may differ, or too many were touched.
 */
export async function touchedJobs(move: Omit<Move, 'onlyJobIds'>): Promise<string[] | null> {
  const { db, companyId, since, until } = move;
  if (!since || !isSameWindow(since.window, until.window)) return null;
  const touched = await db.values(
    ['jobId'],
    sql`select "jobId" from "jobTouches" where "companyId" = ${companyId}
      and version > ${since.version} limit ${sql.lit(MOST_JOBS_NAMED + 1)}`,
  );
  return touched.length > MOST_JOBS_NAMED ? null : (touched.flat() as string[]);
}

/** The scopes `s` in a view, each with its job's last touch `t`. */
function scopesIn(move: Move, view: View): RawBuilder<unknown> {
  const { db, companyId, onlyJobIds } = move;
  // The limit keeps the outer conditions out, which would lead the planner to an index by time.
  const scopes = onlyJobIds
    ? sql`(select * from "jobPlacements" where "companyId" = ${companyId}
        and ${db.isIn('jobId', onlyJobIds)} limit ${sql.lit(Number.MAX_SAFE_INTEGER)})`
    : sql`"jobPlacements"`;
  return sql`${scopes} s cross join "jobTouches" t where s."companyId" = ${companyId}
    and t."companyId" = ${companyId} and s."jobId" = t."jobId" and ${inView(move, 's', view)}`;
}

function heldBefore(move: Move): RawBuilder<unknown> {
  if (!move.since) return sql`(1 = 0)`;
  return hasScope(sql`o."customerId" = s."customerId" and ${inView(move, 'o', move.since)}`);
}

function jobsWithNews(move: Move): RawBuilder<unknown> {
  return sql`${scopesIn(move, move.until)}
    and (t.version > ${move.since?.version ?? 0} or not ${heldBefore(move)})`;
}

/** The next jobs by their end, going away from `after` into the future or the past. */
export async function nextJobs(
  move: Move,
  direction: 'asc' | 'desc',
  after: readonly [string | number, string],
  limit: number,
): Promise<JobToSend[]> {
  if (move.onlyJobIds?.length === 0) return [];
  const [order, beyond] = [sql.raw(direction), sql.raw(direction === 'asc' ? '>' : '<')];
  const { rows } = await sql<JobToSend>`
    select s."jobId", s."customerId", s."startsAt", s."endsAt",
      case when ${heldBefore(move)} then 1 else 0 end as held
    from ${jobsWithNews(move)} and (s."endsAt", s."jobId") ${beyond} (${String(after[0])}, ${after[1]})
    order by s."endsAt" ${order}, s."jobId" ${order} limit ${sql.lit(limit)}`.execute(
    move.db.query,
  );
  return rows;
}

export async function countJobs(move: Move): Promise<number> {
  const counted = sql<{ count: number }>`select count(*) as count from ${jobsWithNews(move)}`;
  return (await counted.execute(move.db.query)).rows[0]?.count ?? 0;
}

export async function departedJobs(move: Move): Promise<{ jobId: string; reassigned: number }[]> {
  const { since, until } = move;
  if (!since || move.onlyJobIds?.length === 0) return [];
  const withAnother = hasScope(
    sql`${holdsAt('o', until.version)} and o."assigneeId" <> s."assigneeId"`,
  );
  const { rows } = await sql<{ jobId: string; reassigned: number }>`
    select s."jobId", case when ${withAnother} then 1 else 0 end as reassigned
    from ${scopesIn(move, since)} and not ${hasScope(inView(move, 'o', until))}`.execute(
    move.db.query,
  );
  return rows;
}
