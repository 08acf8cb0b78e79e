import { leastQuantity, taxedAmount, unitOf, usualTax } from '@field-service/domain';
import type { ChargeLine, Company, PriceListItem, SparePart } from '@field-service/domain';
import { amountOff, filledFrom, type LineForm } from './lineForm';

type Patch = Partial<LineForm>;

/** All that a pick fills in besides its words and price, so that none of it outlives the pick. */
const UNPICKED: Patch = {
  picked: null,
  partId: null,
  quantity: '1',
  unit: null,
  category: 'other',
  taxable: true,
  taxIncluded: null,
};

function pickOf(
  item: Parameters<typeof filledFrom>[0],
  currency: string,
  least = 0,
  unitCost: number | null = null,
): Patch {
  const filled = filledFrom(item, currency);
  const { description, price } = filled;
  // Nobody can guess the hours or the miles, so they are asked for.
  const quantity = unitOf(item) === 'each' ? String(Math.max(1, least)) : '';
  return {
    ...UNPICKED,
    ...filled,
    quantity,
    picked: { description, price, leastQuantity: least, unitCost },
  };
}

export function pickListed(
  item: PriceListItem,
  lines: readonly ChargeLine[],
  company: Company,
): Patch {
  if (item.category !== 'discount') {
    return pickOf(item, company.currency, leastQuantity(item, lines), item.cost);
  }
  const price = { ...usualTax(company), taxable: item.taxable, amount: item.unitPrice };
  const { gross } = taxedAmount({ ...price, kind: 'charge' });
  return { ...UNPICKED, ...amountOff(item.description, gross, company.currency) };
}

export function pickRecent(line: ChargeLine, { currency }: Company): Patch {
  const picked = pickOf(line, currency);
  if (line.kind === 'charge') return { ...picked, taxIncluded: line.taxIncluded };
  return { ...picked, taxable: true, costIncludesTax: typeof line.purchase?.tax === 'number' };
}

/** For an estimate, where a part is only a price: no stock moves and no cost is added. */
export function pickPart({ id, description, price }: SparePart, { currency }: Company): Patch {
  const item = {
    description,
    unitPrice: price,
    category: 'part',
    taxable: true,
    unit: null,
  } as const;
  return { ...pickOf(item, currency), partId: id };
}

/** A pick lasts through new words or a new price. Once cleared, or given both, it is another line. */
export function retype(form: LineForm, typed: Pick<Patch, 'description' | 'price'>): Patch {
  const { picked, description, price } = { ...form, ...typed };
  if (!picked) return typed;
  if (!description.trim())
    return { ...UNPICKED, ...typed, price: price === picked.price ? '' : price };
  const isAnother = price !== picked.price && !description.includes(picked.description);
  return isAnother ? { ...UNPICKED, ...typed } : typed;
}

/** A line's words and price mean something else as a discount's reason and size. */
export function switchMode(form: LineForm, mode: LineForm['mode']): Patch {
  const isSameSort = (mode === 'discount') === (form.mode === 'discount');
  return isSameSort
    ? { mode }
    : { ...UNPICKED, mode, description: '', price: '', isPercent: null, billTo: null };
}
