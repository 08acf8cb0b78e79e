import type { HistoryEntry } from '@field-service/domain';
import { toInstant } from '../db/correctedClock';
import type { Query, Reader, Transaction } from '../db/db';
import { jobLabels } from '../db/jobLabels';
import { packedRows } from '../db/packed';
import { insertMany } from '../db/rows';

/** What the customer pays, and what warranty and goodwill cover. */
export interface BillSums {
  total: number;
  covered: number;
}

export type NoticeFacts =
  | { kind: 'reassigned' }
  /** It has left the user's list, and the server has not said why. */
  | { kind: 'removed' }
  | { kind: 'cancelled'; cancelledAt?: string | null }
  | { kind: 'added'; startsAt: string }
  | { kind: 'reopened'; startsAt: string }
  | { kind: 'moved'; startsAt: string; wasAt: string }
  /** `by` is null for the office. */
  | { kind: 'bill'; by: string | null; was: BillSums; now: BillSums }
  /** The entry comes with the download that follows the answer. */
  | { kind: 'conflict'; entry?: HistoryEntry };

/** Something that happened to one of the user's jobs, which they must not miss. */
export type Notice = NoticeFacts & {
  id: string;
  jobId: string;
  jobNumber: string;
  customerName: string;
  /** When the phone heard of it. */
  at: string;
};

export type News = NoticeFacts & { jobId: string; id?: string };

/** News of today and tomorrow is no news after this. */
const SCHEDULE_NEWS_MS = 48 * 3_600_000;

/** A conflict is heard of twice, in the answer and in the history, and is told only once. */
export async function addNotices(tx: Transaction, notices: readonly Notice[]): Promise<void> {
  if (notices.length > 0) tx.touch('notices');
  await insertMany(
    tx,
    (values) =>
      `INSERT INTO notices (id, kind, jobId, jobNumber, customerName, at, facts) VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, facts = excluded.facts, at = excluded.at,
         customerName = excluded.customerName, dismissed = dismissed AND kind = 'conflict'`,
    notices,
    ({ id, kind, jobId, jobNumber, customerName, at, ...facts }) => [
      id,
      kind,
      jobId,
      jobNumber,
      customerName,
      at,
      JSON.stringify(facts),
    ],
  );
}

/** For jobs that the phone holds. News with no id of its own replaces the job's last such news. */
export async function tell(tx: Transaction, news: readonly News[]): Promise<void> {
  const labels = await jobLabels(
    tx,
    news.map(({ jobId }) => jobId),
  );
  const at = toInstant(tx.state.lastServerMs);
  const notices = news.map((item) => {
    const { jobNumber = '', customerName = '' } = labels.get(item.jobId) ?? {};
    return { id: item.jobId, jobNumber, customerName, at, ...item };
  });
  await addNotices(tx, notices);
}

export async function dismissNotice(tx: Transaction, id: string): Promise<void> {
  await tx.run(
    `UPDATE notices SET dismissed = 1
       WHERE (jobId, kind) = (SELECT jobId, kind FROM notices WHERE id = ?)`,
    [id],
  );
  tx.touch('notices');
}

/** Newest first. */
export async function undismissedNotices(db: Reader): Promise<Notice[]> {
  const stored = await packedRows<Notice & { facts: string }>(
    db,
    ['id', 'kind', 'jobId', 'jobNumber', 'customerName', 'at', 'facts'],
    'SELECT * FROM notices WHERE dismissed = 0 ORDER BY at DESC, rowid DESC',
  );
  return stored.map(({ facts, ...notice }) => ({ ...JSON.parse(facts), ...notice }) as Notice);
}

/** Newest first, and one for each kind on a job. The job may have left the phone. Topic: `notices`. */
export const openNotices: Query<Notice[]> = async (db) => {
  const stale = toInstant(db.state.lastServerMs - SCHEDULE_NEWS_MS);
  const newest = new Map<string, Notice>();
  for (const notice of await undismissedNotices(db)) {
    const key = notice.jobId + notice.kind;
    const hasPassed = 'startsAt' in notice && notice.at < stale;
    if (!hasPassed && !newest.has(key)) newest.set(key, notice);
  }
  return [...newest.values()];
};
