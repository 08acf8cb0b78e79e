import { percentOf } from '../money/arithmetic';
import { lineAmount, taxWithin } from '../money/line';
import { isLive } from '../money/totals';
import type { ChargeLine, PartAssignment } from '../records/tables';
import { liveVersion } from '../records/versions';

/** A price from a cost. Both are without tax. */
export const markedUp = (cost: number, markupPercent: number): number =>
  cost + percentOf(cost, markupPercent);

/** A cost without its tax. Where that will not divide evenly by its quantity, it is one lot. */
export function netTerms(cost: ChargeLine): Pick<ChargeLine, 'quantity' | 'unitPrice'> {
  const { quantity, amount } = cost;
  const unitPrice =
    cost.unitPrice - (cost.purchase?.tax ? taxWithin(cost.unitPrice, cost.taxRate) : 0);
  return lineAmount(quantity, unitPrice) === amount
    ? { quantity, unitPrice }
    : { quantity: 1, unitPrice: amount };
}

/** Each live cost that has a live charge: one that passes it on, that it came with, or its part's. */
export function chargedCosts(lines: readonly ChargeLine[], parts: readonly PartAssignment[]) {
  const linked = lines.filter((line) => isLive(line) && line.sourceId !== null);
  const chargeOfPart = (id: string | null) =>
    linked.find((line) => line.kind === 'charge' && line.sourceId === id) ??
    liveVersion(parts.find((part) => part.id === id)?.chargeId ?? null, lines);
  return linked.flatMap((line) => {
    const source = liveVersion(line.sourceId, lines);
    const [cost, charge] =
      line.kind === 'cost' ? [line, source ?? chargeOfPart(line.sourceId)] : [source, line];
    return cost?.kind === 'cost' && charge?.kind === 'charge' ? [{ cost, charge }] : [];
  });
}
