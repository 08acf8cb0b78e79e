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

/** Gives a user's name. An entry's own text has none, since a rule cannot see the users. */
export type NameOf = (userId: string) => string | undefined;

export function rivalrySentence(
  { of, description }: SubjectFacts,
  { overruled, stands }: Rivalry,
  currency: string,
  nameOf?: NameOf,
): string {
  const side = ({ userId, set }: Rivalry['stands'], unnamed: string) =>
    `${userId === null ? 'the office' : (nameOf?.(userId) ?? unnamed)} ${deed(set, currency)}`;
  const subject = of === 'visit' ? 'a visit' : `the ${of} "${description}"`;
  return `Conflict over ${subject}: ${side(overruled, 'one person')}, but ${side(stands, 'another')}, which stands`;
}
