import { jobHistory, type HistoryFilter } from '@field-service/sync';
import { useLocalQuery } from './useLocalQuery';

/** Newest first. */
export function useHistory(jobId: string, filter: HistoryFilter) {
  return useLocalQuery(['history', jobId, filter], jobHistory(jobId, filter), {
    jobId,
    keepPrevious: true,
  });
}
