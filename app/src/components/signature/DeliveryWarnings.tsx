import { isFinished } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { Banner, Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf(['signature', 'money']);

/** What a driver should know before handing over the phone, since signing finishes the delivery. */
export function DeliveryWarnings({ detail: { job, totals } }: { detail: JobDetail }) {
  const { paymentsEnabled } = useAccount().company;
  const { today, formatSlot } = useDates();
  const navigation = useNavigation();
  const money = useMoney();
  if (job.type !== 'delivery' || isFinished(job.status)) return null;
  const takePayment = (
    <Button
      compact
      variant="text"
      label={t('money:payment.take')}
      onPress={() => navigation.navigate('TakePayment', { jobId: job.id })}
    />
  );
  return (
    <>
      {dayjs(job.scheduledStart).isAfter(today, 'day') && (
        <Banner
          tone="warning"
          title={t('warning.early')}
          message={t('warning.earlyHint', {
            slot: formatSlot(job.scheduledStart, job.scheduledEnd),
          })}
        />
      )}
      {totals.balance > 0 && (
        <Banner
          tone="warning"
          title={t('warning.owed', { amount: money(totals.balance) })}
          action={paymentsEnabled && takePayment}
        />
      )}
    </>
  );
}
