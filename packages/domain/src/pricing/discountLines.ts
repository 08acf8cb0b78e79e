import { derivedId } from '../ids';
import { isLive } from '../money/totals';
import type { ChargeLine, Discount } from '../records/tables';
import { discountShares, type Discountable, type Share } from './discountShares';

/*
 * A discount keeps its present worth as ordinary charge lines, so that whatever adds up the lines
 * gets the right total: an export, or an app that knows nothing of discounts. When its worth
 * moves, a line is voided and another added. They never hold the discount's reason.
 */

const MOVED_REASON = 'The discount follows the bill';

const isShare = (line: ChargeLine, { rate, gross }: Share) =>
  line.taxRate === rate && line.amount === -gross;

/** The id follows from the content, so that a restored server gives the export the same rows. */
function lineFor(discount: Discount, { rate, gross }: Share, timesBefore: number): ChargeLine {
  return {
    id: derivedId('discount', discount.id, `${rate} ${gross} ${timesBefore}`),
    jobId: discount.jobId,
    kind: 'charge',
    description: discount.percent === null ? 'Discount' : `Discount (${discount.percent}%)`,
    quantity: 1,
    unitPrice: -gross,
    amount: -gross,
    taxable: rate > 0,
    taxRate: rate,
    taxIncluded: true,
    category: 'discount',
    billTo: discount.billTo,
    authorId: discount.authorId,
    createdAt: discount.createdAt,
    replacesId: null,
    voidedAt: null,
    voidReason: null,
    unit: null,
    partId: null,
    sourceId: null,
    discountId: discount.id,
    purchase: null,
  };
}

/** The lines to void and to add, for the job's discounts to be worth what they say. */
export function discountLineMoves(job: Discountable, at: string): ChargeLine[] {
  const existing = job.chargeLines.filter(({ discountId }) => discountId);
  const outdated = new Set(existing.filter(isLive));
  const added: ChargeLine[] = [];
  for (const [discount, shares] of discountShares(job)) {
    for (const share of shares) {
      const same = existing.filter(
        (line) => line.discountId === discount.id && isShare(line, share),
      );
      const standing = same.find(isLive);
      if (standing) outdated.delete(standing);
      else added.push(lineFor(discount, share, same.length));
    }
  }
  const voided = [...outdated].map((line) => ({ ...line, voidedAt: at, voidReason: MOVED_REASON }));
  return [...voided, ...added];
}

/** The job once its discounts have followed lines or discounts that are not saved yet. */
export function withDiscountsFollowed<Job extends Discountable>(job: Job): Job {
  const moves = discountLineMoves(job, '');
  const kept = job.chargeLines.filter(({ id }) => !moves.some((moved) => moved.id === id));
  return { ...job, chargeLines: [...kept, ...moves.filter(isLive)] };
}
