import { formatMoney, unitOf, type Category, type ChargeLine } from '@field-service/domain';
import type { IconName } from '@/components/ui';
import { wordsOf } from '@/i18n';

const CATEGORY_ICONS: Partial<Record<Category, IconName>> = {
  callOut: 'home-outline',
  labour: 'time-outline',
  part: 'cog-outline',
  travel: 'car-outline',
  discount: 'gift-outline',
};

const t = wordsOf('money');

export const categoryIcon = (category: Category): IconName =>
  CATEGORY_ICONS[category] ?? 'pricetag-outline';

/** How a price stands to tax: "plus tax", "with tax" or "no tax". */
export function taxWords({
  taxable,
  taxIncluded,
}: Pick<ChargeLine, 'taxable' | 'taxIncluded'>): string {
  if (!taxable) return t('line.noTax');
  return t(taxIncluded ? 'line.withTax' : 'line.plusTax');
}

/** "2", "1.5 h" or "14 miles". */
export const quantityWords = (line: Pick<ChargeLine, 'quantity' | 'unit' | 'category'>): string =>
  t(`unit.count.${unitOf(line)}`, { count: line.quantity, defaultValue: String(line.quantity) });

/** "1.5 h × £48.00 plus tax · Warranty", or for a cost how it was bought. */
export function termsWords(line: ChargeLine, currency: string): string {
  const { billTo, purchase } = line;
  const price = t('tab.each', {
    quantity: quantityWords(line),
    price: formatMoney(line.unitPrice, currency),
  });
  const parts =
    line.kind === 'charge'
      ? [`${price} ${taxWords(line)}`, billTo !== 'customer' && t(`billTo.${billTo}`)]
      : [
          purchase?.tax ? `${price} ${t('line.withTax')}` : price,
          purchase?.supplier,
          purchase && purchase.paidBy !== 'shop' && t(`purchase.paidBy.${purchase.paidBy}`),
        ];
  return parts.filter(Boolean).join(' · ');
}
