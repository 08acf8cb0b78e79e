import { percentOf, scale, thousandths, WHOLE_PERCENT_THOUSANDTHS } from '../money/arithmetic';
import { taxedAmount, taxWithin } from '../money/line';
import { shareOut, sumOf } from '../money/shareOut';
import { isLive, orderLineTotal } from '../money/totals';
import { BILL_TO, type BillTo } from '../records/choices';
import { oldestFirst } from '../records/order';
import type { ChargeLine, Discount, OrderLine } from '../records/tables';

export interface Discountable {
  orderLines: readonly OrderLine[];
  chargeLines: readonly ChargeLine[];
  discounts: readonly Discount[];
}

/** What a discount takes off at one rate of tax, with that tax in it. */
export interface Share {
  rate: number;
  gross: number;
}

/** What is still to pay at one rate of tax. */
interface Pot extends Share {
  tax: number;
}

/** A payer's live charges, with the fixed discount lines but not those that a discount keeps. */
const chargesTo = (billTo: BillTo, lines: readonly ChargeLine[]) =>
  lines.filter(
    (line) => isLive(line) && line.kind === 'charge' && line.billTo === billTo && !line.discountId,
  );

/** What a percentage is taken of. */
export const chargedBeforeDiscounts = (billTo: BillTo, lines: readonly ChargeLine[]): number =>
  sumOf(chargesTo(billTo, lines), (line) => Math.max(0, taxedAmount(line).gross));

export const goodsTo = (billTo: BillTo, orderLines: readonly OrderLine[]): number =>
  billTo === 'customer' ? sumOf(orderLines, orderLineTotal) : 0;

const discountsFor = (billTo: BillTo, discounts: readonly Discount[]) =>
  discounts.filter((each) => isLive(each) && each.billTo === billTo).sort(oldestFirst);

/** Two devices can each give a percentage. The later applies, whichever arrived first. */
export const standingPercentage = (billTo: BillTo, discounts: readonly Discount[]) =>
  discountsFor(billTo, discounts)
    .filter(({ percent }) => percent !== null)
    .pop();

function potsOf(lines: readonly ChargeLine[]): Pot[] {
  const pots = new Map<number, Pot>();
  for (const line of lines) {
    const rate = line.taxable ? line.taxRate : 0;
    const pot = pots.get(rate) ?? { rate, gross: 0, tax: 0 };
    const { gross, tax } = taxedAmount(line);
    pots.set(rate, { rate, gross: pot.gross + gross, tax: pot.tax + tax });
  }
  return [...pots.values()].sort((a, b) => b.rate - a.rate);
}

/**
 * Tax is rounded line by line, so the tax within a sum can miss the lines' own by a penny. Where
 * that would leave tax or net below zero, a second, untaxed share puts the pennies right.
 */
function takeFromPot(pot: Pot, gross: number): Share[] {
  const { rate } = pot;
  const usualTax = taxWithin(gross, rate);
  const leastTax = gross - (pot.gross - pot.tax);
  const tax = Math.min(pot.tax, Math.max(leastTax, usualTax));
  pot.gross -= gross;
  pot.tax -= tax;
  if (tax === usualTax) return [{ rate, gross }];
  const taxed = scale(tax, WHOLE_PERCENT_THOUSANDTHS + thousandths(rate), thousandths(rate));
  return [
    { rate, gross: taxed },
    { rate: 0, gross: gross - taxed },
  ];
}

/** Takes as much of `wanted` as the pots hold, in proportion, so that the tax falls in step. */
function takeFromPots(pots: readonly Pot[], wanted: number): Share[] {
  const held = Math.max(0, grossOf(pots));
  const filled = pots.filter(({ gross }) => gross > 0);
  const parts = shareOut(
    Math.min(wanted, held),
    filled.map(({ gross }) => gross),
  );
  return filled.flatMap((pot, index) => takeFromPot(pot, parts[index] ?? 0));
}

const grossOf = (shares: readonly Share[]) => sumOf(shares, ({ gross }) => gross);

function oneForEachRate(shares: readonly Share[]): Share[] {
  return [...new Set(shares.map(({ rate }) => rate))]
    .map((rate) => ({ rate, gross: grossOf(shares.filter((share) => share.rate === rate)) }))
    .filter(({ gross }) => gross !== 0);
}

function sharesFor(billTo: BillTo, job: Discountable): [Discount, Share[]][] {
  const discounts = discountsFor(billTo, job.discounts);
  if (discounts.length === 0) return [];
  const pots = potsOf(chargesTo(billTo, job.chargeLines));
  const taken: [Discount, Share[]][] = [];

  const percentage = standingPercentage(billTo, discounts);
  if (percentage?.percent) {
    const wanted = percentOf(chargedBeforeDiscounts(billTo, job.chargeLines), percentage.percent);
    taken.push([percentage, oneForEachRate(takeFromPots(pots, wanted))]);
  }

  let goodsLeft = goodsTo(billTo, job.orderLines);
  for (const discount of discounts) {
    if (discount.amount === null) continue;
    const wanted = Math.min(discount.amount, Math.max(0, grossOf(pots) + goodsLeft));
    const offCharges = takeFromPots(pots, wanted);
    // An order line does not say what tax is in its price, so what comes off goods carries none.
    const offGoods = { rate: 0, gross: wanted - grossOf(offCharges) };
    goodsLeft -= offGoods.gross;
    taken.push([discount, oneForEachRate([...offCharges, offGoods])]);
  }
  return taken;
}

/** What each discount that applies is worth today: a payer's percentage first, then its amounts. */
export function discountShares(job: Discountable): [Discount, Share[]][] {
  return BILL_TO.flatMap((billTo) => sharesFor(billTo, job));
}
