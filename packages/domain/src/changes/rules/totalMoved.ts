import { BILL_TABLES, type BillRecords } from '../../money/bill';
import { formatMoney } from '../../money/currency';
import { isLive, jobTotals } from '../../money/totals';
import { withDiscountsFollowed } from '../../pricing/discountLines';
import { lengthMs } from '../../pricing/visits';
import type { ChargeLine, Job, Payment } from '../../records/tables';
import { originalOf, type Version } from '../../records/versions';
import { changeSinceSigning } from '../../signing/changesSince';
import { isFinished } from '../../status/moves';
import { billRecords } from '../billing/billRecords';
import type { RowReader } from '../rowSet';
import type { JobRule } from '../rule';

/** A job that is finished this soon after a payment was finished at the same doorstep. */
const SAME_VISIT_MS = 3_600_000;

interface JobState {
  job: Job;
  records: BillRecords;
  total: number;
  paid: number;
}

/** Null while the job is unfinished, when its total is free to move. */
function finishedState(rows: RowReader, jobId: string): JobState | null {
  const job = rows.get('jobs', jobId);
  if (!job || !isFinished(job.status)) return null;
  const records = billRecords(rows, jobId);
  const { total, paid } = jobTotals(records);
  return { job, records, total, paid };
}

/** Billed between the payment and the finish, by whoever finished the job or for a later visit. */
function isFurtherWork(
  row: Pick<ChargeLine, 'authorId' | 'createdAt'>,
  { takenAt }: Payment,
  job: Job,
) {
  const finishedAt = job.statusAt ?? takenAt;
  if (row.createdAt <= takenAt || row.createdAt > finishedAt) return false;
  return row.authorId === job.statusBy || lengthMs(takenAt, finishedAt) > SAME_VISIT_MS;
}

/** The total that the customer was told they had settled, if that work now comes to more. */
function outgrownTotal({ job, records, total, paid }: JobState): number | null {
  const settling = records.payments
    .filter((payment) => isLive(payment) && payment.settledTotal !== null)
    .sort((a, b) => lengthMs(b.takenAt, a.takenAt))
    .pop();
  if (!settling?.settledTotal || total <= paid) return null;
  const paidFor = <Row extends Version & { authorId: string | null }>(rows: readonly Row[]) =>
    rows.filter((row) => !isFurtherWork(originalOf(row, rows), settling, job));
  const sameWork = withDiscountsFollowed({
    ...records,
    chargeLines: paidFor(records.chargeLines),
    discounts: paidFor(records.discounts),
  });
  return jobTotals(sameWork).total > settling.settledTotal ? settling.settledTotal : null;
}

/** What was paid in full, when this cause is what has taken a finished job's total above it. */
function newlyOutgrown(now: JobState, earlier: JobState | null): number | null {
  if (!earlier) return outgrownTotal(now);
  const wasSettled = earlier.paid > 0 && earlier.paid === earlier.total;
  if (wasSettled && now.total > earlier.total && now.total > now.paid) return earlier.total;
  const isOldNews = now.total === earlier.total && outgrownTotal(earlier) !== null;
  return isOldNews ? null : outgrownTotal(now);
}

/** A total that falls leaves the job in credit, and `settleBalances` reports that. */
export const totalMoved: JobRule = {
  watches: ['jobs', ...BILL_TABLES],
  reads: ['signatures'],
  concerns: (job) => isFinished(job.status),
  follow({ rows, before, job, company, onServer }) {
    const now = onServer && finishedState(rows, job.id);
    if (!now) return {};
    const earlier = finishedState(before, job.id);
    const isPaidUpAgain = earlier && earlier.total > earlier.paid && now.total <= now.paid;
    if (isPaidUpAgain && earlier.paid > 0) return { settled: ['total_moved'] };
    const settled = newlyOutgrown(now, earlier);
    if (!settled) return {};
    // A signed job has its own item for this.
    if (changeSinceSigning({ job, signatures: rows.ofJob('signatures', job.id), ...now.records }))
      return {};
    const money = (minor: number) => formatMoney(minor, company.currency);
    const text = `The customer paid ${money(settled)} in full, but the total is now ${money(now.total)}, so ${money(now.total - now.paid)} is owed.`;
    return { attention: [{ kind: 'total_moved', jobId: job.id, text }] };
  },
};
