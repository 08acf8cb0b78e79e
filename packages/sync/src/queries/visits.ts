import type { HistoryEntry, VisitTime } from '@field-service/domain';
import type { Query } from '../db/db';
import { selectRows } from '../db/rows';

/** What a job's visits follow from, oldest first. Read it again when a commit names the job. */
export function visitRecords(jobId: string): Query<{ moves: HistoryEntry[]; times: VisitTime[] }> {
  return async (db) => {
    const [moves, times] = await Promise.all([
      selectRows(db, 'history', "WHERE jobId = ? AND kind = 'status' ORDER BY createdAt, rowid", [
        jobId,
      ]),
      selectRows(db, 'visitTimes', 'WHERE jobId = ?', [jobId]),
    ]);
    return { moves, times };
  };
}
