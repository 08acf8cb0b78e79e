import { z } from 'zod';
import { Refusal } from '../../errors';
import { MAX_AMOUNT_MINOR } from '../../limits';
import { lineAmount, taxWithin } from '../../money/line';
import { BILL_TO, CATEGORIES, LINE_KINDS, PURCHASERS, UNITS } from '../../records/choices';
import { fields } from '../../records/fields';
import type { ChargeLine, Job } from '../../records/tables';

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

export const purchaseTerms = z.object({
  /** The price is a till total, with tax in it at the line's `taxRate`. */
  includesTax: z.boolean(),
  paidBy: z.enum(PURCHASERS),
  supplier: fields.label.nullish(),
  receiptId: fields.label.nullish(),
});
export type PurchaseTerms = z.output<typeof purchaseTerms>;

/** A cost as it was bought. Its unit price stays as typed, and its amount becomes the net. */
export function asPurchase(line: ChargeLine, terms: PurchaseTerms | null | undefined): ChargeLine {
  if (!terms || line.kind !== 'cost') return line;
  const { paidBy, supplier = null, receiptId = null } = terms;
  const tax = terms.includesTax ? taxWithin(line.amount, line.taxRate) : null;
  return {
    ...line,
    amount: line.amount - (tax ?? 0),
    purchase: { tax, paidBy, supplier, receiptId },
  };
}
