import { visitsOf, type Job, type Visit } from '@field-service/domain';
import { visitRecords } from '@field-service/sync';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

const TICK_MS = 30_000;

/** Oldest first. One that goes on grows as time passes. Undefined until the history has been read. */
export function useVisits(job: Job): Visit[] | undefined {
  const session = useSession();
  const records = useLocalQuery(['visits', job.id], visitRecords(job.id), { jobId: job.id });
  const [nowMs, setNowMs] = useState(() => session.now());
  const isOnSite = job.status === 'onSite';
  useEffect(() => {
    if (!isOnSite) return;
    const timer = setInterval(() => setNowMs(session.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isOnSite, session]);
  return records && visitsOf(job, records.moves, records.times, new Date(nowMs).toISOString());
}
