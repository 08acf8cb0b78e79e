import { CATEGORIES, unitOf } from '@field-service/domain';
import { useState } from 'react';
import { Button, Chip, Text, ToggleRow, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import type { EditLine, LineForm } from './lineForm';
import { taxWords } from './lineWords';
import { MarkupField } from './MarkupField';
import { PayerSegments } from './PayerSegments';
import { PurchaseFields } from './PurchaseFields';
import { QuantityField } from './QuantityField';
import { termsToday, type LineJob } from './readLineForm';

const t = wordsOf('money');

const LINE_CATEGORIES = CATEGORIES.filter((each) => each !== 'discount');

interface Props {
  detail: LineJob;
  form: LineForm;
  quantity: number | null;
  checked: boolean;
  edit: EditLine;
}

/** The rest of a line. What most lines leave as it is stays folded, but never a quantity that counts. */
export function LineOptions({ detail, form, quantity, checked, edit }: Props) {
  const terms = termsToday(form, detail, useAccount().company);
  const [unfolded, setUnfolded] = useState(false);
  // Once shown it stays, so that it does not vanish as "1" is typed on the way to "12".
  const [isCounted, setCounted] = useState(false);
  if (!isCounted && (quantity !== 1 || unitOf(form) !== 'each')) setCounted(true);
  const isCost = form.mode === 'cost';
  const replaced = detail.chargeLines.find(({ id }) => id === form.replacesId);
  const isPartRecounted = replaced?.partId && replaced.sourceId && replaced.quantity !== quantity;
  const summary = isCost
    ? [t(`purchase.paidBy.${form.paidBy}`), form.supplier.trim()]
    : [taxWords(terms), t(`billTo.${terms.billTo}`)];
  return (
    <>
      {form.source && <MarkupField source={form.source} price={form.price} edit={edit} />}
      {(isCounted || unfolded) && (
        <QuantityField form={form} quantity={quantity} checked={checked} edit={edit} />
      )}
      {isPartRecounted ? (
        <Text variant="caption" tone="warning">
          {t('line.partRecounted')}
        </Text>
      ) : null}
      {isCost && (
        <ToggleRow
          label={t('purchase.includesTax')}
          hint={t('purchase.includesTaxHint', { rate: terms.taxRate })}
          value={form.costIncludesTax}
          onChange={(costIncludesTax) => edit({ costIncludesTax })}
        />
      )}
      {!isCost && !form.replacesId && !form.source && (
        <ToggleRow
          label={t('line.onEstimate')}
          hint={t('line.onEstimateHint')}
          value={form.onEstimate}
          onChange={(onEstimate) => edit({ onEstimate })}
        />
      )}
      <Wrap spread>
        <Text variant="caption" color="muted">
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <Button
          compact
          variant="text"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(unfolded ? 'line.fewer' : 'line.more')}
          onPress={() => setUnfolded(!unfolded)}
        />
      </Wrap>
      {unfolded && isCost && <PurchaseFields jobId={detail.job.id} form={form} edit={edit} />}
      {unfolded && (
        <Wrap role="group" aria-label={t('category.label')}>
          {LINE_CATEGORIES.map((each) => (
            <Chip
              key={each}
              label={t(`category.${each}`)}
              selected={each === form.category}
              onPress={() => edit({ category: each })}
            />
          ))}
        </Wrap>
      )}
      {unfolded && !isCost && (
        <>
          {form.category === 'labour' && (
            <ToggleRow
              label={t('line.hourly')}
              value={unitOf(form) === 'hour'}
              onChange={(isHourly) => edit({ unit: isHourly ? 'hour' : 'each' })}
            />
          )}
          <ToggleRow
            label={t('line.taxable', { rate: terms.taxRate })}
            value={terms.taxable}
            onChange={(taxable) => edit({ taxable })}
          />
          <ToggleRow
            label={t('line.taxIncluded')}
            disabled={!terms.taxable}
            value={terms.taxIncluded}
            onChange={(taxIncluded) => edit({ taxIncluded })}
          />
          <PayerSegments label={t('billTo.label')} value={terms.billTo} edit={edit} />
        </>
      )}
    </>
  );
}
