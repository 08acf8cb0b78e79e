import { earlierVisits } from '@field-service/sync';
import { useLocalQuery } from './useLocalQuery';

export function useEarlierVisits(jobId: string) {
  return useLocalQuery(['earlierVisits', jobId], earlierVisits(jobId), { jobId }) ?? [];
}
