import type { SparePart } from '@field-service/domain';
import { memo } from 'react';
import { LedgerRow, Tag } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';

const t = wordsOf('fieldwork');

interface Props {
  part: SparePart;
  onPick: (part: SparePart) => void;
}

export const PartRow = memo(function PartRow({ part, onPick }: Props) {
  const money = useMoney();
  return (
    <LedgerRow
      testID="part-choice"
      icon="cog-outline"
      title={part.description}
      subtitle={t('parts.stock', { code: part.code, count: part.stockQty })}
      amount={money(part.price)}
      badge={part.stockQty <= 0 && <Tag tone="warning" label={t('parts.outOfStock')} />}
      onPress={() => onPick(part)}
    />
  );
});
