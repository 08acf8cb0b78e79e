import { officeId } from '../harness';
import { balanceOf, partLines, standingIds, stockTaken } from './billModel';
import { CREATES } from './ledger';
import { estimateCharges, rebookedVersions } from './signingModel';

/*
 * What the server should hold, worked out from what people meant and what the office imported.
 * It shares no arithmetic or rule with the product. All that it takes from the server is the order
 * in which changes were applied, and the time that each bore.
 */

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);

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

/** The status that was set last, the office's on a tie. Only the office reopens a finished job. */
function latestStatuses({ id, status = 'scheduled', statusAt = '' }, applied) {
  const isFinish = (word) => ['completed', 'delivered', 'failed', 'cancelled'].includes(word);
  const later = applied
    .filter(({ kind, entityId, at }) => kind === 'setStatus' && entityId === id && at > statusAt)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const said = [status, ...later.map(({ payload }) => payload.status)];
  return [said.findLast(isFinish) ?? said.at(-1)];
}

/** A movement that is sent again after a restore comes off the count that it first came off. */
function changesAfter(count, applied) {
  const cameOff = ({ earlier }, { stockQty, countRef = '' }) =>
    earlier?.memo === `count ${stockQty} ${countRef}`.trim();
  const since = (counted, end) =>
    applied
      .slice(counted.afterChanges, end)
      .filter((move) => !move.earlier || cameOff(move, counted) || move.earlier.at > counted.at);
  const cameBackFirst = count.previous ? since(count.previous, count.afterChanges) : [];
  return [...cameBackFirst.filter((move) => cameOff(move, count)), ...since(count)];
}

/** `applied` is the ledger's entries, in the order of the server's feed. */
export function expectedState(told, applied) {
  const jobs = new Map([...told.jobs.values()].map((job) => [job.id, job]));
  const rows = officeRows(jobs.values());
  const done = applied.map((entry) => ({ ...entry, by: entry.phone.session.account.userId }));
  const made = done.flatMap(({ kind, entityId: id, payload, at, by }) => {
    const refund = kind === 'addRefund' && { amount: -payload.amount };
    return CREATES[kind] ? [{ ...payload, ...refund, id, at, by, table: CREATES[kind] }] : [];
  });
  for (const row of [...made, ...partLines(done), ...estimateCharges(done)]) {
    rows.set(row.id, { ...row, billTo: row.billTo ?? jobs.get(row.jobId).billTo });
  }

  const standing = standingIds(rows, done);
  const all = [...rows.values()].map((row) => ({ ...row, isVoid: !standing.has(row.id) }));
  const live = (table, jobId) =>
    all.filter((row) => row.table === table && row.jobId === jobId && !row.isVoid);
  const balances = Array.from(jobs.values(), ({ id, number, lines }) => [
    number,
    balanceOf(lines, live('chargeLines', id), live('payments', id), live('discounts', id)),
  ]);
  const stock = Array.from(told.stock, ([code, count]) => {
    const moves = changesAfter(count, applied).map((change) => stockTaken(change, applied));
    return [code, count.stockQty - sum(moves, (move) => (move?.partId === code ? move.qty : 0))];
  });
  const statuses = Array.from(jobs.values(), (job) => [
    job.number,
    [job, ...rebookedVersions(job, applied)].flatMap((each) => latestStatuses(each, applied)),
  ]);
  return {
    rows: all,
    statuses: Object.fromEntries(statuses),
    balances: Object.fromEntries(balances),
    stock: Object.fromEntries(stock),
  };
}
