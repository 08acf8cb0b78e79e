import { taxedAmount, type ChargeLine } from '@field-service/domain';
import type { SyncBadge } from '@field-service/sync';
import { memo } from 'react';
import { RowMenu } from '@/components/corrections/RowMenu';
import { AttachedPhoto } from '@/components/photos/AttachedPhoto';
import { LedgerRow, Tag, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenForm } from '@/context/OpenForm';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { chargeFromCost, lineToCorrect } from './lineForm';
import { categoryIcon, termsWords } from './lineWords';
import { RowStory } from './RowStory';

const t = wordsOf('money');

interface Props {
  line: ChargeLine;
  /** A cost's charge, or a charge's cost. Not the whole job, which would draw every row again. */
  partner: ChargeLine | undefined;
  badge: SyncBadge | undefined;
  conflict: string | undefined;
}

export const LineRow = memo(function LineRow({ line, partner, badge, conflict }: Props) {
  const { company } = useAccount();
  const open = useOpenForm();
  const money = useMoney();
  const isCost = line.kind === 'cost';
  const receiptId = line.purchase?.receiptId;
  const chargeOn = {
    icon: 'trending-up-outline',
    title: t('tab.chargeOn'),
    subtitle: t('tab.chargeOnHint', { percent: company.markupPercent }),
    onPress: () => void open(chargeFromCost(line, company)),
  } as const;
  const correct = (refusedId: string | null) =>
    void open(lineToCorrect(line, company, refusedId !== null), refusedId);
  return (
    <LedgerRow
      testID="line-row"
      icon={categoryIcon(line.category)}
      tone={isCost ? 'neutral' : 'primary'}
      title={line.description}
      subtitle={termsWords(line, company.currency)}
      amount={money(taxedAmount(line)[isCost ? 'net' : 'gross'])}
      struck={line.voidedAt !== null}
      trailing={
        <RowMenu
          of="line"
          row={line}
          title={line.description}
          badge={badge}
          onCorrect={correct}
          extra={isCost && !partner ? chargeOn : undefined}
          // What follows from this line most likely goes with it. What it follows from stays.
          linked={partner && [{ line: partner, isLikely: !line.sourceId && !partner.partId }]}
        />
      }
    >
      {isCost && partner && (
        <Wrap>
          <Tag
            tone="success"
            icon="checkmark"
            label={t('tab.chargedOn', { amount: money(taxedAmount(partner).gross) })}
          />
        </Wrap>
      )}
      {receiptId ? (
        <AttachedPhoto jobId={line.jobId} attachmentId={receiptId} name={t('purchase.receipt')} />
      ) : null}
      <RowStory row={line} badge={badge} conflict={conflict} />
    </LedgerRow>
  );
});
