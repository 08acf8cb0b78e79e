import type { Bill } from '@field-service/domain';
import { View } from 'react-native';
import { Card, Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf('money');

/** The job's sums. They head the tab, where no toast can cover them. */
export function BillSummary({ bill: { totals, customer } }: { bill: Bill }) {
  const money = useMoney();
  const { balance, orderLines } = totals;
  const part = (testID: string, label: string, minor: number) => (
    <Text key={label} testID={testID} variant="caption" color="muted">
      {label} {money(minor)}
    </Text>
  );
  return (
    <Card>
      <Wrap spread>
        <View accessible testID="total">
          <Text variant="caption" color="muted">
            {t('summary.total')}
          </Text>
          <Text variant="title">{money(totals.total)}</Text>
        </View>
        <View accessible testID="balance">
          <Text variant="caption" color="muted" align="right">
            {t(balance < 0 ? 'summary.inCredit' : 'payment.due')}
          </Text>
          <Text variant="title" align="right" color={balance > 0 ? 'owed' : 'success'}>
            {money(Math.abs(balance))}
          </Text>
        </View>
      </Wrap>
      <Wrap spread>
        {part('net', t('summary.net'), totals.net)}
        {customer.taxes.map(({ rate, tax }) => part('tax', t('summary.tax', { rate }), tax))}
        {orderLines !== 0 && part('goods', t('summary.orderLines'), orderLines)}
        {part('paid', t('summary.paid'), totals.paid)}
      </Wrap>
    </Card>
  );
}
