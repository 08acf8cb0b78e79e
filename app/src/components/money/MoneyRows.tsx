import { taxByRate } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { DetailRow, Divider } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

interface Props {
  detail: JobDetail;
  /** Starts with net, tax by rate and order lines. */
  itemised?: boolean;
}

/** What the customer is billed, has paid and owes. Nothing here is internal. */
export function MoneyRows({ detail: { totals, chargeLines }, itemised }: Props) {
  const { t } = useTranslation('money');
  const money = useMoney();
  const { net, total, orderLines, paid, balance } = totals;
  return (
    <>
      {itemised && (
        <>
          <DetailRow testID="net" label={t('summary.net')} value={money(net)} />
          {taxByRate(chargeLines).map(({ rate, tax }) => (
            <DetailRow
              testID="tax"
              key={rate}
              label={t('summary.tax', { rate })}
              value={money(tax)}
            />
          ))}
          {orderLines !== 0 && (
            <DetailRow label={t('summary.orderLines')} value={money(orderLines)} />
          )}
        </>
      )}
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
