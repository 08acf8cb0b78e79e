import {
  chargeAwaiting,
  chargedCosts,
  lineAmount,
  possibleCharges,
  toChargeLine,
  usualTax,
} from '@field-service/domain';
import type { BillTo, ChargeLine, Company, FittingTerms, SparePart } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';

export interface BillingChoice {
  /** Null follows the job. */
  payer: BillTo | 'included' | null;
  /** The charge that the user says is for this part already: null for none, unset until they say. */
  chargeId?: string | null;
}

export interface PartBill {
  /** Charges that may be for this part, which the user must be asked about. */
  candidates: ChargeLine[];
  /** The charge that the job has for it already. */
  existing: ChargeLine | undefined;
  /** What is left to charge, as the customer's line. */
  charge: ChargeLine;
  /** Null until the user has answered. */
  fitting: FittingTerms | null;
}

export function partBill(
  part: SparePart,
  qty: number,
  choice: BillingChoice,
  detail: JobDetail,
  company: Company,
): PartBill {
  const awaiting = chargeAwaiting(part.id, detail);
  const candidates = awaiting ? [] : possibleCharges(part, detail);
  const named = candidates.find(({ id }) => id === choice.chargeId);
  const existing = awaiting?.line ?? named;
  const quantity = named ? 0 : Math.max(0, qty - Math.ceil(awaiting?.quantity ?? 0));
  const price = { ...usualTax(company), unitPrice: part.price, quantity };
  const charge = toChargeLine(
    { ...price, kind: 'charge', description: part.description, billTo: 'customer', quantity: 1 },
    detail.job,
    { id: '', authorId: null, createdAt: '', replacesId: null },
  );
  const billTo = choice.payer ?? detail.job.billTo;
  // A charge that passes a purchase on has brought the part's cost with it.
  const isCosted = chargedCosts(detail.chargeLines, []).some((pair) => pair.charge === named);
  const fitting = {
    description: part.description,
    ...(quantity > 0 && billTo !== 'included' && { charge: { ...price, billTo } }),
    ...(existing && { chargeId: existing.id }),
    ...(part.cost !== null && !isCosted && { unitCost: part.cost }),
  };
  const isUnanswered = candidates.length > 0 && choice.chargeId === undefined;
  return {
    candidates,
    existing,
    charge: { ...charge, quantity, amount: lineAmount(quantity, part.price) },
    fitting: isUnanswered ? null : fitting,
  };
}
