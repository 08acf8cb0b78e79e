import type { SparePart } from '@field-service/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LedgerRow, Tag } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

interface Props {
  part: SparePart;
  onPick: (part: SparePart) => void;
}

export const PartRow = memo(function PartRow({ part, onPick }: Props) {
  const { t } = useTranslation('fieldwork');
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
