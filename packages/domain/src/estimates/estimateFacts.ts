import type { NameOf } from '../history/billSentences';
import { formatMoney } from '../money/currency';

export type EstimateFacts =
  /** `amount` is the line's gross. */
  | { event: 'added' | 'changed' | 'removed'; description: string; amount: number }
  /** `amount` is the job's total with the estimate. */
  | { event: 'signed' | 'agreedByPhone'; agreedBy: string; amount: number }
  | { event: 'declined'; reason: string; amount: number };

/** Two people did different things with one line. `amount` is that of the version which stands. */
export interface EstimateConflict {
  about: 'estimate';
  description: string;
  amount: number;
  stands: 'accepted' | 'changed';
  /** Everybody who wrote, removed or answered a version of the line. */
  userIds: string[];
}

export function estimateSentence(facts: EstimateFacts, currency: string): string {
  const amount = formatMoney(facts.amount, currency);
  switch (facts.event) {
    case 'signed':
      return `Estimate of ${amount} accepted by ${facts.agreedBy}, who signed`;
    case 'agreedByPhone':
      return `Estimate of ${amount} accepted by ${facts.agreedBy} by phone`;
    case 'declined':
      return `Estimate of ${amount} declined (${facts.reason})`;
    default:
      return `Estimate line ${facts.event}: ${facts.description}, ${amount}`;
  }
}

export function estimateConflictSentence(
  facts: EstimateConflict,
  currency: string,
  nameOf?: NameOf,
): string {
  const amount = formatMoney(facts.amount, currency);
  const outcome =
    facts.stands === 'accepted' ? 'It is accepted, and charged' : 'The later change stands,';
  const people =
    nameOf && facts.userIds.length > 1 ? facts.userIds.map(nameOf).join(' and ') : 'two people';
  return `Conflict: ${people} acted on "${facts.description}" on the estimate. ${outcome} at ${amount}`;
}
