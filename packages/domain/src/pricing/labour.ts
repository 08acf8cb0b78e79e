import { thousandths } from '../money/arithmetic';
import { sumOf } from '../money/shareOut';
import { isLive } from '../money/totals';
import type { Unit } from '../records/choices';
import type { ChargeLine, PriceListItem } from '../records/tables';
import { workedMs, type Visit } from './visits';

const QUARTER_HOUR_MS = 15 * 60_000;

type Sold = Pick<ChargeLine, 'category' | 'unit'>;

/** Labour is by the hour and anything else by the piece, unless it says otherwise. */
export const unitOf = ({ category, unit }: Sold): Unit =>
  unit ?? (category === 'labour' ? 'hour' : 'each');

export const isHourlyLabour = (sold: Sold): boolean =>
  sold.category === 'labour' && unitOf(sold) === 'hour';

const chargedThousandths = (lines: readonly ChargeLine[]) =>
  sumOf(
    lines.filter((line) => isLive(line) && line.kind === 'charge' && isHourlyLabour(line)),
    ({ quantity }) => thousandths(quantity),
  );

/**
 * The visits' time rounded up to a quarter of an hour, less the hours that are charged. A rate's
 * minimum is for the job, so it counts only for the first labour.
 */
export function unchargedHours(
  visits: readonly Visit[],
  lines: readonly ChargeLine[],
  { minimumQuantity }: Pick<PriceListItem, 'minimumQuantity'>,
): number {
  if (visits.length === 0 || visits.some(({ isDoubtful }) => isDoubtful)) return 0;
  const quarters = Math.ceil(workedMs(visits) / QUARTER_HOUR_MS);
  const due = Math.max(quarters / 4, minimumQuantity ?? 0);
  return Math.max(0, thousandths(due) - chargedThousandths(lines)) / 1000;
}

/** The least of a listed item that a new line may have, given what the job has of it already. */
export function leastQuantity(item: PriceListItem, lines: readonly ChargeLine[]): number {
  const isSame = (line: ChargeLine) =>
    isLive(line) && line.kind === 'charge' && line.description === item.description;
  const had = isHourlyLabour(item)
    ? chargedThousandths(lines)
    : sumOf(lines.filter(isSame), ({ quantity }) => thousandths(quantity));
  return Math.max(0, thousandths(item.minimumQuantity ?? 0) - had) / 1000;
}
