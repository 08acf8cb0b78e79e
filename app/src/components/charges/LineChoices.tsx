import { isHourlyLabour, isLive, unchargedHours, unitOf } from '@field-service/domain';
import type { ChargeLine, LineKind, PriceListItem, SparePart } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Box, Button } from '@/components/ui';
import { DoubtfulVisit } from '@/components/visits/DoubtfulVisit';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { useLineChoices } from '@/hooks/usePrices';
import { useVisits } from '@/hooks/useVisits';
import { wordsOf } from '@/i18n';
import { ChoiceRow } from './ChoiceRow';
import { pickListed, pickRecent } from './lineEdits';
import type { EditLine, LineForm } from './lineForm';

const t = wordsOf('money');

/** About as many as a tall phone shows without scrolling. */
const LISTED_AT_FIRST = 9;

interface Props {
  detail: JobDetail;
  kind: LineKind;
  typed: string;
  replacesId: string | null;
  onPick: EditLine;
  onPart: (part: SparePart) => void;
}

/** Time on site, the price list, the user's recent lines and spare parts. Picking saves nothing. */
export function LineChoices({ detail, kind, typed, replacesId, onPick, onPart }: Props) {
  const { company } = useAccount();
  const money = useMoney();
  const choices = useLineChoices(kind, typed);
  const visits = useVisits(detail.job);
  const [showsAll, setShowsAll] = useState(false);
  if (!choices || !visits) return null;

  const { listed, recent, parts, labourRates } = choices;
  const lines = detail.chargeLines.filter((line) => isLive(line) && line.id !== replacesId);
  const isOnJob = (item: PriceListItem) =>
    lines.some((line) => isHourlyLabour(line) && line.description === item.description);
  const rate = labourRates.find(isOnJob) ?? labourRates[0];
  const hours = rate ? unchargedHours(visits, lines, rate) : 0;
  const isMinimum = hours > unchargedHours(visits, lines, { minimumQuantity: null });

  function pick(filled: Partial<LineForm>) {
    if (filled.quantity) Keyboard.dismiss();
    onPick(filled);
  }
  function priceOf(item: PriceListItem | ChargeLine): string {
    const [price, unit] = [money(item.unitPrice), unitOf(item)];
    return unit === 'each' ? price : `${price} ${t(`unit.per.${unit}`)}`;
  }
  return (
    <Box>
      {rate && <DoubtfulVisit job={detail.job} visits={visits} />}
      {rate && hours > 0 && (
        <ChoiceRow
          title={rate.description}
          note={t(isMinimum ? 'line.clockMinimum' : 'line.onSite', { hours })}
          price={t('tab.each', { quantity: hours, price: money(rate.unitPrice) })}
          onPress={() => pick({ ...pickListed(rate, lines, company), quantity: String(hours) })}
        />
      )}
      {listed.slice(0, showsAll ? undefined : LISTED_AT_FIRST).map((item) => (
        <ChoiceRow
          key={item.id}
          title={item.description}
          price={priceOf(item)}
          onPress={() => pick(pickListed(item, lines, company))}
        />
      ))}
      {!showsAll && listed.length > LISTED_AT_FIRST && (
        <Button
          compact
          variant="text"
          label={t('line.moreListed')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {recent.map((line) => (
        <ChoiceRow
          key={line.id}
          title={line.description}
          note={t('line.recent')}
          price={priceOf(line)}
          onPress={() => pick(pickRecent(line, company))}
        />
      ))}
      {!replacesId &&
        parts.map((part) => (
          <ChoiceRow
            key={part.id}
            title={part.description}
            note={t('line.part', { code: part.code, count: part.stockQty })}
            price={money(part.price)}
            onPress={() => onPart(part)}
          />
        ))}
    </Box>
  );
}
