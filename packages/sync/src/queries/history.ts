import type { HistoryEntry, HistoryKind } from '@field-service/domain';
import { LIST, list, type Query } from '../db/db';
import { selectRows } from '../db/rows';

export interface HistoryFilter {
  /** Entries of these kinds, and the voids of such entries. */
  kinds?: readonly HistoryKind[];
  limit?: number;
}

/** A void is about what it voided, so a voided note is listed with the notes. */
const ABOUT = "iif(kind = 'void', detail ->> 'of', kind)";

/** Newest first. Read it again when a commit names the job. */
export function jobHistory(jobId: string, filter: HistoryFilter = {}): Query<HistoryEntry[]> {
  const { kinds, limit = -1 } = filter;
  return (db) =>
    selectRows(
      db,
      'history',
      `WHERE jobId = ? ${kinds ? `AND ${ABOUT} IN ${LIST}` : ''}
       ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
      [jobId, ...(kinds ? [list(kinds)] : []), limit],
    );
}
