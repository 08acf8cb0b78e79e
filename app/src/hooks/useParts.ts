import { jobParts, searchParts } from '@field-service/sync';
import { useLocalQuery } from './useLocalQuery';

export function useJobParts(jobId: string) {
  return useLocalQuery(['jobParts', jobId], jobParts(jobId), { jobId, topics: ['catalogue'] });
}

export function usePartSearch(typed: string) {
  return useLocalQuery(['parts', typed], searchParts(typed), {
    topics: ['catalogue'],
    keepPrevious: true,
  });
}
