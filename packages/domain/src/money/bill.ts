import type { BillTo, Unit } from '../records/choices';
import { oldestFirst } from '../records/order';
import type { ChargeLine, Discount, OrderLine, Payment } from '../records/tables';
import { taxedAmount } from './line';
import { sumOf } from './shareOut';
import { isLive, jobTotals, orderLineTotal, taxByRate, type JobMoney, type Totals } from './totals';

export const BILL_TABLES = ['orderLines', 'chargeLines', 'payments', 'discounts'] as const;

export interface BillRecords extends JobMoney {
  orderLines: readonly OrderLine[];
  chargeLines: readonly ChargeLine[];
  payments: readonly Payment[];
  discounts: readonly Discount[];
}

interface Priced {
  id: string;
  description: string;
  quantity: number;
}

/** A line as the customer reads it. `gross` is what it adds to their total. */
export type BillLine =
  | (Priced & { of: 'goods'; code: string; serials: string[]; unitPrice: number; gross: number })
  | (Priced & {
      of: 'charge';
      unit: Unit | null;
      unitPrice: number;
      /** The rate of tax that goes on top of `unitPrice`; null when none does. */
      plusTaxRate: number | null;
      gross: number;
    })
  /** What a warranty or goodwill line is worth is between the shop and whoever pays it. */
  | (Priced & { of: 'covered'; by: Exclude<BillTo, 'customer'>; gross: 0 })
  | { of: 'discount'; id: string; percent: number | null; gross: number };

/** All that a customer may see of a job's money, as plain JSON. */
export interface CustomerBill {
  /** Goods, charges, then discounts. Their `gross` adds up to `total`. */
  lines: BillLine[];
  taxes: { rate: number; tax: number }[];
  total: number;
  paid: number;
  balance: number;
}

export interface Bill {
  customer: CustomerBill;
  totals: Totals;
  /** The charges and costs that people entered, oldest first, voided ones included. */
  lines: ChargeLine[];
  /** Every discount, oldest first, with what it takes off today. */
  discounts: (Discount & { worth: number })[];
}

function goodsLine(line: OrderLine): BillLine {
  const { id, description, unitPrice } = line;
  return {
    of: 'goods',
    id,
    description,
    code: line.productCode,
    serials: line.serials.filter(Boolean),
    quantity: line.qty,
    unitPrice,
    gross: orderLineTotal(line),
  };
}

/** A charge as the customer reads it. A fixed discount's description is its reason, so it goes. */
export function customerLine(line: ChargeLine): BillLine {
  const { id, description, quantity, unit, unitPrice, billTo } = line;
  const { gross } = taxedAmount(line);
  if (line.category === 'discount') return { of: 'discount', id, percent: null, gross };
  if (billTo !== 'customer') {
    return { of: 'covered', id, description, quantity, by: billTo, gross: 0 };
  }
  const plusTaxRate = line.taxable && !line.taxIncluded ? line.taxRate : null;
  return { of: 'charge', id, description, quantity, unit, unitPrice, plusTaxRate, gross };
}

function customerLines(goods: readonly OrderLine[], bill: Pick<Bill, 'lines' | 'discounts'>) {
  const charges = bill.lines.filter((line) => isLive(line) && line.kind === 'charge');
  const isDiscount = ({ category }: ChargeLine) => category === 'discount';
  const isTheirs = ({ billTo }: { billTo: BillTo }) => billTo === 'customer';
  const discounts = bill.discounts
    .filter((discount) => isTheirs(discount) && discount.worth !== 0)
    .map(({ id, percent, worth }) => ({ of: 'discount', id, percent, gross: -worth }) as const);
  return [
    ...goods.filter(({ qty }) => qty > 0).map(goodsLine),
    ...charges.filter((line) => !isDiscount(line)).map(customerLine),
    ...discounts.filter(({ percent }) => percent !== null),
    ...charges.filter(isDiscount).filter(isTheirs).map(customerLine),
    ...discounts.filter(({ percent }) => percent === null),
  ];
}

function carriedLines({ carried }: JobMoney): BillLine[] {
  if (!carried) return [];
  const price = { quantity: 1, unit: null, unitPrice: carried, plusTaxRate: null, gross: carried };
  return [{ of: 'charge', id: 'carried', description: 'Other amounts', ...price }];
}

/** The one bill: for Charges, the customer's view, the prints and the office. */
export function jobBill(records: BillRecords): Bill {
  const { chargeLines } = records;
  const totals = jobTotals(records);
  const worthOf = ({ id }: Discount) =>
    sumOf(
      chargeLines.filter((line) => isLive(line) && line.discountId === id),
      (line) => -taxedAmount(line).gross,
    );
  const lines = chargeLines.filter(({ discountId }) => !discountId).sort(oldestFirst);
  const discounts = records.discounts
    .map((discount) => ({ ...discount, worth: worthOf(discount) }))
    .sort(oldestFirst);
  const customer = {
    lines: [...customerLines(records.orderLines, { lines, discounts }), ...carriedLines(records)],
    taxes: taxByRate(chargeLines),
    total: totals.total,
    paid: totals.paid,
    balance: totals.balance,
  };
  return { customer, totals, lines, discounts };
}
