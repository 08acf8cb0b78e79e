import { standingPercentage, type Bill } from '@field-service/domain';
import type { SyncBadge } from '@field-service/sync';
import { RowMenu } from '@/components/corrections/RowMenu';
import { LedgerRow } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenForm } from '@/context/OpenForm';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { discountName } from '@/utils/wordBillEntry';
import { discountToCorrect } from './lineForm';
import { categoryIcon } from './lineWords';
import { RowStory } from './RowStory';

const t = wordsOf('money');

interface Props {
  discount: Bill['discounts'][number];
  all: Bill['discounts'];
  badge: SyncBadge | undefined;
  conflict: string | undefined;
}

export function DiscountRow({ discount, all, badge, conflict }: Props) {
  const { company } = useAccount();
  const open = useOpenForm();
  const money = useMoney();
  const { amount, billTo, reason, worth } = discount;
  const title = discountName(discount);
  const isPercentage = discount.percent !== null;
  const isBeaten = isPercentage && standingPercentage(billTo, all) !== discount;
  const struck = discount.voidedAt !== null || isBeaten;
  const others = all.filter((each) => each !== discount);
  const next = isPercentage && !struck ? standingPercentage(billTo, others) : undefined;
  // A percentage that lost applies again once the other is voided, and its conflict is then over.
  const isConflictOver = !struck && discount.replacesId === null;
  const terms = [
    reason,
    billTo !== 'customer' && t(`billTo.${billTo}`),
    amount !== null && !struck && worth < amount && t('discount.capped', { amount: money(amount) }),
  ];
  const shown = struck ? amount : worth;
  const correct = (refusedId: string | null) =>
    void open(discountToCorrect(discount, company, refusedId !== null), refusedId);
  return (
    <LedgerRow
      testID="line-row"
      icon={categoryIcon('discount')}
      title={title}
      subtitle={terms.filter(Boolean).join(' · ')}
      amount={shown === null ? undefined : money(0 - shown)}
      struck={struck}
      trailing={
        <RowMenu
          of="discount"
          row={discount}
          title={title}
          badge={badge}
          voidHint={next && t('discount.otherApplies', { percent: next.percent })}
          onCorrect={correct}
        />
      }
    >
      <RowStory
        row={discount}
        badge={badge}
        isBeaten={isBeaten}
        conflict={isConflictOver ? undefined : conflict}
      />
    </LedgerRow>
  );
}
