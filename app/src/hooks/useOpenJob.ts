import type { Job } from '@field-service/domain';
import { jobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';

/** Without its `type` the job is looked up first, and may turn out not to be on the device. */
export function useOpenJob() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const toast = useToast();
  return useCallback(
    async (job: Pick<Job, 'id'> & Partial<Pick<Job, 'type'>>) => {
      const type = job.type ?? (await session.read(jobDetail(job.id)))?.job.type;
      if (!type) return toast({ tone: 'error', message: t('jobGone.title') });
      // Field calls share the Service Job screen.
      navigation.navigate(type === 'delivery' ? 'Delivery' : 'ServiceJob', { jobId: job.id });
    },
    [navigation, session, t, toast],
  );
}
