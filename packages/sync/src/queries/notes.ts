import type { HistoryEntry } from '@field-service/domain';
import { LIST, list, type Reader, type Transaction } from '../db/db';
import { packed } from '../db/packed';
import { selectRows } from '../db/rows';

const LATEST_NOTES = 3;

/** Both conditions take the user's id. */
const OTHERS_NOTE = "kind = 'note' AND voidedAt IS NULL AND authorId IS NOT ?";
/** The text is kept as it was read, so a note that the office rewrites is unread again. */
export const UNREAD_NOTE = `${OTHERS_NOTE} AND readText IS NOT text`;

export interface OthersNotes {
  /** Newest first. */
  latest: HistoryEntry[];
  /** Of them all, not only the latest. */
  unreadIds: string[];
}

/** A job's notes from the office and colleagues. */
export async function othersNotes(db: Reader, jobId: string): Promise<OthersNotes> {
  const params = [jobId, db.owner.userId];
  const newest = `ORDER BY createdAt DESC, rowid DESC LIMIT ${LATEST_NOTES}`;
  const [latest, unreadIds] = await Promise.all([
    selectRows(db, 'history', `WHERE jobId = ? AND ${OTHERS_NOTE} ${newest}`, params),
    packed<string>(db, 'id', `SELECT id FROM history WHERE jobId = ? AND ${UNREAD_NOTE}`, params),
  ]);
  return { latest, unreadIds };
}

/** Reading stays on this device: it is no change, and is not sent. */
export async function markNotesRead(tx: Transaction, jobId: string, ids: readonly string[]) {
  await tx.run(`UPDATE history SET readText = text WHERE id IN ${LIST}`, [list(ids)]);
  tx.touch('jobs');
  tx.touchJobs([jobId]);
}
