import { billIfAccepted, openEstimate, statementOf } from '@field-service/domain';
import type { Company, HistoryEntry, Job, Statement } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';

type StatementOf = (
  detail: JobDetail,
  history: readonly HistoryEntry[],
  company: Company,
) => Statement;

/** The goods or the work as they stand: what the customer would be signing for now. */
export const presentStatement: StatementOf = ({ job, bill }, history, company) =>
  statementOf(job.type === 'delivery' ? 'delivery' : 'signOff', {
    job,
    company,
    history,
    bill: bill.customer,
  });

/** The estimate that awaits an answer. It names no lines when there is none. */
export const presentEstimate: StatementOf = (detail, history, company) => {
  const lines = openEstimate(detail);
  const bill = billIfAccepted(detail, lines);
  const estimatedIds = lines.map(({ id }) => id);
  return statementOf('estimate', { job: detail.job, company, history, bill, estimatedIds });
};

/** Why a delivery's goods did not arrive, when they did not. */
export function undeliveredStatus({ type, status }: Job) {
  return type === 'delivery' && (status === 'failed' || status === 'cancelled') ? status : null;
}
