import { percentOf } from '../money/arithmetic';
import { taxedAmount } from '../money/line';
import { isLive } from '../money/totals';
import type { BillTo } from '../records/choices';
import type { ChargeLine } from '../records/tables';

export type DiscountPrice = Pick<ChargeLine, 'unitPrice' | 'taxable' | 'taxRate' | 'taxIncluded'>;

function discountOn(group: readonly [ChargeLine, ...ChargeLine[]], percent: number): DiscountPrice {
  const [{ taxable, taxRate, taxIncluded }] = group;
  const amount = -percentOf(
    group.reduce((sum, line) => sum + line.amount, 0),
    percent,
  );
  const gross = group.reduce((sum, line) => sum + taxedAmount(line).gross, 0);
  const terms = { taxable, taxRate, taxIncluded };
  // Tax on the sum can differ by a penny from the lines' own, and "free" must leave exactly nothing.
  const missesZero =
    percent === 100 && taxedAmount({ ...terms, kind: 'charge', amount }).gross !== -gross;
  return missesZero
    ? { ...terms, taxIncluded: true, unitPrice: -gross }
    : { ...terms, unitPrice: amount };
}

/** One discount for each tax treatment among a payer's charges, so that the tax falls in step. */
export function percentageDiscounts(
  lines: readonly ChargeLine[],
  billTo: BillTo,
  percent: number,
): DiscountPrice[] {
  const groups = new Map<string, [ChargeLine, ...ChargeLine[]]>();
  for (const line of lines) {
    if (!isLive(line) || line.kind !== 'charge' || line.billTo !== billTo) continue;
    const treatment = line.taxable ? `${line.taxRate} ${line.taxIncluded}` : 'untaxed';
    const group = groups.get(treatment);
    if (group) group.push(line);
    else groups.set(treatment, [line]);
  }
  return [...groups.values()]
    .map((group) => discountOn(group, percent))
    .filter(({ unitPrice }) => unitPrice < 0);
}
