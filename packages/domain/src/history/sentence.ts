import { estimateConflictSentence, estimateSentence } from '../estimates/estimateFacts';
import { formatMoney } from '../money/currency';
import type { JobStatus } from '../records/choices';
import type {
  ConflictFacts,
  HistoryFacts,
  StatusSide,
  SubjectFacts,
} from '../records/historyFacts';
import { serialSentence } from '../serials/serialSentence';
import { billSentence, rivalrySentence, type NameOf } from './billSentences';

export type DerivedFacts = Exclude<HistoryFacts, { kind: 'note' }>;

const words = (status: JobStatus) => status.replace(/[A-Z]/g, (first) => ` ${first.toLowerCase()}`);
const aside = (text: string | null) => (text ? ` (${text})` : '');

function subject({ of, description, amount }: SubjectFacts, currency: string): string {
  const named = description === '' ? of : `${of} "${description}"`;
  return `${named}${amount === null ? '' : ` of ${formatMoney(amount, currency)}`}`;
}

export function conflictSentence(facts: ConflictFacts, currency: string, nameOf?: NameOf): string {
  const side = ({ status, userId }: StatusSide) =>
    `${userId === null ? 'the office' : (nameOf?.(userId) ?? 'the field')} set ${words(status)}`;
  switch (facts.about) {
    case 'status':
      return `Conflict: ${side(facts.overruled)}, but ${side(facts.stands)}, which stands`;
    case 'estimate':
      return estimateConflictSentence(facts, currency, nameOf);
    case 'correction':
      return facts.sides
        ? rivalrySentence(facts, facts.sides, currency, nameOf)
        : `Conflict: the correction to ${subject(facts, currency)} was not applied, because the original was already void`;
  }
}

/** An entry's `text`, for the office's systems. The app words entries from their facts instead. */
export function sentence(facts: DerivedFacts, currency: string): string {
  if (facts.kind === 'discount' || facts.kind === 'visit') return billSentence(facts, currency);
  const { kind, detail } = facts;
  switch (kind) {
    case 'status':
      return `Status changed from ${words(detail.from)} to ${words(detail.to)}${aside(detail.reason)}`;
    case 'charge':
    case 'cost': {
      const line = `${detail.description}, ${formatMoney(detail.amount, currency)}`;
      const verb = detail.reason === null ? 'added' : `corrected${aside(detail.reason)}`;
      return `${kind === 'cost' ? 'Cost' : 'Charge'} ${verb}: ${line}`;
    }
    case 'payment':
      return `${detail.amount < 0 ? 'Refund' : 'Payment'} of ${formatMoney(Math.abs(detail.amount), currency)} by ${detail.method}${aside(detail.reference)}`;
    case 'part':
      return `Part ${detail.target === 'job' ? 'used' : 'ordered'}: ${detail.qty} × ${detail.code} ${detail.description}`;
    case 'photo':
      return `Photo added${aside(detail.caption)}`;
    case 'signature':
      return `Signed by ${detail.signerName}`;
    case 'claim':
      return `Claim reference ${detail.to ?? 'cleared'}${aside(detail.from && `was ${detail.from}`)}`;
    case 'estimate':
      return estimateSentence(detail, currency);
    case 'serial':
      return serialSentence(detail);
    case 'void':
      return `Voided ${subject(detail, currency)}${aside(detail.reason)}`;
    case 'conflict':
      return conflictSentence(detail, currency);
  }
}
