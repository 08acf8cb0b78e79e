import type { Statement } from '@field-service/domain';
import { jobHistory, type JobDetail } from '@field-service/sync';
import { useAccount } from '@/context/AccountProvider';
import { presentEstimate, presentStatement } from '@/utils/statements';
import { useLocalQuery } from './useLocalQuery';

/** What the customer would be shown now. Undefined until the job's notes have been read. */
export function useStatement(detail: JobDetail, of: 'bill' | 'estimate'): Statement | undefined {
  const { company } = useAccount();
  const jobId = detail.job.id;
  const notes = useLocalQuery(['statementNotes', jobId], jobHistory(jobId, { kinds: ['note'] }), {
    jobId,
  });
  return notes && (of === 'estimate' ? presentEstimate : presentStatement)(detail, notes, company);
}
