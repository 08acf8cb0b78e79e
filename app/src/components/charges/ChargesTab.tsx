import { chargedCosts, openEstimate } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { EstimateCard } from '@/components/estimates/EstimateCard';
import { RefundButton } from '@/components/payments/RefundButton';
import { AgreementBanners } from '@/components/signature/AgreementBanners';
import { SignOffButton } from '@/components/signature/SignOffButton';
import {
  Box,
  Button,
  DetailRow,
  EmptyState,
  ListHeading,
  PageList,
  SectionCard,
  Wrap,
} from '@/components/ui';
import { DoubtfulVisit } from '@/components/visits/DoubtfulVisit';
import { VisitsCard } from '@/components/visits/VisitsCard';
import { useConflicts } from '@/hooks/useConflicts';
import { useMoney } from '@/hooks/useMoney';
import { useVisits } from '@/hooks/useVisits';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { billItems } from './billItems';
import { BillSummary } from './BillSummary';
import { DiscountRow } from './DiscountRow';
import { LineRow } from './LineRow';

const t = wordsOf('money');

export function ChargesTab({ detail }: { detail: JobDetail }) {
  const navigation = useNavigation();
  const money = useMoney();
  const styles = useStyles();
  const { job, bill, totals, badges } = detail;
  const visits = useVisits(job) ?? [];
  const conflicts = useConflicts(job.id);
  const hasEstimate = openEstimate(detail).length + detail.estimateAnswers.length > 0;
  const pairs = chargedCosts(bill.lines, detail.partAssignments);

  function renderItem({ item }: { item: ReturnType<typeof billItems>[number] }) {
    if (typeof item === 'string') {
      const hint = item === 'costs' ? t('tab.costsHint') : undefined;
      return <ListHeading title={t(`tab.${item}`)} aside={money(totals[item])} hint={hint} />;
    }
    const state = { badge: badges[item.id], conflict: conflicts[item.id] };
    if ('worth' in item) return <DiscountRow {...state} discount={item} all={bill.discounts} />;
    const pair = pairs.find(({ cost, charge }) => cost === item || charge === item);
    return (
      <LineRow {...state} line={item} partner={item.kind === 'cost' ? pair?.charge : pair?.cost} />
    );
  }
  const above = (
    <>
      <BillSummary bill={bill} />
      <Wrap>
        <Button
          compact
          variant="outline"
          icon="eye-outline"
          style={styles.action}
          label={t('tab.showCustomer')}
          onPress={() => navigation.navigate('CustomerBill', { jobId: job.id })}
        />
        <SignOffButton detail={detail} style={styles.action} />
        <RefundButton detail={detail} />
      </Wrap>
      <AgreementBanners detail={detail} />
      <DoubtfulVisit job={job} visits={visits} />
      <EstimateCard detail={detail} />
    </>
  );
  const beneath = (
    <Box style={styles.beneath}>
      <VisitsCard detail={detail} visits={visits} conflicts={conflicts} />
      <SectionCard title={t('summary.internal')} icon="lock-closed-outline" tone="neutral">
        {totals.covered !== 0 && (
          <DetailRow testID="covered" label={t('summary.covered')} value={money(totals.covered)} />
        )}
        <DetailRow testID="costs" label={t('summary.costs')} value={money(totals.costs)} />
        <DetailRow testID="margin" label={t('summary.margin')} value={money(totals.margin)} />
      </SectionCard>
    </Box>
  );
  return (
    <PageList
      above={above}
      data={billItems(bill)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={renderItem}
      ListEmptyComponent={
        hasEstimate ? null : (
          <EmptyState icon="pricetags-outline" title={t('tab.empty')} hint={t('tab.emptyHint')} />
        )
      }
      ListFooterComponent={beneath}
    />
  );
}

const useStyles = createStyles(({ space }) => ({
  action: { flexGrow: 1 },
  beneath: { gap: space.md, marginTop: space.lg },
}));
