import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useReadAhead } from './useJob';

/** The job may turn out not to be on the device. */
export function useOpenJob() {
  const { t } = useTranslation(['common', 'sync']);
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  const toast = useToast();
  return async (jobId: string) => {
    const detail = await readAhead(jobId).catch(() => undefined);
    if (!detail) {
      const message = t(detail === null ? 'jobGone.title' : 'sync:problem.device');
      return toast({ tone: 'error', message });
    }
    // Field calls share the Service Job screen.
    navigation.navigate(detail.job.type === 'delivery' ? 'Delivery' : 'ServiceJob', { jobId });
  };
}
