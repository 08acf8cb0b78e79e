import { formatPlainAmount, markedUp, usualTax } from '@field-service/domain';
import type { BillTo, Category, ChargeLine, Company } from '@field-service/domain';
import { startForm, type DraftForm } from '@/hooks/useDrafts';

export type LineMode = 'charge' | 'cost' | 'discount';

/** Numbers are kept as they were typed. A discount's price has no minus sign. */
export interface LineForm extends DraftForm {
  form: 'line';
  mode: LineMode;
  description: string;
  price: string;
  /** For a discount: `price` is a percentage. */
  isPercent: boolean;
  quantity: string;
  category: Category;
  taxable: boolean;
  taxRate: number;
  taxIncluded: boolean;
  billTo: BillTo;
}

export function blankLine(jobBillTo: BillTo, company: Company, about?: string): LineForm {
  return {
    ...startForm('line', about),
    mode: 'charge',
    description: '',
    price: '',
    isPercent: false,
    quantity: '1',
    category: 'other',
    ...usualTax(company),
    billTo: jobBillTo,
  };
}

type Priced = Pick<
  ChargeLine,
  'description' | 'unitPrice' | 'category' | 'taxable' | 'taxIncluded'
>;

/** The fields that picking a listed price or an earlier line fills in. */
export function filledFrom(
  item: Priced & Partial<Pick<ChargeLine, 'kind'>>,
  currency: string,
): Partial<LineForm> {
  const { description, category, taxable, taxIncluded } = item;
  const isDiscount = category === 'discount';
  return {
    mode: isDiscount ? 'discount' : (item.kind ?? 'charge'),
    description,
    price: formatPlainAmount(Math.abs(item.unitPrice), currency),
    isPercent: false,
    category: isDiscount ? 'other' : category,
    // A cost carries no tax, which says nothing of the charge that it may be turned into.
    taxable: taxable || item.kind === 'cost',
    taxIncluded,
  };
}

/** A line that the store refused was never there, so it is written again rather than replaced. */
export function lineToCorrect(
  line: ChargeLine,
  jobBillTo: BillTo,
  company: Company,
  wasRefused: boolean,
): LineForm {
  return {
    ...blankLine(jobBillTo, company, line.id),
    ...filledFrom(line, company.currency),
    quantity: String(line.quantity),
    taxRate: line.taxRate,
    billTo: line.billTo,
    replacesId: wasRefused ? line.replacesId : line.id,
  };
}

export function chargeFromCost(cost: ChargeLine, jobBillTo: BillTo, company: Company): LineForm {
  const unitPrice = markedUp(cost.unitPrice, company.markupPercent);
  return {
    ...blankLine(jobBillTo, company, `from ${cost.id}`),
    ...filledFrom(
      { ...cost, kind: 'charge', unitPrice, taxable: true, taxIncluded: false },
      company.currency,
    ),
    quantity: String(cost.quantity),
  };
}
