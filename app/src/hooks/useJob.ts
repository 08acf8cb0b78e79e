import { jobDetail, type JobDetail } from '@field-service/sync';
import { useEffect } from 'react';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

/**
 * Undefined while it is read, and null when the device does not hold the job. For as long as this is
 * mounted the job stays on the device, whatever the office does with it.
 */
export function useJob(jobId: string): JobDetail | null | undefined {
  const session = useSession();
  useEffect(() => session.holdOpen(jobId), [session, jobId]);
  return useLocalQuery(['job', jobId], jobDetail(jobId), { jobId });
}
