import { taxedAmount } from '../money/line';
import { isLive } from '../money/totals';
import type { BillTo } from '../records/choices';
import type { ChargeLine } from '../records/tables';
import type { EntryProblem } from './entryProblem';
import type { JobStep } from './kind';

const chargedTo = (billTo: BillTo, lines: readonly ChargeLine[]): number =>
  lines
    .filter((line) => isLive(line) && line.kind === 'charge' && line.billTo === billTo)
    .filter(({ discountId }) => !discountId)
    .reduce((sum, line) => sum + taxedAmount(line).gross, 0);

/** Fixed discount lines follow nothing, so no edit may leave them above their payer's charges. */
export function checkDiscounts(
  { rows, job }: JobStep<unknown>,
  { added, removedId }: { added?: ChargeLine; removedId: string | null },
): EntryProblem | null {
  const before = rows.ofJob('chargeLines', job.id);
  const kept = before.filter(({ id }) => id !== removedId);
  const after = added ? [...kept, added] : kept;
  if (added?.category === 'discount' && chargedTo(added.billTo, after) < 0) {
    return { kind: 'discountTooLarge', charges: chargedTo(added.billTo, kept) };
  }
  const payer = before.find(({ id }) => id === removedId)?.billTo;
  const isStranded = payer && chargedTo(payer, after) < Math.min(0, chargedTo(payer, before));
  return isStranded ? { kind: 'discountLeftOver' } : null;
}
