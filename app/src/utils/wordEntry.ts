import { formatMoney } from '@field-service/domain';
import type {
  ConflictFacts,
  HistoryEntry,
  Payment,
  PaymentMethod,
  StatusSide,
  SubjectFacts,
  User,
} from '@field-service/domain';
import { i18n, wordsOf } from '@/i18n';
import { rivalryWords, wordBillEntry } from './wordBillEntry';
import { estimateConflictWords, estimateTitle, serialWords } from './wordProofEntry';
import { plainName } from '@/i18n/plainName';

export interface EntryWords {
  title: string;
  /** The user's own words, or a further sentence. */
  body: string | null;
  amount: string | null;
}

type Colleagues = Record<string, Pick<User, 'displayName'>>;
const t = wordsOf('job');

export const methodName = (method: PaymentMethod): string => i18n.t(`money:method.${method}`);

export const paymentName = ({ amount, method }: Pick<Payment, 'amount' | 'method'>): string =>
  i18n.t(amount < 0 ? 'money:refund.entry' : 'job:entry.payment', { method: methodName(method) });

export function authorName(authorId: string | null, colleagues: Colleagues): string {
  return authorId === null
    ? t('office')
    : (colleagues[authorId]?.displayName ?? t('entry.someone'));
}

function subjectOf({ of, description }: SubjectFacts): string {
  if (of === 'photo')
    return i18n.t(description ? 'photos:captioned' : 'photos:uncaptioned', { description });
  return t(`entry.subject.${of}`, {
    description: of === 'payment' ? methodName(description as PaymentMethod) : description,
  });
}

function conflictSentence(facts: ConflictFacts, currency: string, colleagues: Colleagues): string {
  if (facts.about === 'estimate') return estimateConflictWords(facts, currency);
  if (facts.about === 'correction')
    return t('entry.correctionConflict', { subject: subjectOf(facts) });
  const who = ({ userId }: StatusSide) =>
    userId === null ? t('entry.theOffice') : authorName(userId, colleagues);
  return t('entry.statusConflict', {
    loser: who(facts.overruled),
    lost: i18n.t(`status.${facts.overruled.status}`),
    winner: who(facts.stands),
    won: i18n.t(`status.${facts.stands.status}`),
  });
}

function wordFacts(entry: HistoryEntry, currency: string, colleagues: Colleagues): EntryWords {
  const words = (title: string, body: string | null = null, minor: number | null = null) => ({
    title,
    body,
    amount: minor === null ? null : formatMoney(minor, currency),
  });
  const vocabulary = { currency, nameOf: (id: string | null) => authorName(id, colleagues) };
  if (entry.kind === 'discount' || entry.kind === 'visit') return wordBillEntry(entry, vocabulary);
  const { kind, detail } = entry;
  switch (kind) {
    case 'note':
      return words(t(entry.replacesId ? 'entry.noteCorrected' : 'entry.note'), entry.text);
    case 'status':
      return words(
        t('entry.status', {
          from: i18n.t(`status.${detail.from}`),
          to: i18n.t(`status.${detail.to}`),
        }),
        detail.reason,
      );
    case 'charge':
    case 'cost': {
      const { description, reason, amount } = detail;
      return words(
        t(`entry.${amount < 0 ? 'discount' : kind}`, { description }),
        reason && t('entry.corrected', { reason }),
        amount,
      );
    }
    case 'payment':
      return words(paymentName(detail), detail.reference, detail.amount);
    case 'part':
      return words(
        t(`entry.part.${detail.target}`, { qty: detail.qty, description: detail.description }),
        detail.code,
      );
    case 'photo':
      return words(t('entry.photo'), detail.caption);
    case 'signature':
      return words(t('entry.signature', { name: detail.signerName }));
    case 'claim':
      return words(
        detail.to ? i18n.t('notes:claim.set', detail) : i18n.t('notes:claim.cleared'),
        detail.from && i18n.t('notes:claim.was', detail),
      );
    case 'serial':
      return words(t('entry.serial', { description: detail.description }), serialWords(detail));
    case 'estimate':
      return words(estimateTitle(detail, currency), 'reason' in detail ? detail.reason : null);
    case 'void': {
      // In the column of amounts it would read as a new one.
      const amount = detail.amount && formatMoney(Math.abs(detail.amount), currency);
      const subject = subjectOf(detail);
      return words(t(amount ? 'entry.voidOf' : 'entry.void', { subject, amount }), detail.reason);
    }
    case 'conflict':
      if (detail.about === 'correction' && detail.sides) {
        const title = t('entry.conflictOver', { subject: subjectOf(detail) });
        return words(title, rivalryWords(detail.sides, vocabulary));
      }
      return words(t('entry.conflict'), conflictSentence(detail, currency, colleagues));
  }
}

/**
 * Words an entry from its facts, for screens and prints alike. A later server may send a kind, or
 * facts of a shape, that this release does not know: such an entry is shown by its own text.
 */
export function wordEntry(
  entry: HistoryEntry,
  currency: string,
  colleagues: Colleagues = {},
): EntryWords {
  const plain = () => ({ title: plainName(entry.kind), body: entry.text, amount: null });
  try {
    return wordFacts(entry, currency, colleagues) ?? plain();
  } catch {
    return plain();
  }
}
