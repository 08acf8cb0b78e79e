import { jobLabels } from '../db/jobLabels';
import type { Query, Transaction } from '../db/db';
import { insertMany } from '../db/rows';
import type { Records } from '../db/rows';

/** Something that happened to one of the user's jobs, which they must not miss. */
export interface Notice {
  id: string;
  kind: 'reassigned' | 'cancelled' | 'conflict';
  jobId: string;
  jobNumber: string;
  customerName: string;
  at: string;
}

type News = Pick<Notice, 'id' | 'kind' | 'jobId'>;

/** A conflict is heard of twice, in the answer and in the history, under one id. */
export async function addNotices(tx: Transaction, notices: readonly Notice[]): Promise<void> {
  if (notices.length > 0) tx.touch('notices');
  await insertMany(
    tx,
    (values) =>
      `INSERT OR IGNORE INTO notices (id, kind, jobId, jobNumber, customerName, at) VALUES ${values}`,
    notices,
    (notice) => [
      notice.id,
      notice.kind,
      notice.jobId,
      notice.jobNumber,
      notice.customerName,
      notice.at,
    ],
  );
}

/** Compares what has arrived with what the phone shows, so it runs before the rows are stored. */
export async function noticeNews(
  tx: Transaction,
  { jobs = [], history = [] }: Records,
  reassignedJobIds: readonly string[],
  at: string,
): Promise<void> {
  const { userId } = tx.owner;
  const about = (kind: News['kind'], jobId: string): News => ({
    id: `${jobId} ${kind} ${at}`,
    kind,
    jobId,
  });
  const news: News[] = [
    ...reassignedJobIds.map((jobId) => about('reassigned', jobId)),
    ...jobs.filter((job) => job.status === 'cancelled').map(({ id }) => about('cancelled', id)),
    ...history.flatMap(({ id, kind, jobId }) => (kind === 'conflict' ? [{ id, kind, jobId }] : [])),
  ];
  const jobIds = news.map(({ jobId }) => jobId);
  const labels = await jobLabels(tx, jobIds);
  const notices = news.flatMap((item) => {
    const shown = labels.get(item.jobId);
    if (shown?.assigneeId !== userId) return [];
    const isOldNews = item.kind !== 'conflict' && shown.status === 'cancelled';
    return isOldNews ? [] : [{ ...shown, ...item, at }];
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

/** Newest first, and one for each kind on a job. The job may have left the phone. Topic: `notices`. */
export const openNotices: Query<Notice[]> = (db) =>
  db.all<Notice>(
    `SELECT id, kind, jobId, jobNumber, customerName, max(at) AS at FROM notices
       WHERE dismissed = 0 GROUP BY jobId, kind ORDER BY at DESC, rowid DESC`,
  );
