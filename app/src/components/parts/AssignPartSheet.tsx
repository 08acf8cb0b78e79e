import { awaitsFitting, MAX_QUANTITY, PART_TARGETS } from '@field-service/domain';
import type { Intent, PartTarget, SparePart } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Banner, Button, Chip, Sheet, Stepper, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { FitPartSheet } from './FitPartSheet';
import { OrderChoices } from './OrderChoices';
import { PartBilling } from './PartBilling';
import { partBill, type BillingChoice } from './partFitting';

const t = wordsOf(['fieldwork', 'money']);

interface Props {
  detail: JobDetail;
  part: SparePart;
  onClose: () => void;
  onSaved: () => void;
  /** Offers to quote for the part in place of assigning it. */
  onEstimate?: (qty: number) => void;
}

export function AssignPartSheet(props: Props) {
  const { detail, part, onClose, onSaved, onEstimate } = props;
  const { company } = useAccount();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  // On a return visit the part is most likely the ordered one, whose stock must not move twice.
  const [ordered, setOrdered] = useState(
    detail.partAssignments.find((each) => each.partId === part.id && awaitsFitting(each)),
  );
  const [qty, setQty] = useState(1);
  const [isCounted, setCounted] = useState(true);
  const [target, setTarget] = useState<PartTarget>('job');
  const [chosenOrderId, setOrderId] = useState<string | null>(null);
  const [choice, setChoice] = useState<BillingChoice>({ payer: null });
  const [checked, setChecked] = useState(false);
  if (ordered)
    return <FitPartSheet {...props} assignment={ordered} onAnother={() => setOrdered(undefined)} />;

  const jobId = detail.job.id;
  const bill = partBill(part, qty, choice, detail, company);

  async function submit() {
    setChecked(true);
    const { fitting } = bill;
    if (!isCounted || (target === 'job' && !fitting)) return;
    const ids = (name: string) => ({ id: idOf(`${name} change`), entityId: idOf(name) });
    const orderId = { job: null, existingOrder: chosenOrderId, newOrder: idOf('order') }[target];
    const payload = {
      jobId,
      partId: part.id,
      qty,
      target,
      orderId,
      ...(target === 'job' && { fitting }),
    };
    const intents: Intent[] = [{ kind: 'assignPart', ...ids('assignment'), payload }];
    if (target === 'newOrder')
      intents.unshift({ kind: 'addOrder', ...ids('order'), payload: { jobId } });
    if (await save(intents)) onSaved();
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button
        pill
        label={t('parts.assign')}
        disabled={target === 'existingOrder' && !chosenOrderId}
        onPress={submit}
      />
    </>
  );
  const shortage =
    part.stockQty > 0 ? t('parts.lowStock', { count: part.stockQty }) : t('parts.outOfStock');
  return (
    <Sheet title={part.description} onClose={onClose} footer={footer}>
      <Text color="muted">{t('parts.stock', { code: part.code, count: part.stockQty })}</Text>
      <Wrap spread>
        <Text variant="label">{t('parts.quantity')}</Text>
        <Stepper
          label={t('parts.quantity')}
          value={qty}
          min={1}
          max={MAX_QUANTITY}
          onChange={setQty}
          onValidity={setCounted}
        />
      </Wrap>
      {qty > part.stockQty && (
        <Banner tone="warning" title={shortage} message={t('parts.stockHint')} />
      )}
      <Text variant="label">{t('parts.target')}</Text>
      <Wrap>
        {PART_TARGETS.map((each) => (
          <Chip
            key={each}
            label={t(`parts.targets.${each}`)}
            selected={each === target}
            onPress={() => setTarget(each)}
          />
        ))}
      </Wrap>
      {target === 'job' && (
        <PartBilling
          bill={bill}
          detail={detail}
          choice={choice}
          checked={checked}
          onChange={setChoice}
        />
      )}
      {target === 'existingOrder' && (
        <OrderChoices jobId={jobId} value={chosenOrderId} onChange={setOrderId} />
      )}
      {onEstimate && (
        <Button
          compact
          variant="text"
          label={t('money:parts.quoteInstead')}
          onPress={() => onEstimate(qty)}
        />
      )}
    </Sheet>
  );
}
