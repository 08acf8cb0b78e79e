import { fromStoredValues } from '@field-service/domain';
import type { Order, PartAssignment, SparePart } from '@field-service/domain';
import type { SqlValue } from '../ports';
import { LIST, list, type Query, type Reader } from '../db/db';
import { packed } from '../db/packed';
import { selectRows, valuesOf } from '../db/rows';
import { matchingWords } from './matching';

const SEARCH_RESULTS = 50;

/** With the stock that this phone's own unconfirmed movements leave. */
async function selectParts(db: Reader, clauses: string, params: readonly SqlValue[]) {
  const found = await packed<[SqlValue[], number | null]>(
    db,
    `json_array(${valuesOf('spareParts')}, (SELECT stockQty FROM stockPins WHERE partId = id))`,
    `SELECT * FROM spareParts ${clauses}`,
    params,
  );
  return found.map(([values, pinned]) => {
    const part = fromStoredValues('spareParts', values);
    return { ...part, stockQty: pinned ?? part.stockQty };
  });
}

/** By code or description, an exact code first. Topic: `catalogue`. */
export function searchParts(typed: string): Query<SparePart[]> {
  const [matches, words] = matchingWords(['code', 'description'], typed);
  const code = typed.trim();
  return async (db) => {
    const [exact, others] = await Promise.all([
      selectParts(db, 'WHERE id IN (?, ?) AND active', [code, code.toUpperCase()]),
      selectParts(db, `WHERE active AND ${matches} ORDER BY id LIMIT ${SEARCH_RESULTS}`, words),
    ]);
    return [...exact, ...others.filter((part) => !exact.some(({ id }) => id === part.id))];
  };
}

export interface JobParts {
  /** Oldest first. */
  assigned: { assignment: PartAssignment; part: SparePart | null; order: Order | null }[];
  /** The customer's orders, newest first. One has no number until the server confirms it. */
  orders: Order[];
}

/** Read it again when a commit names the job. Topic: `catalogue`. */
export function jobParts(jobId: string): Query<JobParts> {
  return async (db) => {
    const assignments = await selectRows(
      db,
      'partAssignments',
      'WHERE jobId = ? ORDER BY createdAt, rowid',
      [jobId],
    );
    const parts = await selectParts(db, `WHERE id IN ${LIST}`, [
      list(assignments.map(({ partId }) => partId)),
    ]);
    const orders = await selectRows(
      db,
      'orders',
      `WHERE customerId = (SELECT customerId FROM jobs WHERE id = ?) OR id IN ${LIST}
       ORDER BY createdAt DESC`,
      [jobId, list(assignments.flatMap(({ orderId }) => orderId ?? []))],
    );
    const assigned = assignments.map((assignment) => ({
      assignment,
      part: parts.find(({ id }) => id === assignment.partId) ?? null,
      order: orders.find(({ id }) => id === assignment.orderId) ?? null,
    }));
    return { assigned, orders };
  };
}
