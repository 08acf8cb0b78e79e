import {
  parsePercent,
  parseQuantity,
  percentageDiscounts,
  Refusal,
  toChargeLine,
} from '@field-service/domain';
import { MAX_LABEL_CHARS, type ChargeLine, type ChargeLineTerms } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { readAmount, type ReadAmount } from '@/components/money/readAmount';
import { i18n } from '@/i18n';
import type { LineForm } from './lineForm';

const t = i18n.getFixedT(null, 'money');
/** Leaves room for the percentage that is added to a discount's reason. */
export const MAX_DESCRIPTION_CHARS = MAX_LABEL_CHARS - 12;

export interface ReadLine {
  amount: ReadAmount;
  quantity: number | null;
  /** The lines as they would be saved; none while the price or the quantity cannot be read. */
  lines: ChargeLine[];
}

type Job = Pick<JobDetail, 'job' | 'chargeLines'>;
const unreadable = (error: string): ReadAmount => ({ minor: null, error });

function percentTerms(
  form: LineForm,
  { chargeLines }: Job,
): [ReadAmount, Partial<ChargeLineTerms>[]] {
  const percent = parsePercent(form.price);
  if (percent === null) return [unreadable(t('line.badPercent')), []];
  const covered = chargeLines.filter(({ id }) => id !== form.replacesId);
  const description = t('line.percentLine', { reason: form.description.trim(), percent });
  const terms = percentageDiscounts(covered, form.billTo, percent).map((price) => ({
    ...price,
    description,
    quantity: 1,
  }));
  const minor = terms.reduce((sum, { unitPrice }) => sum - unitPrice, 0);
  return [
    terms.length > 0 ? { minor, error: null } : unreadable(t('line.nothingToDiscount')),
    terms,
  ];
}

function typedTerms(form: LineForm, currency: string): [ReadAmount, Partial<ChargeLineTerms>[]] {
  const isDiscount = form.mode === 'discount';
  const amount = readAmount(form.price, currency, { allowZero: !isDiscount });
  return [
    amount,
    amount.minor === null ? [] : [{ unitPrice: isDiscount ? -amount.minor : amount.minor }],
  ];
}

/** Works the form out with the same rules that will save it, so what is shown is what is billed. */
export function readLineForm(form: LineForm, detail: Job, currency: string): ReadLine {
  const { mode, taxable, taxRate, taxIncluded, billTo } = form;
  const quantity = parseQuantity(form.quantity);
  const [amount, terms] =
    mode === 'discount' && form.isPercent ? percentTerms(form, detail) : typedTerms(form, currency);
  if (quantity === null) return { amount, quantity, lines: [] };
  const shared: ChargeLineTerms = {
    kind: mode === 'cost' ? 'cost' : 'charge',
    description: form.description.trim(),
    unitPrice: 0,
    quantity,
    category: mode === 'discount' ? 'discount' : form.category,
    taxable,
    taxRate,
    taxIncluded,
    billTo,
  };
  try {
    const lines = terms.map((own, index) => {
      const origin = {
        id: '',
        authorId: null,
        createdAt: '',
        replacesId: index === 0 ? form.replacesId : null,
      };
      return toChargeLine({ ...shared, ...own }, detail.job, origin);
    });
    return { amount, quantity, lines };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { amount: unreadable(t('amount.tooLarge')), quantity, lines: [] };
  }
}
