import type { ChargeLine, LineKind, PriceListItem } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LedgerRow, ListHeading } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { useLineChoices, usePriceGuide, useUnchargedHours } from '@/hooks/usePrices';
import { filledFrom, type LineForm } from './lineForm';
import { CATEGORY_ICONS, taxWords } from './lineWords';

const LABOUR_RATES_OFFERED = 3;

interface Props {
  detail: JobDetail;
  kind: LineKind;
  typed: string;
  onPick: (filled: Partial<LineForm>) => void;
}

/** Time on site, the user's recent lines and the price list. Picking one only fills in the form. */
export function LineChoices({ detail, kind, typed, onPick }: Props) {
  const { t } = useTranslation('money');
  const { currency, pricesIncludeTax } = useAccount().company;
  const money = useMoney();
  const choices = useLineChoices(kind, typed);
  const guide = usePriceGuide();
  const hours = useUnchargedHours(detail);
  if (!choices || !guide || hours === undefined) return null;

  const rates =
    kind === 'charge' && hours > 0 && !typed.trim()
      ? guide.labourRates.slice(0, LABOUR_RATES_OFFERED)
      : [];
  const section = (
    title: string,
    items: readonly (PriceListItem | ChargeLine)[],
    quantity?: number,
  ) =>
    items.length > 0 && (
      <View>
        <ListHeading title={title} />
        {items.map((each) => {
          const item = { taxIncluded: pricesIncludeTax, ...each };
          const price = money(item.unitPrice);
          return (
            <LedgerRow
              key={item.id}
              icon={CATEGORY_ICONS[item.category]}
              tone={quantity ? 'onSite' : 'primary'}
              title={item.description}
              subtitle={
                quantity
                  ? t('line.onSite', { hours: quantity })
                  : kind === 'charge'
                    ? taxWords(item)
                    : undefined
              }
              amount={quantity ? t('tab.each', { quantity, price }) : price}
              onPress={() =>
                onPick({
                  ...filledFrom(item, currency),
                  ...(quantity && { quantity: String(quantity) }),
                })
              }
            />
          );
        })}
      </View>
    );
  return (
    <>
      {section(t('line.clock'), rates, hours)}
      {section(t('line.recent'), choices.recent)}
      {section(t('line.listed'), choices.listed)}
    </>
  );
}
