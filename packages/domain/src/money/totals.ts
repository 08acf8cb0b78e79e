import type { ChargeLine, OrderLine, Payment } from '../records/tables';
import { taxedAmount, type PricedLine } from './line';

export type TotalledLine = PricedLine & Pick<ChargeLine, 'billTo' | 'voidedAt'>;

export interface JobMoney {
  chargeLines: readonly TotalledLine[];
  orderLines: readonly Pick<OrderLine, 'qty' | 'unitPrice'>[];
  payments: readonly Pick<Payment, 'amount' | 'voidedAt'>[];
  /** What the server's balance holds that this app cannot account for. */
  carried?: number;
}

export interface Totals {
  costs: number;
  /** Net, tax and charges (their sum) are the customer's lines alone. */
  net: number;
  tax: number;
  charges: number;
  /** The gross of warranty and goodwill lines. */
  covered: number;
  orderLines: number;
  /** All that the customer is billed. */
  total: number;
  paid: number;
  balance: number;
  margin: number;
}

export const isLive = (row: { voidedAt: string | null }): boolean => row.voidedAt === null;

export const orderLineTotal = (line: JobMoney['orderLines'][number]): number =>
  line.qty * line.unitPrice;

/** The only place where a job's money is added up: for screens, prints, exports and the office. */
export function jobTotals(job: JobMoney): Totals {
  let [costs, net, tax, covered, earned] = [0, 0, 0, 0, 0];
  for (const line of job.chargeLines.filter(isLive)) {
    const amounts = taxedAmount(line);
    if (line.kind === 'cost') {
      costs += amounts.net;
      continue;
    }
    if (line.billTo !== 'goodwill') earned += amounts.net;
    if (line.billTo === 'customer') {
      net += amounts.net;
      tax += amounts.tax;
    } else {
      covered += amounts.gross;
    }
  }
  const orderLines = job.orderLines.reduce((sum, line) => sum + orderLineTotal(line), 0);
  const paid = job.payments.filter(isLive).reduce((sum, payment) => sum + payment.amount, 0);
  const charges = net + tax;
  const total = charges + orderLines + (job.carried ?? 0);
  const balance = total - paid;
  return {
    costs,
    net,
    tax,
    charges,
    covered,
    orderLines,
    total,
    paid,
    balance,
    margin: earned - costs,
  };
}

/** The tax on the customer's charges at each rate, highest rate first. */
export function taxByRate(lines: readonly TotalledLine[]): { rate: number; tax: number }[] {
  const taxed = lines.filter(
    (line) => isLive(line) && line.kind === 'charge' && line.billTo === 'customer' && line.taxable,
  );
  return [...new Set(taxed.map((line) => line.taxRate))]
    .sort((a, b) => b - a)
    .map((rate) => {
      const chargeLines = taxed.filter((line) => line.taxRate === rate);
      return { rate, tax: jobTotals({ chargeLines, orderLines: [], payments: [] }).tax };
    });
}

/** The most that can be given back: the credit, and never more than was paid. */
export const refundable = ({ balance, paid }: Totals): number =>
  Math.max(0, Math.min(-balance, paid));
