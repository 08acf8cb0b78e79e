import type { Job } from '@field-service/domain';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@/components/ui';
import { wordsOf } from '@/i18n';
import type { RootParams } from '@/navigation/routes';

const t = wordsOf('fieldwork');

/** Opens a payment or a signature, after asking when the job has failed or been cancelled. */
export function useOpenIfGoingAhead({ id: jobId, status }: Job) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function open(what: 'payment' | 'signature', go: () => void) {
    if (status !== 'failed' && status !== 'cancelled') return go();
    const question = {
      title: t(`calledOff.${status}`),
      message: t(`calledOff.${what}`),
      confirmLabel: t('calledOff.confirm'),
    };
    if (await confirm(question)) go();
  }
  return {
    takePayment: () => open('payment', () => navigation.navigate('TakePayment', { jobId })),
    takeSignature: (step?: RootParams['Signature']['step']) =>
      open('signature', () => navigation.navigate('Signature', { jobId, ...(step && { step }) })),
  };
}
