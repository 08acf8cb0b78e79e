import type { CustomerBill } from '../money/bill';
import { isLive } from '../money/totals';
import { oldestFirst } from '../records/order';
import type { Statement } from '../records/statement';
import type { Company, HistoryEntry, Job } from '../records/tables';

interface Sources {
  job: Job;
  company: Pick<Company, 'terms'>;
  bill: CustomerBill;
  history: readonly HistoryEntry[];
  estimatedIds?: string[];
}

/** What a customer is shown of a job as it stands. */
export function statementOf(purpose: Statement['purpose'], sources: Sources): Statement {
  const { job, company, bill, history, estimatedIds = [] } = sources;
  const notes = history
    .filter((entry) => entry.kind === 'note' && entry.customerVisible && isLive(entry))
    .sort(oldestFirst);
  return {
    purpose,
    item: job.itemDescription,
    serial: job.serial,
    workDone: purpose === 'delivery' ? [] : notes.map(({ text }) => text),
    lines: bill.lines,
    estimatedIds,
    taxes: bill.taxes,
    total: bill.total,
    terms: company.terms?.trim() || null,
  };
}
