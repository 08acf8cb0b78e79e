import { chargedCosts, netTerms, scale } from '@field-service/domain';
import type { ChargeLine, PayloadOf } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import type { LineForm } from './lineForm';

type LinePayload = PayloadOf<'addChargeLine'>;

/** Corrects a line in some of its terms, and keeps the rest. */
export function correctionOf(
  line: ChargeLine,
  reason: string,
  terms: Partial<LinePayload>,
): LinePayload {
  const { jobId, kind, description, unitPrice, quantity, category, billTo } = line;
  const { taxable, taxRate, taxIncluded } = line;
  const kept = { jobId, kind, description, unitPrice, quantity, category, billTo };
  return { ...kept, taxable, taxRate, taxIncluded, ...terms, replacesId: line.id, reason };
}

/** The line that follows from the one being corrected: its charge, or the cost that it came with. */
export function followerOf({ replacesId }: LineForm, { bill }: JobDetail) {
  for (const { cost, charge } of chargedCosts(bill.lines, [])) {
    const [leader, follower] = cost.id === replacesId ? [cost, charge] : [charge, cost];
    if (leader.id === replacesId && leader.sourceId === null) return { leader, follower };
  }
  return null;
}

/** The terms that keep a charge's mark-up once its cost has been corrected. */
export function atSameMarkup(charge: ChargeLine, cost: ChargeLine, corrected: ChargeLine) {
  const { quantity, unitPrice } = netTerms(corrected);
  const isRenamed = charge.description === cost.description;
  return {
    quantity,
    unitPrice: cost.amount === 0 ? unitPrice : scale(unitPrice, charge.amount, cost.amount),
    description: isRenamed ? corrected.description : charge.description,
  };
}

/** The cost that a listed item brings with it. */
export function costOfListed({ picked }: LineForm, charge: ChargeLine): LinePayload | null {
  if (!picked?.unitCost || charge.kind !== 'charge') return null;
  const { id: sourceId, jobId, description, quantity, category, billTo, unit } = charge;
  const untaxed = { taxable: false, taxRate: 0, taxIncluded: false };
  return {
    jobId,
    kind: 'cost',
    description,
    quantity,
    category,
    billTo,
    unit,
    ...untaxed,
    unitPrice: picked.unitCost,
    sourceId,
  };
}

/** The cost that an estimate's line will add if it is accepted: a pick's, or else the one it had. */
export function quotedCost({ picked, replacesId }: LineForm, { estimateLines }: JobDetail) {
  const { unitCost } = picked ?? estimateLines.find(({ id }) => id === replacesId)?.terms ?? {};
  return unitCost ? { unitCost } : {};
}
