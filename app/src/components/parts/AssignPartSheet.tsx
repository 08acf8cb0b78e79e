import {
  lineAmount,
  MAX_QUANTITY,
  PART_TARGETS,
  taxedAmount,
  type Job,
  type SparePart,
} from '@field-service/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotSaved } from '@/components/sync/NotSaved';
import { Banner, Button, Chip, Sheet, Stepper, Text, ToggleRow, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { useJobParts } from '@/hooks/useParts';
import { useSave } from '@/hooks/useSave';
import { orderName } from './orderName';
import { partCharge, partIntents, type PartChoice } from './partIntents';

interface Props {
  job: Job;
  part: SparePart;
  onClose: () => void;
  onSaved: () => void;
}

export function AssignPartSheet({ job, part, onClose, onSaved }: Props) {
  const { t } = useTranslation('fieldwork');
  const { company } = useAccount();
  const money = useMoney();
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const orders = useJobParts(job.id)?.orders ?? [];
  const [choice, setChoice] = useState<PartChoice>({
    part,
    qty: 1,
    target: 'job',
    orderId: null,
    isCharged: job.billTo !== 'warranty',
  });
  const choose = (patch: Partial<PartChoice>) => setChoice({ ...choice, ...patch });
  const { qty, target, orderId } = choice;
  const lacksOrder = target === 'existingOrder' && !orderId;
  const { gross } = taxedAmount({
    ...partCharge(choice, company),
    amount: lineAmount(qty, part.price),
  });

  const submit = async () => (await save(partIntents(job.id, choice, company, idOf))) && onSaved();
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t('parts.assign')} disabled={lacksOrder} onPress={submit} />
    </>
  );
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
          onChange={(value) => choose({ qty: value })}
        />
      </Wrap>
      {qty > part.stockQty && (
        <Banner
          tone="warning"
          title={
            part.stockQty > 0
              ? t('parts.lowStock', { count: part.stockQty })
              : t('parts.outOfStock')
          }
          message={t('parts.stockHint')}
        />
      )}
      <Text variant="label">{t('parts.target')}</Text>
      <Wrap>
        {PART_TARGETS.map((each) => (
          <Chip
            key={each}
            label={t(`parts.targets.${each}`)}
            selected={each === target}
            onPress={() => choose({ target: each })}
          />
        ))}
      </Wrap>
      {target === 'job' && (
        <ToggleRow
          label={t('parts.charge')}
          hint={t('parts.chargeHint', { amount: money(gross) })}
          value={choice.isCharged}
          onChange={(isCharged) => choose({ isCharged })}
        />
      )}
      {target === 'existingOrder' && (
        <>
          <Text color="muted">{t(orders.length > 0 ? 'parts.orderNeeded' : 'parts.noOrders')}</Text>
          <Wrap>
            {orders.map((order) => (
              <Chip
                key={order.id}
                label={orderName(order)}
                selected={order.id === orderId}
                onPress={() => choose({ orderId: order.id })}
              />
            ))}
          </Wrap>
        </>
      )}
    </Sheet>
  );
}
