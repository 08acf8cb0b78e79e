import { MAX_LABEL_CHARS, PURCHASERS } from '@field-service/domain';
import { AttachedPhoto } from '@/components/photos/AttachedPhoto';
import { PhotoField } from '@/components/photos/PhotoField';
import { Field, Segments } from '@/components/ui';
import { wordsOf } from '@/i18n';
import type { EditLine, LineForm } from './lineForm';

const t = wordsOf('money', 'purchase');

export function PurchaseFields({
  jobId,
  form,
  edit,
}: {
  jobId: string;
  form: LineForm;
  edit: EditLine;
}) {
  return (
    <>
      <Segments
        label={t('whoPaid')}
        options={PURCHASERS.map((value) => ({ value, label: t(`paidBy.${value}`) }))}
        value={form.paidBy}
        onChange={(paidBy) => edit({ paidBy })}
      />
      <Field
        label={t('supplier')}
        value={form.supplier}
        onChangeText={(supplier) => edit({ supplier })}
        maxLength={MAX_LABEL_CHARS}
      />
      {form.receiptId && !form.receipt ? (
        <AttachedPhoto jobId={jobId} attachmentId={form.receiptId} name={t('receipt')} />
      ) : null}
      <PhotoField
        label={t('receipt')}
        photo={form.receipt}
        onChange={(receipt) => edit({ receipt })}
      />
    </>
  );
}
