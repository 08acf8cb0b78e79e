import { formatMoney } from '../money/currency';
import { jobTotals, type Totals } from '../money/totals';
import type { AttentionDraft } from './kind';
import { write, type RowReader, type RowSet } from './rowSet';

/** The tables that a job's balance follows from. */
export const MONEY_TABLES = ['chargeLines', 'orderLines', 'payments'] as const;

export function totalsOf(rows: RowReader, jobId: string): Totals {
  return jobTotals({
    chargeLines: rows.ofJob('chargeLines', jobId),
    orderLines: rows.ofJob('orderLines', jobId),
    payments: rows.ofJob('payments', jobId),
    carried: rows.carried.get(jobId),
  });
}

/**
 * Ends a run of changes: brings the balance of each job whose money was written up to date, once
 * however many changes touched it, and reports the jobs that the run left further in credit,
 * and those that it took out of credit.
 */
export function settleBalances(rows: RowSet, currency: string, now: string) {
  const written = MONEY_TABLES.flatMap((table) => rows.written(table));
  const attention: AttentionDraft[] = [];
  const settled: Omit<AttentionDraft, 'text'>[] = [];
  for (const jobId of new Set(written.map(({ row }) => row.jobId))) {
    const job = rows.get('jobs', jobId);
    const { balance, paid } = totalsOf(rows, jobId);
    if (!job || balance === job.outstandingBalance) continue;
    rows.put(write('jobs', { ...job, outstandingBalance: balance, updatedAt: now }));
    if (job.outstandingBalance < 0 && balance >= 0) settled.push({ kind: 'overpaid', jobId });
    if (paid > 0 && balance < Math.min(0, job.outstandingBalance)) {
      const text = `The customer has paid ${formatMoney(-balance, currency)} more than they owe.`;
      attention.push({ kind: 'overpaid', jobId, text });
    }
  }
  return { attention, settled };
}
