import { groupBy, jobTotals, type HistoryEntry } from '@field-service/domain';
import { column, LIST, list, type Reader, type Transaction } from '../db/db';
import { rowSource, type Records } from '../db/rows';
import { dismissNotice, tell, undismissedNotices, type BillSums } from './notices';
import { ownJobs } from './ownJobs';

/** Entries that never move a total, and so do not say who did. */
const BESIDE_THE_BILL = ['note', 'status', 'photo', 'signature', 'serial', 'payment', 'conflict'];

const isSame = (a: BillSums, b: BillSums) => a.total === b.total && a.covered === b.covered;

async function readBills(db: Reader, jobIds: string[]): Promise<(jobId: string) => BillSums> {
  const source = rowSource(db);
  const chargeLines = await source.byJobs('chargeLines', jobIds);
  const orderLines = await source.byJobs('orderLines', jobIds);
  const [chargesOf, goodsOf] = [groupBy(chargeLines, 'jobId'), groupBy(orderLines, 'jobId')];
  return (jobId) => {
    const totals = jobTotals({
      chargeLines: chargesOf(jobId),
      orderLines: goodsOf(jobId),
      payments: [],
    });
    return { total: totals.charges + totals.orderLines, covered: totals.covered };
  };
}

/** The entries for work on a bill that was not done on this phone. */
async function billedElsewhere(db: Reader, history: readonly HistoryEntry[]) {
  const entries = history.filter(({ kind }) => !BESIDE_THE_BILL.includes(kind));
  const ids = list(entries.map(({ id }) => id));
  const held = new Set(await column(db, `SELECT id FROM history WHERE id IN ${LIST}`, [ids]));
  return entries.filter(({ id }) => !held.has(id));
}

/** Changes that the user has not read yet become one notice, which goes if they cancel out. */
async function tellOfBill(
  tx: Transaction,
  news: { jobId: string; by: string | null; was: BillSums; now: BillSums },
) {
  const id = `${news.jobId} bill`;
  const unread = (await undismissedNotices(tx)).find((notice) => notice.id === id);
  const was = unread?.kind === 'bill' && isSame(unread.now, news.was) ? unread.was : news.was;
  if (isSame(was, news.now)) await dismissNotice(tx, id);
  else await tell(tx, [{ ...news, kind: 'bill', id, was }]);
}

/**
 * Runs `store`, and tells of the user's bills that it changed. The phone's own work lies on top both
 * before and after, so any difference was made elsewhere.
 */
export async function noticingBills(
  tx: Transaction,
  { chargeLines = [], orderLines = [], history = [] }: Records,
  store: () => Promise<void>,
): Promise<void> {
  const own = await ownJobs(
    tx,
    [...chargeLines, ...orderLines].map(({ jobId }) => jobId),
  );
  if (own.size === 0) return store();
  const jobIds = [...own.keys()];
  const entriesOf = groupBy(await billedElsewhere(tx, history), 'jobId');
  const before = await readBills(tx, jobIds);
  await store();
  const after = await readBills(tx, jobIds);
  for (const jobId of jobIds) {
    const [was, now] = [before(jobId), after(jobId)];
    const by = entriesOf(jobId).pop()?.authorId ?? null;
    if (!isSame(was, now) && by !== tx.owner.userId) await tellOfBill(tx, { jobId, by, was, now });
  }
}
