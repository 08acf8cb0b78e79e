import { officeId } from '../harness';
import { CREATES } from './ledger';

/*
 * What the server should hold, worked out from what people meant and what the office imported.
 * It shares no arithmetic or rule with the product. All that it takes from the server is the order
 * in which changes were applied, and the time that each bore.
 */

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const thousandths = (value) => BigInt(Math.round(value * 1000));

function divideHalfAway(dividend, divisor) {
  const sign = dividend < 0n ? -1n : 1n;
  return (sign * (2n * sign * dividend + divisor)) / (2n * divisor);
}

function gross({ quantity, unitPrice, taxable, taxRate, taxIncluded }) {
  const amount = divideHalfAway(thousandths(quantity ?? 1) * BigInt(unitPrice), 1000n);
  const isAdded = taxable && !taxIncluded;
  return Number(amount + (isAdded ? divideHalfAway(amount * thousandths(taxRate), 100_000n) : 0n));
}

export function balanceOf(lines, charges, payments) {
  const billed = charges.filter(({ kind, billTo }) => kind === 'charge' && billTo === 'customer');
  const owed = sum(lines, ({ qty, unitPrice }) => qty * unitPrice) + sum(billed, gross);
  return owed - sum(payments, ({ amount }) => amount);
}

function officeRows(jobs) {
  const rows = new Map();
  for (const { id: jobId, number, billTo, charges, payments, notes } of jobs) {
    const lists = { chargeLines: charges, payments, history: notes };
    for (const [table, records] of Object.entries(lists)) {
      for (const record of records) {
        const isBooked = !record.ref.startsWith('R');
        const id = isBooked ? record.ref : officeId(table, number, record.ref);
        rows.set(id, { ...record, id, table, jobId, billTo, isVoid: false });
      }
    }
  }
  return rows;
}

/** The status that was set last. A tie between the office and a phone leaves both. */
function latestStatuses(job, applied) {
  const moves = applied.filter(({ kind, entityId }) => kind === 'setStatus' && entityId === job.id);
  const field = moves.reduce((last, move) => (last?.at > move.at ? last : move), undefined);
  const { status = 'scheduled', statusAt = '' } = job;
  if (!field || field.at < statusAt) return [status];
  return field.at === statusAt ? [status, field.payload.status] : [field.payload.status];
}

/** `applied` is the ledger's entries, in the order of the server's feed. */
export function expectedState(told, applied) {
  const jobs = new Map([...told.jobs.values()].map((job) => [job.id, job]));
  const rows = officeRows(jobs.values());
  for (const { kind, entityId: id, payload } of applied) {
    if (kind.startsWith('void')) rows.get(id).isVoid = true;
    if (!CREATES[kind]) continue;
    const replaced = rows.get(payload.replacesId);
    const isVoid = Boolean(rows.get(id)?.isVoid || replaced?.isVoid);
    const billTo = payload.billTo ?? jobs.get(payload.jobId).billTo;
    rows.set(id, { ...payload, id, table: CREATES[kind], billTo, isVoid });
    if (replaced) replaced.isVoid = true;
  }

  const all = [...rows.values()];
  const live = (table, jobId) =>
    all.filter((row) => row.table === table && row.jobId === jobId && !row.isVoid);
  const balances = Array.from(jobs.values(), ({ id, number, lines }) => [
    number,
    balanceOf(lines, live('chargeLines', id), live('payments', id)),
  ]);
  const stock = Array.from(told.stock, ([code, { stockQty, afterChanges }]) => {
    const moves = applied.slice(afterChanges).filter(({ payload }) => payload.partId === code);
    return [code, stockQty - sum(moves, ({ payload }) => payload.qty)];
  });
  const statuses = Array.from(jobs.values(), (job) => [job.number, latestStatuses(job, applied)]);
  return {
    rows: all,
    statuses: Object.fromEntries(statuses),
    balances: Object.fromEntries(balances),
    stock: Object.fromEntries(stock),
  };
}
