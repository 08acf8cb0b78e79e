import {
  chargeAwaiting,
  lineAmount,
  possibleCharges,
  taxedAmount,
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
  /** How many are left to charge, and what they come to. */
  quantity: number;
  gross: number;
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
  const { gross } = taxedAmount({
    ...price,
    kind: 'charge',
    amount: lineAmount(quantity, part.price),
  });
  const billTo = choice.payer ?? detail.job.billTo;
  const fitting = {
    description: part.description,
    ...(quantity > 0 && billTo !== 'included' && { charge: { ...price, billTo } }),
    ...(existing && { chargeId: existing.id }),
    ...(part.cost !== null && { unitCost: part.cost }),
  };
  const isUnanswered = candidates.length > 0 && choice.chargeId === undefined;
  return { candidates, existing, quantity, gross, fitting: isUnanswered ? null : fitting };
}
