import { fromStoredValues } from '@field-service/domain';
import type { Order, PartAssignment, SparePart } from '@field-service/domain';
import type { SqlValue } from '../ports';
import { LIST, list, type Query, type Reader } from '../db/db';
import { packed } from '../db/packed';
import { selectRows, valuesOf } from '../db/rows';
import { SEARCH_RESULTS, searchCatalogue } from './matching';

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
export function searchParts(typed: string, limit = SEARCH_RESULTS): Query<SparePart[]> {
  return (db) =>
    searchCatalogue('spareParts', { typed, limit }, (clauses, params) =>
      selectParts(db, clauses, params),
    );
}

/** An order, with what tells it from the customer's others. */
export interface OrderSummary extends Order {
  /** The job that it was made from, if the phone holds that. */
  jobNumber: string | null;
  /** The descriptions of the parts that this phone knows to be on it. */
  parts: string[];
}

async function selectOrders(db: Reader, clauses: string, params: readonly SqlValue[]) {
  const found = await packed<[SqlValue[], string | null, string[]]>(
    db,
    `json_array(${valuesOf('orders')},
       (SELECT jobs.number FROM jobs WHERE jobs.id = jobId),
       json((SELECT json_group_array(DISTINCT coalesce(spareParts.description, partId))
         FROM jobs JOIN partAssignments ON partAssignments.jobId = jobs.id
           LEFT JOIN spareParts ON spareParts.id = partId
         WHERE jobs.customerId = listedCustomerId AND orderId = listedId)))`,
    `SELECT *, id AS listedId, customerId AS listedCustomerId FROM orders ${clauses}`,
    params,
  );
  return found.map(([values, jobNumber, parts]): OrderSummary => ({
    ...fromStoredValues('orders', values),
    jobNumber,
    parts,
  }));
}

export interface JobParts {
  /** Oldest first. */
  assigned: { assignment: PartAssignment; part: SparePart | null; order: Order | null }[];
  /** The customer's orders, newest first. One has no number until the server confirms it. */
  orders: OrderSummary[];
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
    const orders = await selectOrders(
      db,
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
