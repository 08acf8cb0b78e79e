import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { DetailRow, Divider } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

/** What the customer is billed, has paid and owes. Nothing here is internal. */
export function MoneyRows({ detail: { totals } }: { detail: JobDetail }) {
  const { t } = useTranslation('money');
  const money = useMoney();
  const { total, paid, balance } = totals;
  return (
    <>
      <DetailRow strong testID="total" label={t('summary.total')} value={money(total)} />
      <Divider />
      <DetailRow testID="paid" label={t('summary.paid')} value={money(paid)} />
      <DetailRow
        strong
        testID="balance"
        label={t(balance < 0 ? 'summary.inCredit' : 'summary.balance')}
        value={money(Math.abs(balance))}
        color={balance > 0 ? 'owed' : 'success'}
      />
    </>
  );
}
