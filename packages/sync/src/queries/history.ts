import type { HistoryEntry, HistoryKind } from '@field-service/domain';
import { LIST, list, type Query } from '../db/db';
import { selectRows } from '../db/rows';
import { matchingWords } from './matching';

export interface HistoryFilter {
  kinds?: readonly HistoryKind[];
  search?: string;
  limit?: number;
}

const SEARCHED = ['text', '(SELECT displayName FROM users WHERE id = authorId)'];

/** Newest first. Read it again when a commit names the job. */
export function jobHistory(jobId: string, filter: HistoryFilter = {}): Query<HistoryEntry[]> {
  const { kinds, search = '', limit = -1 } = filter;
  const [matches, words] = matchingWords(SEARCHED, search);
  return (db) =>
    selectRows(
      db,
      'history',
      `WHERE jobId = ? AND ${matches} ${kinds ? `AND kind IN ${LIST}` : ''}
       ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
      [jobId, ...words, ...(kinds ? [list(kinds)] : []), limit],
    );
}
