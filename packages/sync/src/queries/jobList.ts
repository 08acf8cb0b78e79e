import {
  fromStoredValues,
  phoneNumberEnding,
  type Customer,
  type Job,
} from '@field-service/domain';
import type { SqlValue } from '../ports';
import { overlapping } from '../db/overlapping';
import type { Query, Reader } from '../db/db';
import { packed } from '../db/packed';
import { valuesOf } from '../db/rows';
import { isTypedCode, matchingWords, SEARCH_RESULTS, searched } from './matching';
import { UNREAD_NOTE } from './notes';
import { NEEDS_ATTENTION, UNSENT } from './queue';

const SEARCHED = [
  ...searched('jobs'),
  ...searched('customers'),
  '(SELECT group_concat(serials) FROM orderLines WHERE jobId = jobs.id)',
];

export interface JobListing {
  job: Job;
  customer: Customer | null;
  assigneeName: string | null;
  /** Set when the job has left the user's scope, and is kept only for its unsent work. */
  departed: 'reassigned' | 'removed' | null;
  /** The worst state among the job's unsent changes and files; null when there are none. */
  unsent: 'waiting' | 'failed' | null;
  /** How many notes from the office and colleagues have not been shown on this device. */
  unreadNotes: number;
}

type Packed = [
  job: SqlValue[],
  customer: SqlValue[] | null,
  JobListing['assigneeName'],
  JobListing['departed'],
  JobListing['unsent'],
  JobListing['unreadNotes'],
];

export async function selectListings(db: Reader, clauses: string, params: readonly SqlValue[]) {
  const found = await packed<Packed>(
    db,
    `json_array(${valuesOf('jobs')},
       json((SELECT ${valuesOf('customers')} FROM customers WHERE id = customerId)),
       (SELECT displayName FROM users WHERE id = assigneeId),
       (SELECT iif(reassigned, 'reassigned', 'removed') FROM departures WHERE jobId = listedId),
       (SELECT min(iif(${NEEDS_ATTENTION}, 'failed', 'waiting'))
          FROM changes LEFT JOIN uploads ON changeId = changes.id
          WHERE scope = listedId AND ${UNSENT}),
       (SELECT count(*) FROM history WHERE jobId = listedId AND ${UNREAD_NOTE}))`,
    `SELECT jobs.*, jobs.id AS listedId FROM jobs ${clauses}`,
    [db.owner.userId, ...params],
  );
  return found.map(([job, customer, assigneeName, departed, unsent, unreadNotes]): JobListing => ({
    job: fromStoredValues('jobs', job),
    customer: customer && fromStoredValues('customers', customer),
    assigneeName,
    departed,
    unsent,
    unreadNotes,
  }));
}

/** The jobs that overlap a span of time: one person's, or with no `assigneeId` everybody's. */
function during(
  db: Reader,
  from: string,
  to: string,
  assigneeId: string | undefined,
): [string, SqlValue[]] {
  const [where, params] = overlapping(db, from, to);
  return assigneeId ? [`${where} AND assigneeId = ?`, [...params, assigneeId]] : [where, params];
}

/** By start. A job that crosses midnight is in both days. Topics: `jobs`, `queue`, `people`. */
export function jobsBetween(from: string, to: string, assigneeId?: string): Query<JobListing[]> {
  return (db) => {
    const [where, params] = during(db, from, to, assigneeId);
    return selectListings(db, `WHERE ${where} ORDER BY scheduledStart, number`, params);
  };
}

/** Which of the given days have a job. Topic: `jobs`. */
export function daysWithJobs(
  days: readonly { from: string; to: string }[],
  assigneeId?: string,
): Query<boolean[]> {
  return async (db) => {
    if (days.length === 0) return [];
    const conditions = days.map(({ from, to }) => during(db, from, to, assigneeId));
    const tests = conditions.map(([where]) => `(EXISTS (SELECT 1 FROM jobs WHERE ${where}))`);
    const params = conditions.flatMap(([, each]) => each);
    const found = await packed<number>(db, 'column1', `VALUES ${tests.join(',')}`, params);
    return found.map((hasJobs) => hasJobs === 1);
  };
}

/**
 * By number, customer, address, phone number, item, serial or claim reference. An exact number is
 * first, then the nearest to `now`. Topics as `jobsBetween`.
 */
export function searchJobs(typed: string, now: string): Query<JobListing[]> {
  const [matches, words] = matchingWords(SEARCHED, phoneNumberEnding(typed) ?? typed);
  const [isExact, code] = isTypedCode('number', typed);
  return (db) =>
    selectListings(
      db,
      `LEFT JOIN customers ON customers.id = customerId WHERE ${matches}
       ORDER BY NOT ${isExact}, abs(julianday(scheduledStart) - julianday(?)) LIMIT ${SEARCH_RESULTS}`,
      [...words, ...code, now],
    );
}
