import { jobDetail } from '@field-service/sync';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';
import { useOpenJob } from './useOpenJob';
import { useSyncStatus } from './useSyncStatus';

const t = wordsOf('attention');

export interface NamedJob {
  id: string;
  number: string;
}

/**
 * Opens a job for a dispatcher, borrowing it from the server if it is outside the download range.
 * No download renews a borrowed job, so it is borrowed again after each sync until they come back.
 */
export function useOpenAnyJob() {
  const session = useSession();
  const openJob = useOpenJob();
  const toast = useToast();
  const [borrowed, setBorrowed] = useState<NamedJob | null>(null);
  const syncedAt = useSyncStatus((status) => borrowed && status.lastSyncAt);
  useFocusEffect(useCallback(() => setBorrowed(null), []));
  useEffect(() => {
    if (borrowed) session.borrowJob(borrowed).catch(() => undefined);
  }, [session, borrowed, syncedAt]);

  return async (job: NamedJob) => {
    const release = session.holdOpen(job.id);
    try {
      const held = await session.read(jobDetail(job.id));
      if (!held || held.departed) {
        await session.borrowJob(job);
        setBorrowed(job);
      }
      await openJob(job.id);
    } catch (error) {
      toast({ tone: 'error', message: t('jobNotOpened', { why: describeThrown(error) }) });
    }
    release();
  };
}
