import { taxedAmount, type ChargeLine, type BillTo } from '@field-service/domain';
import type { SyncBadge as Badge } from '@field-service/sync';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowMenu } from '@/components/corrections/RowMenu';
import { VoidReason } from '@/components/corrections/VoidReason';
import { Byline } from '@/components/job/Byline';
import { LedgerRow } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenForm } from '@/context/OpenForm';
import { useMoney } from '@/hooks/useMoney';
import { chargeFromCost, lineToCorrect } from './lineForm';
import { CATEGORY_ICONS, taxWords } from './lineWords';

interface Props {
  line: ChargeLine;
  /** Not the whole job, which changes with every line and would draw every row again. */
  jobBillTo: BillTo;
  badge: Badge | undefined;
}

export const LineRow = memo(function LineRow({ line, jobBillTo, badge }: Props) {
  const { t } = useTranslation('money');
  const { company } = useAccount();
  const open = useOpenForm();
  const money = useMoney();
  const isCost = line.kind === 'cost';
  const terms = [
    t('tab.each', { quantity: line.quantity, price: money(line.unitPrice) }),
    !isCost && taxWords(line),
    !isCost && line.billTo !== 'customer' && `· ${t(`billTo.${line.billTo}`)}`,
  ];
  const chargeOn = {
    icon: 'trending-up-outline',
    title: t('tab.chargeOn'),
    subtitle: t('tab.chargeOnHint', { percent: company.markupPercent }),
    onPress: () => void open(chargeFromCost(line, jobBillTo, company)),
  } as const;
  const correct = (refusedId: string | null) =>
    void open(lineToCorrect(line, jobBillTo, company, refusedId !== null), refusedId);
  return (
    <LedgerRow
      testID="line-row"
      icon={CATEGORY_ICONS[line.category]}
      tone={isCost ? 'neutral' : 'primary'}
      title={line.description}
      subtitle={terms.filter(Boolean).join(' ')}
      amount={money(taxedAmount(line).gross)}
      struck={line.voidedAt !== null}
      trailing={
        <RowMenu
          of="line"
          row={line}
          title={line.description}
          badge={badge}
          onCorrect={correct}
          extra={isCost ? chargeOn : undefined}
        />
      }
    >
      <Byline authorId={line.authorId} at={line.createdAt} badge={badge} />
      {line.voidReason ? <VoidReason reason={line.voidReason} /> : null}
    </LedgerRow>
  );
});
