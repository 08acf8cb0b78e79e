import { isLive, isShownToCustomer, orderLineTotal, taxedAmount } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyRows } from '@/components/money/MoneyRows';
import { Card, Header, PageList, Screen, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { createStyles } from '@/theme';

/** For turning the phone round: large type, and nothing that is the shop's own business. */
export function CustomerBill({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('money');
  const { company } = useAccount();
  const money = useMoney();
  const styles = useStyles();
  const { balance } = detail.totals;
  const items = [
    ...detail.orderLines.map((line) => ({
      ...line,
      quantity: line.qty,
      price: money(orderLineTotal(line)),
    })),
    ...detail.chargeLines
      .filter((line) => isLive(line) && line.kind === 'charge' && isShownToCustomer(line))
      .map((line) => ({
        ...line,
        price: line.billTo === 'customer' ? money(taxedAmount(line).gross) : t('tab.noCharge'),
      })),
  ];
  const headline = (
    <View style={styles.headline}>
      <Text variant="large" color="muted">
        {t(balance < 0 ? 'summary.inCredit' : 'payment.due')}
      </Text>
      <Text variant="display" color={balance > 0 ? 'owed' : 'success'}>
        {money(Math.abs(balance))}
      </Text>
    </View>
  );
  return (
    <Screen
      layout="fill"
      header={<Header title={t('tab.customerTitle')} subtitle={company.name} />}
    >
      <PageList
        testID="customer-bill"
        above={headline}
        data={items}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <Text variant="heading" weight="regular" style={styles.words}>
              {item.quantity === 1
                ? item.description
                : t('tab.each', { quantity: item.quantity, price: item.description })}
            </Text>
            <Text variant="heading">{item.price}</Text>
          </View>
        )}
        ListFooterComponent={
          <Card style={styles.totals}>
            <MoneyRows itemised detail={detail} />
          </Card>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  headline: { alignItems: 'center', paddingVertical: space.lg },
  item: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
  totals: { marginTop: space.md },
}));
