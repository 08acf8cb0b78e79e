import type { SparePart } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { ReasonPicker } from '@/components/corrections/ReasonPicker';
import { StaleCorrection } from '@/components/drafts/StaleCorrection';
import { AssignPartSheet } from '@/components/parts/AssignPartSheet';
import { Button, Segments, Sheet, Text, useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDraftForm } from '@/hooks/useDrafts';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { DiscountFields } from './DiscountFields';
import { DiscountFooter } from './DiscountFooter';
import { LineChoices } from './LineChoices';
import { pickPart, switchMode } from './lineEdits';
import { LineFields } from './LineFields';
import { LineFooter } from './LineFooter';
import { blankLine, isForEstimate, LINE_MODES, needsReason, type LineForm } from './lineForm';
import { LineOptions } from './LineOptions';
import { readDiscount } from './readDiscount';
import { readLineForm } from './readLineForm';
import { StaleQuote } from './StaleQuote';

const t = wordsOf(['money', 'job', 'fieldwork']);

const isBlank = ({ description, price, receipt }: LineForm) =>
  !description.trim() && !price.trim() && !receipt;

/** A correction can turn a charge into a cost, but neither into a discount. */
function modesOf({ mode, replacesId, source, onEstimate }: LineForm): readonly LineForm['mode'][] {
  if (source) return [];
  if (!replacesId) return LINE_MODES;
  return mode === 'discount' || onEstimate ? [] : ['charge', 'cost'];
}

interface Props {
  detail: JobDetail;
  initial: LineForm;
  onClose: () => void;
}

/** The one sheet for charges, costs and discounts, new or corrected. */
export function LineSheet({ detail, initial, onClose }: Props) {
  const account = useAccount();
  const money = useMoney();
  const toast = useToast();
  const { form, edit, isKept } = useDraftForm(detail.job.id, initial, isBlank);
  const [checked, setChecked] = useState(false);
  const [lastSaved, setLastSaved] = useState<LineForm | null>(null);
  const [part, setPart] = useState<SparePart | null>(null);
  const { mode, replacesId } = form;
  const read = readLineForm(form, detail, account.company);
  const discount = mode === 'discount' ? readDiscount(form, detail, account) : null;
  const modes = modesOf(form);

  function check(): boolean {
    setChecked(true);
    return Boolean(form.description.trim() && (!needsReason(form) || form.reason.trim()));
  }
  function startAnother() {
    setLastSaved(form);
    setChecked(false);
    edit({ ...blankLine(), key: form.key, mode, onEstimate: form.onEstimate });
  }
  function quotePart(quoted: SparePart, qty = 1) {
    setPart(null);
    edit({
      ...pickPart(quoted, account.company),
      mode: 'charge',
      quantity: String(qty),
      onEstimate: true,
    });
  }
  function finishPart() {
    // What was typed only found the part, so it is no draft.
    edit({ description: '' });
    onClose();
    toast({ message: t('fieldwork:parts.saved') });
  }
  if (part) {
    return (
      <AssignPartSheet
        detail={detail}
        part={part}
        onClose={() => setPart(null)}
        onSaved={finishPart}
        onEstimate={(qty) => quotePart(part, qty)}
      />
    );
  }

  const shared = { detail, form, isKept, check, onSaved: onClose };
  const justSaved = isBlank(form) ? lastSaved : null;
  const saving = discount ? (
    <DiscountFooter {...shared} offers={discount.offers} />
  ) : (
    <LineFooter {...shared} ready={read.ready} onAnother={startAnother} />
  );
  return (
    <Sheet
      layout="tall"
      title={t(replacesId ? 'line.correctTitle' : 'job:addLine')}
      onClose={onClose}
      footer={justSaved ? <Button pill label={t('line.done')} onPress={onClose} /> : saving}
    >
      <StaleCorrection form={form} rows={[...detail.bill.lines, ...detail.discounts]} edit={edit} />
      <StaleQuote form={form} detail={detail} edit={edit} />
      {modes.length > 0 && (
        <Segments
          label={t('kind.label')}
          options={modes.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={mode}
          onChange={(value) => edit(switchMode(form, value))}
        />
      )}
      {justSaved && (
        <Text role="status" aria-live="polite" variant="caption" color="success">
          {t(isForEstimate(justSaved) ? 'line.quotedOne' : 'line.savedOne', {
            description: justSaved.description,
            amount: money(detail.totals.balance),
          })}
        </Text>
      )}
      {discount ? (
        <DiscountFields
          detail={detail}
          form={form}
          error={discount.error}
          checked={checked}
          edit={edit}
        />
      ) : (
        <LineFields key={mode} form={form} read={read} checked={checked} edit={edit} />
      )}
      {mode !== 'discount' &&
        (form.price.trim() || form.source ? (
          <LineOptions
            detail={detail}
            form={form}
            quantity={read.quantity}
            checked={checked}
            edit={edit}
          />
        ) : (
          <LineChoices
            detail={detail}
            kind={mode}
            typed={form.description}
            replacesId={replacesId}
            onPick={edit}
            onPart={isForEstimate(form) ? quotePart : setPart}
          />
        ))}
      {needsReason(form) ? (
        <ReasonPicker
          choices={t('job:corrections.reasons.line', { returnObjects: true })}
          value={form.reason}
          onChange={(reason) => edit({ reason })}
          checked={checked}
        />
      ) : null}
    </Sheet>
  );
}
