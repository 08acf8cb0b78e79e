import type { JobDetail } from '@field-service/sync';
import { DetailRow, Divider } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf('money');

/** What the customer is billed, has paid and owes. Nothing here is internal. */
export function MoneyRows({ detail: { totals } }: { detail: JobDetail }) {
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
