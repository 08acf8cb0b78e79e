import type { JobDetail } from '@field-service/sync';
import { StatementView } from '@/components/signature/StatementView';
import { Banner, Box, Card, DetailRow, Header, Loading, Screen, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useHandedOver } from '@/hooks/useHandedOver';
import { useMoney } from '@/hooks/useMoney';
import { useStatement } from '@/hooks/useStatement';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { undeliveredStatus } from '@/utils/statements';

const t = wordsOf(['signature', 'print', 'common']);

/** For turning the phone round: large type, and nothing that is the shop's own business. */
export function CustomerBill({ detail }: { detail: JobDetail }) {
  const { company } = useAccount();
  const money = useMoney();
  const styles = useStyles();
  const statement = useStatement(detail, 'bill');
  useHandedOver();
  const { lines, total, paid, balance } = detail.bill.customer;
  const undelivered = undeliveredStatus(detail.job);
  // The amount to pay is stated once, so a lone line does not repeat it, and nor does a total.
  const isLoneAmount = !undelivered && lines.length === 1 && total > 0;
  return (
    <Screen header={<Header title={t('bill.title')} subtitle={company.name} />}>
      <Box testID="customer-bill" style={styles.column}>
        {undelivered ? (
          <Banner tone="neutral" title={t(`print:page.notDelivered.${undelivered}`)} />
        ) : (
          <Box style={styles.headline}>
            <Text variant="large" color="muted">
              {t(balance < 0 ? 'common:inCredit' : 'print:page.balance')}
            </Text>
            <Text variant="display" color={balance > 0 ? 'owed' : 'success'}>
              {money(Math.abs(balance))}
            </Text>
          </Box>
        )}
        {paid !== 0 && (
          <Card>
            {balance !== 0 && <DetailRow label={t('bill.total')} value={money(total)} />}
            <DetailRow
              label={t(balance === 0 ? 'bill.paidInFull' : 'print:page.paid')}
              value={money(paid)}
            />
          </Card>
        )}
        {statement ? (
          <StatementView isLarge hidesAmount={isLoneAmount} statement={statement} />
        ) : (
          <Loading />
        )}
      </Box>
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  column: { gap: space.md },
  headline: { alignItems: 'center', paddingVertical: space.lg },
}));
