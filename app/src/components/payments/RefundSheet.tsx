import { formatPlainAmount } from '@field-service/domain';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Sheet, Text, useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { PaymentFields, usePaymentEntry } from './PaymentFields';

const t = wordsOf('money', 'refund');

interface Props {
  jobId: string;
  credit: number;
  onClose: () => void;
}

export function RefundSheet({ jobId, credit, onClose }: Props) {
  const entry = usePaymentEntry(formatPlainAmount(credit, useAccount().company.currency));
  const { save, failure } = useSave();
  const idOf = useFormIds();
  const money = useMoney();
  const toast = useToast();

  async function submit() {
    const terms = entry.check();
    if (!terms) return;
    const ids = { id: idOf('change'), entityId: idOf('refund') };
    if (!(await save([{ kind: 'addRefund', ...ids, payload: { jobId, ...terms } }]))) return;
    onClose();
    toast({ message: t('saved', { amount: money(terms.amount) }) });
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t('save')} onPress={submit} />
    </>
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer}>
      <Text color="muted">{t('hint', { credit: money(credit) })}</Text>
      <PaymentFields entry={entry} methodNeeded={t('methodNeeded')} />
    </Sheet>
  );
}
