import type { JobDetail } from '@field-service/sync';
import { RowMenu } from '@/components/corrections/RowMenu';
import { VoidReason } from '@/components/corrections/VoidReason';
import { MoneyRows } from '@/components/money/MoneyRows';
import { Byline } from '@/components/job/Byline';
import { Card, LedgerRow, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { paymentName } from '@/utils/wordEntry';
import { methodIcon } from './methods';
import { RefundButton } from './RefundButton';

const t = wordsOf('money');

/** What is owed, and the payments so far. */
export function BalanceCard({ detail }: { detail: JobDetail }) {
  const { company } = useAccount();
  const money = useMoney();
  return (
    <Card>
      <MoneyRows detail={detail} />
      {detail.payments.map((payment) => {
        const title = paymentName(payment);
        const badge = detail.badges[payment.id];
        return (
          <LedgerRow
            key={payment.id}
            testID="payment-row"
            icon={methodIcon(payment.method)}
            tone="success"
            title={title}
            excerpt={payment.reference}
            amount={money(payment.amount)}
            struck={payment.voidedAt !== null}
            last={payment === detail.payments.at(-1)}
            trailing={<RowMenu of="payment" row={payment} title={title} badge={badge} />}
          >
            <Byline authorId={payment.takenBy} at={payment.takenAt} badge={badge} />
            {payment.voidReason ? <VoidReason reason={payment.voidReason} /> : null}
          </LedgerRow>
        );
      })}
      <RefundButton detail={detail} />
      {!company.paymentsEnabled && <Text color="muted">{t('payment.disabled')}</Text>}
    </Card>
  );
}
