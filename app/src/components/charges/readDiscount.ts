import { discountGiven, formatMoney, jobBill, mayVoid, parsePercent } from '@field-service/domain';
import { standingPercentage, withDiscountsFollowed, type Discount } from '@field-service/domain';
import type { JobDetail, People } from '@field-service/sync';
import { readAmount } from '@/components/money/readAmount';
import { wordsOf } from '@/i18n';
import type { LineForm } from './lineForm';

/** Amounts come off in the order given, and this one is the latest. */
const LATEST = '9999';

const t = wordsOf('money', 'discount');

export interface DiscountOffer {
  discount: Discount;
  /** "10%" or "£10.00". */
  size: string;
  worth: number;
  balance: number;
  isOverLimit: boolean;
}

export interface ReadDiscount {
  /** The ways in which the typed number can be taken: as a percentage, as an amount, or both. */
  offers: DiscountOffer[];
  /** Why there is none. */
  error: string | null;
}

/** A discount is the customer's, also on a warranty job, unless the user says otherwise. */
export const discountPayer = (form: LineForm) => form.billTo ?? 'customer';

export function readDiscount(
  form: LineForm,
  detail: JobDetail,
  { company, user }: People,
): ReadDiscount {
  const billTo = discountPayer(form);

  function offer(
    size: string,
    terms: Pick<Discount, 'percent' | 'amount' | 'replacesId'>,
  ): DiscountOffer {
    const discount: Discount = {
      id: form.entityId,
      jobId: detail.job.id,
      billTo,
      reason: form.description.trim(),
      authorId: user.id,
      createdAt: LATEST,
      voidedAt: null,
      voidReason: null,
      ...terms,
    };
    const isKept = ({ id }: { id: string }) => id !== terms.replacesId && id !== discount.id;
    const records = withDiscountsFollowed({
      ...detail,
      chargeLines: detail.chargeLines.filter(isKept),
      discounts: [...detail.discounts.filter(isKept), discount],
    });
    const { discounts, totals } = jobBill(records);
    const worth = discounts.find(({ id }) => id === discount.id)?.worth ?? 0;
    const { isOverLimit } = discountGiven(billTo, records, company);
    return { discount, size, worth, balance: totals.balance, isOverLimit };
  }

  /** A payer has one percentage, so a new one takes the old one's place. */
  function asPercentage(): DiscountOffer | string {
    const percent = parsePercent(form.price);
    if (percent === null) return t('badPercent');
    const standing = standingPercentage(billTo, detail.discounts);
    const replacesId =
      form.replacesId ?? (standing && mayVoid(user, standing) ? standing.id : null);
    return offer(`${percent}%`, { percent, amount: null, replacesId });
  }

  function asAmount(): DiscountOffer | string {
    const { minor: amount, error } = readAmount(form.price, company.currency, { allowZero: false });
    if (amount === null) return error;
    const money = (minor: number) => formatMoney(minor, company.currency);
    const made = offer(money(amount), { percent: null, amount, replacesId: form.replacesId });
    if (made.worth === 0) return t('nothingToDiscount');
    return made.worth < amount ? t('tooLarge', { most: money(made.worth) }) : made;
  }

  const readings = [
    ...(form.isPercent === false ? [] : [asPercentage()]),
    ...(form.isPercent === true ? [] : [asAmount()]),
  ];
  const offers = readings.filter((reading) => typeof reading !== 'string');
  const errors = readings.filter((reading) => typeof reading === 'string');
  return { offers, error: offers.length > 0 ? null : (errors.pop() ?? null) };
}
