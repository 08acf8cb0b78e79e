import { BILL_TO, type BillTo } from '@field-service/domain';
import { Segments, Text } from '@/components/ui';
import { wordsOf } from '@/i18n';
import type { EditLine } from './lineForm';

const t = wordsOf('money');

export function PayerSegments({
  label,
  value,
  edit,
}: {
  label: string;
  value: BillTo;
  edit: EditLine;
}) {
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
