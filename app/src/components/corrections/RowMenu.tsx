import { mayVoid } from '@field-service/domain';
import type { ChargeLine, Discount, HistoryEntry, Payment } from '@field-service/domain';
import type { SyncBadge } from '@field-service/sync';
import { useState } from 'react';
import { IconButton, LedgerRow, Sheet, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import { VoidSheet, type LinkedLine } from './VoidSheet';

const t = wordsOf('job');

const VOID_KINDS = {
  note: 'voidNote',
  line: 'voidChargeLine',
  discount: 'voidDiscount',
  payment: 'voidPayment',
} as const;

export interface RowAction {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

interface Props {
  of: keyof typeof VOID_KINDS;
  row: HistoryEntry | ChargeLine | Discount | Payment;
  title: string;
  badge: SyncBadge | undefined;
  /** `refusedId` is set when the row's own change was refused, and so is taken back instead. */
  onCorrect?: (refusedId: string | null) => void;
  /** Offered to anyone, whoever made the row. */
  extra?: RowAction;
  /** What voiding it will do, where that is more than usual. */
  voidHint?: string;
  linked?: readonly LinkedLine[];
}

/** The button on a note, line, discount or payment that leads to Correct and Void. */
export function RowMenu({ of, row, title, badge, onCorrect, extra, linked, voidHint }: Props) {
  const { user } = useAccount();
  const [open, setOpen] = useState<'menu' | 'void' | null>(null);
  if (row.voidedAt !== null) return null;

  const close = () => setOpen(null);
  const refusedId = badge?.canDiscard ? badge.changeId : null;
  const actions: RowAction[] = extra ? [extra] : [];
  if (mayVoid(user, row) && onCorrect) {
    const subtitle = t(refusedId ? 'corrections.refusedHint' : 'corrections.correctHint');
    actions.push({
      icon: 'create-outline',
      title: t('corrections.correct'),
      subtitle,
      onPress: () => onCorrect(refusedId),
    });
  }
  if (mayVoid(user, row) && !refusedId) {
    const subtitle = t('corrections.voidHint');
    actions.push({
      icon: 'ban-outline',
      title: t('corrections.void'),
      subtitle,
      onPress: () => setOpen('void'),
    });
  }
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={t('corrections.options', { title })}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={title} onClose={close}>
          {actions.map(({ onPress, ...action }) => (
            <LedgerRow
              key={action.title}
              {...action}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
        </Sheet>
      )}
      {open === 'void' && (
        <VoidSheet
          linked={linked}
          title={t('corrections.voidTitle', { title })}
          message={voidHint ?? t('corrections.voidHint')}
          action={t('corrections.void')}
          choices={t(`corrections.reasons.${of === 'discount' ? 'line' : of}`, {
            returnObjects: true,
          })}
          toIntent={(id, reason) => ({
            kind: VOID_KINDS[of],
            id,
            entityId: row.id,
            payload: { jobId: row.jobId, reason },
          })}
          onClose={close}
        />
      )}
    </>
  );
}
