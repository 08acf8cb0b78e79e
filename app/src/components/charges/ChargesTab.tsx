import type { ChargeLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyRows } from '@/components/money/MoneyRows';
import {
  Button,
  Card,
  DetailRow,
  EmptyState,
  ListHeading,
  PageList,
  SectionCard,
  Text,
  Wrap,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { createStyles } from '@/theme';
import { LineRow } from './LineRow';

const SECTIONS = ['charges', 'covered', 'costs'] as const;
type Section = (typeof SECTIONS)[number];

const sectionOf = ({ kind, billTo }: ChargeLine): Section =>
  kind === 'cost' ? 'costs' : billTo === 'customer' ? 'charges' : 'covered';

/** Newest first within each section, so that a line that was just saved is in view. */
function sectioned(lines: readonly ChargeLine[]): (Section | ChargeLine)[] {
  return SECTIONS.flatMap((section) => {
    const own = lines.filter((line) => sectionOf(line) === section).reverse();
    return own.length > 0 ? [section, ...own] : [];
  });
}

export function ChargesTab({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const money = useMoney();
  const styles = useStyles();
  const { job, totals, badges } = detail;
  const above = (
    <Wrap spread>
      <View accessible>
        <Text variant="caption" color="muted">
          {t(totals.balance < 0 ? 'summary.inCredit' : 'payment.due')}
        </Text>
        <Text variant="title" color={totals.balance > 0 ? 'owed' : 'success'}>
          {money(Math.abs(totals.balance))}
        </Text>
      </View>
      <Button
        compact
        variant="outline"
        icon="eye-outline"
        label={t('tab.showCustomer')}
        onPress={() => navigation.navigate('CustomerBill', { jobId: job.id })}
      />
    </Wrap>
  );
  const sums = (
    <View style={styles.sums}>
      <Card>
        <MoneyRows itemised detail={detail} />
      </Card>
      <SectionCard title={t('summary.internal')} icon="lock-closed-outline" tone="neutral">
        {totals.covered !== 0 && (
          <DetailRow testID="covered" label={t('summary.covered')} value={money(totals.covered)} />
        )}
        <DetailRow testID="costs" label={t('summary.costs')} value={money(totals.costs)} />
        <DetailRow testID="margin" label={t('summary.margin')} value={money(totals.margin)} />
      </SectionCard>
    </View>
  );
  return (
    <PageList
      above={above}
      data={sectioned(detail.chargeLines)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListHeading
            title={t(`tab.${item}`)}
            aside={money(totals[item])}
            hint={item === 'costs' ? t('tab.costsHint') : undefined}
          />
        ) : (
          <LineRow line={item} jobBillTo={job.billTo} badge={badges[item.id]} />
        )
      }
      ListEmptyComponent={
        <EmptyState icon="pricetags-outline" title={t('tab.empty')} hint={t('tab.emptyHint')} />
      }
      ListFooterComponent={sums}
    />
  );
}

const useStyles = createStyles(({ space }) => ({ sums: { gap: space.md, marginTop: space.lg } }));
