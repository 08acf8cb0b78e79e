import { useNavigation } from '@react-navigation/native';
import { useToast } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';
import { useReadAhead } from './useJob';

const t = wordsOf('common');

/** The job may turn out not to be on the device. */
export function useOpenJob() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  const toast = useToast();
  return async (jobId: string) => {
    const tell = (message: string) => void toast({ tone: 'error', message });
    const detail = await readAhead(jobId).catch((error: unknown) => tell(describeThrown(error)));
    if (detail === null) tell(t('jobGone.title'));
    if (!detail) return;
    // Field calls share the Service Job screen.
    navigation.navigate(detail.job.type === 'delivery' ? 'Delivery' : 'ServiceJob', { jobId });
  };
}
