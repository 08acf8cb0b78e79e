import type { ChargeLine, Company } from '../records/tables';
import { percentOf, scale, thousandths, WHOLE_PERCENT_THOUSANDTHS } from './arithmetic';

export interface TaxedAmount {
  net: number;
  tax: number;
  gross: number;
}

export type PricedLine = Pick<
  ChargeLine,
  'kind' | 'amount' | 'taxable' | 'taxRate' | 'taxIncluded'
>;

/** How a new price stands to tax unless it says otherwise. */
export const usualTax = ({ taxRate, pricesIncludeTax }: Company) => ({
  taxable: true,
  taxRate,
  taxIncluded: pricesIncludeTax,
});

export function lineAmount(quantity: number, unitPrice: number): number {
  return scale(unitPrice, thousandths(quantity), 1000);
}

/** Tax is rounded line by line, so that voiding a line takes back exactly what it added. */
export function taxedAmount(line: PricedLine): TaxedAmount {
  const { amount } = line;
  if (line.kind === 'cost' || !line.taxable) return { net: amount, tax: 0, gross: amount };
  if (line.taxIncluded) {
    const rate = thousandths(line.taxRate);
    const tax = scale(amount, rate, WHOLE_PERCENT_THOUSANDTHS + rate);
    return { net: amount - tax, tax, gross: amount };
  }
  const tax = percentOf(amount, line.taxRate);
  return { net: amount, tax, gross: amount + tax };
}
