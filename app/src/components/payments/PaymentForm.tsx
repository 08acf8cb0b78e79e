import { formatPlainAmount, MAX_LABEL_CHARS, type PaymentMethod } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/money/AmountField';
import { readAmount } from '@/components/money/readAmount';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Card, Chip, DetailRow, Field, Screen, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { MethodRows } from './MethodRows';

interface Props {
  detail: JobDetail;
  header: ReactNode;
  onSaved: (amount: number) => void;
}

export function PaymentForm({ detail: { job, totals }, header, onSaved }: Props) {
  const { t } = useTranslation('money');
  const { currency } = useAccount().company;
  const money = useMoney();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const [typed, setTyped] = useState('');
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [reference, setReference] = useState('');
  const [checked, setChecked] = useState(false);
  useLeaveGuard(typed !== '' || reference !== '');
  const amount = readAmount(typed, currency, { allowZero: false });
  const due = Math.max(0, totals.balance);

  async function submit() {
    setChecked(true);
    if (amount.minor === null || !method) return;
    const payload = { jobId: job.id, amount: amount.minor, method, reference: reference.trim() };
    if (
      await save([{ kind: 'addPayment', id: idOf('change'), entityId: idOf('payment'), payload }])
    )
      onSaved(amount.minor);
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      {checked && !method && (
        <Text role="alert" color="danger">
          {t('payment.methodNeeded')}
        </Text>
      )}
      <Button pill label={t('payment.save')} onPress={submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <DetailRow
          strong
          label={t('payment.due')}
          value={money(due)}
          color={due > 0 ? 'owed' : 'success'}
        />
      </Card>
      <AmountField
        label={t('payment.amount')}
        value={typed}
        onChangeText={setTyped}
        amount={amount}
        checked={checked}
      />
      {due > 0 && (
        <Wrap>
          <Chip
            label={t('payment.fill', { amount: money(due) })}
            onPress={() => setTyped(formatPlainAmount(due, currency))}
          />
        </Wrap>
      )}
      <MethodRows value={method} onChange={setMethod} />
      <Field
        label={t('payment.reference')}
        value={reference}
        onChangeText={setReference}
        maxLength={MAX_LABEL_CHARS}
      />
    </Screen>
  );
}
