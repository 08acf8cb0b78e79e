import { z } from 'zod';
import { Refusal } from '../../errors';
import { chargeLineEntry } from '../../history/entries';
import { MAX_AMOUNT_MINOR } from '../../limits';
import { lineAmount } from '../../money/line';
import { BILL_TO, CATEGORIES, LINE_KINDS, UNITS } from '../../records/choices';
import { fields } from '../../records/fields';
import type { ChargeLine, Job } from '../../records/tables';
import { MONEY_TABLES } from '../balances';
import { checkDiscounts } from '../discounts';
import { jobChange, type JobStep } from '../kind';
import { addVoidable, checkNotVoid, voidReads } from '../voiding';

export const chargeLineTerms = z.object({
  kind: z.enum(LINE_KINDS),
  description: fields.label,
  unitPrice: fields.signedAmount,
  quantity: fields.quantity.nullish(),
  taxable: z.boolean(),
  taxRate: fields.taxRate,
  taxIncluded: z.boolean(),
  category: z.enum(CATEGORIES).nullish(),
  billTo: z.enum(BILL_TO).nullish(),
  unit: z.enum(UNITS).nullish(),
  partId: fields.label.nullish(),
});
export type ChargeLineTerms = z.output<typeof chargeLineTerms>;

const payload = chargeLineTerms.extend({
  jobId: fields.label,
  replacesId: fields.label.nullish(),
  reason: fields.label.nullish(),
});
type LineStep = JobStep<z.output<typeof payload>>;

/** Fills in the defaults and the amount. Throws a `Refusal` when the terms do not fit together. */
export function toChargeLine(
  terms: ChargeLineTerms,
  job: Pick<Job, 'id' | 'billTo'>,
  origin: Pick<ChargeLine, 'id' | 'authorId' | 'createdAt' | 'replacesId'>,
): ChargeLine {
  const { kind, description, unitPrice, taxRate, taxIncluded } = terms;
  const category = terms.category ?? 'other';
  if (category === 'discount' && (kind !== 'charge' || unitPrice >= 0)) {
    throw new Refusal('invalid', 'unitPrice: a discount is a charge with a price below zero');
  }
  if (category !== 'discount' && unitPrice < 0) {
    throw new Refusal('invalid', 'unitPrice: only a discount can be below zero');
  }
  const quantity = terms.quantity ?? 1;
  const amount = lineAmount(quantity, unitPrice);
  if (Math.abs(amount) > MAX_AMOUNT_MINOR) {
    throw new Refusal('invalid', 'unitPrice: with this quantity the line is too large');
  }
  return {
    id: origin.id,
    jobId: job.id,
    kind,
    description,
    quantity,
    unitPrice,
    amount,
    taxable: kind === 'charge' && terms.taxable,
    taxRate,
    taxIncluded,
    category,
    billTo: terms.billTo ?? job.billTo,
    authorId: origin.authorId,
    createdAt: origin.createdAt,
    replacesId: origin.replacesId,
    voidedAt: null,
    voidReason: null,
    unit: terms.unit ?? null,
    partId: terms.partId ?? null,
    sourceId: null,
    discountId: null,
    purchase: null,
  };
}

function lineOf({ payload, job, entityId, actor, at }: LineStep): ChargeLine {
  const replacesId = payload.replacesId ?? null;
  return toChargeLine(payload, job, {
    id: entityId,
    authorId: actor.id,
    createdAt: at,
    replacesId,
  });
}

export const addChargeLine = jobChange({
  entity: 'chargeLine',
  op: 'create',
  table: 'chargeLines',
  payload,
  reads: ({ replacesId }) => voidReads('chargeLines', replacesId),
  jobTables: MONEY_TABLES,
  checkEntry(step) {
    const added = lineOf(step);
    const removedId = added.replacesId;
    return (
      checkNotVoid(step, 'chargeLines', removedId) ?? checkDiscounts(step, { added, removedId })
    );
  },
  apply(step) {
    const reason = step.payload.replacesId ? step.payload.reason : null;
    return addVoidable(step, 'chargeLines', lineOf(step), step.payload, (line) =>
      chargeLineEntry(line, step.company.currency, reason),
    );
  },
});
