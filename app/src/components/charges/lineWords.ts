import type { Category, ChargeLine } from '@field-service/domain';
import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  callOut: 'home-outline',
  labour: 'time-outline',
  part: 'cog-outline',
  travel: 'car-outline',
  discount: 'gift-outline',
  other: 'pricetag-outline',
};

/** How a price stands to tax: "plus tax", "with tax" or "no tax". */
export function taxWords({
  taxable,
  taxIncluded,
}: Pick<ChargeLine, 'taxable' | 'taxIncluded'>): string {
  return i18n.t(`money:line.${taxable ? (taxIncluded ? 'withTax' : 'plusTax') : 'noTax'}`);
}
