import { formatPlainAmount, markedUp, netTerms, taxedAmount } from '@field-service/domain';
import type {
  BillTo,
  Category,
  ChargeLine,
  Company,
  Discount,
  Purchaser,
  Unit,
} from '@field-service/domain';
import { z } from 'zod';
import { pickedPhoto } from '@/components/photos/pickedPhoto';
import { draftFields, startForm } from '@/hooks/useDrafts';

export const LINE_MODES = ['charge', 'cost', 'discount'] as const;

const unset = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
/** It may have been copied from a later server's row, so any word is kept. */
const choice = <Value extends string>() => z.custom<Value>((value) => typeof value === 'string');

/**
 * Numbers are kept as they were typed, and a discount's has no minus sign. What the user has not
 * chosen is null, so that a draft takes the job's payer and the company's tax as they are today.
 */
export const lineForm = draftFields.extend({
  form: z.literal('line'),
  mode: z.enum(LINE_MODES).default('charge'),
  description: z.string().default(''),
  price: z.string().default(''),
  quantity: z.string().default('1'),
  unit: unset(choice<Unit>()),
  category: choice<Category>().default('other'),
  taxable: z.boolean().default(true),
  /** A correction keeps its line's rate. A new line ignores this. */
  taxRate: unset(z.number()),
  taxIncluded: unset(z.boolean()),
  billTo: unset(choice<BillTo>()),
  /** Whether a discount's `price` is a percentage. While null, the button that saves it says. */
  isPercent: unset(z.boolean()),
  /** What was picked from a list, and what came with it that no field shows. */
  picked: unset(
    z.object({
      description: z.string(),
      price: z.string(),
      leastQuantity: z.number(),
      unitCost: z.number().nullable(),
    }),
  ),
  partId: unset(z.string()),
  onEstimate: z.boolean().default(false),
  /** The cost that is being charged on. */
  source: unset(z.object({ id: z.string(), unitCost: z.number(), markup: z.string() })),
  costIncludesTax: z.boolean().default(false),
  paidBy: choice<Purchaser>().default('shop'),
  supplier: z.string().default(''),
  /** The till receipt: one that the job holds already, or a new picture. */
  receiptId: unset(z.string()),
  receipt: unset(pickedPhoto),
});
export type LineForm = z.output<typeof lineForm>;
export type EditLine = (patch: Partial<LineForm>) => void;

export const isForEstimate = ({ mode, onEstimate }: LineForm): boolean =>
  mode === 'charge' && onEstimate;

/** An estimate's line is not yet a fact, so it is changed without a reason. */
export const needsReason = (form: LineForm): boolean =>
  form.replacesId !== null && !isForEstimate(form);

export const blankLine = (about?: string): LineForm => lineForm.parse(startForm('line', about));

type Priced = Pick<ChargeLine, 'description' | 'unitPrice' | 'category' | 'taxable' | 'unit'>;

/** The fields that a listed price or an earlier line fills in. */
export function filledFrom(item: Priced, currency: string) {
  const { description, category, taxable, unit } = item;
  return {
    description,
    category,
    taxable,
    unit,
    price: formatPlainAmount(item.unitPrice, currency),
  };
}

/** A discount that is one fixed line becomes the amount that it takes off what is paid. */
export function amountOff(description: string, gross: number, currency: string) {
  const price = formatPlainAmount(Math.abs(gross), currency);
  return { mode: 'discount', isPercent: false, description, price } as const;
}

/** A row that the server refused was never there, so it is written again rather than replaced. */
function correcting(row: ChargeLine | Discount, wasRefused: boolean): LineForm {
  return {
    ...blankLine(row.id),
    billTo: row.billTo,
    replacesId: wasRefused ? row.replacesId : row.id,
  };
}

export function lineToCorrect(
  line: ChargeLine,
  { currency }: Company,
  wasRefused: boolean,
): LineForm {
  const { kind, purchase, description } = line;
  const form = correcting(line, wasRefused);
  if (line.category === 'discount') {
    return { ...form, ...amountOff(description, taxedAmount(line).gross, currency) };
  }
  const costIncludesTax = typeof purchase?.tax === 'number';
  const isCharge = kind === 'charge';
  return {
    ...form,
    ...filledFrom(line, currency),
    mode: kind,
    quantity: String(line.quantity),
    // A cost has no tax terms to keep, should it be turned into a charge.
    taxable: line.taxable || !isCharge,
    taxRate: isCharge || costIncludesTax ? line.taxRate : null,
    taxIncluded: isCharge ? line.taxIncluded : null,
    costIncludesTax,
    paidBy: purchase?.paidBy ?? 'shop',
    supplier: purchase?.supplier ?? '',
    receiptId: purchase?.receiptId ?? null,
  };
}

export function discountToCorrect(
  discount: Discount,
  { currency }: Company,
  wasRefused: boolean,
): LineForm {
  const { amount, percent, reason } = discount;
  return {
    ...correcting(discount, wasRefused),
    mode: 'discount',
    description: reason,
    isPercent: amount === null,
    price: amount === null ? String(percent) : formatPlainAmount(amount, currency),
  };
}

export function chargeFromCost(cost: ChargeLine, { currency, markupPercent }: Company): LineForm {
  const { quantity, unitPrice: unitCost } = netTerms(cost);
  const unitPrice = markedUp(unitCost, markupPercent);
  return {
    ...blankLine(`from ${cost.id}`),
    ...filledFrom({ ...cost, unitPrice, taxable: true }, currency),
    quantity: String(quantity),
    taxIncluded: false,
    source: { id: cost.id, unitCost, markup: String(markupPercent) },
  };
}
