import { formatPlainAmount } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import type { ReactNode } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Card, Chip, DetailRow, EmptyState, Screen, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import { PaymentFields, usePaymentEntry } from './PaymentFields';

const t = wordsOf('money');

interface Props {
  detail: JobDetail;
  header: ReactNode;
  onSaved: (amount: number) => void;
}

export function PaymentForm({ detail: { job, totals }, header, onSaved }: Props) {
  const { currency } = useAccount().company;
  const money = useMoney();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const entry = usePaymentEntry('');
  const hasTyped = entry.typed.amount !== '' || entry.typed.reference !== '';
  useLeaveGuard(hasTyped);
  // Only advice, which must not keep a payment from a server that does not know it.
  const takesTotal = useSyncStatus(({ server }) => server.has('settledTotal'));
  const due = Math.max(0, totals.balance);

  async function submit() {
    const terms = entry.check();
    if (!terms) return;
    const settled = takesTotal && terms.amount === due && { settledTotal: totals.total };
    const payload = { jobId: job.id, ...terms, ...settled };
    if (
      await save([{ kind: 'addPayment', id: idOf('change'), entityId: idOf('payment'), payload }])
    )
      onSaved(terms.amount);
  }
  if (due === 0 && !hasTyped) {
    return (
      <Screen header={header}>
        <EmptyState icon="checkmark" title={t('payment.nothing')} hint={t('payment.nothingHint')} />
      </Screen>
    );
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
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
      <PaymentFields entry={entry} methodNeeded={t('payment.methodNeeded')}>
        {due > 0 && (
          <Wrap>
            <Chip
              label={t('payment.fill', { amount: money(due) })}
              onPress={() => entry.edit({ amount: formatPlainAmount(due, currency) })}
            />
          </Wrap>
        )}
      </PaymentFields>
    </Screen>
  );
}
