import { oldestFirst } from '../../records/order';
import type { HistoryEntry } from '../../records/tables';
import { originalOf, type Version } from '../../records/versions';

/*
 * Two people can void or correct one row before either hears of the other. Which of them stands
 * follows from the acts alone, never from the order in which they reached the server, so phones
 * that return to a restored server in another order rebuild the same job.
 */

type Authored = Version & { authorId: string | null };

/** A void, or a correction, of the row `subjectId`. */
export interface Act<Row> {
  id: string;
  subjectId: string;
  authorId: string | null;
  createdAt: string;
  /** Null for a void. */
  replacement: Row | null;
}

/** Every act that a job's rows and history hold, the overruled ones too. */
export function recordedActs<Row extends Authored>(
  rows: readonly Row[],
  history: readonly HistoryEntry[],
): Act<Row>[] {
  const corrections = rows.flatMap((row) =>
    row.replacesId ? [{ ...row, subjectId: row.replacesId, replacement: row }] : [],
  );
  const voids = history.flatMap((entry) =>
    entry.kind === 'void' && entry.subjectId
      ? [{ ...entry, subjectId: entry.subjectId, replacement: null }]
      : [],
  );
  return [...corrections, ...voids];
}

/** Only a dispatcher can alter another's row, and that beats its author. Then the earlier wins. */
export function strongestAct<Row>(
  row: Pick<Authored, 'id' | 'authorId'>,
  acts: readonly Act<Row>[],
): Act<Row> | undefined {
  const byItsAuthor = ({ authorId }: Act<Row>) => Number(authorId === row.authorId);
  return acts
    .filter(({ subjectId }) => subjectId === row.id)
    .sort((a, b) => byItsAuthor(a) - byItsAuthor(b) || oldestFirst(a, b))[0];
}

/** Follows the strongest acts from a row's first version, to the one that has the last word. */
export function lastWord<Row extends Authored>(
  row: Row,
  rows: readonly Row[],
  acts: readonly Act<Row>[],
): Act<Row> | undefined {
  let act = strongestAct(originalOf(row, rows), acts);
  while (act?.replacement) {
    const next = strongestAct(act.replacement, acts);
    if (!next) break;
    act = next;
  }
  return act;
}
