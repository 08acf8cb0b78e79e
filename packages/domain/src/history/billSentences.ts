import { formatMoney } from '../money/currency';
import type { BillFacts } from '../records/billFacts';
import type { Rivalry, SubjectFacts } from '../records/historyFacts';

/** A discount's reason is left out, since whatever shows an entry's text may print it. */
export function billSentence({ kind, detail }: BillFacts, currency: string): string {
  if (kind === 'visit') {
    if (detail.removed) return `The visit from ${detail.startedAt} was removed`;
    return `On site from ${detail.startedAt}${detail.endedAt ? ` to ${detail.endedAt}` : ''}`;
  }
  const size = detail.amount === null ? `${detail.percent}%` : formatMoney(detail.amount, currency);
  return detail.correctionReason ? `Discount corrected to ${size}` : `Discount of ${size}`;
}

function deed(set: SubjectFacts | null, currency: string): string {
  if (!set) return 'took it off';
  if (set.percent) return `set ${set.percent}%`;
  if (set.minutes !== undefined) return `set ${set.minutes} minutes`;
  return set.amount === null
    ? `wrote "${set.description}"`
    : `set ${formatMoney(Math.abs(set.amount), currency)}`;
}

export const rivalrySentence = (
  { of, description }: SubjectFacts,
  sides: Rivalry,
  currency: string,
) =>
  `Conflict over the ${of} "${description}": one person ${deed(sides.overruled.set, currency)}, but another ${deed(sides.stands.set, currency)}, which stands`;
