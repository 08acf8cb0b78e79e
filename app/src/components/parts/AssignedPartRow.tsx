import {
  awaitsFitting,
  isLive,
  linesOfPart,
  liveVersion,
  mayRemovePart,
  taxedAmount,
} from '@field-service/domain';
import type { JobDetail, JobParts } from '@field-service/sync';
import { useState } from 'react';
import { ConflictNote } from '@/components/corrections/ConflictNote';
import { VoidReason } from '@/components/corrections/VoidReason';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, LedgerRow, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { FitPartSheet } from './FitPartSheet';
import { orderName } from './orderName';
import { RemovePartSheet } from './RemovePartSheet';

const t = wordsOf(['money', 'fieldwork']);

type Props = JobParts['assigned'][number] & {
  detail: JobDetail;
  assignedBy: string | null;
  conflict: string | undefined;
};

export function AssignedPartRow({ detail, assignment, part, order, assignedBy, conflict }: Props) {
  const { user } = useAccount();
  const money = useMoney();
  const [open, setOpen] = useState<'fit' | 'remove' | null>(null);
  const close = () => setOpen(null);
  const { chargeLines, badges } = detail;
  const { qty, target, fittedAt, voidReason } = assignment;
  const description = part?.description ?? assignment.partId;
  const charge =
    linesOfPart(assignment, chargeLines).find(({ kind }) => kind === 'charge') ??
    liveVersion(assignment.chargeId, chargeLines);
  const isFitted = isLive(assignment) && fittedAt !== null;
  const facts = [
    target === 'job' ? t('fieldwork:parts.onJob') : orderName(order),
    awaitsFitting(assignment) && t('parts.notFitted'),
    isFitted && t('parts.fitted'),
    isFitted && t(`billTo.${charge?.billTo ?? 'included'}`),
  ];
  const action = (label: string) => ({
    label,
    'aria-label': `${label}: ${description}`,
    compact: true,
  });
  return (
    <LedgerRow
      testID="part-row"
      icon={awaitsFitting(assignment) ? 'cube-outline' : 'cog-outline'}
      title={t('fieldwork:parts.line', { qty, description })}
      excerpt={facts.filter(Boolean).join(' · ')}
      subtitle={
        part ? t('fieldwork:parts.stock', { code: part.code, count: part.stockQty }) : undefined
      }
      amount={isFitted && charge ? money(taxedAmount(charge).gross) : undefined}
      struck={!isLive(assignment)}
    >
      <Wrap>
        {isLive(assignment) && !fittedAt && part && (
          <Button
            {...action(t(target === 'job' ? 'parts.bill' : 'parts.fitted'))}
            variant="outline"
            onPress={() => setOpen('fit')}
          />
        )}
        {isLive(assignment) && mayRemovePart(user, assignment, assignedBy) && (
          <Button
            {...action(t('parts.remove'))}
            variant="dangerText"
            onPress={() => setOpen('remove')}
          />
        )}
        <SyncBadge state={badges[assignment.id]?.state} />
      </Wrap>
      {voidReason ? <VoidReason reason={voidReason} /> : null}
      <ConflictNote words={conflict} />
      {open === 'fit' && part && (
        <FitPartSheet
          detail={detail}
          assignment={assignment}
          part={part}
          onClose={close}
          onSaved={close}
        />
      )}
      {open === 'remove' && (
        <RemovePartSheet
          detail={detail}
          assignment={assignment}
          description={description}
          onClose={close}
        />
      )}
    </LedgerRow>
  );
}
