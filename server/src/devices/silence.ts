import { isFinished, JOB_STATUSES, type Company, type Job } from '@field-service/domain';
import type { Db } from '../storage/db';
import { dayStart, localTime } from './localTime';

/** Hours of silence are an ordinary day. From this hour of the next morning they are not. */
const MORNING_HOUR = 8;
const LOOK_BACK_DAYS = 30;

export const UNFINISHED = JOB_STATUSES.filter((status) => !isFinished(status));

type DueJob = Pick<Job, 'number' | 'assigneeId' | 'status' | 'scheduledStart' | 'scheduledEnd'>;

interface LastWord {
  lastHeardAt: string;
  waiting: number | null;
}

export interface Silence {
  userId: string;
  /** Undefined for a user who has never synced. */
  last: LastWord | undefined;
  jobs: DueJob[];
}

/** The end of the last day whose next morning has come. */
function lastJudgedMidnight(now: string, { timeZone }: Company): string {
  return dayStart(now, localTime(now, timeZone).hour() < MORNING_HOUR ? -1 : 0, timeZone);
}

/** Whether work may have been done on an unfinished job that the server has not heard of. */
function mayHideWork(job: DueJob, last: LastWord | undefined, { timeZone }: Company): boolean {
  // A job can await parts for weeks. Only a new slot means that someone was to go back.
  if (job.status === 'awaitingParts') return job.scheduledStart > (last?.lastHeardAt ?? '');
  if (!last || job.scheduledEnd > last.lastHeardAt) return true;
  // Visits overrun their slots, so a phone that fell silent in mid-work on that day counts too.
  const wasAtWork = job.status !== 'scheduled' || Boolean(last.waiting);
  return wasAtWork && job.scheduledEnd > dayStart(last.lastHeardAt, 0, timeZone);
}

async function lastWords(db: Db, companyId: string, userIds: Iterable<string>) {
  const devices = await db.query
    .selectFrom('devices')
    .select(['userId', 'lastHeardAt', 'waiting'])
    .where('companyId', '=', companyId)
    .where(db.isIn('userId', userIds))
    .orderBy('lastHeardAt')
    .execute();
  return new Map(devices.map((device) => [device.userId, device]));
}

/** The users who had jobs due, and none of whose phones has been heard by the next morning. */
export async function silences(db: Db, company: Company, now: string): Promise<Silence[]> {
  const judgedUntil = lastJudgedMidnight(now, company);
  const due = await db.query
    .selectFrom('jobs')
    .select(['number', 'assigneeId', 'status', 'scheduledStart', 'scheduledEnd'])
    .where('companyId', '=', company.id)
    .where('status', 'in', UNFINISHED)
    .where('scheduledEnd', '>', dayStart(now, -LOOK_BACK_DAYS, company.timeZone))
    .where('scheduledEnd', '<=', judgedUntil)
    .orderBy('scheduledEnd')
    .orderBy('number')
    .execute();
  const heard = await lastWords(db, company.id, new Set(due.map((job) => job.assigneeId)));
  const byUser = new Map<string, Silence>();
  for (const job of due) {
    const userId = job.assigneeId;
    const last = heard.get(userId);
    if ((last && last.lastHeardAt >= judgedUntil) || !mayHideWork(job, last, company)) continue;
    const silence = byUser.get(userId) ?? { userId, last, jobs: [] };
    silence.jobs.push(job);
    byUser.set(userId, silence);
  }
  return [...byUser.values()];
}

/** When a silence became worth telling of. */
export const morningAfter = (instant: string, { timeZone }: Company): string =>
  localTime(dayStart(instant, 1, timeZone), timeZone)
    .hour(MORNING_HOUR)
    .toISOString();
