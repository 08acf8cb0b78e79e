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
> &
  Partial<Pick<ChargeLine, 'purchase'>>;

/** How a new price stands to tax unless it says otherwise. */
export const usualTax = ({ taxRate, pricesIncludeTax }: Company) => ({
  taxable: true,
  taxRate,
  taxIncluded: pricesIncludeTax,
});

export function lineAmount(quantity: number, unitPrice: number): number {
  return scale(unitPrice, thousandths(quantity), 1000);
}

export function taxWithin(gross: number, taxRate: number): number {
  const rate = thousandths(taxRate);
  return scale(gross, rate, WHOLE_PERCENT_THOUSANDTHS + rate);
}

const taxOnTop = (net: number, tax: number): TaxedAmount => ({ net, tax, gross: net + tax });

/** Tax is rounded line by line, so that voiding a line takes back exactly what it added. */
export function taxedAmount(line: PricedLine): TaxedAmount {
  const { amount } = line;
  // A cost's amount is always its net, so an app that knows nothing of purchases gets the margin.
  if (line.kind === 'cost') return taxOnTop(amount, line.purchase?.tax ?? 0);
  if (!line.taxable) return taxOnTop(amount, 0);
  if (!line.taxIncluded) return taxOnTop(amount, percentOf(amount, line.taxRate));
  const tax = taxWithin(amount, line.taxRate);
  return taxOnTop(amount - tax, tax);
}
