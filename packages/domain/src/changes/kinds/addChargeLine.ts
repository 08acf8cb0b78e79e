import type { z } from 'zod';
import { chargeLineEntry } from '../../history/entries';
import { fields } from '../../records/fields';
import type { ChargeLine } from '../../records/tables';
import { overruled } from '../../records/versions';
import { asPurchase, chargeLineTerms, purchaseTerms, toChargeLine } from '../billing/lineTerms';
import { lineWrites, overruledByItsPart } from '../billing/partLines';
import { checkDiscounts } from '../discounts';
import { jobChange, type Effect, type JobStep } from '../kind';
import {
  addVoidable,
  checkNotVoid,
  rivalTables,
  voidCorrectable,
  voidReads,
  voidTarget,
} from '../voiding';

const payload = chargeLineTerms.extend({
  jobId: fields.label,
  replacesId: fields.label.nullish(),
  reason: fields.label.nullish(),
  sourceId: fields.label.nullish(),
  purchase: purchaseTerms.nullish(),
});
type LineStep = JobStep<z.output<typeof payload>>;

/** A correction keeps what it does not mention of where its line came from. */
function lineOf({ payload, job, entityId, actor, at, rows }: LineStep): ChargeLine {
  const replacesId = payload.replacesId ?? null;
  const earlier = replacesId ? rows.get('chargeLines', replacesId) : undefined;
  const origin = { id: entityId, authorId: actor.id, createdAt: at, replacesId };
  const line = toChargeLine(payload, job, origin);
  const bought = earlier?.purchase && {
    ...earlier.purchase,
    includesTax: earlier.purchase.tax !== null,
  };
  return asPurchase(
    {
      ...line,
      unit: line.unit ?? (earlier?.category === line.category ? earlier.unit : null),
      partId: line.partId ?? earlier?.partId ?? null,
      sourceId: payload.sourceId ?? earlier?.sourceId ?? null,
    },
    payload.purchase ?? bought,
  );
}

/** An app that sees only a discount's lines corrects one: a fixed line takes the discount's place. */
function replaceDiscount(
  step: LineStep,
  discountId: string,
  line: ChargeLine,
  reason: string,
): Effect {
  const voided = voidCorrectable(step, 'discounts', discountId, reason);
  const fixed = { ...line, replacesId: null };
  const isTooLate = step.rows.get('discounts', discountId)?.voidedAt !== null;
  const added = lineWrites(step, isTooLate ? overruled(fixed) : fixed);
  return { ...voided, writes: [...added, ...voided.writes], conflict: isTooLate };
}

export const addChargeLine = jobChange({
  entity: 'chargeLine',
  op: 'create',
  table: 'chargeLines',
  isOrderFree: true,
  payload,
  reads: ({ replacesId }) => voidReads('chargeLines', replacesId),
  writes: ['discounts'],
  jobTablesFor: ({ replacesId }) =>
    replacesId ? [...rivalTables(replacesId), 'partAssignments'] : [],
  onlyAddsLine: ({ replacesId, category }) => !replacesId && category !== 'discount',
  checkEntry(step) {
    const added = lineOf(step);
    const removedId = added.replacesId;
    return (
      checkNotVoid(step, 'chargeLines', removedId) ?? checkDiscounts(step, { added, removedId })
    );
  },
  apply(step) {
    const line = lineOf(step);
    const reason = line.replacesId ? step.payload.reason : null;
    if (line.replacesId && line.replacesId !== line.id && reason) {
      const replaced = voidTarget(step, 'chargeLines', line.replacesId);
      if (replaced.discountId) return replaceDiscount(step, replaced.discountId, line, reason);
      const lost = overruledByItsPart(step, replaced, line);
      if (lost) return lost;
    }
    return addVoidable(step, 'chargeLines', line, step.payload, (row) =>
      chargeLineEntry(row, step.company.currency, reason),
    );
  },
});
