import { z } from 'zod';
import { isLive } from '../../money/totals';
import { fields } from '../../records/fields';
import { strikeWrites } from '../billing/supersede';
import { checkDiscounts } from '../discounts';
import { jobChange, type Effect, type JobStep } from '../kind';
import { write } from '../rowSet';
import { checkNotVoid, voidCorrectable, voidEntry, voidReads, voidTarget } from '../voiding';
import type { VoidableTable } from '../voiding';

const payload = z.object({ jobId: fields.label, reason: fields.label });

function voidOf<Entity extends string>(
  entity: Entity,
  table: VoidableTable,
  apply: (step: JobStep<unknown>, reason: string) => Effect,
) {
  return jobChange({
    entity,
    op: 'delete',
    table,
    isOrderFree: true,
    payload,
    reads: (_, entityId) => voidReads(table, entityId),
    writes: table === 'chargeLines' ? ['discounts'] : [],
    jobTables: table === 'payments' ? [] : ['history'],
    checkEntry: (step) =>
      checkNotVoid(step, table, step.entityId) ??
      (table === 'chargeLines' ? checkDiscounts(step, { removedId: step.entityId }) : null),
    apply: (step) => apply(step, step.payload.reason),
  });
}

export const voidNote = voidOf('historyEntry', 'history', (step, reason) =>
  voidCorrectable(step, 'history', step.entityId, reason),
);

export const voidDiscount = voidOf('discount', 'discounts', (step, reason) =>
  voidCorrectable(step, 'discounts', step.entityId, reason),
);

/** An app that sees only a discount's lines voids the discount by voiding one of them. */
export const voidChargeLine = voidOf('chargeLine', 'chargeLines', (step, reason) => {
  const { id, discountId } = voidTarget(step, 'chargeLines', step.entityId);
  return discountId
    ? voidCorrectable(step, 'discounts', discountId, reason)
    : voidCorrectable(step, 'chargeLines', id, reason);
});

/** A payment has no corrections, so two voids agree. It bears the earlier one's time and reason. */
export const voidPayment = voidOf('payment', 'payments', (step, reason) => {
  const payment = voidTarget(step, 'payments', step.entityId);
  const entry = voidEntry(step, payment, reason);
  const isFirst = payment.voidedAt === null || step.at < payment.voidedAt;
  const voided = { ...payment, voidedAt: step.at, voidReason: reason };
  return {
    writes: [...(isFirst ? strikeWrites(step, 'payments', voided) : []), write('history', entry)],
    attention: isLive(payment)
      ? [{ kind: 'payment_voided', jobId: step.job.id, text: `${entry.text}.` }]
      : [],
  };
});
