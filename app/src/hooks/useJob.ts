import { jobDetail, type JobDetail } from '@field-service/sync';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

/** Long enough for the screen to mount. */
const KEPT_MS = 2000;

const keyOf = (jobId: string) => ['job', jobId];

/**
 * Undefined while it is read, and null when the device does not hold the job. For as long as this is
 * mounted the job stays on the device, whatever the office does with it.
 */
export function useJob(jobId: string): JobDetail | null | undefined {
  const session = useSession();
  useEffect(() => session.holdOpen(jobId), [session, jobId]);
  return useLocalQuery(keyOf(jobId), jobDetail(jobId), { jobId });
}

/** Reads a job for a screen that is about to open, so that its first frame is the job itself. */
export function useReadAhead() {
  const session = useSession();
  const client = useQueryClient();
  return (jobId: string) =>
    client.fetchQuery({
      queryKey: keyOf(jobId),
      queryFn: () => session.read(jobDetail(jobId)),
      meta: { jobId },
      gcTime: KEPT_MS,
    });
}
