import { z } from 'zod';
import { entryIds, historyEntry, subjectFacts } from '../../history/entries';
import { jobBill } from '../../money/bill';
import { withDiscountsFollowed } from '../../pricing/discountLines';
import { standingPercentage } from '../../pricing/discountShares';
import { BILL_TO } from '../../records/choices';
import { fields } from '../../records/fields';
import type { Discount } from '../../records/tables';
import { billRecords } from '../billing/billRecords';
import type { EntryProblem } from '../entryProblem';
import { jobChange, type Effect, type JobStep } from '../kind';
import { addVoidable, checkNotVoid, rivalTables, voidReads } from '../voiding';
import { conflictWrite } from '../billing/conflict';

const payload = z
  .object({
    jobId: fields.label,
    billTo: z.enum(BILL_TO),
    percent: fields.taxRate.positive().nullish(),
    /** What the payer pays less, so with tax. */
    amount: fields.positiveAmount.nullish(),
    /** Why it was given, which the customer never reads. */
    description: fields.label,
    replacesId: fields.label.nullish(),
    reason: fields.label.nullish(),
  })
  .refine(({ percent, amount }) => !percent !== !amount, {
    path: ['percent'],
    error: 'give either a percent or an amount',
  });
type DiscountStep = JobStep<z.output<typeof payload>>;

const discountOf = ({ payload, entityId, job, actor, at }: DiscountStep): Discount => ({
  id: entityId,
  jobId: job.id,
  billTo: payload.billTo,
  percent: payload.percent ?? null,
  amount: payload.amount ?? null,
  reason: payload.description,
  authorId: actor.id,
  createdAt: at,
  replacesId: payload.replacesId ?? null,
  voidedAt: null,
  voidReason: null,
});

function checkFits(step: DiscountStep, discount: Discount): EntryProblem | null {
  const records = billRecords(step.rows, step.job.id);
  if (discount.amount === null) {
    const standing = standingPercentage(discount.billTo, records.discounts);
    return standing && standing.id !== discount.replacesId ? { kind: 'percentageTaken' } : null;
  }
  const kept = records.discounts.filter(({ id }) => id !== discount.replacesId);
  const bill = jobBill(withDiscountsFollowed({ ...records, discounts: [...kept, discount] }));
  const worth = bill.discounts.find(({ id }) => id === discount.id)?.worth ?? 0;
  return worth < discount.amount ? { kind: 'discountTooLarge', charges: worth } : null;
}

/** Adds the conflict when the payer has been given another percentage from another device. */
function meetOtherPercentage(step: DiscountStep, own: Discount, effect: Effect): Effect {
  const untouched = step.rows
    .ofJob('discounts', step.job.id)
    .filter(({ id }) => !effect.writes.some(({ row }) => row.id === id));
  const other = standingPercentage(own.billTo, untouched);
  if (own.percent === null || !other || effect.conflict) return effect;
  const replaced = own.replacesId && step.rows.get('discounts', own.replacesId);
  const haveMetBefore = replaced && standingPercentage(own.billTo, [replaced, other]) === replaced;
  if (haveMetBefore) return effect;

  const isOverruled = standingPercentage(own.billTo, [own, other]) === other;
  const [stands, lost] = isOverruled ? [other, own] : [own, other];
  const sideOf = (each: Discount) => ({ userId: each.authorId, set: subjectFacts(each) });
  const sides = { stands: sideOf(stands), overruled: sideOf(lost) };
  const writes = [...effect.writes, conflictWrite(step, lost.id, subjectFacts(lost), sides)];
  return isOverruled ? { writes, conflict: true, server: other } : { writes };
}

/** Its lines are kept by the rule `discountsFollow`. */
export const addDiscount = jobChange({
  entity: 'discount',
  op: 'create',
  table: 'discounts',
  isOrderFree: true,
  payload,
  reads: ({ replacesId }) => voidReads('discounts', replacesId),
  jobTablesFor: ({ replacesId }) => rivalTables(replacesId),
  checkEntry: (step) =>
    checkNotVoid(step, 'discounts', step.payload.replacesId) ?? checkFits(step, discountOf(step)),
  apply(step) {
    const discount = discountOf(step);
    const { id, percent, amount, billTo, reason, replacesId } = discount;
    const correctionReason = (replacesId && step.payload.reason) ?? null;
    const entry = historyEntry(entryIds.ofRow('discounts', id), id, step.occasion, {
      kind: 'discount',
      detail: { percent, amount, billTo, reason, correctionReason },
    });
    const effect = addVoidable(
      step,
      'discounts',
      discount,
      step.payload,
      ({ voidedAt, voidReason }) => ({
        ...entry,
        voidedAt,
        voidReason,
      }),
    );
    return meetOtherPercentage(step, discount, effect);
  },
});
