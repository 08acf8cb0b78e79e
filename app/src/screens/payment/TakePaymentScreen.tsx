import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobGate } from '@/components/job/JobGate';
import { PaymentForm } from '@/components/payments/PaymentForm';
import { Button, EmptyState, Header, Screen } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import type { RootParams } from '@/navigation/routes';
import { jobTitle } from '@/utils/jobTitle';

export function TakePaymentScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParams, 'TakePayment'>) {
  const { t } = useTranslation(['money', 'job']);
  const money = useMoney();
  const [received, setReceived] = useState<number | null>(null);
  const { jobId } = route.params;
  return (
    <JobGate jobId={jobId}>
      {(detail) => {
        const header = <Header title={t('payment.take')} subtitle={jobTitle(detail.job)} />;
        if (received === null)
          return <PaymentForm detail={detail} header={header} onSaved={setReceived} />;
        const { balance } = detail.totals;
        return (
          <Screen
            header={header}
            footer={<Button pill label={t('payment.done')} onPress={navigation.goBack} />}
          >
            <EmptyState
              icon="checkmark"
              tone="success"
              title={t('payment.saved', { amount: money(received) })}
              hint={
                balance > 0
                  ? t('payment.remaining', { amount: money(balance) })
                  : t('payment.settled')
              }
            >
              {balance > 0 ? (
                <Button
                  variant="outline"
                  label={t('payment.another')}
                  onPress={() => setReceived(null)}
                />
              ) : (
                <Button
                  variant="outline"
                  label={t('job:printReceipt')}
                  onPress={() => navigation.replace('PrintPreview', { jobId, document: 'receipt' })}
                />
              )}
            </EmptyState>
          </Screen>
        );
      }}
    </JobGate>
  );
}
