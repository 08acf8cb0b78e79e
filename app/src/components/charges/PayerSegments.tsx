import { BILL_TO, type BillTo } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { Segments, Text } from '@/components/ui';
import type { EditLine } from './lineForm';

export function PayerSegments({
  label,
  value,
  edit,
}: {
  label: string;
  value: BillTo;
  edit: EditLine;
}) {
  const { t } = useTranslation('money');
  return (
    <>
      <Text variant="label">{label}</Text>
      <Segments
        label={label}
        options={BILL_TO.map((each) => ({ value: each, label: t(`billTo.${each}`) }))}
        value={value}
        onChange={(billTo) => edit({ billTo })}
      />
    </>
  );
}
