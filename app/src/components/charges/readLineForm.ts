import { asPurchase, parseQuantity, Refusal, toChargeLine, unitOf } from '@field-service/domain';
import type { ChargeLine, Company, PayloadOf, PurchaseTerms } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { readAmount, type ReadAmount } from '@/components/money/readAmount';
import { i18n } from '@/i18n';
import { needsReason, type LineForm } from './lineForm';

export type LineJob = Pick<JobDetail, 'job' | 'chargeLines'>;

export interface ReadLine {
  amount: ReadAmount;
  /** As typed, before any minimum. */
  quantity: number | null;
  /** Null while the price or the quantity cannot be read. */
  ready: { line: ChargeLine; payload: PayloadOf<'addChargeLine'> } | null;
}

/** The payer and tax that the form would be saved with now. */
export function termsToday(form: LineForm, { job }: LineJob, company: Company) {
  return {
    billTo: form.billTo ?? job.billTo,
    taxable: form.taxable,
    taxRate: (form.replacesId === null ? null : form.taxRate) ?? company.taxRate,
    taxIncluded: form.taxIncluded ?? company.pricesIncludeTax,
  };
}

function purchaseOf(form: LineForm, replaced: ChargeLine | undefined): PurchaseTerms | null {
  const { costIncludesTax: includesTax, paidBy } = form;
  const supplier = form.supplier.trim() || null;
  const receiptId = form.receipt?.id ?? form.receiptId;
  const saysSomething =
    includesTax || paidBy !== 'shop' || supplier || receiptId || replaced?.purchase;
  return form.mode === 'cost' && saysSomething
    ? { includesTax, paidBy, supplier, receiptId }
    : null;
}

/** What is left out when it says nothing new, so that a plain line still suits an older server. */
function extrasOf(form: LineForm, { chargeLines }: LineJob) {
  const replaced = chargeLines.find(({ id }) => id === form.replacesId);
  const unit = unitOf(form);
  const isStated = form.unit ?? replaced?.unit;
  const purchase = purchaseOf(form, replaced);
  return {
    ...(isStated && { unit }),
    ...(purchase && { purchase }),
    ...(form.partId && { partId: form.partId }),
    ...(form.source && { sourceId: form.source.id }),
  };
}

/** Works the form out with the same rules that will save it, so what is shown is what is billed. */
export function readLineForm(form: LineForm, detail: LineJob, company: Company): ReadLine {
  const quantity = parseQuantity(form.quantity);
  const amount = readAmount(form.price, company.currency, { allowZero: true });
  if (form.mode === 'discount' || quantity === null || amount.minor === null) {
    return { amount, quantity, ready: null };
  }
  const { replacesId } = form;
  const payload = {
    jobId: detail.job.id,
    kind: form.mode,
    description: form.description.trim(),
    unitPrice: amount.minor,
    quantity: Math.max(quantity, form.picked?.leastQuantity ?? 0),
    category: form.category,
    ...termsToday(form, detail, company),
    ...extrasOf(form, detail),
    ...(replacesId && { replacesId }),
    ...(needsReason(form) && { reason: form.reason.trim() }),
  };
  try {
    const origin = { id: form.entityId, authorId: null, createdAt: '', replacesId };
    const line = asPurchase(toChargeLine(payload, detail.job, origin), payload.purchase);
    return { amount, quantity, ready: { line, payload } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      amount: { minor: null, error: i18n.t('money:amount.tooLarge') },
      quantity,
      ready: null,
    };
  }
}
