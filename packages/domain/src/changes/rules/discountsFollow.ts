import { percentOf } from '../../money/arithmetic';
import { BILL_TABLES, type BillRecords } from '../../money/bill';
import { formatMoney } from '../../money/currency';
import { taxedAmount } from '../../money/line';
import { sumOf } from '../../money/shareOut';
import { isLive } from '../../money/totals';
import { discountLineMoves } from '../../pricing/discountLines';
import { chargedBeforeDiscounts, goodsTo, standingPercentage } from '../../pricing/discountShares';
import { BILL_TO, type BillTo } from '../../records/choices';
import type { Company } from '../../records/tables';
import { billRecords } from '../billing/billRecords';
import { write } from '../rowSet';
import type { JobRule } from '../rule';

export const DEFAULT_DISCOUNT_LIMIT_PERCENT = 25;

export const discountLimit = ({ discountLimitPercent }: Company): number =>
  discountLimitPercent ?? DEFAULT_DISCOUNT_LIMIT_PERCENT;

export const discountsFollow: JobRule = {
  watches: ['chargeLines', 'orderLines', 'discounts'],
  reads: BILL_TABLES,
  concerns: (job, rows) => rows.ofJob('discounts', job.id).length > 0,
  follow({ rows, job, occasion }) {
    const moves = discountLineMoves(billRecords(rows, job.id), occasion.at);
    return { writes: moves.map((line) => write('chargeLines', line)) };
  },
};

/** What people have taken off one payer's bill, all told. The office's own lines are its affair. */
export function discountGiven(billTo: BillTo, records: BillRecords, company: Company) {
  const { chargeLines, orderLines, discounts } = records;
  const given = chargeLines.filter(
    (line) =>
      line.category === 'discount' && isLive(line) && line.billTo === billTo && line.authorId,
  );
  const off = sumOf(given, (line) => -taxedAmount(line).gross);
  if (off === 0) return { off, from: 0, isOverLimit: false };
  const from = chargedBeforeDiscounts(billTo, chargeLines) + goodsTo(billTo, orderLines);
  const percent = standingPercentage(billTo, discounts)?.percent ?? 0;
  const limit = discountLimit(company);
  return { off, from, isOverLimit: percent > limit || off > percentOf(from, limit) };
}

/** Tells the office while discounts are over the limit, and again only if another is then given. */
export const largeDiscount: JobRule = {
  watches: discountsFollow.watches,
  reads: BILL_TABLES,
  concerns: (job, rows) =>
    rows.ofJob('chargeLines', job.id).some(({ category }) => category === 'discount'),
  follow({ rows, before, job, company, onServer }) {
    if (!onServer) return {};
    const now = billRecords(rows, job.id);
    const isAnyOver = (records: BillRecords) =>
      BILL_TO.some((billTo) => discountGiven(billTo, records, company).isOverLimit);
    if (!isAnyOver(now))
      return isAnyOver(billRecords(before, job.id)) ? { settled: ['large_discount'] } : {};
    const money = (minor: number) => formatMoney(minor, company.currency);
    const attention = BILL_TO.flatMap((billTo) => {
      const { off, from, isOverLimit } = discountGiven(billTo, now, company);
      if (!isOverLimit) return [];
      const isAnother = now.discounts.some(
        (each) => each.billTo === billTo && !before.get('discounts', each.id),
      );
      if (!isAnother && discountGiven(billTo, billRecords(before, job.id), company).isOverLimit)
        return [];
      const text = `Discounts take ${money(off)} off a ${billTo} bill of ${money(from)}, which is over the limit of ${discountLimit(company)}%.`;
      return [{ kind: 'large_discount', jobId: job.id, text } as const];
    });
    return { attention };
  },
};
